import type { TabStackScreenProps } from '../tabParamList';
import type { MapsParamList } from './paramList';

export type MapsHomeScreenProps = TabStackScreenProps<MapsParamList, 'MapsHome'>;

/** A pane fills the screen, beneath the Route | Nearby switch. */
export interface MapPaneProps {
  navigation: MapsHomeScreenProps['navigation'];
  /** Height of the status bar, the switch and the gap below it. The pane's pills start here. */
  topInset: number;
}
