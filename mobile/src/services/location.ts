import type { Coordinate } from '@thereby/contract';

import { MS_PER_MINUTE } from '@/domain/duration';

/** An older fix is no longer presented as the current position of a moving car. */
export const MAX_POSITION_AGE_MS = 5 * MS_PER_MINUTE;

/** `disabled`: location is switched off on the device. `unavailable`: no fix arrived in time. */
export type LocationFailure = 'denied' | 'disabled' | 'unavailable';

export type LocationResult =
  { status: 'found'; coordinate: Coordinate } | { status: LocationFailure };

export const LOCATION_FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Thereby isn’t allowed to use your location.',
  disabled: 'Location is switched off on this phone.',
  unavailable: 'Couldn’t find your location.',
};

export interface LocationService {
  /** Asks for permission when needed, then takes one fix. Never rejects. */
  getCurrentLocation: () => Promise<LocationResult>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
}
