import * as v from 'valibot';

import { numberTextSchema } from './numberText';

export const MAX_STOP_COUNT = 9;
export const STOP_LIMIT_MESSAGE = `Up to ${MAX_STOP_COUNT} stops`;
export const STOP_MODES = ['average', 'each'] as const;

export type StopMode = (typeof STOP_MODES)[number];

/** Both arrays have an entry for each possible stop, so a lower `stopCount` only hides values. */
export const stopPlanSchema = v.object({
  stopMode: v.picklist(STOP_MODES),
  stopCount: v.pipe(v.string(), v.regex(/^\d?$/)),
  avgStopMin: numberTextSchema,
  stopMins: v.pipe(v.array(numberTextSchema), v.length(MAX_STOP_COUNT)),
  /** Fractions of the distance, from 0 to 1. `null` until the stop is placed on the map. */
  stopPositions: v.pipe(v.array(v.nullable(v.number())), v.length(MAX_STOP_COUNT)),
});
export type StopPlan = v.InferOutput<typeof stopPlanSchema>;

export function createStopPlan(): StopPlan {
  return {
    stopMode: 'average',
    stopCount: '0',
    avgStopMin: '',
    stopMins: Array<string>(MAX_STOP_COUNT).fill(''),
    stopPositions: Array<null>(MAX_STOP_COUNT).fill(null),
  };
}

/** Ascending positions of the stops in use. Unplaced stops spread evenly between placed ones. */
export function getStopPositions(plan: Pick<StopPlan, 'stopCount' | 'stopPositions'>): number[] {
  const waypoints = [...plan.stopPositions.slice(0, Number(plan.stopCount)), 1];
  const positions: number[] = [];
  for (let index = 0; index < waypoints.length - 1; index += 1) {
    const previous = positions.at(-1) ?? 0;
    const remaining = waypoints.slice(index);
    const unplacedCount = remaining.findIndex(
      (position) => position !== null && position >= previous,
    );
    const nextPlaced = remaining[unplacedCount] ?? 1;
    positions.push(nextPlaced - ((nextPlaced - previous) * unplacedCount) / (unplacedCount + 1));
  }
  return positions;
}

/** Switching to Each stop fills the blank stops in use with the average. */
export function switchStopMode(
  plan: StopPlan,
  stopMode: StopMode,
): Pick<StopPlan, 'stopMode' | 'stopMins'> {
  const seededCount = stopMode === 'each' ? Number(plan.stopCount) : 0;
  return {
    stopMode,
    stopMins: plan.stopMins.map((text, index) =>
      index < seededCount && !text ? plan.avgStopMin : text,
    ),
  };
}
