import { nearbyResponseSchema } from '@thereby/contract';
import * as v from 'valibot';

import { setUpDeployment } from './set-up-deployment';

const { deployment, get } = setUpDeployment();

describe('GET /nearby', () => {
  const getPlaces = async (category, query) => {
    const { body } = await get('/nearby', { lat: 38.7, lon: -101.1, category, ...query }).expect(
      200,
    );
    return v.parse(nearbyResponseSchema, body);
  };
  const getNames = async (...args) => (await getPlaces(...args)).map(({ name }) => name);

  it.each([
    ['atm', ['ATM', 'Prairie Bank']],
    ['gas_station', ['Sunflower Fuel']],
    ['lodging', ['Wagon Motel']],
    ['meal_takeaway', ['Fish & Chips #1']],
    ['restaurant', ['Windmill Museum Café']],
    ['grocery', ['Corner Market', 'Corner Market']],
    ['car_repair', ['Axle Garage']],
    ['bank', ['Prairie Bank']],
    ['hardware_store', ['Nail Barn']],
    ['locksmith', ['Key Cutter']],
    ['parking', ['Parking']],
    ['hospital', ['Plains Hospital']],
  ])('lists each public %s within 5 km once', async (category, expectedNames) => {
    expect(await getNames(category)).toEqual(expectedNames);
  });

  it('sorts by the distance in meters', async () => {
    expect(await getPlaces('atm', { lat: 38.703 })).toMatchObject([
      { name: 'Prairie Bank', distanceM: 111 },
      { name: 'ATM', distanceM: 222 },
    ]);
  });

  it("merges a point's details into its outline", async () => {
    expect(await getPlaces('gas_station')).toMatchObject([{ phone: '+1 620-555-0101' }]);
  });

  it.each([{ radius: 150 }, { limit: 1 }])('honors %j', async (query) => {
    expect(await getNames('atm', query)).toEqual(['ATM']);
  });

  it('returns an empty list where nothing is mapped', async () => {
    expect(await getPlaces('atm', { lat: -90, lon: 180 })).toEqual([]);
  });
});

describe('GET /business', () => {
  const CAFE_POSITION = { lat: 38.7082, lon: -101.1052 };
  const TAKEAWAY = { name: 'Fish & Chips #1', lat: 38.703, lon: -101.1 };
  const MOTEL = { name: 'Wagon Motel', lat: 38.702, lon: -101.103 };
  const getBusiness = async (query, server) =>
    (await get('/business', query, server).expect(200)).body;

  it('returns the mapped details and no invented ones', async () => {
    expect(await getBusiness({ name: 'Windmill Museum', ...CAFE_POSITION })).toEqual({
      id: expect.stringMatching(/^way\/\d+$/),
      name: 'Windmill Museum',
      address: '3 Gallery Lane, Alderwick',
      phone: '+1 620-555-0102',
      categories: ['Museum'],
      openingHours: 'Tu-Su 10:00-17:00',
      website: 'https://windmill.example.com/',
      pageUrl: 'https://windmill.example.com/',
      photos: [],
    });
  });

  it.each([
    ['windmill', 'Windmill Museum'],
    ['windmill museum cafe', 'Windmill Museum Café'],
  ])('matches "%s" at the café to %s', async (name, expectedName) => {
    expect((await getBusiness({ name, ...CAFE_POSITION })).name).toBe(expectedName);
  });

  it('lists cuisines after the kind', async () => {
    expect((await getBusiness(TAKEAWAY)).categories).toEqual(['Fast food', 'Fish', 'Ice cream']);
  });

  it.each([
    ['another name', { name: 'Wagon Diner' }],
    ['a name with no word', { name: '%' }],
    ['a distant position', { lat: 38.71 }],
  ])('responds with 404 to %s', (_description, query) =>
    get('/business', { ...MOTEL, ...query }).expect(404),
  );

  it('links to OpenStreetMap when the website is not an http(s) URL', async () => {
    const { id, pageUrl, website } = await getBusiness({
      name: 'Corner Market',
      lat: 38.704,
      lon: -101.1,
    });
    expect(website).toBeUndefined();
    expect(pageUrl).toBe(`https://www.openstreetmap.org/${id}`);
  });

  describe('with REVIEW_URL_TEMPLATE', () => {
    let server;

    beforeAll(async () => {
      server = await deployment.startServer({
        REVIEW_URL_TEMPLATE: 'https://example.com/?q={name}&at={lat},{lon}',
      });
    });

    it('fills the template with the escaped name and the position', async () => {
      expect((await getBusiness(TAKEAWAY, server)).pageUrl).toBe(
        'https://example.com/?q=Fish%20%26%20Chips%20%231&at=38.703,-101.1',
      );
    });

    it("prefers the operator's review record", async () => {
      await deployment.runSql(
        `INSERT INTO business_reviews
         VALUES ($1, 4.5, 12, '$$', '{https://example.com/1.jpg,file:///2.jpg}', 'https://example.com/wagon')`,
        [(await getBusiness(MOTEL)).id],
      );
      expect(await getBusiness(MOTEL, server)).toMatchObject({
        rating: 4.5,
        reviewCount: 12,
        price: '$$',
        photos: ['https://example.com/1.jpg'],
        pageUrl: 'https://example.com/wagon',
      });
    });
  });
});
