import type { Coordinate } from '@thereby/contract';
import type { LatLng } from 'leaflet';

import { wrapLongitude } from '@/domain/mapCamera';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { lat, lon: wrapLongitude(lng) };
}
