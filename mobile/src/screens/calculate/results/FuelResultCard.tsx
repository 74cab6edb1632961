import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/Figure';
import { useLocale } from '@/components/localeContext';
import { ECONOMY_VOLUME_UNITS } from '@/domain/fuel';
import { formatMoney, formatVolume } from '@/domain/quantityFormat';
import type { CalculatedTrip } from '@/domain/tripRecords';
import { describeFuelWorking } from '@/domain/tripText';

export function FuelResultCard({ trip }: { trip: CalculatedTrip }): ReactElement | null {
  const locale = useLocale();
  const { fuelUnits, fuelCost } = trip.result;
  if (fuelUnits === null) return null;
  return (
    <Card>
      <Columns>
        <Figure
          label="Fuel used"
          value={formatVolume(fuelUnits, ECONOMY_VOLUME_UNITS[trip.input.economyUnit])}
        />
        {fuelCost !== null && <Figure label="Fuel cost" value={formatMoney(fuelCost, locale)} />}
      </Columns>
      <AppText variant="hint" color="hint">
        {describeFuelWorking(trip, locale).join('\n')}
      </AppText>
    </Card>
  );
}
