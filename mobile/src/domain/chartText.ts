import type { ActualSpeed } from './actualSpeed';
import type { ClockReading } from './clock';
import { formatDate, formatTime } from './clockFormat';
import { describeDuration, formatDuration, formatSignedDuration } from './duration';
import type { DeviceLocale } from './locale';
import { formatNumber, formatSpeed } from './quantityFormat';
import type { ChartRow, TripInput } from './tripRecords';

export const ACTUAL_SPEED_HELP =
  'To find your actual average speed, pick the row whose start-zone arrival is closest to the time you really arrived.';

export interface ArrivalText {
  time: string;
  date: string;
}

/** A row's cells, as both the screen and the printed page show them. */
export interface ChartRowText {
  speed: string;
  total: string;
  start: ArrivalText;
  destination: ArrivalText;
  difference: string;
}

export function isBaseRow(row: ChartRow, input: TripInput): boolean {
  return row.speed === input.speed;
}

export function formatChartRow(row: ChartRow, locale: DeviceLocale): ChartRowText {
  const formatArrival = (reading: ClockReading): ArrivalText => ({
    time: formatTime(reading, locale),
    date: formatDate(reading, locale),
  });
  return {
    speed: formatNumber(row.speed, 2),
    total: formatDuration(row.totalMin),
    start: formatArrival(row.arriveStart),
    destination: formatArrival(row.arriveDest),
    difference: formatSignedDuration(row.deltaMin),
  };
}

/** "50 mph takes 1 h longer than 60 mph." */
export function describeChartRow(row: ChartRow, input: TripInput): string {
  const speed = formatSpeed(row.speed, input.distanceUnit);
  const baseSpeed = formatSpeed(input.speed, input.distanceUnit);
  if (isBaseRow(row, input)) return `${speed} is your plan. Tap a bar to compare.`;
  if (row.deltaMin === 0) return `${speed} takes as long as ${baseSpeed}.`;
  const comparison = row.deltaMin > 0 ? 'longer' : 'less';
  return `${speed} takes ${describeDuration(row.deltaMin)} ${comparison} than ${baseSpeed}.`;
}

export function describeActualSpeed(actualSpeed: ActualSpeed, input: TripInput): string {
  const { totalMin, deltaMin, closestRow } = actualSpeed;
  const difference = `${describeDuration(deltaMin)} ${deltaMin > 0 ? 'longer' : 'less'} than planned`;
  const sentences = [
    `The trip took ${describeDuration(totalMin)}, ${deltaMin === 0 ? 'just as planned' : difference}.`,
    actualSpeed.isOutsideChart
      ? 'That is off the chart, so check the date and time.'
      : `The closest row is ${formatSpeed(closestRow.speed, input.distanceUnit)}.`,
  ];
  if (actualSpeed.isReadingRepeated) {
    sentences.push(
      'The clocks went back, so that time came twice. This is the one nearer your plan.',
    );
  }
  return sentences.join(' ');
}
