// Draws the app icons, splash image and favicon: a guide sign with a road that leads into a clock.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palettes';

const { sign: GREEN, onSign: WHITE, stopPin: AMBER } = LIGHT_PALETTE;

/** Every shape is drawn on a square of this size, with the origin at its centre. */
const CANVAS_SIZE = 1024;
const FAVICON = { pixelSize: 96, cornerRadius: 224, markScale: 1.3 };
/** Keeps the mark inside the circle, 66/108 of the canvas wide, that no launcher's mask cuts. */
const ADAPTIVE_ICON_SCALE = 0.7;
/** Keeps the sign inside the circle that Android cuts a splash image to. */
const SPLASH_SCALE = 0.84;

const DIAL_PATH = 'M-219 176A281 281 0 1 1 219 176';
const HANDS_PATH = 'M0-184V-26H122';
const ROAD_PATH = 'M-38 72H38L146 296H-146Z';
const LANE_MARKINGS_PATH = 'M-8 98H8L11 156H-11ZM-14 200H14L21 312H-21Z';

function drawBackground(fill: string, cornerRadius = 0): string {
  const origin = -CANVAS_SIZE / 2;
  return `<rect x="${origin}" y="${origin}" width="100%" height="100%" rx="${cornerRadius}" fill="${fill}"/>`;
}

/** The lane markings are holes, so that the mark works as a one-colour mask. */
function drawMark(color: string, handColor = color): string {
  return `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${DIAL_PATH}" stroke="${color}" stroke-width="58"/>
      <path d="${HANDS_PATH}" stroke="${handColor}" stroke-width="54"/>
      <mask id="markings">${drawBackground('white')}<path d="${LANE_MARKINGS_PATH}" fill="black"/></mask>
      <path d="${ROAD_PATH}" mask="url(#markings)" fill="${color}" stroke="${color}" stroke-width="20"/>
    </g>`;
}

/** The border is concentric with the corners of an iOS icon. */
function drawSign(color: string, handColor = color): string {
  return `<rect x="-428" y="-428" width="856" height="856" rx="146"
    fill="none" stroke="${color}" stroke-width="26"/>${drawMark(color, handColor)}`;
}

function scaleShapes(shapes: string, scale: number): string {
  return `<g transform="scale(${scale})">${shapes}</g>`;
}

function writeImage(relativePath: string, shapes: string, pixelSize = CANVAS_SIZE): void {
  const origin = -CANVAS_SIZE / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${origin} ${origin} ${CANVAS_SIZE} ${CANVAS_SIZE}">${shapes}</svg>`;
  const outputPath = path.join(__dirname, '..', relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng());
}

writeImage('assets/brand/icon.png', drawBackground(GREEN) + drawSign(WHITE, AMBER));
writeImage('assets/brand/icon-dark.png', drawSign(DARK_PALETTE.saved, AMBER));
writeImage('assets/brand/icon-tinted.png', drawBackground('black') + drawSign(WHITE));
writeImage(
  'assets/brand/adaptive-icon.png',
  scaleShapes(drawMark(WHITE, AMBER), ADAPTIVE_ICON_SCALE),
);
writeImage(
  'assets/brand/adaptive-icon-monochrome.png',
  scaleShapes(drawMark(WHITE), ADAPTIVE_ICON_SCALE),
);
writeImage('assets/brand/splash.png', scaleShapes(drawSign(WHITE, AMBER), SPLASH_SCALE));
writeImage(
  '../dev/public/favicon.png',
  drawBackground(GREEN, FAVICON.cornerRadius) +
    scaleShapes(drawMark(WHITE, AMBER), FAVICON.markScale),
  FAVICON.pixelSize,
);
