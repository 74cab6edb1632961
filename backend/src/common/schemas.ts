import { MAX_SEARCH_TEXT_LENGTH } from '@thereby/contract';
import * as v from 'valibot';

// JavaScript prints numbers under 1e-6 with an exponent, so clients can send one.
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

export function createDecimalSchema(min: number, max: number): v.GenericSchema<string, number> {
  return v.message(
    v.pipe(
      v.string(),
      v.trim(),
      v.regex(DECIMAL_PATTERN),
      v.transform(Number),
      v.minValue(min),
      v.maxValue(max),
    ),
    `must be a number from ${min} to ${max}`,
  );
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<string, number> {
  return v.message(
    v.pipe(v.string(), v.digits(), v.transform(Number), v.minValue(min), v.maxValue(max)),
    `must be an integer from ${min} to ${max}`,
  );
}

export const latitudeSchema = createDecimalSchema(-90, 90);
export const longitudeSchema = createDecimalSchema(-180, 180);

/** Parses "lat,lon" into a coordinate. */
export const coordinatePairSchema = v.message(
  v.pipe(
    v.string(),
    v.transform((text) => text.split(',')),
    v.length(2),
    v.tuple([latitudeSchema, longitudeSchema]),
    v.transform(([lat, lon]) => ({ lat, lon })),
  ),
  'must be "lat,lon" in decimal degrees',
);

export const searchTextSchema = v.message(
  v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_SEARCH_TEXT_LENGTH)),
  `must be text of 1 to ${MAX_SEARCH_TEXT_LENGTH} characters`,
);

/** Names each invalid key of an object and its rule, without quoting the value. */
export function describeIssues(issues: v.BaseIssue<unknown>[]): string {
  return issues
    .map(({ path, input, message }) => {
      const rule = input === undefined ? 'is required' : message;
      return `${String(path?.[0].key)} ${rule}`;
    })
    .join('; ');
}
