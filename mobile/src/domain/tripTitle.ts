import { formatDistance, formatSpeed } from './quantityFormat';
import type { TripInput } from './tripRecords';
import { describeRoute } from './tripRoute';

/** "Denver, CO to Las Vegas, NV", or "300 mi at 60 mph" if no route's name fits `maxLength`. */
export function getTripTitle(input: TripInput, maxLength = Infinity): string {
  const routeName = input.draft?.route && describeRoute(input.draft.route);
  if (routeName && routeName.length <= maxLength) return routeName;
  const { distance, speed, distanceUnit } = input;
  return `${formatDistance(distance, distanceUnit)} at ${formatSpeed(speed, distanceUnit)}`;
}
