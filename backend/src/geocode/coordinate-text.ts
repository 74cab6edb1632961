import { coordinateSchema, type GeocodeResponse } from '@thereby/contract';
import * as v from 'valibot';

const DEGREES = String.raw`([+-]?\d{1,3}(?:\.\d+)?)°?`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}(?:\s*([NS]))?[\s,;]+${DEGREES}(?:\s*([EW]))?\)?$`,
);

/** Reads a position as people paste it: "39.74, -104.99" or "39.74° N 104.99° W". */
export function parseCoordinateText(text: string): GeocodeResponse | undefined {
  const match = COORDINATE_PATTERN.exec(text.toUpperCase().replaceAll('−', '-'));
  // Two bare integers, such as "11 12", are more likely a postcode or a house number.
  if (!match || !/[.,°]/.test(text)) return undefined;

  const [, latText, latHemisphere, lonText, lonHemisphere] = match;
  const lat = latHemisphere === 'S' ? -Math.abs(Number(latText)) : Number(latText);
  const lon = lonHemisphere === 'W' ? -Math.abs(Number(lonText)) : Number(lonText);
  if (!v.is(coordinateSchema, { lat, lon })) return undefined;
  return { lat, lon, label: `${lat.toFixed(5)}, ${lon.toFixed(5)}` };
}
