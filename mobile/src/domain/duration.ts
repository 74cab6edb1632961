export const MS_PER_MINUTE = 60_000;
export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function splitMinutes(totalMinutes: number): { hours: number; minutes: number } {
  const magnitude = Math.round(Math.abs(totalMinutes));
  return { hours: Math.floor(magnitude / MINUTES_PER_HOUR), minutes: magnitude % MINUTES_PER_HOUR };
}

/** "+", "−", or nothing for zero. */
export function formatSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

/** The magnitude as h:mm. Hours never wrap: "25:00". */
export function formatDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}

/** "+0:58", "−0:23" or "0:00". */
export function formatSignedDuration(totalMinutes: number): string {
  return formatSign(totalMinutes) + formatDuration(totalMinutes);
}

/** The magnitude for use in a sentence: "58 min", "12 h" or "1 h 5 min". */
export function describeDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
