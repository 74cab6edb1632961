import deburr from 'lodash/deburr';

// In each group the first word is canonical and the others are rewritten to it.
const DIRECTION_GROUPS = [
  'n north',
  's south',
  'e east',
  'w west',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
];
const STREET_TYPE_GROUPS = [
  'st street str strasse saint sankt',
  'ave avenue av',
  'rd road',
  'blvd boulevard bd',
  'dr drive doctor doktor',
  'ln lane',
  'ct court',
  'pl place platz',
  'sq square',
  'ter terrace terr',
  'cir circle',
  'cres crescent',
  'aly alley',
  'trl trail',
  'way',
  'hwy highway',
  'pkwy parkway pky',
  'expy expressway expwy',
  'fwy freeway',
  'tpke turnpike tpk',
];
const OTHER_GROUPS = [
  'mt mount',
  'ft fort',
  'ste sainte',
  'hts heights',
  'rte route',
  'ctr center centre',
  '1 first',
  '2 second',
  '3 third',
  '4 fourth',
  '5 fifth',
  '6 sixth',
  '7 seventh',
  '8 eighth',
  '9 ninth',
  '10 tenth',
];

function mapToCanonicalWords(groups: string[]): Map<string, string> {
  return new Map(
    groups.flatMap((group) => {
      const [canonicalWord = '', ...variants] = group.split(' ');
      return [canonicalWord, ...variants].map((word) => [word, canonicalWord] as const);
    }),
  );
}

export const DIRECTION_TOKENS = new Set(mapToCanonicalWords(DIRECTION_GROUPS).values());
export const STREET_TYPE_TOKENS = new Set(mapToCanonicalWords(STREET_TYPE_GROUPS).values());
const CANONICAL_WORDS = mapToCanonicalWords([
  ...DIRECTION_GROUPS,
  ...STREET_TYPE_GROUPS,
  ...OTHER_GROUPS,
]);

function normalizeWord(word: string): string {
  return (
    CANONICAL_WORDS.get(word) ??
    word
      .replace(/^(\d+)(st|nd|rd|th)$/, '$1')
      // "ue" is how people type "ü", which has already lost its accent.
      .replace(/([aou])e+/g, '$1')
  );
}

/**
 * Splits `text` into tokens that are equal however the same name is spelled.
 * The import stores them, so a change here needs a new import.
 */
export function tokenizeText(text: string): string[] {
  const words = deburr(text.normalize('NFKD').toLowerCase())
    .replace(/['‘’ʻʼ`\p{Cf}]/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replaceAll('&', ' and ')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1') // "d.c." is "dc"
    .replace(/\bmc /g, 'mc')
    .replace(/(?<=[a-z])(strasse|str|platz|gasse|weg)(?![a-z])/g, ' $1') // "landstr" is "land str"
    .replace(/(?<=[a-z]{3})(?=\d)/g, ' ') // "dorf12" is "dorf 12"
    .match(/(?:\d[-/](?=\d)|[\p{L}\p{M}\p{N}])+/gu); // "89-12" is one word
  return words?.map(normalizeWord) ?? [];
}

export function toSearchKey(text: string): string {
  return tokenizeText(text).join(' ');
}
