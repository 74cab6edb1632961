// Writes the bundled table of UTC offsets from the IANA database in moment-timezone.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import moment, { type MomentZone } from 'moment-timezone';

const TABLE_START = Date.UTC(2026, 0, 1);
const TABLE_END = Date.UTC(2041, 0, 1);
const OUTPUT_PATH = path.join(__dirname, '../src/domain/zoneTable.generated.json');

interface ZoneRule {
  offsets: number[];
  untils: number[];
  abbreviations: Record<number, string>;
}

function buildZoneRule(zone: MomentZone): ZoneRule {
  const transitions = zone.untils.filter((until) => until > TABLE_START && until < TABLE_END);
  const periodStarts = [TABLE_START, ...transitions];
  const namedPeriodStarts = periodStarts.filter((start) => /^[A-Z]/.test(zone.abbr(start)));
  return {
    offsets: periodStarts.map((start) => -zone.utcOffset(start)),
    untils: transitions.map((until) => until / 60_000),
    abbreviations: Object.fromEntries(
      namedPeriodStarts.map((start) => [-zone.utcOffset(start), zone.abbr(start)]),
    ),
  };
}

const entriesByRule = new Map<string, ZoneRule & { zones: string[] }>();
for (const name of moment.tz.names()) {
  const zone = moment.tz.zone(name);
  if (!zone) throw new Error(`moment-timezone has no data for zone "${name}"`);
  const rule = buildZoneRule(zone);
  const ruleKey = JSON.stringify(rule);
  entriesByRule.set(ruleKey, {
    ...rule,
    zones: [...(entriesByRule.get(ruleKey)?.zones ?? []), name],
  });
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify([...entriesByRule.values()])}\n`);
