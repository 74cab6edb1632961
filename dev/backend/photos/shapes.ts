import times from 'lodash/times';

import type { SeededRandom } from '../seeded-random';

/** Scenes are drawn in SVG on a canvas of this size. */
export const WIDTH = 480;
export const HEIGHT = 320;

export const INK = '#232a36';
export const CREAM = '#fbf3e4';
export const LAMPLIGHT = '#ffd98a';

export interface Palette {
  skyTop: string;
  skyBottom: string;
  hills: string;
  wall: string;
  accent: string;
}

export const PALETTES: Palette[] = [
  { skyTop: '#3d4a86', skyBottom: '#ffb27d', hills: '#4a3f6b', wall: '#ecd5b8', accent: '#c8452f' },
  { skyTop: '#4b9fe0', skyBottom: '#dff3fb', hills: '#3c7a68', wall: '#f3e6cf', accent: '#1d6f5c' },
  { skyTop: '#14203f', skyBottom: '#5a6bb0', hills: '#1b2547', wall: '#cdbfb4', accent: '#d9822b' },
  { skyTop: '#e9806e', skyBottom: '#ffe3a8', hills: '#a04b3c', wall: '#f6e3c5', accent: '#25618c' },
  { skyTop: '#78b7c5', skyBottom: '#fdeccb', hills: '#557a5b', wall: '#e8c9ae', accent: '#8a3552' },
];

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return times(count, drawShape).join('');
}

/** Sky, sun, three ridges and a road along the bottom edge. */
export function drawLandscape(palette: Palette, random: SeededRandom): string {
  const sunX = random.nextInteger(40, 440);
  const ridges = repeatShape(3, (layer) => {
    const peaks = repeatShape(
      9,
      (index) => `L${index * 60} ${110 + layer * 38 + random.nextInteger(0, 48 - layer * 12)}`,
    );
    return `<path d="M0 320${peaks}V320z" fill="${palette.hills}" opacity="${0.3 + layer * 0.25}"/>`;
  });
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${palette.skyTop}"/><stop offset=".6" stop-color="${palette.skyBottom}"/>
    </linearGradient>
    <rect width="480" height="320" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="62" r="40" fill="${CREAM}" opacity=".18"/>
    <circle cx="${sunX}" cy="62" r="22" fill="${CREAM}"/>
    ${ridges}
    <rect y="252" width="480" height="14" fill="#b9b4ab"/>
    <rect y="266" width="480" height="54" fill="#3a404c"/>
    <path d="M0 298H480" stroke="${LAMPLIGHT}" stroke-width="3" stroke-dasharray="30 22"/>`;
}

export function drawTree(x: number, scale: number): string {
  return `<g transform="translate(${x} 254) scale(${scale})">
    <rect x="-3" y="-16" width="6" height="16" fill="#4a3529"/>
    <path d="M0-92L17-58H9L24-34H14L30-12H-30L-14-34H-24L-9-58H-17z" fill="#1f4a3f"/>
  </g>`;
}

export function drawCar(x: number, y: number, color: string): string {
  const wheels = repeatShape(
    2,
    (index) =>
      `<circle cx="${22 + index * 58}" cy="-9" r="7" fill="${CREAM}" stroke="${INK}" stroke-width="6"/>`,
  );
  return `<g transform="translate(${x} ${y})">
    <ellipse cx="51" cy="1" rx="54" ry="3" opacity=".25"/>
    <path d="M0-10V-24Q0-29 6-29L16-44Q18-46 22-46H60Q64-46 67-43L79-29L97-26Q103-25 103-19V-10z" fill="${color}"/>
    <path d="M13-30L21-42H39V-30zM43-30V-42H62L72-30z" fill="#d7ecf5"/>
    <rect x="97" y="-23" width="6" height="5" rx="2" fill="${LAMPLIGHT}"/>
    ${wheels}
  </g>`;
}

export function drawPendantLamp(x: number, color: string): string {
  return `<g transform="translate(${x})">
    <circle cy="54" r="34" fill="${LAMPLIGHT}" opacity=".28"/>
    <path d="M0 0V34" stroke="${INK}" stroke-width="2"/>
    <circle cy="53" r="7" fill="#fff6d6"/>
    <path d="M-22 52A22 20 0 0 1 22 52z" fill="${color}"/>
  </g>`;
}
