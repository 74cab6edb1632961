import fc from 'fast-check';

import { readNumberEdit } from './numberEntry';

const DOT_DEVICE = { kind: 'decimal', decimalMark: '.' };
const COMMA_DEVICE = { kind: 'decimal', decimalMark: ',' };

function typeCharacters(characters, options) {
  return [...characters].reduce(
    (text, character) => readNumberEdit(text, text + character, options).text ?? text,
    '',
  );
}

describe('typing', () => {
  test.each([
    ['1,200', '1200'],
    ['3.', '3.'],
    ['.5', '.5'],
    ['$35', '35'],
    ['٣٫٥', '3.5'],
  ])('%j on a dot device gives %j', (characters, expected) => {
    expect(typeCharacters(characters, DOT_DEVICE)).toBe(expected);
  });

  test.each([
    ['1,85', '1.85'],
    ['1,459', '1.459'],
    ['1.459', '1.459'],
  ])('%j on a comma device gives %j', (characters, expected) => {
    expect(typeCharacters(characters, COMMA_DEVICE)).toBe(expected);
  });

  test.each([
    ['1.4590', '1.459'],
    ['1.45', '1.459'],
    ['1.49', '1.459'],
    ['1459', '1,459'],
  ])('editing %j to %j on a comma device keeps three decimals', (previousText, editedText) => {
    expect(readNumberEdit(previousText, editedText, COMMA_DEVICE)).toEqual({ text: '1.459' });
  });

  test('typing over one selected digit on a comma device keeps the decimal point', () => {
    expect(readNumberEdit('1.458', '1.459', COMMA_DEVICE)).toEqual({ text: '1.459' });
  });
});

describe('pasting', () => {
  test.each([
    ['$1,200', '1200'],
    ['1,85', '1.85'],
    ['1.234,5 km', '1234.5'],
    ['1,234.5', '1234.5'],
    ['1 200', '1200'],
    ['1\u202f200,5', '1200.5'],
    ["1'200", '1200'],
    ['approx. 300 mi.', '300'],
    ['approx.300', '300'],
    ['0,125', '0.125'],
    ['1.200', '1.200'],
    ['$.99', '.99'],
    ['8,5 L/100 km', '8.5'],
    [' 65\tmph\n', '65'],
    ['\u200e3\u200b00', '300'],
    ['３００', '300'],
    ['٣٠٠', '300'],
    ['३००', '300'],
  ])('%j gives %j', (pastedText, text) => {
    expect(readNumberEdit('', pastedText, DOT_DEVICE)).toEqual({ text });
  });

  test.each([
    ['1.200 km', '1200'],
    ['1,200', '1200'],
    ['0.125', '0.125'],
  ])('%j on a comma device gives %j', (pastedText, text) => {
    expect(readNumberEdit('', pastedText, COMMA_DEVICE)).toEqual({ text });
  });

  test.each(['1,459 €', '1.459'])(
    '%j in the price field of a comma device is a decimal',
    (pastedText) => {
      expect(readNumberEdit('', pastedText, { ...COMMA_DEVICE, kind: 'price' })).toEqual({
        text: '1.459',
      });
    },
  );

  test.each(['1', '15', '185'])('"1,85" pasted over %j is read as a whole', (previousText) => {
    expect(readNumberEdit(previousText, '1,85', DOT_DEVICE)).toEqual({ text: '1.85' });
  });

  test.each([
    ['1.2.3', /one decimal point/],
    ['1:30', /looks like a time/],
    ['300 mi (483 km)', /more than one number/],
    ['60-70', /more than one number/],
    ['12 34', /more than one number/],
    ['1½', /more than one number/],
    ['1e5', /more than one number/],
    ['far', /Numbers only/],
    ['9'.repeat(16), /Up to 15 digits/],
  ])('%j is refused with its cause', (pastedText, cause) => {
    expect(readNumberEdit('5', pastedText, DOT_DEVICE).refusal).toMatch(cause);
  });

  test('a fraction in an integer field is refused', () => {
    expect(readNumberEdit('', '2.5', { ...DOT_DEVICE, kind: 'integer' })).toEqual({
      refusal: 'Whole numbers only.',
    });
  });

  test('a whole number written with decimals fits an integer field', () => {
    expect(readNumberEdit('', '5.00', { ...DOT_DEVICE, kind: 'integer' })).toEqual({ text: '5' });
  });

  test('any text gives either digits with at most one dot, or a refusal', () => {
    const numberLikeText = fc.string({ unit: fc.constantFrom(..."0123456789.,:' $-e٣") });
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), numberLikeText);
    const anyOptions = fc.record({
      kind: fc.constantFrom('decimal', 'integer', 'price'),
      decimalMark: fc.constantFrom('.', ','),
    });

    fc.assert(
      fc.property(
        fc.constantFrom('', '1', '1.5'),
        anyText,
        anyOptions,
        (previousText, pastedText, options) => {
          const { text, refusal } = readNumberEdit(previousText, pastedText, options);
          expect(refusal ?? text).toMatch(refusal ? /^[A-Z].+\.$/ : /^\d*\.?\d*$/);
        },
      ),
      { numRuns: 2000 },
    );
  });

  test("an amount in any region's format is read as that amount", () => {
    const languageTags = fc.constantFrom(
      'en-US',
      'de-DE',
      'fr-FR',
      'de-CH',
      'ar-EG',
      'fa-IR',
      'bn-BD',
    );

    fc.assert(
      fc.property(
        fc.nat(2_000_000),
        languageTags,
        fc.constantFrom(DOT_DEVICE, COMMA_DEVICE),
        (cents, languageTag, options) => {
          const pastedText = (cents / 100).toLocaleString(languageTag, {
            minimumFractionDigits: 2,
          });
          expect(Number(readNumberEdit('', pastedText, options).text)).toBe(cents / 100);
        },
      ),
    );
  });
});
