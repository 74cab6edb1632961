import type { Coordinate, Place } from '@thereby/contract';

export type MapsParamList = {
  MapsHome: { pane: 'route' } | { pane: 'nearby'; center?: Coordinate } | undefined;
  BusinessDetail: { place: Place };
  Distance: undefined;
};
