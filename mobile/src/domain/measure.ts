import type Fraction from 'fraction.js';

import { parseExact } from './exact';
import { convertUnit, type Unit } from './units';

/** A value as it was typed. Unit toggles never rewrite it, so they cannot lose precision. */
export interface Measure<U extends Unit> {
  text: string;
  unit: U;
}

const MAX_SHOWN_DECIMALS = 14;

/** The exact value in `unit`, or `null` when the text is blank. */
export function convertMeasure<U extends Unit>(measure: Measure<U>, unit: U): Fraction | null {
  const value = parseExact(measure.text);
  return value && convertUnit(value, measure.unit, unit);
}

export function formatRounded(value: Fraction, decimalCount: number): string {
  // A small value keeps two significant digits, so that it never shows as 0.
  const significantDecimalCount = 1 - Math.floor(Math.log10(value.valueOf()));
  const shownDecimalCount = Math.max(decimalCount, significantDecimalCount);
  return value.round(Math.min(shownDecimalCount, MAX_SHOWN_DECIMALS)).toString();
}

/** Field text in `unit`: the typed text itself, or its conversion rounded to `decimalCount`. */
export function formatMeasure<U extends Unit>(
  measure: Measure<U>,
  unit: U,
  decimalCount: number,
): string {
  const value = measure.unit === unit ? null : convertMeasure(measure, unit);
  return value ? formatRounded(value, decimalCount) : measure.text;
}
