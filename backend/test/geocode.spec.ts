import { geocodeResponseSchema } from '@thereby/contract';
import fc from 'fast-check';
import * as v from 'valibot';

import { setUpDeployment } from './set-up-deployment';

const { get } = setUpDeployment();
const geocode = async (q) =>
  v.parse(geocodeResponseSchema, (await get('/geocode', { q }).expect(200)).body);

it.each([
  ['a GeoNames town', 'portland maine', 'Portland, ME'],
  ['a town of the extract', 'Birchmoor, Kansas, USA', 'Birchmoor, KS'],
  ['the largest town of a name', 'Alderwick', 'Alderwick, KS'],
  ['a town by the state boundary around it', 'Alderwick NE', 'Alderwick, NE'],
  ['a town with an unknown postcode', 'Denver, CO 80202', 'Denver, CO'],
  ['a postcode', '67802', '67802, Birchmoor, KS'],
  ['a postcode before its town', '6199 Müllerswil', '6199, Müllerswil, Switzerland'],
  ['a position', '38.7,-101.1', '38.70000, -101.10000'],
  ['a street in a town', 'main st birchmoor', 'Main Street, Birchmoor, KS'],
  ['a street in a boundary with a title', 'Main St, Dunmarsh', 'Main Street, Dunmarsh, KS'],
  ['a street in a state', 'Mill Rd, KS', 'Mill Road, Birchmoor, KS'],
  ['a unique street', 'Mill Road', 'Mill Road, Birchmoor, KS'],
  ['the street of an unknown number', '999 Main St, Birchmoor', 'Main Street, Birchmoor, KS'],
  ['a listed number without its unit', '16 Main St, Alderwick', '16 Main Street, Alderwick, KS'],
  ['an address with no boundary or city', '12 Main St, Cedarholt', '12 Main Street, Cedarholt, KS'],
  [
    'an address in a neighborhood',
    '250 N Orchard Ave, Quillside',
    '250 North Orchard Avenue, Alderwick, KS',
  ],
  [
    'a number that could be a postcode',
    'Main St 1200 Alderwick',
    '1200 Main Street, Alderwick, KS',
  ],
  ['a street in the largest town of a name', '4th St, Alderwick', 'West 4th Street, Alderwick, KS'],
  ['a street in a smaller town by its state', '4th St, Alderwick, NE', '4th Street, Alderwick, NE'],
  ['a unique place', 'windmill museum', 'Windmill Museum, Alderwick, KS'],
  ['a place in a town', 'Corner Market, Birchmoor', 'Corner Market, Birchmoor, KS'],
])('finds %s', async (_description, q, expectedLabel) => {
  expect((await geocode(q)).label).toBe(expectedLabel);
});

it.each([
  '12 Main Street, Birchmoor',
  '12 MAIN ST BIRCHMOOR KS',
  'Main St. 12, Birchmoor',
  '12 Main St 67802',
  '12 Main St Apt 4\nBirchmoor, KS 67802-1234, United States',
  '12 Main, Birchmoor',
  'Birchmoor, 12 Main St',
  'Unmapped Bakery, 12 Main St, Birchmoor',
])('finds the address in "%s"', async (q) => {
  expect(await geocode(q)).toEqual({
    lat: 38.7002,
    lon: -101.065,
    label: '12 Main Street, Birchmoor, KS',
  });
});

it.each([
  'Bärenstraße 5a, CH-6199 Müllerswil',
  'baerenstr. 5 A muellerswil',
  '5a Baren Strasse, Mullerswil, Schweiz',
  'Bärenstr.5a',
])('labels "%s" with the number after the street', async (q) => {
  expect((await geocode(q)).label).toBe('Bärenstrasse 5a, Müllerswil, Switzerland');
});

it.each(['89-12 West 4th Street', '8912 w 4 st alderwick', '89 12 Fourth St W, Alderwick'])(
  'finds the hyphenated house number in "%s"',
  async (q) => {
    expect(await geocode(q)).toMatchObject({ lat: 38.703, lon: -101.0902 });
  },
);

it('finds a street without the direction of either half', async () => {
  expect((await geocode('Orchard Ave, Alderwick')).label).toMatch(/^(North|South) Orchard Avenue/);
});

it('finds an address at the center of its building outline', async () => {
  expect(await geocode('250 Orchard Ave, Alderwick')).toMatchObject({
    lat: 38.711,
    lon: -101.1005,
  });
});

it.each([
  ['junk', 'qzx wvk'],
  ['punctuation', "'; -- %"],
  ['a street of the neighboring town', 'Mill Road, Alderwick'],
  ['a street of a distant town', '12 Main St, Denver'],
  ['a street of another state', 'Mill Road, Texas'],
  ['an unknown street of a known town', '12 Nowhere Lane, Alderwick'],
  ['an unknown town', 'Mill Road, Qzxville'],
  ['an unknown postcode', '250 North Orchard Avenue 99999'],
  ['the wrong street type', 'Mill Street, Birchmoor'],
  ['the wrong direction', 'East 4th Street, Alderwick'],
  ["a direction that is part of the town's name", '250 Orchard Ave, North Alderwick'],
  ['an address that several towns have', '12 Main Street'],
  ['an address that both halves of a street have', '7 Orchard Ave, Alderwick'],
  ['a place that several towns have', 'Corner Market'],
])('responds with 404 to %s', (_description, q) => get('/geocode', { q }).expect(404));

it('never fails on arbitrary text', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 40 }), async (text) => {
      const { status } = await get('/geocode', { q: `12 ${text}\0 Main St, Alderwick` });
      expect([200, 404]).toContain(status);
    }),
    { seed: 1 },
  ));
