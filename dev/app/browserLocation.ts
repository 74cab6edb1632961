import { deviceLocation } from '@/platform/deviceLocation';
import type { LocationService } from '@/services/location';

/** A page cannot open the browser's settings, so this says where they are. */
export const browserLocation: LocationService = {
  ...deviceLocation,
  openSettings() {
    window.alert(
      'On a phone this opens Settings. Here, allow Location from the icon in the address bar.',
    );
    return Promise.resolve();
  },
};
