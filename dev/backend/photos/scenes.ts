import type { Category } from '@thereby/contract';

import {
  CREAM,
  drawCar,
  drawLandscape,
  drawPendantLamp,
  drawTree,
  HEIGHT,
  INK,
  LAMPLIGHT,
  type Palette,
  PALETTES,
  repeatShape,
  WIDTH,
} from './shapes';
import { SeededRandom } from '../seeded-random';

const PIXEL_RATIO = 2;

function drawStorefront(palette: Palette, random: SeededRandom): string {
  const awning = repeatShape(
    11,
    (index) =>
      `<path d="M${108 + index * 24} 150h24v24a12 10 0 0 1-24 0z" fill="${index % 2 ? CREAM : palette.accent}"/>`,
  );
  return `${drawLandscape(palette, random)}${drawTree(58, 1.25)}${drawTree(424, 1)}
    <rect x="116" y="106" width="248" height="148" fill="${palette.wall}"/>
    <rect x="108" y="98" width="264" height="10" rx="2" fill="${INK}"/>
    <rect x="186" y="116" width="108" height="26" rx="13" fill="${palette.accent}"/>
    ${repeatShape(3, (index) => `<path d="M${216 + index * 24} 122l7 7-7 7-7-7z" fill="${CREAM}"/>`)}
    <path d="M132 170h76v62h-76zM272 170h76v62h-76zM222 170h36v82h-36zM170 170v62M310 170v62" fill="${LAMPLIGHT}" stroke="${INK}" stroke-width="4"/>
    ${awning}${drawCar(random.nextInteger(20, 350), 290, palette.accent)}`;
}

function drawForecourt(palette: Palette, random: SeededRandom): string {
  const pumps = repeatShape(
    2,
    (index) => `<g transform="translate(${132 + index * 176})">
      <rect x="10" y="136" width="10" height="70" fill="${palette.wall}"/>
      <rect y="196" width="30" height="58" rx="5" fill="${palette.accent}"/>
      <rect x="6" y="204" width="18" height="14" rx="2" fill="${CREAM}"/>
      <path d="M30 208q10 2 8 20t-8 12" fill="none" stroke="${INK}" stroke-width="3"/>
    </g>`,
  );
  return `${drawLandscape(palette, random)}${drawTree(40, 1.1)}${drawTree(440, 1.3)}
    <path d="M120 138H350L384 254H86z" fill="${LAMPLIGHT}" opacity=".3"/>
    ${pumps}
    <rect x="88" y="108" width="294" height="30" rx="6" fill="${CREAM}"/>
    <rect x="88" y="119" width="294" height="9" fill="${palette.accent}"/>
    ${drawCar(186, 260, CREAM)}`;
}

function drawBuilding(palette: Palette, random: SeededRandom): string {
  const windows = repeatShape(21, (index) => {
    const color = random.pickItem([LAMPLIGHT, LAMPLIGHT, palette.hills]);
    return `<rect x="${124 + (index % 7) * 35}" y="${98 + Math.floor(index / 7) * 35}" width="22" height="23" rx="2" fill="${color}" stroke="${INK}" stroke-width="2"/>`;
  });
  return `${drawLandscape(palette, random)}${drawTree(56, 1.2)}${drawTree(420, 1.35)}
    <rect x="108" y="84" width="264" height="170" fill="${palette.wall}"/>
    <rect x="100" y="74" width="280" height="12" rx="2" fill="${palette.accent}"/>
    ${windows}
    <path d="M216 216h48v37h-48zM240 216v37" fill="${LAMPLIGHT}" stroke="${INK}" stroke-width="3"/>
    <path d="M200 202h80l12 16H188z" fill="${palette.accent}"/>
    ${drawCar(random.nextInteger(20, 350), 290, palette.accent)}`;
}

function drawParkingLot(palette: Palette, random: SeededRandom): string {
  const cars = [palette.accent, CREAM, palette.skyTop].map((color, index) =>
    drawCar(40 + index * 146, 286, color),
  );
  return `${drawLandscape(palette, random)}
    ${repeatShape(6, (index) => drawTree(index * 84 + random.nextInteger(5, 55), 0.6 + random.nextFraction() * 0.6))}
    ${cars.join('')}`;
}

function drawWindowTable(palette: Palette, random: SeededRandom): string {
  const cups = repeatShape(
    2,
    (index) => `<g transform="translate(${140 + index * 160} 262)">
      <circle cx="38" cy="-20" r="8" fill="none" stroke="${palette.accent}" stroke-width="4"/>
      <path d="M0-32H36V-14A14 14 0 0 1 22 0H14A14 14 0 0 1 0-14z" fill="${palette.accent}"/>
      <path d="M12-40q-6-8 0-14t0-14M24-40q-6-8 0-14t0-14" fill="none" stroke="${CREAM}" stroke-width="2.5" stroke-linecap="round" opacity=".8"/>
    </g>`,
  );
  return `${drawLandscape(palette, random)}
    <path d="M0 0H480V320H0zM48 36V216H432V36z" fill="${palette.wall}" fill-rule="evenodd"/>
    <path d="M48 36V216H432V36zM176 36V216M304 36V216" fill="none" stroke="${INK}" stroke-width="6"/>
    ${drawPendantLamp(112, palette.accent)}${drawPendantLamp(368, palette.accent)}
    <path d="M40 246H440L480 300H0z" fill="#b07a4f"/>
    <rect y="300" width="480" height="20" fill="#7d5233"/>
    ${cups}
    <path d="M240 226V190" stroke="#1f4a3f" stroke-width="3"/>
    <circle cx="240" cy="184" r="8" fill="${palette.accent}" stroke="${LAMPLIGHT}" stroke-width="8"/>
    <rect x="230" y="220" width="20" height="42" rx="8" fill="${CREAM}"/>`;
}

function drawShelves(palette: Palette, random: SeededRandom): string {
  const goods = repeatShape(36, (index) => {
    const height = random.nextInteger(28, 46);
    const color = random.pickItem([palette.accent, palette.hills, palette.skyTop, '#e2b04a']);
    return `<g transform="translate(${40 + (index % 12) * 34} ${138 + Math.floor(index / 12) * 66})">
      <rect y="${-height}" width="26" height="${height}" rx="${random.pickItem([2, 7])}" fill="${color}"/>
      <rect x="5" y="-21" width="16" height="11" rx="2" fill="${CREAM}"/>
    </g>`;
  });
  return `<rect width="480" height="320" fill="${palette.wall}"/>
    <rect y="298" width="480" height="22" fill="#7d5233"/>
    ${repeatShape(3, (index) => drawPendantLamp(100 + index * 140, palette.accent))}
    ${goods}
    ${repeatShape(3, (index) => `<rect x="28" y="${138 + index * 66}" width="424" height="8" rx="2" fill="#b07a4f"/>`)}`;
}

const SCENES = {
  storefront: drawStorefront,
  forecourt: drawForecourt,
  building: drawBuilding,
  parking: drawParkingLot,
  table: drawWindowTable,
  shelves: drawShelves,
};
type SceneName = keyof typeof SCENES;

const SCENES_BY_CATEGORY: Record<Category, SceneName[]> = {
  atm: ['storefront'],
  gas_station: ['forecourt', 'shelves', 'table'],
  lodging: ['building', 'table', 'parking'],
  meal_takeaway: ['storefront', 'table'],
  restaurant: ['storefront', 'table', 'parking'],
  grocery: ['storefront', 'shelves', 'parking'],
  car_repair: ['forecourt', 'shelves', 'parking'],
  bank: ['building', 'parking'],
  hardware_store: ['storefront', 'shelves'],
  locksmith: ['storefront', 'shelves'],
  parking: ['parking'],
  hospital: ['building', 'parking'],
};

export function listSceneNames(category: Category): SceneName[] {
  return SCENES_BY_CATEGORY[category];
}

export function isSceneName(name: string): name is SceneName {
  return Object.hasOwn(SCENES, name);
}

/** Returns an SVG document. Scenes with the same `seed` share a palette. */
export function drawScene(name: SceneName, seed: string): string {
  const palette = new SeededRandom(`palette ${seed}`).pickItem(PALETTES);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"
    width="${WIDTH * PIXEL_RATIO}" height="${HEIGHT * PIXEL_RATIO}">
    ${SCENES[name](palette, new SeededRandom(`${name} ${seed}`))}
  </svg>`;
}
