import { deferNextCall } from '@test/deferNextCall';
import { createLocalGeoService, DINER_BUSINESS, PLACES } from '@test/localGeoService';
import { renderNearby } from '@test/nearby';
import { enterText, pressLabel } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

const pressText = (text) => act(async () => fireEvent.press(screen.getByText(text)));

async function openFirstPlace(categoryLabel, geo = createLocalGeoService()) {
  const services = await renderNearby({ geo });
  await pressLabel(categoryLabel);
  await act(async () => fireEvent.press(screen.getAllByTestId('place-row')[0]));
  return services;
}

function openDiner(businessChanges = {}) {
  const geo = createLocalGeoService();
  geo.findBusiness.mockResolvedValue({ ...DINER_BUSINESS, ...businessChanges });
  return openFirstPlace('Restaurant', geo);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the map data shows while the details load', async () => {
  const geo = createLocalGeoService();
  deferNextCall(geo.findBusiness);
  await openFirstPlace('Restaurant', geo);
  for (const text of ['Juniper Diner', '12 Larch Street', '+1 303 555 0142', 'Getting details']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a match adds rating, reviews, price, categories, hours and photos', async () => {
  await openDiner({ openingHours: '24/7' });
  expect(screen.getByLabelText('Rated 4.5 out of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 1 of Juniper Diner')).toBeOnTheScreen();
  for (const text of ['128 reviews · $$', 'Breakfast', 'Open 24 hours']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('without a match only the map data shows', async () => {
  await openFirstPlace('ATM');
  expect(screen.getByText('39.74100, -104.98200')).toBeOnTheScreen();
  expect(screen.queryByText(/Read or write reviews|Retry|^Call$/)).toBeNull();
});

test('a failure keeps the map data, and Retry loads the details', async () => {
  const geo = createLocalGeoService();
  geo.findBusiness.mockRejectedValueOnce(new Error('status 500'));
  await openFirstPlace('Restaurant', geo);
  expect(screen.getByText('No connection — enter distance manually')).toBeOnTheScreen();
  expect(screen.getByText('12 Larch Street')).toBeOnTheScreen();
  await pressLabel('Retry');
  expect(screen.getByText('128 reviews · $$')).toBeOnTheScreen();
});

test('a photo that fails to load is removed', async () => {
  await openDiner();
  fireEvent(screen.getByLabelText(/^Photo 1/), 'error');
  expect(screen.queryByLabelText(/^Photo/)).toBeNull();
});

test.each(['Call', '+1 303 555 0142'])('tapping "%s" dials the business', async (text) => {
  const { links } = await openDiner();
  await pressText(text);
  expect(links.openUrl).toHaveBeenCalledWith('tel:+13035550142');
});

test.each([
  ['without a dialer says so', false, 1],
  ['cancelled by the user says nothing', true, 0],
])('a call %s', async (_description, hasDialer, expectedToastCount) => {
  const { links } = await openDiner();
  links.openUrl.mockRejectedValue(new Error('Unable to open URL'));
  links.canOpenUrl.mockResolvedValue(hasDialer);
  await pressLabel('Call');
  expect(screen.queryAllByText('This device can’t make calls.')).toHaveLength(expectedToastCount);
});

test('the reviews link names the site that it opens', async () => {
  const { links } = await openDiner();
  await pressText('Opens example.com');
  expect(links.openWebPage).toHaveBeenCalledWith(DINER_BUSINESS.pageUrl);
});

test('addresses that are not http(s) are neither linked nor loaded', async () => {
  await openDiner({ pageUrl: 'javascript:void(0)', website: 'tel:123', photos: ['file:///a.png'] });
  expect(screen.queryByText(/Read or write reviews|Website/)).toBeNull();
  expect(screen.queryByLabelText(/^Photo/)).toBeNull();
});

test('Directions routes to an ATM without an address by its coordinates', async () => {
  const { geo } = await openFirstPlace('ATM');
  await pressLabel('Directions');
  await enterText('Start address', 'Chicago');
  await pressLabel('Estimate');
  expect(geo.findRoute.mock.lastCall[1]).toEqual({ lat: PLACES.atm.lat, lon: PLACES.atm.lon });
});

test('Directions saves nothing', async () => {
  const { storage } = await openDiner();
  await pressLabel('Directions');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.getByLabelText('End address')).toHaveDisplayValue('Juniper Diner');
  expect(storage.entries.has('savedAddresses')).toBe(false);
});
