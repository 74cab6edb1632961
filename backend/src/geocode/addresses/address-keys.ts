import { DIRECTION_TOKENS, STREET_TYPE_TOKENS } from '../../common/search-key';

const UNIT_PATTERN =
  /(\b(apt|apartment|suite|ste|unit)\b\.?\s*#?|#)\s*([a-z]?\d+[a-z]?|[a-z])\b-?/gi;

/** "W 4th Ave" has the direction "w", the base "4" and the type "ave". */
export interface StreetName {
  baseKey: string;
  direction?: string;
  type?: string;
}

export function parseStreetName(tokens: string[]): StreetName {
  const base = [...tokens];
  // The base is never left empty: "North Avenue" has no direction.
  const extractToken = (index: number, candidates: Set<string>): string | undefined =>
    base.length > 1 && candidates.has(base.at(index) ?? '') ? base.splice(index, 1)[0] : undefined;

  const trailingDirection = extractToken(-1, DIRECTION_TOKENS);
  const type = extractToken(-1, STREET_TYPE_TOKENS);
  const direction = trailingDirection ?? extractToken(0, DIRECTION_TOKENS);
  return { baseKey: base.join(' '), direction, type };
}

/** Removes "Apt 4", "Suite 200" and "#12". */
export function removeUnit(text: string): string {
  return text.replace(UNIT_PATTERN, ' ');
}

/** "12 A" equals "12a", and "89-12" equals "89 12" and "8912", but "1-3" is not "13". */
export function toHouseNumberKey(tokens: string[]): string {
  return tokens.join('-').replace(/-(?=\D)|(?<=\d\d)-(?=\d\d)/g, '');
}

/** Ignores separators and the last four digits of a ZIP+4 code. */
export function toPostcodeKey(tokens: string[]): string {
  return tokens.join('').replace(/(?<=^\d{5})-\d{4}$|-/g, '');
}
