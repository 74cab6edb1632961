import lookUpZone from '@photostructure/tz-lookup';
import type { Coordinate } from '@thereby/contract';

import { formatSignedDuration, MS_PER_MINUTE } from './duration';
import zoneTable from './zoneTable.generated.json';

interface ZoneRule {
  zones: string[];
  /** Minutes ahead of UTC. `offsets[index]` applies before `untils[index]`; the last has no end. */
  offsets: number[];
  /** Minutes since the Unix epoch. */
  untils: number[];
  /** Keyed by offset. */
  abbreviations: Record<string, string | undefined>;
}

const ZONE_RULES: ZoneRule[] = zoneTable;
const RULES_BY_ZONE = new Map(ZONE_RULES.flatMap((rule) => rule.zones.map((zone) => [zone, rule])));

/**
 * Minutes that `zone` is ahead of UTC at `instant` (epoch milliseconds). A missing or non-IANA
 * `zone`, such as the "GMT+02:00" of some Android devices, means the device's own zone.
 */
export function getUtcOffset(zone: string | undefined, instant: number): number {
  const rule = RULES_BY_ZONE.get(zone ?? '');
  if (!rule) return -new Date(instant).getTimezoneOffset();
  // Past the last transition `findIndex` returns -1, which `at` reads as the last offset.
  const periodIndex = rule.untils.findIndex((until) => instant < until * MS_PER_MINUTE);
  return rule.offsets.at(periodIndex) ?? 0;
}

/** "MDT", or "UTC+5:45" for a zone that has no abbreviation. */
export function getZoneName(zone: string | undefined, instant: number): string {
  const offset = getUtcOffset(zone, instant);
  const abbreviation = RULES_BY_ZONE.get(zone ?? '')?.abbreviations[offset];
  if (abbreviation) return abbreviation;
  return offset === 0 ? 'UTC' : `UTC${formatSignedDuration(offset).replace(':00', '')}`;
}

/** The IANA zone at a point. The lookup is approximate near borders. */
export function findZoneAt({ lat, lon }: Coordinate): string {
  return lookUpZone(lat, lon);
}
