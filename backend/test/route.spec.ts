import { setUpDeployment } from './set-up-deployment';

const ALDERWICK = '38.7,-101.1';
const CEDARHOLT = '38.7,-100.9';

const { get } = setUpDeployment();
const getRoute = (from, to) => get('/route', { from, to });

it('returns the length of the road in meters', async () => {
  const { body } = await getRoute(ALDERWICK, CEDARHOLT).expect(200);
  expect(body.distanceMeters).toBeCloseTo(17_357, -2);
});

it('returns the duration at the speed limit in seconds', async () => {
  const { body } = await getRoute(ALDERWICK, CEDARHOLT);
  expect(body.durationSec).toBeCloseTo(17_357 / (60 / 3.6), -2);
});

it('simplifies the line to its ends and corners', async () => {
  const { body } = await getRoute('38.715,-101.1', CEDARHOLT);
  const near = (lat, lon) => ({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) });
  expect(body.polyline).toEqual([near(38.715, -101.1), near(38.7, -101.1), near(38.7, -100.9)]);
});

it('has zero length when the start equals the end', async () => {
  const { body } = await getRoute('38.7,-101', '38.7,-101').expect(200);
  expect(body).toMatchObject({ distanceMeters: 0, durationSec: 0 });
});

it('routes from a point 4.5 km from a road', () =>
  getRoute('38.66,-100.98', ALDERWICK).expect(200));

it('responds with 404 to a point 5.5 km from any road', () =>
  getRoute('38.65,-100.98', ALDERWICK).expect(404));

it('responds with 404 to roads on different continents', () =>
  getRoute(ALDERWICK, '47,8').expect(404));
