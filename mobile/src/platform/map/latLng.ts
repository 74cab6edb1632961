import type { Coordinate } from '@thereby/contract';
import type { LatLng } from 'react-native-maps';

import { wrapLongitude } from '@/domain/mapCamera';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}
