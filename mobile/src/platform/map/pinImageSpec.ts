import type { MapPinIcon } from '@/services/mapView';
import { sizes } from '@/theme/tokens';

const LARGE_IMAGE_SIZE = 56;

export function getPinImageName(icon: MapPinIcon): string {
  if (icon.kind === 'stop') return `stop_${icon.stopNumber}`;
  if (icon.kind === 'place') return icon.isSelected ? `${icon.category}_selected` : icon.category;
  return icon.kind;
}

/** Side of the square image in points. Its transparent margin is part of the touch target. */
export function getPinImageSize(icon: MapPinIcon): number {
  const isLarge = icon.kind === 'position' || (icon.kind === 'place' && icon.isSelected);
  return isLarge ? LARGE_IMAGE_SIZE : sizes.touchTarget;
}
