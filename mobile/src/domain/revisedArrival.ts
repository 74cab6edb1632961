import { getMinutesBetween, shiftInstant } from './clock';
import {
  countStopsBefore,
  getLocalTime,
  getPlannedInstant,
  type Itinerary,
  type LocalTime,
} from './itinerary';

/** A fix within this distance counts as on the route, which allows for a detour to a fuel stop. */
export const MAX_FIX_OFFSET_METERS = 5000;

export interface RevisedArrival {
  arrival: LocalTime;
  /** Negative when early. `null` while the departure is a live "now", which is no plan to compare with. */
  delayMin: number | null;
  remainingStopCount: number;
}

/** The arrival of a driver who is at `position` at the instant `now`. */
export function reviseArrival(itinerary: Itinerary, position: number, now: number): RevisedArrival {
  const delayMin = getMinutesBetween(getPlannedInstant(itinerary, position), now);
  return {
    arrival: getLocalTime(itinerary, 1, shiftInstant(getPlannedInstant(itinerary, 1), delayMin)),
    delayMin: itinerary.draft.departure.mode === 'now' ? null : delayMin,
    remainingStopCount: itinerary.stops.length - countStopsBefore(itinerary, position),
  };
}
