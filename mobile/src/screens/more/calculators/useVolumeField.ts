import { useState } from 'react';

import { formatMeasure, type Measure } from '@/domain/measure';
import type { VolumeUnit } from '@/domain/units';

const CONVERTED_DECIMAL_COUNT = 2;

interface VolumeField {
  measure: Measure<VolumeUnit>;
  shownUnit: VolumeUnit;
  shownText: string;
  setShownUnit: (unit: VolumeUnit) => void;
  /** Sets the volume to `text` in the unit shown. */
  setText: (text: string) => void;
}

export function useVolumeField(initialUnit: VolumeUnit): VolumeField {
  const [measure, setMeasure] = useState({ text: '', unit: initialUnit });
  const [shownUnit, setShownUnit] = useState(initialUnit);
  return {
    measure,
    shownUnit,
    shownText: formatMeasure(measure, shownUnit, CONVERTED_DECIMAL_COUNT),
    setShownUnit,
    setText: (text) => setMeasure({ text, unit: shownUnit }),
  };
}
