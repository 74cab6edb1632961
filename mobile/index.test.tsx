import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { enterText, pressLabel } from '@test/renderApp';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry, Platform } from 'react-native';

jest.useFakeTimers();

// Only libraries' native sides are mocked. Every adapter in platform/ is the real one.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

Object.assign(process.env, {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_CONTACT_EMAIL: 'release@example.com',
});
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('./index');
const [, getRootComponent] = registerComponent.mock.lastCall;
const RootComponent = getRootComponent();

beforeEach(async () => {
  jest.clearAllMocks();
  globalThis.fetch = jest.fn(async () => ({ status: 404 }));
  await AsyncStorage.clear();
  render(<RootComponent />);
  await act(async () => {});
  await screen.findByText('Plan a trip');
});

test('the splash screen hides once the Calculator is ready', () => {
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('the trip is saved to the phone’s storage', async () => {
  await enterText('Distance', '300');

  expect(JSON.parse(await AsyncStorage.getItem('lastTripInput')).distance).toBe(300);
});

test('Departure opens this platform’s picker', async () => {
  await pressLabel('Departure: Now');

  expect({
    ios: screen.UNSAFE_queryAllByType('NativeDateTimePicker').length,
    android: DateTimePickerAndroid.open.mock.calls.length,
  }).toEqual({ ios: 0, android: 0, [Platform.OS]: 1 });
});

test('Print sends the chart to the system print dialog', async () => {
  await enterText('Distance', '300');
  await enterText('Average speed', '60');
  await pressLabel('Calculate');
  await pressLabel('Comparison chart');

  await pressLabel('Print');

  expect(printAsync.mock.lastCall[0].html).toContain('5:00');
});

test('Estimate calls the backend named in the build settings', async () => {
  await pressLabel('Find distance');
  await enterText('Start address', 'Denver');
  await enterText('End address', 'Boulder');

  await pressLabel('Estimate');

  expect(fetch).toHaveBeenCalledWith('https://api.example.com/geocode?q=Denver', expect.anything());
});

test('the Maps tab mounts the phone’s map view', async () => {
  await pressLabel('Maps');

  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 780 } },
  });

  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(1);
});

test('the Notes tab starts empty', async () => {
  await pressLabel('Notes');

  expect(screen.getByText('No notes yet')).toBeVisible();
});

test('the More tab shows the contact address from the build settings', async () => {
  await pressLabel('More');

  expect(screen.getByText('release@example.com')).toBeVisible();
});
