import type { Coordinate, Place } from '@thereby/contract';

export type MapsParamList = {
  MapsHome: { pane: 'route' } | { pane: 'nearby'; center?: Coordinate } | undefined;
  /** `originLabel` names the point that `place.distanceM` is measured from. */
  BusinessDetail: { place: Place; originLabel: string };
  Distance: undefined;
};
