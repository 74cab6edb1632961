import { deferNextCall } from '@test/deferNextCall';
import { TOWNS } from '@test/localGeoService';
import { enterText, pressLabel, renderApp } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

const OFFLINE_MESSAGE = 'No connection — enter distance manually';
const DISTANCE_LABEL = 'Distance by road: 600 mi';

async function openDistance(serviceOverrides) {
  const services = await renderApp(serviceOverrides);
  await pressLabel('Find distance');
  return services;
}

async function estimateDistance(start = 'denver', end = 'las vegas') {
  await enterText('Start address', start);
  await enterText('End address', end);
  await pressLabel('Estimate');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an estimate shows the place that each address matched', async () => {
  await openDistance();

  await estimateDistance('  denver ', 'las');

  expect(screen.getByTestId('start-match')).toHaveTextContent('Denver, CO');
  expect(screen.getByTestId('end-match')).toHaveTextContent('Las Vegas, NV');
});

test.each([
  ['blank', '   ', 'Enter a town or an address.'],
  ['201-character', 'x'.repeat(201), 'An address can be up to 200 characters.'],
])('a %s address is refused without a request', async (_kind, text, expectedMessage) => {
  const { geo } = await openDistance();

  await estimateDistance(text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(geo.geocodeAddress).not.toHaveBeenCalled();
});

test.each([
  ['Atlantis', 'Address not found'],
  ['Honolulu', 'No drivable route'],
])('an estimate to %s shows "%s" and saves nothing', async (end, expectedMessage) => {
  const { storage } = await openDistance();

  await estimateDistance('denver', end);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(storage.entries.has('savedAddresses')).toBe(false);
});

test.each(['timeout', 500])('after a %s, Retry estimates again', async (failure) => {
  const { geo } = await openDistance();
  geo.setFailure(failure);
  await estimateDistance();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  geo.setFailure(null);

  await pressLabel('Retry');

  expect(screen.getByLabelText(DISTANCE_LABEL)).toBeVisible();
});

test('a successful estimate stores the addresses and their coordinates, but no line', async () => {
  const { storage } = await openDistance();

  await estimateDistance();

  expect(JSON.parse(storage.entries.get('savedAddresses'))).toEqual({
    start: 'denver',
    end: 'las vegas',
    startCoord: { lat: 39.74, lon: -104.98 },
    endCoord: { lat: 36.17, lon: -115.14 },
    startLabel: 'Denver, CO',
    endLabel: 'Las Vegas, NV',
    savedAt: expect.any(String),
  });
});

test('typing in an address drops its match and the distance', async () => {
  await openDistance();
  await estimateDistance();

  await enterText('End address', 'las vegas nm');

  expect(screen.queryByTestId('end-match')).toBeNull();
  expect(screen.queryByLabelText(DISTANCE_LABEL)).toBeNull();
});

test('a reply for an address that has since been edited is ignored', async () => {
  const { geo } = await openDistance();
  const resolveGeocode = deferNextCall(geo.geocodeAddress);
  await estimateDistance();
  await enterText('Start address', 'phoenix');

  await resolveGeocode(TOWNS.denver);

  expect(screen.getByLabelText('Start address')).toHaveDisplayValue('phoenix');
  expect(geo.findRoute).not.toHaveBeenCalled();
});

test('Swap reverses the route without geocoding again', async () => {
  const { geo } = await openDistance();
  await estimateDistance();

  await pressLabel('Swap');
  await pressLabel('Estimate');

  expect(screen.getByText('From Las Vegas, NV')).toBeVisible();
  expect(geo.geocodeAddress).toHaveBeenCalledTimes(2);
});

test('Clear empties its field', async () => {
  await openDistance();
  await estimateDistance();

  await pressLabel('Clear start address');

  expect(screen.getByLabelText('Start address')).toHaveDisplayValue('');
});

describe('Use my location', () => {
  async function estimateFromLocation() {
    await pressLabel('Use my location');
    await enterText('End address', 'phoenix');
    await pressLabel('Estimate');
  }

  test('location is not requested before the button is pressed', async () => {
    const { location } = await openDistance();

    expect(location.getCurrentLocation).not.toHaveBeenCalled();
  });

  test('the fix is routed from without geocoding', async () => {
    const { geo } = await openDistance();

    await estimateFromLocation();

    expect(screen.getByText('From My location')).toBeVisible();
    expect(geo.geocodeAddress.mock.calls.map(([query]) => query)).toEqual(['phoenix']);
  });

  test('after a restart the saved fix does not pass for the current position', async () => {
    const { storage } = await openDistance();
    await estimateFromLocation();
    screen.unmount();

    await openDistance({ storage });

    expect(screen.getByLabelText('Start address')).toHaveDisplayValue('Earlier location');
  });

  test('a fix left in the field for ten minutes is renamed', async () => {
    await openDistance();
    await pressLabel('Use my location');

    await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));

    expect(screen.getByLabelText('Start address')).toHaveDisplayValue('Earlier location');
  });

  test('a route’s start is renamed ten minutes after its fix', async () => {
    await openDistance();
    await estimateFromLocation();

    await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));

    expect(screen.getByText('From Earlier location')).toBeVisible();
  });

  test('a slow fix does not replace an address typed meanwhile', async () => {
    const { location } = await openDistance();
    const resolveFix = deferNextCall(location.getCurrentLocation);
    await pressLabel('Use my location');
    await enterText('Start address', 'phoenix');

    await resolveFix({ status: 'found', coordinate: { lat: 1, lon: 2 } });

    expect(screen.getByLabelText('Start address')).toHaveDisplayValue('phoenix');
  });

  test.each(['denied', 'disabled'])('location that is %s links to Settings', async (status) => {
    const { location } = await openDistance();
    location.getCurrentLocation.mockResolvedValue({ status });
    await pressLabel('Use my location');

    await pressLabel('Settings');

    expect(location.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a fix that never came can be tried again', async () => {
    const { location } = await openDistance();
    location.getCurrentLocation.mockResolvedValueOnce({ status: 'unavailable' });
    await pressLabel('Use my location');

    await pressLabel('Try again');

    expect(screen.getByLabelText('Start address')).toHaveDisplayValue('My location');
  });
});
