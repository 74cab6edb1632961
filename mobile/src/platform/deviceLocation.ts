import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type { LocationResult, LocationService } from '@/services/location';

import { applyTimeout } from './timeout';

/** expo-location has no timeout of its own, and indoors a fix may never arrive. */
export const FIX_TIMEOUT_MS = 15_000;

async function requestLocation(): Promise<LocationResult> {
  // Checked first, because iOS reports the permission as denied while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) return { status: 'denied' };

  // Lower accuracies rely on Wi-Fi and cell towers, which an open road may lack.
  const { coords } = await applyTimeout(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    FIX_TIMEOUT_MS,
  );
  return { status: 'found', coordinate: { lat: coords.latitude, lon: coords.longitude } };
}

export const deviceLocation: LocationService = {
  getCurrentLocation: () => requestLocation().catch(() => ({ status: 'unavailable' })),
  openSettings,
};
