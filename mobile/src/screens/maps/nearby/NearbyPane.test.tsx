import { deferNextCall } from '@test/deferNextCall';
import { createLocalGeoService, PLACES, TOWNS } from '@test/localGeoService';
import { createMemoryStorage } from '@test/memoryStorage';
import { renderNearby } from '@test/nearby';
import { enterText, pressLabel, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

const SEARCH_LABEL = 'Search a town or address';
const OFFLINE_MESSAGE = 'No connection — enter distance manually';
const FOUND = { status: 'found', coordinate: { lat: 40, lon: -105 } };
const CHICAGO = { lat: TOWNS.chicago.lat, lon: TOWNS.chicago.lon };

const createLocation = (result) => ({
  getCurrentLocation: jest.fn(async () => result),
  openSettings: jest.fn(async () => {}),
});
const getMapProps = () => screen.getByTestId('map-view').props;
const getRowLabels = () =>
  screen.queryAllByTestId('place-row').map(({ props }) => props.accessibilityLabel);
const getSearchedCenter = (geo) => geo.findNearby.mock.lastCall[0];

async function searchAddress(text) {
  await enterText(SEARCH_LABEL, text);
  await act(async () => fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing'));
}

const appStateListeners = new Set();
const returnToForeground = () =>
  act(async () => [...appStateListeners].forEach((listener) => listener('active')));

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

describe('location', () => {
  test('is requested when Nearby first opens, and not by the Maps tab or a later switch', async () => {
    const { location } = await renderApp();
    await pressLabel('Maps');
    expect(location.getCurrentLocation).not.toHaveBeenCalled();
    for (const pane of ['Nearby', 'Route', 'Nearby']) await pressLabel(pane);
    expect(location.getCurrentLocation).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['denied', 'Thereby isn’t allowed to use your location.', 'Settings'],
    ['disabled', 'Location is switched off on this phone.', 'Settings'],
    ['unavailable', 'Couldn’t find your location.', 'Try again'],
  ])('%s shows its banner and asks for a place', async (status, message, action) => {
    await renderNearby({ location: createLocation({ status }) });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(action)).toBeOnTheScreen();
    expect(screen.getByText('Where should we look?')).toBeOnTheScreen();
  });

  test('denied falls back to the saved start address, which gets no position dot', async () => {
    const savedAddresses = JSON.stringify({
      start: 'Chicago',
      end: 'Memphis',
      startCoord: CHICAGO,
      savedAt: '2027-06-01T00:00:00Z',
    });
    const { geo } = await renderNearby({
      location: createLocation({ status: 'denied' }),
      storage: createMemoryStorage({ savedAddresses }),
    });
    expect(getSearchedCenter(geo)).toEqual(CHICAGO);
    expect(getMapProps().pins[0].icon).toEqual({ kind: 'marker' });
  });

  test('allowed in Settings is used on return', async () => {
    const { geo, location } = await renderNearby({
      location: createLocation({ status: 'denied' }),
    });
    await pressLabel('Settings');
    expect(location.openSettings).toHaveBeenCalled();
    location.getCurrentLocation.mockResolvedValue(FOUND);
    await returnToForeground();
    expect(getSearchedCenter(geo)).toEqual(FOUND.coordinate);
  });

  test('denied is not requested again by a mere return to the app', async () => {
    const { location } = await renderNearby({ location: createLocation({ status: 'denied' }) });
    await returnToForeground();
    expect(location.getCurrentLocation).toHaveBeenCalledTimes(1);
  });

  test('that arrives late does not replace a searched place', async () => {
    const location = createLocation(FOUND);
    const deliverFix = deferNextCall(location.getCurrentLocation);
    const { geo } = await renderNearby({ location });
    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
    await searchAddress('Chicago');
    await deliverFix(FOUND);
    expect(getSearchedCenter(geo)).toEqual(CHICAGO);
  });

  test('is taken again after an hour on the road', async () => {
    const { geo, location } = await renderNearby();
    location.getCurrentLocation.mockResolvedValue(FOUND);
    jest.setSystemTime(Date.now() + 3_600_000);
    await returnToForeground();
    expect(getSearchedCenter(geo)).toEqual(FOUND.coordinate);
  });

  test('that is old and cannot be renewed is called earlier', async () => {
    const { location } = await renderNearby();
    location.getCurrentLocation.mockResolvedValue({ status: 'unavailable' });
    jest.setSystemTime(Date.now() + 3_600_000);
    await returnToForeground();
    expect(screen.getByText('Within 3.1 mi of your earlier location')).toBeOnTheScreen();
  });

  test('is not renewed while Nearby is hidden', async () => {
    const { location } = await renderNearby();
    await pressLabel('Route');
    jest.setSystemTime(Date.now() + 3_600_000);
    await returnToForeground();
    expect(location.getCurrentLocation).toHaveBeenCalledTimes(1);
  });
});

describe('places', () => {
  test('are listed nearest first in the user’s unit', async () => {
    const { geo } = await renderNearby();
    geo.findNearby.mockResolvedValueOnce([PLACES.noodleBar, PLACES.diner]);
    await pressLabel('Restaurant');
    expect(getRowLabels()).toEqual([
      'Juniper Diner, 12 Larch Street, 0.3 mi',
      'Lantern Noodles, 480 Mill Avenue, 0.9 mi',
    ]);
  });

  test('of the previous category are not shown while the next loads', async () => {
    const { geo } = await renderNearby();
    deferNextCall(geo.findNearby);
    await pressLabel('ATM');
    expect(screen.getByText('Looking nearby')).toBeOnTheScreen();
    expect(getRowLabels()).toEqual([]);
  });

  test('of a slow ATM reply never replace the hospitals', async () => {
    const { geo } = await renderNearby();
    const deliverAtms = deferNextCall(geo.findNearby);
    await pressLabel('ATM');
    await pressLabel('Hospital');
    await deliverAtms([PLACES.atm]);
    expect(getRowLabels()).toEqual(['Foothills Hospital, 900 Park Boulevard, 1.5 mi']);
  });

  test('that do not exist show the empty state', async () => {
    await renderNearby();
    await pressLabel('Locksmith');
    expect(screen.getByText('Nothing nearby in this category')).toBeOnTheScreen();
  });

  test.each([500, 'timeout'])('that fail with %s load on Retry', async (failure) => {
    const geo = createLocalGeoService();
    geo.setFailure(failure);
    await renderNearby({ geo });
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    geo.setFailure(null);
    await pressLabel('Retry');
    expect(screen.getByText('1 gas station')).toBeOnTheScreen();
  });

  test('keep the opened one selected, with its pin on top', async () => {
    await renderNearby();
    await pressLabel('Restaurant');
    await act(async () => getMapProps().onPinPress(PLACES.noodleBar.id));
    await pressLabel('Back');
    expect(getMapProps().pins.at(-1)).toMatchObject({
      id: PLACES.noodleBar.id,
      icon: { isSelected: true },
    });
  });
});

describe('address search', () => {
  test('shows the matched name in the field', async () => {
    await renderNearby();
    await searchAddress('  chicago ');
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('Chicago, IL');
  });

  test('without a match says so and keeps the places', async () => {
    await renderNearby();
    await searchAddress('Nowhere');
    expect(screen.getByText('Address not found')).toBeOnTheScreen();
    expect(getRowLabels()).toHaveLength(1);
  });

  test('that fails is repeated by Retry', async () => {
    const { geo } = await renderNearby();
    geo.setFailure(500);
    await searchAddress('Chicago');
    geo.setFailure(null);
    await pressLabel('Retry');
    expect(getSearchedCenter(geo)).toEqual(CHICAGO);
  });

  test('that is slow never replaces a later one', async () => {
    const { geo } = await renderNearby();
    const deliverMemphis = deferNextCall(geo.geocodeAddress);
    await searchAddress('Memphis');
    await searchAddress('Chicago');
    await deliverMemphis(TOWNS.memphis);
    expect(getSearchedCenter(geo)).toEqual(CHICAGO);
  });

  test('sends nothing for blank text', async () => {
    const { geo } = await renderNearby();
    await searchAddress('  ');
    expect(geo.geocodeAddress).not.toHaveBeenCalled();
  });

  test('refuses text past the length limit with the cause', async () => {
    const { geo } = await renderNearby();
    await searchAddress('a'.repeat(201));
    expect(screen.getByText(/up to 200 characters/)).toBeOnTheScreen();
    expect(geo.geocodeAddress).not.toHaveBeenCalled();
  });
});
