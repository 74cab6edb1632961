import Fraction from 'fraction.js';

import { parseExact, parseNumber, roundHalfUp } from './exact';
import { createRangeError, createRequiredError, type FieldError } from './fieldRules';
import type { DeviceLocale } from './locale';
import { formatCount, formatMoney } from './quantityFormat';

export const MIN_PERSON_COUNT = 2;
export const MAX_PERSON_COUNT = 60;
const MAX_COST = 100_000_000;
const CENTS_PER_UNIT = 100;

/** Field texts. */
export interface CostSplitDraft {
  fuelCost: string;
  /** Optional. */
  otherCosts: string;
  personCount: string;
}

export interface Share {
  amount: number;
  personCount: number;
}

export interface CostSplit {
  total: number;
  /** One share, or two that differ by a cent. The share that more people pay is first. */
  shares: Share[];
}

function validateCostLimit(text: string): FieldError | undefined {
  return Number(text) > MAX_COST ? createRangeError(`A cost can be up to ${MAX_COST}.`) : undefined;
}

function validatePersonCount(text: string): FieldError | undefined {
  const count = parseNumber(text);
  const message = `Enter ${MIN_PERSON_COUNT} to ${MAX_PERSON_COUNT} people.`;
  // 1 is unfinished rather than out of range, since it is the first keystroke of 10 to 19.
  if (count === null || count === 1) return createRequiredError(message);
  return count === 0 || count > MAX_PERSON_COUNT ? createRangeError(message) : undefined;
}

export function validateCostSplit(
  draft: CostSplitDraft,
): Record<keyof CostSplitDraft, FieldError | undefined> {
  return {
    fuelCost:
      parseNumber(draft.fuelCost) === null
        ? createRequiredError('Enter the fuel cost.')
        : validateCostLimit(draft.fuelCost),
    otherCosts: validateCostLimit(draft.otherCosts),
    personCount: validatePersonCount(draft.personCount),
  };
}

/** The next count, or `null` at a limit. */
export function stepPersonCount(text: string, direction: 1 | -1): number | null {
  const count = Number(text);
  const nextCount = Math.min(Math.max(count + direction, MIN_PERSON_COUNT), MAX_PERSON_COUNT);
  return Math.sign(nextCount - count) === direction ? nextCount : null;
}

/** Shares that add up to the total to the cent, or `null` while `draft` is invalid. */
export function splitCost(draft: CostSplitDraft): CostSplit | null {
  if (Object.values(validateCostSplit(draft)).some(Boolean)) return null;
  const total = [draft.fuelCost, draft.otherCosts].reduce(
    (sum, text) => sum.add(parseExact(text) ?? 0),
    new Fraction(0),
  );
  const totalCents = roundHalfUp(total.mul(CENTS_PER_UNIT));
  const personCount = Number(draft.personCount);
  const baseCents = Math.floor(totalCents / personCount);
  const remainderCents = totalCents % personCount;
  const shares = [
    { amount: (baseCents + 1) / CENTS_PER_UNIT, personCount: remainderCents },
    { amount: baseCents / CENTS_PER_UNIT, personCount: personCount - remainderCents },
  ]
    .filter((share) => share.personCount > 0)
    .sort((first, second) => second.personCount - first.personCount);
  return { total: totalCents / CENTS_PER_UNIT, shares };
}

/** "Each person pays" for an even split, otherwise "1 person pays" or "2 people pay". */
export function describePayers(split: CostSplit, share: Share): string {
  if (split.shares.length === 1) return 'Each person pays';
  return formatCount(share.personCount, 'person pays', 'people pay');
}

/** "2 people pay $33.33". */
export function describeShare(split: CostSplit, share: Share, locale: DeviceLocale): string {
  return `${describePayers(split, share)} ${formatMoney(share.amount, locale)}`;
}

/** The split as a message to the other passengers. */
export function composeSplitMessage(split: CostSplit, locale: DeviceLocale): string {
  const shares = split.shares.map((share) => describeShare(split, share, locale));
  return `Our drive comes to ${formatMoney(split.total, locale)}. ${shares.join(' and ')}.`;
}
