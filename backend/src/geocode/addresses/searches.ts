import sortBy from 'lodash/sortBy';

import { parseStreetName, type StreetName } from './address-keys';
import type { Entry, EntryKind, EntryLookup } from './geocode.repository';
import type { Subject } from './interpretations';
import type { Scope } from './scopes';
import { isMappedInTown } from './town-membership';
import { getBoundingBox, getDistanceMeters } from '../../common/geometry';

// With no town or postcode to go by, equal names further apart than this are ambiguous.
const MAX_SPREAD_METERS: Record<EntryKind, number> = {
  address: 300,
  place: 1000,
  landmark: 3000,
  street: 10_000,
};

/** One index lookup, and how to judge the entries that it returns. */
export interface Search {
  lookup: EntryLookup;
  subject: Subject;
  scope: Scope;
  postcodeKey?: string;
}

export interface Match {
  search: Search;
  entry: Entry;
  /** The query omits or moves the street's type or direction: "4th Ave" for "West 4th Avenue". */
  isPartial: boolean;
}

function listEntryKinds({ nameTokens, houseNumberKey }: Subject): EntryKind[] {
  if (houseNumberKey) return ['address', 'street'];
  return parseStreetName(nameTokens).type
    ? ['street', 'landmark', 'place']
    : ['landmark', 'street', 'place'];
}

export function listSearches(subject: Subject, scope: Scope, postcodeKey?: string): Search[] {
  const { nameTokens, houseNumberKey = '' } = subject;
  return listEntryKinds(subject).map((kind) => ({
    subject,
    scope,
    postcodeKey,
    lookup: {
      kind,
      baseKey: parseStreetName(nameTokens).baseKey,
      nameKey: nameTokens.join(' '),
      houseNumberKey: kind === 'address' ? houseNumberKey : '',
      lat: scope.center.lat,
      lon: scope.center.lon,
      ...getBoundingBox(scope.center, scope.radiusMeters),
    },
  }));
}

function parseEntryName({ nameKey }: Entry): StreetName {
  return parseStreetName(nameKey.split(' '));
}

function isPartialMatch({ lookup: { kind }, subject, scope }: Search, entry: Entry): boolean {
  // A house number or a town must corroborate the name, or any word would match some street.
  const isCorroborated = kind === 'address' || (kind === 'street' && scope.radiusMeters < Infinity);
  const mappedName = parseEntryName(entry);
  const { type = mappedName.type, direction = mappedName.direction } = parseStreetName(
    subject.nameTokens,
  );
  return isCorroborated && type === mappedName.type && direction === mappedName.direction;
}

export function listMatches(search: Search, entries: Entry[]): Match[] {
  const entriesInScope = search.scope.filterEntries(entries);
  // A postal town often differs from the mapped one, so number, street and postcode suffice.
  const isPostalMatch = ({ houseNumber, postcodeKey }: Entry): boolean =>
    houseNumber !== null && postcodeKey === search.postcodeKey;
  return entries
    .filter((entry) => entriesInScope.includes(entry) || isPostalMatch(entry))
    .map((entry) => ({ search, entry, isPartial: entry.nameKey !== search.lookup.nameKey }))
    .filter(({ entry, isPartial }) => !isPartial || isPartialMatch(search, entry));
}

function areConflicting({ search, entry, isPartial }: Match, other: Match): boolean {
  if (other.search !== search || other.isPartial !== isPartial) return false;
  if (other.entry.nameKey !== entry.nameKey) {
    // East and West Main Street are one street, but each has its own house numbers.
    const types = [entry, other.entry].flatMap((candidate) => parseEntryName(candidate).type ?? []);
    return search.lookup.kind !== 'street' || new Set(types).size > 1;
  }
  return (
    search.scope.radiusMeters === Infinity &&
    (other.entry.municipality !== entry.municipality ||
      getDistanceMeters(entry, other.entry) > MAX_SPREAD_METERS[search.lookup.kind])
  );
}

/** Returns nothing when the best match has an equally good rival somewhere else. */
export function selectBestMatch(matches: Match[]): Match | undefined {
  const [bestMatch] = sortBy(matches, [
    ({ search }) => search.scope.rank,
    ({ isPartial }) => isPartial,
    // An address, then a name alone, then the street of an unknown house number.
    ({ entry }) => entry.houseNumber === null,
    ({ search }) => search.subject.houseNumberKey !== undefined,
    ({ search, entry }) => entry.postcodeKey !== search.postcodeKey,
    ({ entry }) => entry.lookupIndex,
    ({ search: { scope }, entry }) => scope.town && !isMappedInTown(entry, scope.town),
  ]);
  return bestMatch && !matches.some((match) => areConflicting(bestMatch, match))
    ? bestMatch
    : undefined;
}
