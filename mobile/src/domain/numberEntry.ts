import { NUMBER_TEXT_PATTERN } from './numberText';

export type DecimalMark = '.' | ',';

/** `price` is a decimal that commonly has three places, as in 1.459 a litre. */
export type NumberKind = 'decimal' | 'integer' | 'price';

export interface NumberEntryOptions {
  kind: NumberKind;
  decimalMark: DecimalMark;
}

/** Accepted `text` matches NUMBER_TEXT_PATTERN. `refusal` is shown to the user. */
export type NumberEdit = { text: string } | { refusal: string };

const MAX_DIGIT_COUNT = 15;

const REFUSALS = {
  clockTime: 'That looks like a time. Enter one number, without a colon.',
  noDigits: 'Numbers only.',
  secondDecimalPoint: 'A number has only one decimal point.',
  severalNumbers: 'That has more than one number. Enter just one.',
  fraction: 'Whole numbers only.',
  tooLong: `Up to ${MAX_DIGIT_COUNT} digits.`,
};

/** Code point of zero in each script in daily use whose digits NFKC does not map to ASCII. */
const SCRIPT_ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1c50, 0xabf0,
];

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = SCRIPT_ZEROS.find((scriptZero) => code >= scriptZero && code <= scriptZero + 9);
  return zero === undefined ? character : String(code - zero);
}

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '') // Invisible characters.
    .replace(/\u066c/g, '') // Arabic thousands separator.
    .replace(/[\u066b\u3002]/g, '.') // Arabic decimal separator, ideographic full stop.
    .replace(/[^ -~]/g, toAsciiDigit);
}

/** What the edit removed and inserted, between the prefix and suffix that both texts share. */
function diffText(previous: string, next: string): { removed: string; inserted: string } {
  const maxSharedLength = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previous[prefixLength] === next[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return {
    removed: previous.slice(prefixLength, previous.length - suffixLength),
    inserted: next.slice(prefixLength, next.length - suffixLength),
  };
}

export function isAppendedCharacter(previous: string, next: string): boolean {
  return next.length === previous.length + 1 && next.startsWith(previous);
}

/** A text input reports only its new text, so a paste is recognised by the shape of the edit. */
function isKeystroke(previous: string, next: string, decimalMark: DecimalMark): boolean {
  if (next.length <= 1 || isAppendedCharacter(previous, next)) return true;
  const { removed, inserted } = diffText(previous, next);
  return /^\d?$/.test(inserted) || (removed === '' && inserted === decimalMark);
}

function readKeystroke(text: string, decimalMark: DecimalMark): NumberEdit {
  const cleanText = text.replace(/,/g, decimalMark === ',' ? '.' : '').replace(/\s/g, '');
  if (cleanText.includes(':')) return { refusal: REFUSALS.clockTime };
  return /[^\d.]/.test(cleanText) ? { refusal: REFUSALS.noDigits } : { text: cleanText };
}

/** Whether the only separator in `numeral`, as in "1,200" or "1.200", groups thousands. */
function isLoneMarkGrouping(numeral: string, { kind, decimalMark }: NumberEntryOptions): boolean {
  if (!/^0*[1-9]\d*[.,]\d{3}$/.test(numeral)) return false;
  return decimalMark === ',' ? kind !== 'price' : numeral.includes(',');
}

function readNumeral(numeral: string, options: NumberEntryOptions): NumberEdit {
  if (/^\d*[.,]?\d+$/.test(numeral)) {
    return { text: numeral.replace(/[.,]/, isLoneMarkGrouping(numeral, options) ? '' : '.') };
  }
  const groupedMatch = /^(\d{1,3}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(numeral);
  if (!groupedMatch) {
    const hasOnlyMarks = /^[\d.,]+$/.test(numeral);
    return { refusal: hasOnlyMarks ? REFUSALS.secondDecimalPoint : REFUSALS.severalNumbers };
  }
  const [, wholePart = '', , decimals] = groupedMatch;
  const wholeDigits = wholePart.replace(/\D/g, '');
  return { text: decimals ? `${wholeDigits}.${decimals}` : wholeDigits };
}

function readPaste(text: string, options: NumberEntryOptions): NumberEdit {
  if (/\d:\d/.test(text)) return { refusal: REFUSALS.clockTime };
  const [numeral, secondNumeral] =
    text
      .replace(/\/ ?100 ?km/gi, '') // The 100 of "L/100 km" belongs to the unit.
      .replace(/[a-z][.,]/gi, ' ') // The dot of "approx.300" ends a word.
      .match(/[.,]?\d+(?:[., '’]\d+)*/g) ?? [];
  if (numeral === undefined) return { refusal: REFUSALS.noDigits };
  if (secondNumeral !== undefined) return { refusal: REFUSALS.severalNumbers };
  return readNumeral(numeral, options);
}

function restrictToKind(text: string, kind: NumberKind): NumberEdit {
  if (text.replace('.', '').length > MAX_DIGIT_COUNT) return { refusal: REFUSALS.tooLong };
  if (!NUMBER_TEXT_PATTERN.test(text)) return { refusal: REFUSALS.secondDecimalPoint };
  if (kind !== 'integer') return { text };
  const wholeText = text.replace(/\.0+$/, '');
  return wholeText.includes('.') ? { refusal: REFUSALS.fraction } : { text: wholeText };
}

/** Whether digits typed after this refusal would join the value: "1:30" to 130, "2.5" to 25. */
export function isSeparatorRefusal(refusal: string): boolean {
  return refusal === REFUSALS.clockTime || refusal === REFUSALS.fraction;
}

/** Reads the edit that turned a numeric field's `previousText` into `editedText`. */
export function readNumberEdit(
  previousText: string,
  editedText: string,
  options: NumberEntryOptions,
): NumberEdit {
  const text = normalizeCharacters(editedText);
  const edit = isKeystroke(previousText, text, options.decimalMark)
    ? readKeystroke(text, options.decimalMark)
    : readPaste(text, options);
  return 'text' in edit ? restrictToKind(edit.text, options.kind) : edit;
}
