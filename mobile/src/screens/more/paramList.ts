import type { GuideId } from './blog/guide';

export type MoreParamList = {
  MoreMenu: undefined;
  CalculatorList: undefined;
  LeaveBy: undefined;
  FillUp: undefined;
  CostSplit: undefined;
  Blog: undefined;
  Guide: { guideId: GuideId };
  Settings: undefined;
  Feedback: undefined;
  Contact: undefined;
  About: undefined;
};
