import { parseNumber, toExact } from './exact';
import { MAX_SPEED } from './fieldRules';
import { convertMeasure } from './measure';
import { calculateChartDriveMinutes, calculateDriveMinutes } from './trip';
import { getShownText, type TripDraft } from './tripDraft';
import { getRouteSpeed, type TripRoute } from './tripRoute';
import { validateTrip } from './tripValidation';
import { type DistanceUnit, getOtherDistanceUnit, SPEED_LABELS } from './units';

export interface SpeedPreset {
  label: string;
  speed: number;
}

/** What the speed means for the drive. A difference is `null` when that speed has no chart row. */
export interface SpeedEffect {
  driveMin: number;
  slowerCostMin: number | null;
  fasterSavingMin: number | null;
}

const HIGHWAY_PRESET = { label: 'Highway', mi: 65, km: 110 };
const ROAD_PRESETS = [
  { label: 'Town', mi: 30, km: 50 },
  { label: 'Back roads', mi: 45, km: 80 },
  HIGHWAY_PRESET,
];

/** The highest posted limit in a country that signs in miles. */
const MAX_LIKELY_MPH = 85;

export function getSpeedPresets(unit: DistanceUnit, route: TripRoute | null): SpeedPreset[] {
  const presets = ROAD_PRESETS.map((preset) => ({ label: preset.label, speed: preset[unit] }));
  const routeSpeed = Math.round((route && getRouteSpeed(route, unit)) ?? 0);
  return routeSpeed > 0 ? [...presets, { label: 'This route', speed: routeSpeed }] : presets;
}

/** The next whole speed, or `null` at a limit. A blank field starts from the highway preset. */
export function stepSpeed(shownText: string, unit: DistanceUnit, direction: 1 | -1): number | null {
  const speed = parseNumber(shownText);
  if (speed === null) return HIGHWAY_PRESET[unit];
  if (direction > 0) return speed < MAX_SPEED ? Math.floor(speed) + 1 : null;
  return speed > 1 ? Math.ceil(speed) - 1 : null;
}

/** "104.6 km/h" while the toggle is on mi, and the reverse. */
export function formatOtherUnitSpeed(draft: TripDraft): string {
  const otherUnit = getOtherDistanceUnit(draft.distanceUnit);
  const text = getShownText({ ...draft, distanceUnit: otherUnit }, 'speed');
  return `${parseNumber(text) === null ? '–' : text} ${SPEED_LABELS[otherUnit]}`;
}

/** Whether a valid speed typed in mph was probably meant as km/h. */
export function isUnlikelyMph({ speed, distanceUnit }: TripDraft): boolean {
  const value = parseNumber(speed.text) ?? 0;
  return (
    distanceUnit === 'mi' && speed.unit === 'mi' && value > MAX_LIKELY_MPH && value <= MAX_SPEED
  );
}

/** Needs only a valid distance and speed, so it is available before the other fields are. */
export function calculateSpeedEffect(draft: TripDraft): SpeedEffect | null {
  const invalidFields = validateTrip(draft).map((error) => error.field);
  const distance = convertMeasure(draft.distance, draft.distanceUnit);
  const speed = convertMeasure(draft.speed, draft.distanceUnit);
  if (!distance || !speed || invalidFields.includes('distance') || invalidFields.includes('speed'))
    return null;

  const driveMin = calculateDriveMinutes(distance, speed);
  const calculateDifference = (step: 1 | -1): number | null => {
    if (invalidFields.includes('chartIncrement')) return null;
    const otherSpeed = toExact(Number(getShownText(draft, 'speed'))).add(
      step * Number(draft.chartIncrement),
    );
    const otherDriveMin = calculateChartDriveMinutes(distance, otherSpeed);
    return otherDriveMin === null ? null : Math.abs(otherDriveMin - driveMin);
  };
  return {
    driveMin,
    slowerCostMin: calculateDifference(-1),
    fasterSavingMin: calculateDifference(1),
  };
}
