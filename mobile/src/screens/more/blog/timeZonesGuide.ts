import { type ClockReading, shiftInstant, toClockReading, toInstant } from '@/domain/clock';
import { formatTime } from '@/domain/clockFormat';
import { MINUTES_PER_HOUR } from '@/domain/duration';
import { getUtcOffset } from '@/domain/timeZones';
import { formatOffset } from '@/domain/zoneOffset';

import type { Guide, GuideOptions } from './guide';

const CITY_ZONES = {
  Adelaide: 'Australia/Adelaide',
  Brisbane: 'Australia/Brisbane',
  Chicago: 'America/Chicago',
  Denver: 'America/Denver',
  Detroit: 'America/Detroit',
  Lisbon: 'Europe/Lisbon',
  Madrid: 'Europe/Madrid',
  Phoenix: 'America/Phoenix',
  Sydney: 'Australia/Sydney',
};
type City = keyof typeof CITY_ZONES;

const DRIVE_HOURS = 5;
const SUMMER_MORNING = '2027-07-15T08:00';
const SPRING_CHANGE_EVE = '2027-03-13T22:00';
const AUTUMN_CHANGE_EVE = '2027-11-06T22:00';
const JANUARY_AND_JULY = [Date.UTC(2027, 0, 15), Date.UTC(2027, 6, 15)];

function calculateLocalArrival(departure: ClockReading, from: City, to: City): ClockReading {
  const instant = shiftInstant(
    toInstant(departure, CITY_ZONES[from]),
    DRIVE_HOURS * MINUTES_PER_HOUR,
  );
  return toClockReading(instant, CITY_ZONES[to]);
}

function buildOffsetRow(from: City, to: City): string[] {
  const offsets = JANUARY_AND_JULY.map(
    (instant) => getUtcOffset(CITY_ZONES[to], instant) - getUtcOffset(CITY_ZONES[from], instant),
  );
  return [
    `${from} to ${to}`,
    ...offsets.map((minutes) => formatOffset(minutes / MINUTES_PER_HOUR)),
  ];
}

export function buildTimeZonesGuide({ locale }: GuideOptions): Guide {
  const formatArrival = (departure: ClockReading, from: City, to: City = from): string =>
    formatTime(calculateLocalArrival(departure, from, to), locale);

  return {
    icon: 'globe-outline',
    title: 'Crossing time zones',
    summary: 'The drive is just as long. Only the clock moves.',
    sections: [
      {
        heading: 'East is later, west is earlier',
        paragraphs: [
          `Leave at ${formatTime(SUMMER_MORNING, locale)} and spend ${DRIVE_HOURS} hours on the road between Chicago and Detroit. Whether you make it for lunch depends on which way you are going.`,
        ],
        table: {
          headings: ['Drive', 'Local arrival'],
          rows: [
            ['East to Detroit', formatArrival(SUMMER_MORNING, 'Chicago', 'Detroit')],
            ['West to Chicago', formatArrival(SUMMER_MORNING, 'Detroit', 'Chicago')],
          ],
        },
      },
      {
        heading: 'The gap can change with the season',
        paragraphs: [
          'Queensland and most of Arizona leave their clocks alone all year, while their neighbours change. And some zones are only half an hour apart.',
          'Find distance suggests the difference for the day you arrive. Near a zone border, check the zones it names.',
        ],
        table: {
          headings: ['Drive', 'Jan', 'Jul'],
          rows: [
            buildOffsetRow('Phoenix', 'Denver'),
            buildOffsetRow('Brisbane', 'Sydney'),
            buildOffsetRow('Sydney', 'Adelaide'),
            buildOffsetRow('Madrid', 'Lisbon'),
          ],
        },
      },
      {
        heading: 'Two odd nights a year',
        paragraphs: [
          `Leave Chicago at ${formatTime(SPRING_CHANGE_EVE, locale)} and drive south for ${DRIVE_HOURS} hours. On the night the clocks go forward you arrive at ${formatArrival(SPRING_CHANGE_EVE, 'Chicago')}. On the night they go back, it is ${formatArrival(AUTUMN_CHANGE_EVE, 'Chicago')}. Set the real date of your departure, and Thereby counts the change for you.`,
        ],
      },
    ],
    ruleOfThumb: 'Book by the clock at your destination. Rest by the clock you woke up to.',
  };
}
