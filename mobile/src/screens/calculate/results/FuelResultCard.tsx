import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { useLocale } from '@/components/localeContext';
import { Row } from '@/components/Row';
import { ECONOMY_VOLUME_UNITS } from '@/domain/fuel';
import { formatMoney, formatVolume } from '@/domain/quantityFormat';
import type { CalculatedTrip } from '@/domain/tripRecords';
import { describeFuelWorking } from '@/domain/tripText';
import { spacing } from '@/theme';

export function FuelResultCard({ trip }: { trip: CalculatedTrip }): ReactElement | null {
  const locale = useLocale();
  const { fuelUnits, fuelCost } = trip.result;
  if (fuelUnits === null) return null;
  return (
    <Card>
      <Row style={styles.figures}>
        <Figure
          label="Fuel used"
          value={formatVolume(fuelUnits, ECONOMY_VOLUME_UNITS[trip.input.economyUnit])}
        />
        {fuelCost !== null && <Figure label="Fuel cost" value={formatMoney(fuelCost, locale)} />}
      </Row>
      <AppText variant="hint" color="hint">
        {describeFuelWorking(trip, locale).join('\n')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { flexWrap: 'wrap', columnGap: spacing.xxl } });
