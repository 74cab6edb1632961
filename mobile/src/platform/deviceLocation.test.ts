import * as Location from 'expo-location';

import { deviceLocation, FIX_TIMEOUT_MS } from './deviceLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

afterEach(() => jest.useRealTimers());

test('a fix gives its coordinate', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 39.7, longitude: -105 },
  });

  await expect(deviceLocation.getCurrentLocation()).resolves.toEqual({
    status: 'found',
    coordinate: { lat: 39.7, lon: -105 },
  });
});

test('a refused permission is denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await expect(deviceLocation.getCurrentLocation()).resolves.toEqual({ status: 'denied' });
});

test('location switched off is disabled, although iOS also reports it as denied', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await expect(deviceLocation.getCurrentLocation()).resolves.toEqual({ status: 'disabled' });
});

test('a failed fix is unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  await expect(deviceLocation.getCurrentLocation()).resolves.toEqual({ status: 'unavailable' });
});

test('a fix that never arrives is unavailable after the timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = deviceLocation.getCurrentLocation();

  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  await expect(result).resolves.toEqual({ status: 'unavailable' });
});
