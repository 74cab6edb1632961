import Fraction from 'fraction.js';

/** The decimal that `value` prints as, without binary floating-point error. */
export function toExact(value: number): Fraction {
  const [mantissa = '0', exponent = '0'] = String(value).split('e');
  return new Fraction(mantissa).mul(new Fraction(10).pow(Number(exponent)));
}

/** Parses a numeric field's text. Blank text and a lone dot are `null`, never 0. */
export function parseExact(text: string): Fraction | null {
  return /\d/.test(text) ? new Fraction(`0${text}`.replace(/\.$/, '')) : null;
}

export function parseNumber(text: string): number | null {
  return /\d/.test(text) ? Number(text) : null;
}

export function roundHalfUp(value: Fraction, decimalCount = 0): number {
  return value.round(decimalCount).valueOf();
}
