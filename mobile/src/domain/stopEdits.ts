import { MINUTES_PER_DAY } from './duration';
import { parseNumber } from './exact';
import { validateStopMinutes } from './fieldRules';
import { createStopPlan, getStopPositions, MAX_STOP_COUNT, type StopPlan } from './stops';

const DEFAULT_STOP_MINUTES = '15';
const STEP_MINUTES = 5;

interface PlacedStop {
  position: number;
  minutes: string;
}

function getPlacedStops(plan: StopPlan): PlacedStop[] {
  return getStopPositions(plan).map((position, index) => ({
    position,
    minutes: plan.stopMins[index] ?? '',
  }));
}

/**
 * Replaces the stops in use, in route order, and keeps the hidden minutes after them. Every position
 * becomes fixed, so that editing one stop does not respace the others.
 */
function replaceStops(plan: StopPlan, stops: PlacedStop[]): StopPlan {
  const sortedStops = [...stops].sort((first, second) => first.position - second.position);
  const minutes = [
    ...sortedStops.map((stop) => stop.minutes),
    ...plan.stopMins.slice(Number(plan.stopCount)),
  ];
  const { stopMins, stopPositions } = createStopPlan();
  return {
    ...plan,
    stopCount: String(stops.length),
    stopMins: stopMins.map((blank, index) => minutes[index] ?? blank),
    stopPositions: stopPositions.map((unplaced, index) => sortedStops[index]?.position ?? unplaced),
  };
}

/** The new stop lasts the average, or a default without one. A full plan is returned unchanged. */
export function addStop(plan: StopPlan, position: number): StopPlan {
  const stops = getPlacedStops(plan);
  if (stops.length >= MAX_STOP_COUNT) return plan;
  if (plan.stopMode === 'average') {
    const avgStopMin = plan.avgStopMin || DEFAULT_STOP_MINUTES;
    return replaceStops({ ...plan, avgStopMin }, [...stops, { position, minutes: '' }]);
  }
  const minutes = validateStopMinutes(plan.avgStopMin) ? DEFAULT_STOP_MINUTES : plan.avgStopMin;
  return replaceStops(plan, [...stops, { position, minutes }]);
}

/** A stop that passes another is renumbered and keeps its minutes. */
export function moveStop(plan: StopPlan, stopIndex: number, position: number): StopPlan {
  return replaceStops(
    plan,
    getPlacedStops(plan).map((stop, index) => (index === stopIndex ? { ...stop, position } : stop)),
  );
}

export function removeStop(plan: StopPlan, stopIndex: number): StopPlan {
  return replaceStops(
    plan,
    getPlacedStops(plan).filter((_, index) => index !== stopIndex),
  );
}

/** The text that applies to one stop in the current mode. */
export function getStopMinutes(plan: StopPlan, stopIndex: number): string {
  return plan.stopMode === 'average' ? plan.avgStopMin : (plan.stopMins[stopIndex] ?? '');
}

/** Switches to Each stop. The other stops in use keep the duration that they had. */
export function setStopMinutes(plan: StopPlan, stopIndex: number, text: string): StopPlan {
  const stopMins = plan.stopMins.map((hiddenText, index) =>
    index < Number(plan.stopCount) ? getStopMinutes(plan, index) : hiddenText,
  );
  stopMins[stopIndex] = text;
  return { ...plan, stopMode: 'each', stopMins };
}

/** The next multiple of five minutes, or `null` at a limit. */
export function stepStopMinutes(text: string, direction: 1 | -1): number | null {
  const stepCount = (parseNumber(text) ?? 0) / STEP_MINUTES;
  const minutes =
    ((direction > 0 ? Math.floor(stepCount) : Math.ceil(stepCount)) + direction) * STEP_MINUTES;
  return minutes < 0 || minutes > MINUTES_PER_DAY ? null : minutes;
}
