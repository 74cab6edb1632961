import { businessInfoSchema, CATEGORIES, nearbyResponseSchema } from '@thereby/contract';
import request from 'supertest';
import * as v from 'valibot';

import { createDevApp } from './create-dev-app';

const CHICAGO = '41.85,-87.65';
const DENVER = '39.739,-104.985';
const LONDON = '51.509,-0.126';
const METERS_PER_MILE = 1609.344;

let app;
const get = (path, query) => request(app.getHttpServer()).get(path).query(query);
const getNearby = async (category, lat = 39.739, lon = -104.985) =>
  (await get('/nearby', { lat, lon, category }).expect(200)).body;
const getRestaurantDetails = async () =>
  Promise.all(
    (await getNearby('restaurant')).map(({ name, lat, lon }) =>
      get('/business', { name, lat, lon }),
    ),
  );

beforeAll(async () => {
  app = await createDevApp();
  await app.listen(0, '127.0.0.1');
}, 120_000);

afterAll(() => app.close());

describe('GET /geocode', () => {
  it.each(['Denver', 'Denver, CO 80202', '12 Main St, Denver, CO'])(
    'resolves "%s" to the town',
    async (q) => {
      expect((await get('/geocode', { q })).body.label).toBe('Denver, CO');
    },
  );

  it('responds with 404 to an unknown town', () => get('/geocode', { q: 'zzzqq, CO' }).expect(404));
});

describe('GET /route', () => {
  it.each([
    ['Chicago to Denver', CHICAGO, DENVER, 1000],
    ['Toronto to Chicago', '43.7,-79.416', CHICAGO, 520],
    ['Denver to Las Vegas', DENVER, '36.175,-115.137', 750],
    ['London to Paris', LONDON, '48.853,2.349', 290],
  ])('approximates the road distance from %s', async (_trip, from, to, roadMiles) => {
    const { body } = await get('/route', { from, to }).expect(200);
    expect(Math.abs(body.distanceMeters / METERS_PER_MILE / roadMiles - 1)).toBeLessThan(0.25);
  });

  it('starts and ends the line at the requested points', async () => {
    const { polyline } = (await get('/route', { from: CHICAGO, to: DENVER })).body;
    expect(polyline[0]).toEqual({ lat: 41.85, lon: -87.65 });
    expect(polyline.at(-1)).toEqual({ lat: 39.739, lon: -104.985 });
  });

  it('routes from the middle of every segment of a route', async () => {
    const to = '36.175,-115.137';
    const { polyline } = (await get('/route', { from: DENVER, to })).body;
    for (const [index, end] of polyline.slice(1).entries()) {
      const start = polyline[index];
      const from = `${(start.lat + end.lat) / 2},${(start.lon + end.lon) / 2}`;
      await get('/route', { from, to }).expect(200);
    }
  }, 30_000);

  it('has zero length when the start equals the end', async () => {
    const { body } = await get('/route', { from: DENVER, to: DENVER });
    expect(body).toMatchObject({ distanceMeters: 0, durationSec: 0 });
  });

  it(
    'finds no route across an ocean',
    () => get('/route', { from: CHICAGO, to: LONDON }).expect(404),
    30_000,
  );
});

describe('GET /nearby', () => {
  it.each(CATEGORIES)('returns %s places that satisfy the contract', async (category) => {
    expect(v.is(nearbyResponseSchema, await getNearby(category))).toBe(true);
  });

  it('keeps a place where it is when the search moves', async () => {
    const [{ id, name, lat, lon }] = await getNearby('restaurant');
    expect(await getNearby('restaurant', 39.745, -104.99)).toContainEqual(
      expect.objectContaining({ id, name, lat, lon }),
    );
  });

  it('finds a locksmith at some positions only', async () => {
    const results = await Promise.all(
      [30, 32, 34, 36, 38, 40, 42, 44].map((lat) => getNearby('locksmith', lat)),
    );
    expect(new Set(results.map((places) => places.length > 0))).toEqual(new Set([true, false]));
  });
});

describe('GET /business', () => {
  it('matches some places and not others', async () => {
    const statuses = (await getRestaurantDetails()).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set([200, 404]));
  });

  it('links to PNG photos that another origin may load', async () => {
    const { body } = (await getRestaurantDetails()).find((response) => response.body.rating);
    const { headers } = await fetch(v.parse(businessInfoSchema, body).photos[0]);
    expect(headers.get('content-type')).toBe('image/png');
    expect(headers.get('cross-origin-resource-policy')).toBe('cross-origin');
  });
});
