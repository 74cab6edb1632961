import { GEO_TIMEOUT_MS } from '@/services/geoService';

const METERS_PER_MILE = 1609.344;

export const TOWNS = {
  chicago: { label: 'Chicago, IL', lat: 41.85, lon: -87.65 },
  memphis: { label: 'Memphis, TN', lat: 35.15, lon: -90.05 },
  denver: { label: 'Denver, CO', lat: 39.74, lon: -104.98 },
  lasVegas: { label: 'Las Vegas, NV', lat: 36.17, lon: -115.14 },
  phoenix: { label: 'Phoenix, AZ', lat: 33.45, lon: -112.07 },
  honolulu: { label: 'Honolulu, HI', lat: 21.31, lon: -157.86 },
  delhi: { label: 'Delhi, India', lat: 28.65, lon: 77.23 },
  kathmandu: { label: 'Kathmandu, Nepal', lat: 27.7, lon: 85.32 },
};

/** Every route is a straight line of 600 mi that takes the router 12 hours. */
export const ROUTE_TOTALS = { distanceMeters: 600 * METERS_PER_MILE, durationSec: 12 * 3600 };

export const PLACES = {
  diner: {
    id: 'diner',
    name: 'Juniper Diner',
    category: 'restaurant',
    lat: 39.745,
    lon: -104.98,
    address: '12 Larch Street',
    phone: '+1 303 555 0142',
    distanceM: 560,
  },
  noodleBar: {
    id: 'noodle-bar',
    name: 'Lantern Noodles',
    category: 'restaurant',
    lat: 39.73,
    lon: -104.97,
    address: '480 Mill Avenue',
    distanceM: 1400,
  },
  gasStation: {
    id: 'gas-station',
    name: 'Summit Fuel',
    category: 'gas_station',
    lat: 39.75,
    lon: -104.99,
    address: '7 Ridge Road',
    distanceM: 1400,
  },
  atm: {
    id: 'atm',
    name: 'ATM',
    category: 'atm',
    lat: 39.741,
    lon: -104.982,
    address: '',
    distanceM: 200,
  },
  hospital: {
    id: 'hospital',
    name: 'Foothills Hospital',
    category: 'hospital',
    lat: 39.72,
    lon: -104.99,
    address: '900 Park Boulevard',
    distanceM: 2400,
  },
};

/** The only place with a business record. */
export const DINER_BUSINESS = {
  id: 'diner',
  name: PLACES.diner.name,
  address: PLACES.diner.address,
  phone: PLACES.diner.phone,
  rating: 4.5,
  reviewCount: 128,
  price: '$$',
  categories: ['Diner', 'Breakfast'],
  pageUrl: 'https://example.com/juniper-diner',
  photos: ['https://example.com/juniper-diner.jpg'],
};

/**
 * A GeoService with fixed records. Each call is a Jest mock. After `setFailure('timeout')`,
 * `setFailure(404)` or `setFailure(500)` every call fails that way, until `setFailure(null)`.
 */
export function createLocalGeoService() {
  let failure = null;

  const mockCall = (getBody, notFoundValue = null) =>
    jest.fn(async (...args) => {
      if (failure === 'timeout')
        await new Promise((resolve) => setTimeout(resolve, GEO_TIMEOUT_MS));
      if (failure === 404) return notFoundValue;
      if (failure) throw new Error(`Request failed: ${failure}`);
      return getBody(...args) ?? notFoundValue;
    });

  return {
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    geocodeAddress: mockCall((query) =>
      Object.values(TOWNS).find(({ label }) => label.toLowerCase().startsWith(query.toLowerCase())),
    ),
    findRoute: mockCall((from, to) => {
      const isOverseas = [from, to].some(({ lon }) => lon === TOWNS.honolulu.lon);
      return isOverseas ? null : { ...ROUTE_TOTALS, polyline: [from, to] };
    }),
    findNearby: mockCall(
      (_center, category) => Object.values(PLACES).filter((place) => place.category === category),
      [],
    ),
    findBusiness: mockCall(({ name }) => (name === DINER_BUSINESS.name ? DINER_BUSINESS : null)),
  };
}
