export type MoreParamList = {
  MoreMenu: undefined;
};
