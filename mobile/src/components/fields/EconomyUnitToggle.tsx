import type { ReactElement } from 'react';

import { ECONOMY_LABELS, ECONOMY_UNITS, type EconomyUnit } from '@/domain/units';

import { SegmentedControl } from '../SegmentedControl';

const SEGMENTS = ECONOMY_UNITS.map((unit) => ({ value: unit, label: ECONOMY_LABELS[unit] }));

interface EconomyUnitToggleProps {
  value: EconomyUnit;
  onChange: (unit: EconomyUnit) => void;
}

export function EconomyUnitToggle(controlProps: EconomyUnitToggleProps): ReactElement {
  return <SegmentedControl label="Economy unit" segments={SEGMENTS} {...controlProps} />;
}
