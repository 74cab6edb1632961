import { Logger } from '@nestjs/common';
import request from 'supertest';

import { createApp } from './create-app';

const DENVER = { lat: 39.74, lon: -104.98, label: 'Denver, CO' };

let app;
let engine;
const get = (url) => request(app.getHttpServer()).get(url);

async function startApp(options = {}) {
  engine = {
    findLocation: jest.fn(),
    findRoute: jest.fn(),
    findPlaces: jest.fn().mockResolvedValue([]),
    findBusiness: jest.fn(),
    isHealthy: jest.fn().mockResolvedValue(true),
  };
  app = await createApp(
    {
      geocoder: engine,
      router: engine,
      nearbySearch: engine,
      businessDirectory: engine,
      healthProbe: engine,
    },
    { rateLimitPerMinute: 100, trustedProxyCount: 0, ...options },
  );
  await app.init();
}

afterEach(async () => {
  jest.restoreAllMocks();
  await app.close();
});

describe('requests', () => {
  beforeEach(() => startApp());

  it("responds with the engine's result as the bare body", async () => {
    engine.findLocation.mockResolvedValue(DENVER);
    await get('/geocode?q=denver').expect(200, DENVER);
  });

  it.each(['/geocode?q=x', '/route?from=1,2&to=3,4', '/business?name=x&lat=1&lon=2'])(
    'responds to %s with 404 when the engine finds nothing',
    (url) => get(url).expect(404),
  );

  it.each([
    ['39.74,-104.98', 39.74, -104.98],
    ['(39.74, −104.98)', 39.74, -104.98],
    ['33.9° s 18.4° e', -33.9, 18.4],
    ['39.74N 104.98W', 39.74, -104.98],
  ])('geocodes "%s" as a position', async (q, lat, lon) => {
    expect((await get('/geocode').query({ q })).body).toMatchObject({ lat, lon });
  });

  it.each(['91,0', '0,181', '11 12'])('does not geocode "%s" as a position', (q) =>
    get('/geocode').query({ q }).expect(404),
  );

  it('searches 5 km for 20 places by default', async () => {
    await get('/nearby?lat=1e-7&lon=2&category=atm').expect(200, []);
    expect(engine.findPlaces).toHaveBeenCalledWith({
      lat: 1e-7,
      lon: 2,
      category: 'atm',
      radius: 5000,
      limit: 20,
    });
  });

  it.each([
    ['q', '/geocode'],
    ['q', '/geocode?q=%20'],
    ['q', '/geocode?q=a&q=b'],
    ['q', `/geocode?q=${'a'.repeat(201)}`],
    ['from', '/route?from=91,0&to=1,2'],
    ['from', '/route?from=,&to=1,2'],
    ['to', '/route?from=1,2&to=1,2,3'],
    ['lat', '/nearby?lat=&lon=2&category=atm'],
    ['lon', '/nearby?lat=1&lon=0x10&category=atm'],
    ['category', '/nearby?lat=1&lon=2&category=zoo'],
    ['radius', '/nearby?lat=1&lon=2&category=atm&radius=5001'],
    ['limit', '/nearby?lat=1&lon=2&category=atm&limit=21'],
    ['name', '/business?lat=1&lon=2'],
  ])('names %s in the 400 response to %s', async (parameter, url) => {
    const { body } = await get(url).expect(400);
    expect(body.message).toMatch(new RegExp(`^${parameter} (is required|must be)`));
  });

  it.each(['/health', '/geocode?q=x', '/route'])('forbids caching the response to %s', (url) =>
    get(url).expect('Cache-Control', 'no-store'),
  );

  it('allows any origin', () => get('/health').expect('Access-Control-Allow-Origin', '*'));

  it('sets security headers', () => get('/health').expect('X-Content-Type-Options', 'nosniff'));

  it.each(['gzip', 'identity'])('sends a route in the accepted encoding %s', async (encoding) => {
    const route = { distanceMeters: 1, durationSec: 1, polyline: [{ lat: 1, lon: 2 }] };
    engine.findRoute.mockResolvedValue(route);
    const { headers } = await get('/route?from=1,2&to=3,4')
      .set('Accept-Encoding', encoding)
      .expect(200, route);
    expect(headers['content-encoding'] ?? 'identity').toBe(encoding);
  });

  it('compresses a long list of places', async () => {
    engine.findPlaces.mockResolvedValue(Array(50).fill(DENVER));
    await get('/nearby?lat=1&lon=2&category=atm').expect('Content-Encoding', 'gzip');
  });

  it('responds to /health with 503 when the engines are down', async () => {
    engine.isHealthy.mockResolvedValue(false);
    await get('/health').expect(503);
  });
});

describe('an engine fault', () => {
  let logError;

  beforeEach(async () => {
    await startApp();
    logError = jest.spyOn(Logger.prototype, 'error').mockImplementation();
    engine.findLocation.mockRejectedValue(new Error('invalid input "Secret"'));
  });

  it('is a 500 without details', () =>
    get('/geocode?q=Secret').expect(500, { statusCode: 500, message: 'Internal server error' }));

  it("is logged without the user's text", async () => {
    await get('/geocode?q=Secret');
    const [[message]] = logError.mock.calls;
    expect(message).toContain('/geocode failed');
    expect(message).not.toContain('Secret');
  });
});

describe('the rate limit', () => {
  const getFrom = (addresses) => get('/geocode?q=1,2').set('X-Forwarded-For', addresses);

  it('counts each client behind a trusted proxy separately', async () => {
    await startApp({ rateLimitPerMinute: 1, trustedProxyCount: 1 });
    await getFrom('192.0.2.1').expect(200);
    await getFrom('192.0.2.2').expect(200);
    await getFrom('192.0.2.1').expect(429);
  });

  it('ignores addresses that a client prepends to X-Forwarded-For', async () => {
    await startApp({ rateLimitPerMinute: 1, trustedProxyCount: 1 });
    await getFrom('192.0.2.8, 192.0.2.1').expect(200);
    await getFrom('192.0.2.9, 192.0.2.1').expect(429);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    await startApp({ rateLimitPerMinute: 1 });
    await getFrom('192.0.2.1').expect(200);
    await getFrom('192.0.2.2').expect(429);
  });

  it('exempts /health', async () => {
    await startApp({ rateLimitPerMinute: 1 });
    await get('/health').expect(200);
    await get('/health').expect(200);
  });
});
