import { execFileSync } from 'node:child_process';
import path from 'node:path';

// A made-up map. In western Kansas, Alderwick and Birchmoor adjoin each other along Main Street and
// have boundaries. Cedarholt has none. Müllerswil is in Switzerland, on a road of its own.

const node = (lat, lon, tags) => ({ points: [[lat, lon]], tags });
const way = (points, tags) => ({ points, tags });
const road = (name, ...points) => way(points, { highway: 'secondary', maxspeed: '60', name });
const outline = (lat, lon, halfSide, tags) => {
  const corners = [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ];
  return way(
    corners.map(([y, x]) => [lat + y * halfSide, lon + x * halfSide]),
    tags,
  );
};
const boundary = (lat, lon, halfSide, tags) => ({
  ...outline(lat, lon, halfSide, {}),
  relationTags: { type: 'boundary', boundary: 'administrative', ...tags },
});
const address = (houseNumber, street, postcode, city) => ({
  'addr:housenumber': houseNumber,
  'addr:street': street,
  'addr:postcode': postcode,
  'addr:city': city,
});

const TOWNS = [
  node(38.7, -101.1, { place: 'town', name: 'Alderwick', population: '4000' }),
  boundary(38.7, -101.1, 0.02, { admin_level: '8', name: 'Alderwick' }),
  node(38.71, -101.1, { place: 'neighbourhood', name: 'Quillside' }),
  node(38.7, -101.06, { place: 'village', name: 'Birchmoor' }),
  boundary(38.7, -101.06, 0.02, { admin_level: '8', name: 'Birchmoor' }),
  node(38.7, -101.0, { place: 'village', name: 'Dunmarsh' }),
  boundary(38.7, -101.02, 0.01, { admin_level: '8', name: 'Town of Dunmarsh' }),
  node(38.7, -100.9, { place: 'village', name: 'Cedarholt' }),
  // On the Nebraska side of a made-up border, although the nearest GeoNames town is in Kansas.
  node(39.85, -101.05, { place: 'hamlet', name: 'Alderwick' }),
  boundary(39.9, -101.05, 0.07, { admin_level: '4', name: 'Nebraska', 'ISO3166-2': 'US-NE' }),
  node(47.0, 8.0, { place: 'village', name: 'Müllerswil' }),
];

// 17,357 m in a straight line, with a node about every 87 m.
const MAIN_STREET_POINTS = Array.from({ length: 201 }, (_, index) => [38.7, -101.1 + index / 1000]);

const STREETS = [
  road('Main Street', ...MAIN_STREET_POINTS),
  road('North Orchard Avenue', [38.7, -101.1], [38.715, -101.1]),
  road('South Orchard Avenue', [38.7, -101.1], [38.685, -101.1]),
  road('West 4th Street', [38.7, -101.09], [38.705, -101.09]),
  road('Mill Road', [38.7, -101.06], [38.71, -101.06]),
  road('4th Street', [39.85, -101.05], [39.853, -101.05]),
  road('Bärenstrasse', [47.0, 8.0], [47.0, 8.006]),
];

const ADDRESSES = [
  node(38.7002, -101.095, address('12', 'Main Street', '67801')),
  node(38.7002, -101.065, address('12', 'Main Street', '67802')),
  node(38.7002, -100.905, address('12', 'Main Street')),
  node(38.7002, -101.094, address('14;#2 16', 'Main Street', '67801')),
  outline(38.711, -101.1005, 0.0001, {
    building: 'house',
    ...address('250', 'North Orchard Avenue'),
  }),
  node(38.7002, -101.085, address('1200', 'Main Street')),
  node(38.705, -101.1005, address('7', 'North Orchard Avenue')),
  node(38.695, -101.1005, address('7', 'South Orchard Avenue')),
  node(38.703, -101.0902, address('89-12', 'W 4th St')),
  node(47.0002, 8.001, address('5a', 'Bärenstrasse', '6199', 'Müllerswil')),
];

const PLACES = [
  node(38.701, -101.1, { amenity: 'atm' }),
  node(38.702, -101.1, { amenity: 'bank', name: 'Prairie Bank', atm: 'yes' }),
  outline(38.701, -101.102, 0.0002, { amenity: 'fuel', name: 'Sunflower Fuel' }),
  node(38.701, -101.1021, { amenity: 'fuel', name: 'Sunflower Fuel', phone: '+1 620-555-0101' }),
  outline(38.702, -101.103, 0.0002, { tourism: 'motel', name: 'Wagon Motel', building: 'yes' }),
  node(38.703, -101.1, {
    amenity: 'fast_food',
    name: 'Fish & Chips #1',
    cuisine: 'fish;ice_cream',
  }),
  node(38.704, -101.1, {
    shop: 'supermarket',
    name: 'Corner Market',
    website: 'javascript:void(0)',
  }),
  node(38.705, -101.101, { shop: 'car_repair', name: 'Axle Garage' }),
  node(38.706, -101.1, { shop: 'hardware', name: 'Nail Barn' }),
  node(38.707, -101.1, { craft: 'locksmith', name: 'Key Cutter' }),
  node(38.747, -101.1, { shop: 'locksmith', name: 'Distant Keys' }),
  outline(38.699, -101.102, 0.0003, { amenity: 'parking' }),
  node(38.699, -101.102, { amenity: 'parking' }),
  node(38.698, -101.1, { amenity: 'parking', name: 'Staff Lot', access: 'private' }),
  {
    ...outline(38.69, -101.11, 0.001, {}),
    relationTags: { type: 'multipolygon', amenity: 'hospital', name: 'Plains Hospital' },
  },
  outline(38.708, -101.105, 0.0004, {
    tourism: 'museum',
    name: 'Windmill Museum',
    opening_hours: 'Tu-Su 10:00-17:00',
    website: 'windmill.example.com',
    phone: '+1 620-555-0102;+1 620-555-0103',
    ...address('3', 'Gallery Lane', undefined, 'Alderwick'),
  }),
  node(38.7082, -101.1052, { amenity: 'cafe', name: 'Windmill Museum Café' }),
  node(38.701, -101.06, { shop: 'supermarket', name: 'Corner Market' }),
];

const escapeOpl = (text) =>
  text.replace(/[^\w:]/gu, (character) => `%${character.codePointAt(0).toString(16)}%`);

const toOplTags = (tags) =>
  Object.entries(tags)
    .filter(([, value]) => value)
    .map(([key, value]) => `${escapeOpl(key)}=${escapeOpl(value)}`)
    .join();

/** Nodes and ways are interleaved, so the file is unsorted. Ways join where they share a point. */
function toOplText(features) {
  const lines = [];
  const addObject = (type, tags, fields) => {
    const reference = `${type}${lines.length + 1}`;
    lines.push(`${reference} v1 t2020-01-01T00:00:00Z T${toOplTags(tags)} ${fields}\n`);
    return reference;
  };

  const wayNodes = {};
  for (const { points, tags, relationTags } of features) {
    const positions = points.map(([lat, lon]) => `x${lon.toFixed(6)} y${lat.toFixed(6)}`);
    if (positions.length === 1) {
      addObject('n', tags, positions[0]);
    } else {
      const nodeReferences = positions.map(
        (position) => (wayNodes[position] ??= addObject('n', {}, position)),
      );
      const wayReference = addObject('w', tags, `N${nodeReferences.join()}`);
      if (relationTags) addObject('r', relationTags, `M${wayReference}@outer`);
    }
  }
  return lines.join('');
}

const MAPS = {
  original: [...TOWNS, ...STREETS, ...ADDRESSES, ...PLACES],
  updated: [
    ...TOWNS,
    ...STREETS,
    ...ADDRESSES,
    ...PLACES,
    road('Bypass Road', [38.7, -100.9], [38.9, -100.9]),
  ],
  roadless: TOWNS,
};

/** Returns the path of the extract that it wrote. */
export function writeTestMap(directory, mapName = 'original') {
  const extractPath = path.join(directory, `${mapName}.osm.pbf`);
  execFileSync('osmium', ['cat', '--input-format=opl', '--overwrite', '--output', extractPath], {
    input: toOplText(MAPS[mapName]),
  });
  return extractPath;
}
