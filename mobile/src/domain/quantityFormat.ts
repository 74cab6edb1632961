import { toExact } from './exact';
import type { DeviceLocale } from './locale';
import { type DistanceUnit, SPEED_LABELS, VOLUME_LABELS, type VolumeUnit } from './units';

/** Rounds half up. Digits are not grouped, since "1,200" reads as a decimal in many regions. */
export function formatNumber(value: number, maxDecimalCount: number, minDecimalCount = 0): string {
  const [whole = '0', decimals = ''] = toExact(value).round(maxDecimalCount).toString().split('.');
  const paddedDecimals = decimals.padEnd(minDecimalCount, '0');
  return paddedDecimals ? `${whole}.${paddedDecimals}` : whole;
}

export function formatDistance(distance: number, unit: DistanceUnit, decimalCount = 2): string {
  return `${formatNumber(distance, decimalCount)} ${unit}`;
}

export function formatSpeed(speed: number, unit: DistanceUnit, decimalCount = 2): string {
  return `${formatNumber(speed, decimalCount)} ${SPEED_LABELS[unit]}`;
}

export function formatVolume(volume: number, unit: VolumeUnit): string {
  return `${formatNumber(volume, 2)} ${VOLUME_LABELS[unit]}`;
}

/** "$35.00", or "35.00 zł" for a symbol that is a word. */
export function formatMoney(
  amount: number,
  { currencySymbol }: Pick<DeviceLocale, 'currencySymbol'>,
  maxDecimalCount = 2,
): string {
  const digits = formatNumber(amount, maxDecimalCount, 2);
  const isWord = currencySymbol.length > 1 && !/[$£¥]$/.test(currencySymbol);
  return isWord ? `${digits} ${currencySymbol}` : `${currencySymbol}${digits}`;
}

/** "1 stop", "3 stops". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
