import { memo, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { EconomyUnitToggle } from '@/components/fields/EconomyUnitToggle';
import { useLocale } from '@/components/localeContext';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PRICE_VOLUME_UNITS, resolvePriceUnit } from '@/domain/fuel';
import { ECONOMY_LABELS, type EconomyUnit, PRICE_UNITS } from '@/domain/units';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { unitToggled } from '@/store/tripSlice';

import type { FieldCardProps } from './cardProps';
import { ConversionHint } from './ConversionHint';
import { MeasureInput } from './MeasureInput';

const PRICE_SEGMENTS = PRICE_UNITS.map((unit) => ({
  value: unit,
  label: `Per ${PRICE_VOLUME_UNITS[unit]}`,
}));

const ECONOMY_NAMES: Record<EconomyUnit, string> = {
  mpg: 'miles per US gallon',
  ukMpg: 'miles per UK gallon',
  kpl: 'kilometres per litre',
  l100km: 'litres per 100 kilometres',
};

export const FuelCard = memo(function FuelCard({ scroller, error }: FieldCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const { currencySymbol } = useLocale();
  const economyUnit = useDraft((draft) => draft.economyUnit);
  const priceUnit = useDraft(resolvePriceUnit);
  const volumeName = PRICE_VOLUME_UNITS[priceUnit];
  return (
    <Card variant="form">
      <MeasureInput
        field="fuelEconomy"
        ref={scroller.attachField('fuelEconomy')}
        label="Fuel economy"
        help={`What your car averages on this kind of road, in ${ECONOMY_NAMES[economyUnit]}. Leave it blank to skip fuel.`}
        unit={ECONOMY_LABELS[economyUnit]}
        error={error}
      />
      <EconomyUnitToggle
        value={economyUnit}
        onChange={(unit) => dispatch(unitToggled({ economyUnit: unit }))}
      />
      <ConversionHint field="fuelEconomy" unitLabel={ECONOMY_LABELS[economyUnit]} />
      <MeasureInput
        field="fuelPrice"
        kind="price"
        label="Fuel price"
        help={`What you expect to pay for one ${priceUnit === 'perGallon' ? 'US gallon' : 'litre'}. Leave it blank to see only the fuel used.`}
        unit={`${currencySymbol} a ${volumeName}`}
      />
      <SegmentedControl
        label="Price unit"
        segments={PRICE_SEGMENTS}
        value={priceUnit}
        onChange={(unit) => dispatch(unitToggled({ priceUnit: unit }))}
      />
      <ConversionHint field="fuelPrice" unitLabel={`${volumeName}s`} />
    </Card>
  );
});
