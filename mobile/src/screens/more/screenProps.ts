import type { TabStackScreenProps } from '../tabParamList';
import type { MoreParamList } from './paramList';

export type MoreScreenProps<Name extends keyof MoreParamList> = TabStackScreenProps<
  MoreParamList,
  Name
>;
