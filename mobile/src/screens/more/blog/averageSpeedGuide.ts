import { describeDuration, formatDuration, MINUTES_PER_HOUR } from '@/domain/duration';
import { toExact } from '@/domain/exact';
import { formatDistance, formatSpeed } from '@/domain/quantityFormat';
import { calculateDriveMinutes } from '@/domain/trip';
import { SPEED_LABELS } from '@/domain/units';

import type { Guide, GuideOptions } from './guide';

const GAP_ROUNDING = 5;

const HIGHWAY_LEG = {
  road: 'Highway',
  mi: { distance: 220, speed: 65 },
  km: { distance: 370, speed: 110 },
};
const LEGS = [
  { road: 'Town', mi: { distance: 20, speed: 30 }, km: { distance: 30, speed: 50 } },
  { road: 'Back roads', mi: { distance: 60, speed: 45 }, km: { distance: 100, speed: 80 } },
  HIGHWAY_LEG,
];

export function buildAverageSpeedGuide({ unit }: GuideOptions): Guide {
  const legs = LEGS.map(({ road, [unit]: { distance, speed } }) => ({
    road,
    distance,
    speed,
    minutes: calculateDriveMinutes(toExact(distance), toExact(speed)),
  }));
  const distance = legs.reduce((sum, leg) => sum + leg.distance, 0);
  const minutes = legs.reduce((sum, leg) => sum + leg.minutes, 0);
  const averageSpeed = Math.round((distance * MINUTES_PER_HOUR) / minutes);
  const highwaySpeed = HIGHWAY_LEG[unit].speed;
  const plannedMinutes = calculateDriveMinutes(toExact(distance), toExact(highwaySpeed));
  const roundedGap = Math.round((highwaySpeed - averageSpeed) / GAP_ROUNDING) * GAP_ROUNDING;
  const highwayText = formatSpeed(highwaySpeed, unit);
  const averageText = formatSpeed(averageSpeed, unit);

  return {
    icon: 'speedometer-outline',
    title: 'Choosing an honest average speed',
    summary: 'The speed you cruise at is not the speed you average.',
    sections: [
      {
        heading: 'The slow parts count for more',
        paragraphs: [
          'You remember the highway, because that is where the distance goes by. The clock remembers the traffic lights at both ends.',
          `Take a ${formatDistance(distance, unit)} drive that is nearly three-quarters highway. You cruise at ${highwayText}, and you average ${averageText}.`,
        ],
        table: {
          headings: ['Road', unit, SPEED_LABELS[unit], 'Time'],
          rows: legs.map((leg) => [
            leg.road,
            `${leg.distance}`,
            `${leg.speed}`,
            formatDuration(leg.minutes),
          ]),
          totalRow: ['Whole drive', `${distance}`, `${averageSpeed}`, formatDuration(minutes)],
        },
      },
      {
        heading: 'What hoping costs',
        paragraphs: [
          `Plan that drive at your cruising speed and you turn up ${describeDuration(minutes - plannedMinutes)} late, on a day when nothing went wrong.`,
        ],
        bars: [
          { label: `Planned at ${highwayText}`, minutes: plannedMinutes },
          { label: 'As driven', minutes },
        ],
      },
      {
        heading: 'Find your own number',
        paragraphs: [
          'Keep fuel, meals and sleep out of your speed and enter them as stops. Then a long lunch is one change, and the rest of the plan still holds.',
          'At the end of a drive, open the comparison chart and enter when you arrived. It tells you the speed you really averaged. Start from that next time.',
        ],
      },
    ],
    ruleOfThumb: `On mixed roads, plan on about ${formatSpeed(roundedGap, unit)} below your cruising speed.`,
  };
}
