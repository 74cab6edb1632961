import type { ReactElement } from 'react';

import { DISTANCE_UNITS, type DistanceUnit, SPEED_LABELS } from '@/domain/units';

import { SegmentedControl } from '../SegmentedControl';

interface DistanceUnitToggleProps {
  /** Changes only the labels: mi and km, or mph and km/h. */
  quantity?: 'distance' | 'speed';
  value: DistanceUnit;
  onChange: (unit: DistanceUnit) => void;
}

export function DistanceUnitToggle({
  quantity = 'distance',
  ...controlProps
}: DistanceUnitToggleProps): ReactElement {
  const segments = DISTANCE_UNITS.map((unit) => ({
    value: unit,
    label: quantity === 'speed' ? SPEED_LABELS[unit] : unit,
  }));
  return <SegmentedControl label="Units" segments={segments} {...controlProps} />;
}
