import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { removeUnit, toHouseNumberKey, toPostcodeKey } from './address-keys';
import { DIRECTION_TOKENS, tokenizeText } from '../../common/search-key';

const MAX_AREA_TOKEN_COUNT = 12;
const POSTCODE_PATTERNS = [
  /^\d{4,6}$/,
  /^\d{2,5}-\d{3,4}$/, // ZIP+4, Poland, Portugal, Japan, Brazil
  /^\d{3} \d{2}$/, // Sweden, Czechia, Greece
  /^\d{4} ?[a-z]{2}$/, // Netherlands
  /^[a-z]\d[a-z] ?\d[a-z]\d$/, // Canada
  /^[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{0,2}$/, // United Kingdom
];
const POSTCODE_PREFIX_PATTERN = /(?<=^|[\s,])[a-z]{1,2}-(?=\d{4,5}\b)/i; // "CH-8001"
const PART_SEPARATOR_PATTERN = /[,\n]/;
// A separate N, S, E or W after a leading number belongs to the street.
const LEADING_NUMBER_PATTERN = /^\d[\d/-]*([a-z]| [\d/]+[a-z]?| (?![nsew])[a-z])?$/;
const TRAILING_NUMBER_PATTERN = /^\d[\d/-]*( ?[a-z])?$/;

/** A street or a named place, with or without a house number. */
export interface Subject {
  nameTokens: string[];
  houseNumberKey?: string;
}

interface Area {
  /** "[town] [state] [country]", possibly empty. */
  areaTokens: string[];
  postcodeKey?: string;
  startsWithPostcode?: boolean;
}

/** One way to divide a query into what is sought and where. Only the data can confirm it. */
export interface Interpretation extends Area {
  subjectTokens: string[];
}

function listAreas(tokens: string[]): Area[] {
  const areas: Area[] = [{ areaTokens: tokens }];
  for (const length of [2, 1]) {
    for (let start = 0; start + length <= tokens.length; start += 1) {
      const postcodeTokens = tokens.slice(start, start + length);
      if (POSTCODE_PATTERNS.some((pattern) => pattern.test(postcodeTokens.join(' ')))) {
        areas.push({
          areaTokens: tokens.toSpliced(start, length),
          postcodeKey: toPostcodeKey(postcodeTokens),
          startsWithPostcode: start === 0,
        });
      }
    }
  }
  return areas;
}

/** Most likely first: divided at a comma, then with the longest area, and last with no area. */
export function listInterpretations(text: string): Interpretation[] {
  const parts = removeUnit(text)
    .replace(POSTCODE_PREFIX_PATTERN, '')
    .split(PART_SEPARATOR_PATTERN)
    .map(tokenizeText);
  const tokens = parts.flat();
  const partStarts = parts.map((_part, index) => parts.slice(0, index).flat().length);
  // In "Main St, North Vancouver" the direction cannot belong to the street.
  const followsLeadingDirection = (start: number): boolean =>
    partStarts.includes(start - 1) && DIRECTION_TOKENS.has(tokens[start - 1] ?? '');
  const areaStarts = range(
    Math.max(tokens.length - MAX_AREA_TOKEN_COUNT, 0),
    tokens.length + 1,
  ).filter((start) => !followsLeadingDirection(start));
  return sortBy(
    areaStarts,
    (start) => !partStarts.includes(start) || start === tokens.length,
  ).flatMap((start) =>
    listAreas(tokens.slice(start)).map((area) => ({
      ...area,
      subjectTokens: tokens.slice(0, start),
    })),
  );
}

/** Other arrangements of an address to try when `text` matches nothing as it stands. */
export function listRewrites(text: string): string[] {
  const [first = '', second = '', ...rest] = text.split(PART_SEPARATOR_PATTERN);
  const hasDigit = (part: string): boolean => /\d/.test(part);
  if (hasDigit(first) || !hasDigit(second)) return [];
  // "Vaduz, Städtle 37" starts with the town, and "Corner Café, 12 Main St, Denver" with a name.
  const withTownMoved = [second, first, ...rest].join();
  const withoutName = [second, ...rest].join();
  return rest.length > 0 ? [withTownMoved, withoutName] : [withTownMoved];
}

/** Reads `tokens` as a name alone, and as a name after or before a house number. */
export function listSubjects(tokens: string[]): Subject[] {
  const subjects: Subject[] = [{ nameTokens: tokens }];
  const addSubject = (pattern: RegExp, numberTokens: string[], nameTokens: string[]): void => {
    if (pattern.test(numberTokens.join(' '))) {
      subjects.push({ nameTokens, houseNumberKey: toHouseNumberKey(numberTokens) });
    }
  };
  for (const length of [1, 2]) {
    addSubject(LEADING_NUMBER_PATTERN, tokens.slice(0, length), tokens.slice(length));
    addSubject(TRAILING_NUMBER_PATTERN, tokens.slice(-length), tokens.slice(0, -length));
  }
  return subjects.filter(({ nameTokens }) => /\p{L}/u.test(nameTokens.join('')));
}
