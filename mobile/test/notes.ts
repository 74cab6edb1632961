import { createTripSnapshot } from '@/domain/tripSnapshot';

import { US_LOCALE } from './locales';
import { createMemoryStorage } from './memoryStorage';
import { createCalculatedTrip } from './trips';

export function createNote(title, overrides = {}) {
  const createdAt = '2026-06-15T13:00:00.000Z';
  return { id: `id-${title}`, title, body: '', createdAt, updatedAt: createdAt, ...overrides };
}

/** 300 mi at 60 mph from 08:00 in Chicago, on 10 gallons that cost $35.00. */
export function createSnapshot(draftOverrides = {}) {
  const trip = createCalculatedTrip({
    fuelEconomy: { text: '30', unit: 'mpg' },
    fuelPrice: { text: '3.50', unit: 'perGallon' },
    ...draftOverrides,
  });
  return createTripSnapshot(trip, US_LOCALE);
}

export function createNoteStorage(entries) {
  return createMemoryStorage({ notes: JSON.stringify(entries) });
}

export function readStoredNotes(storage) {
  return JSON.parse(storage.entries.get('notes') ?? '[]');
}
