import { createTripDraft } from '@/domain/tripDraft';
import { resolveTrip } from '@/domain/tripResolution';

/** 08:00 on Tuesday 15 June 2027 in Chicago. */
export const CHICAGO_CLOCK = { now: Date.parse('2027-06-15T13:00Z'), timeZone: 'America/Chicago' };

/** 300 mi at 60 mph, leaving now. */
export function createDraft(overrides = {}) {
  return {
    ...createTripDraft({ defaultUnit: 'mi', defaultIncrement: 5 }, 'mpg'),
    distance: { text: '300', unit: 'mi' },
    speed: { text: '60', unit: 'mi' },
    ...overrides,
  };
}

export function createCalculatedTrip(draftOverrides = {}) {
  return resolveTrip(createDraft(draftOverrides), CHICAGO_CLOCK);
}
