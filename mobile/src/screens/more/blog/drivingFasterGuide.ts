import { describeDuration } from '@/domain/duration';
import { toExact } from '@/domain/exact';
import { formatDistance, formatSpeed } from '@/domain/quantityFormat';
import { calculateDriveMinutes } from '@/domain/trip';

import type { Guide, GuideOptions } from './guide';

const STEP_EXAMPLES = {
  mi: { distance: 100, step: 10, speeds: [30, 40, 50, 60, 70] },
  km: { distance: 100, step: 20, speeds: [40, 60, 80, 100] },
};

const HIGHWAY_EXAMPLES = {
  mi: { slower: 65, faster: 75, distances: [20, 100, 300] },
  km: { slower: 110, faster: 130, distances: [30, 150, 500] },
};

function calculateSaving(distance: number, slower: number, faster: number): number {
  const calculateMinutes = (speed: number): number =>
    calculateDriveMinutes(toExact(distance), toExact(speed));
  return calculateMinutes(slower) - calculateMinutes(faster);
}

export function buildDrivingFasterGuide({ unit }: GuideOptions): Guide {
  const { distance, step, speeds } = STEP_EXAMPLES[unit];
  const { slower, faster, distances } = HIGHWAY_EXAMPLES[unit];
  const comparison = `${formatSpeed(faster, unit)} instead of ${slower}`;
  const extraDragPercent = Math.round(((faster / slower) ** 2 - 1) * 100);
  // An hour at the slower speed covers `slower` units of distance.
  const hourlySaving = calculateSaving(slower, slower, faster);

  return {
    icon: 'hourglass-outline',
    title: 'What driving faster really saves',
    summary: 'Less than it feels like, and less with every step up.',
    sections: [
      {
        heading: 'Each step buys less',
        paragraphs: [
          `The faster you already go, the less time there is left to save. This is what another ${formatSpeed(step, unit)} gains you over ${formatDistance(distance, unit)}.`,
        ],
        bars: speeds.map((speed) => ({
          label: `${speed} to ${formatSpeed(speed + step, unit)}`,
          minutes: calculateSaving(distance, speed, speed + step),
        })),
      },
      {
        heading: 'It takes distance to add up',
        paragraphs: [
          `Here is ${comparison}, held the whole way. Real traffic rarely allows that, so read these as the most you could gain.`,
        ],
        table: {
          headings: ['Distance', 'Time saved'],
          rows: distances.map((rowDistance) => [
            formatDistance(rowDistance, unit),
            describeDuration(calculateSaving(rowDistance, slower, faster)),
          ]),
        },
      },
      {
        heading: 'And you pay for it',
        paragraphs: [
          `Air resistance and braking distance both grow with the square of your speed. At ${comparison}, each is about ${extraDragPercent}% greater. You burn more fuel, and one extra fill-up can take back much of what you gained.`,
          'Stops are the cheaper place to find time. Fill up while you eat, and two stops become one.',
        ],
      },
    ],
    ruleOfThumb: `Driving at ${comparison} saves only ${describeDuration(hourlySaving)} an hour.`,
  };
}
