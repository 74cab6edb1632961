import NetInfo from '@react-native-community/netinfo';
import { DINER_BUSINESS, TOWNS } from '@test/localGeoService';

import { createHttpGeoService } from './httpGeoService';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

const ORIGIN = { lat: 39.74, lon: -104.98 };
const PENDING_PROMISE = new Promise(() => {});

const geo = createHttpGeoService('https://api.example.com/');
const fetchMock = jest.fn();

function mockResponse(status, body = {}) {
  fetchMock.mockResolvedValue({ status, ok: status < 300, json: async () => body });
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockReset();
  NetInfo.refresh.mockResolvedValue({ isConnected: true });
});

afterEach(() => jest.useRealTimers());

test('netinfo’s reachability probe is off', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['geocodeAddress', ['A&W #2+'], '/geocode?q=A%26W+%232%2B'],
  ['findRoute', [ORIGIN, { lat: 1, lon: 2 }], '/route?from=39.74%2C-104.98&to=1%2C2'],
  [
    'findNearby',
    [ORIGIN, 'atm'],
    '/nearby?lat=39.74&lon=-104.98&category=atm&radius=5000&limit=20',
  ],
  ['findBusiness', [{ name: 'Café', ...ORIGIN }], '/business?name=Caf%C3%A9&lat=39.74&lon=-104.98'],
])('%s encodes its arguments in the query', async (method, args, expectedPath) => {
  mockResponse(404);

  await geo[method](...args);

  expect(fetchMock.mock.lastCall[0]).toBe(`https://api.example.com${expectedPath}`);
});

test('a business keeps only the photos on the backend’s origin', async () => {
  const photos = ['https://api.example.com/1.jpg', 'https://api.example.com.example.net/2.jpg'];
  mockResponse(200, { ...DINER_BUSINESS, photos });

  const business = await geo.findBusiness({ name: 'Diner', ...ORIGIN });

  expect(business.photos).toEqual(['https://api.example.com/1.jpg']);
});

test('a repeated call is sent again', async () => {
  mockResponse(200, TOWNS.denver);
  await geo.geocodeAddress('Denver');
  mockResponse(200, TOWNS.phoenix);

  await expect(geo.geocodeAddress('Denver')).resolves.toEqual(TOWNS.phoenix);
});

test('a 404 resolves to null', async () => {
  mockResponse(404);

  await expect(geo.geocodeAddress('Nowhere')).resolves.toBeNull();
});

test.each([400, 429, 500, 503])('status %i rejects', async (status) => {
  mockResponse(status, TOWNS.denver);

  await expect(geo.geocodeAddress('Denver')).rejects.toThrow(`status ${status}`);
});

test('a body of the wrong shape rejects', async () => {
  mockResponse(200, { ...TOWNS.denver, lat: 91 });

  await expect(geo.geocodeAddress('Denver')).rejects.toThrow('91');
});

test.each([[[]], [[null]], [[{ lat: 91, lon: 0 }]], [[{ lat: 40, lon: '-105' }]]])(
  'a route with the polyline %j rejects',
  async (polyline) => {
    mockResponse(200, { distanceMeters: 1000, durationSec: 60, polyline });

    await expect(geo.findRoute(TOWNS.denver, TOWNS.denver)).rejects.toThrow('Invalid type');
  },
);

test('without a connection nothing is sent', async () => {
  NetInfo.refresh.mockResolvedValue({ isConnected: false });

  await expect(geo.geocodeAddress('Denver')).rejects.toThrow('no network connection');
  expect(fetchMock).not.toHaveBeenCalled();
});

test('an unknown connection state still sends the request', async () => {
  NetInfo.refresh.mockResolvedValue({ isConnected: null });
  mockResponse(200, TOWNS.denver);

  await expect(geo.geocodeAddress('Denver')).resolves.toEqual(TOWNS.denver);
});

test.each([
  ['headers', () => fetchMock.mockReturnValue(PENDING_PROMISE)],
  ['body', () => mockResponse(200, PENDING_PROMISE)],
])('a reply that stalls in its %s is aborted after 10 seconds', async (_part, mockStall) => {
  mockStall();
  const rejection = expect(geo.geocodeAddress('Denver')).rejects.toThrow('10000 ms');

  await jest.advanceTimersByTimeAsync(10_000);

  await rejection;
  expect(fetchMock.mock.lastCall[1].signal.aborted).toBe(true);
});

test('the caller’s signal aborts the request', async () => {
  fetchMock.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
  );
  const controller = new AbortController();
  const request = geo.geocodeAddress('Denver', controller.signal);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  await expect(request).rejects.toThrow('Aborted');
});
