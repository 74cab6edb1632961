import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalculateParamList } from './calculate/paramList';
import type { MapsParamList } from './maps/paramList';
import type { MoreParamList } from './more/paramList';
import type { NotesParamList } from './notes/paramList';

export type TabParamList = {
  Calculate: NavigatorScreenParams<CalculateParamList>;
  Maps: NavigatorScreenParams<MapsParamList>;
  Notes: NavigatorScreenParams<NotesParamList>;
  More: NavigatorScreenParams<MoreParamList>;
};

/** The props of screen `Name` in a tab's stack. Its `navigation` also reaches the other tabs. */
export type TabStackScreenProps<
  ParamList extends ParamListBase,
  Name extends keyof ParamList & string,
> = CompositeScreenProps<
  NativeStackScreenProps<ParamList, Name>,
  BottomTabScreenProps<TabParamList>
>;
