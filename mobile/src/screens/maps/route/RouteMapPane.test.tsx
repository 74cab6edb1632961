import { deferNextCall } from '@test/deferNextCall';
import { ROUTE_TOTALS, TOWNS } from '@test/localGeoService';
import { createMemoryStorage } from '@test/memoryStorage';
import { enterText, pressLabel, renderApp } from '@test/renderApp';
import { createEndpoints } from '@test/routes';
import { TestMapView } from '@test/TestMapView';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { toSavedAddresses } from '@/domain/addresses';

const getMapProps = () => screen.getByTestId('map-view').props;
const getSlider = () => screen.getByRole('adjustable');

/** Opens the map after a restart, with Chicago to Memphis saved. */
async function openSavedRoute() {
  const savedAddresses = JSON.stringify(
    toSavedAddresses(createEndpoints(), '2027-06-14T00:00:00.000Z'),
  );
  const services = await renderApp({
    storage: createMemoryStorage({ savedAddresses }),
    MapView: jest.fn(TestMapView),
  });
  await pressLabel('Maps');
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 780 } },
  });
  await act(async () => getMapProps().onReady());
  return services;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-06-15T08:00-05:00') }));
afterEach(() => jest.useRealTimers());

test('restoring the saved route geocodes nothing and stores nothing', async () => {
  const { geo, storage } = await openSavedRoute();

  expect(getMapProps().line).toHaveLength(2);
  expect(geo.geocodeAddress).not.toHaveBeenCalled();
  expect(storage.setItem).not.toHaveBeenCalled();
});

test.each([
  ['increment', 'Here by 14:36 CDT, 330 mi in · 270 mi to go'],
  ['decrement', 'Here by 13:24 CDT, 270 mi in · 330 mi to go'],
])('a screen reader’s %s moves the marker and reads its time', async (actionName, expectedText) => {
  await openSavedRoute();

  act(() => getSlider().props.onAccessibilityAction({ nativeEvent: { actionName } }));

  expect(getSlider()).toHaveAccessibilityValue({ text: expectedText });
});

test('typing in the Calculator does not render the hidden map', async () => {
  const { MapView } = await openSavedRoute();
  await pressLabel('Calculate');
  MapView.mockClear();

  await enterText('Average speed', '75');

  expect(MapView).not.toHaveBeenCalled();
});

test('the map catches up with the Calculator when it is shown again', async () => {
  await openSavedRoute();
  await pressLabel('Calculate');
  await enterText('Average speed', '75');

  await pressLabel('Maps');

  expect(screen.getByText('Router’s time 12:00 · yours 8:00')).toBeOnTheScreen();
});

test('a slow reply for one pin position never replaces the route to a later one', async () => {
  const { geo } = await openSavedRoute();
  const resolveSlowRoute = deferNextCall(geo.findRoute);
  await act(async () => getMapProps().onPinDragEnd('end', { lat: 40, lon: -105 }));
  await act(async () => getMapProps().onPinDragEnd('end', { lat: 33, lon: -112 }));

  await resolveSlowRoute({ ...ROUTE_TOTALS, polyline: [TOWNS.chicago, TOWNS.denver] });

  expect(getMapProps().line.at(-1)).toMatchObject({ lat: 33, lon: -112 });
});
