import type { Category } from '@thereby/contract';

/** Ionicons' own grid and stroke width, so that the drawn glyphs match the font's. */
export const GLYPH_GRID_SIZE = 512;
export const GLYPH_STROKE_WIDTH = 32;

/** SVG paths for a glyph that Ionicons lacks. Both are stroked; `body` is also filled when active. */
export interface DrawnGlyph {
  body: string;
  strokes: string;
}

const FUEL_PUMP: DrawnGlyph = {
  body: 'M96 224h208v224H96z',
  strokes:
    'M96 224V104a40 40 0 0 1 40-40h128a40 40 0 0 1 40 40v120M56 448h288' +
    'M304 280h32a32 32 0 0 1 32 32v48a40 40 0 0 0 80 0V184l-72-72M448 232h-16a32 32 0 0 1-32-32v-64',
};

const BANK: DrawnGlyph = {
  body: 'M256 64l192 112H64z',
  strokes: 'M112 240v144M208 240v144M304 240v144M400 240v144M64 448h384',
};

const PARKING_SIGN: DrawnGlyph = {
  body: '',
  strokes:
    'M128 56h256a72 72 0 0 1 72 72v256a72 72 0 0 1-72 72H128a72 72 0 0 1-72-72V128a72 72 0 0 1 72-72z' +
    'M200 364V148h76a66 66 0 0 1 0 132h-76',
};

/** A string is an Ionicons name. Run `npm run generate:pins` after a change. */
export const CATEGORY_GLYPHS = {
  atm: 'cash',
  gas_station: FUEL_PUMP,
  lodging: 'bed',
  meal_takeaway: 'fast-food',
  restaurant: 'restaurant',
  grocery: 'cart',
  car_repair: 'build',
  bank: BANK,
  hardware_store: 'hammer',
  locksmith: 'key',
  parking: PARKING_SIGN,
  hospital: 'medkit',
} as const satisfies Record<Category, string | DrawnGlyph>;
