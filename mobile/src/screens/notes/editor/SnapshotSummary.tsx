import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ArrivalSign } from '@/components/ArrivalSign';
import { Figure } from '@/components/Figure';
import { useLocale } from '@/components/localeContext';
import { Row } from '@/components/Row';
import { formatFullDateTime } from '@/domain/clockFormat';
import { formatDuration } from '@/domain/duration';
import { ECONOMY_VOLUME_UNITS } from '@/domain/fuel';
import { formatMoney, formatSpeed, formatVolume } from '@/domain/quantityFormat';
import { getDepartureReading } from '@/domain/trip';
import { getSnapshotLocale, type TripSnapshot } from '@/domain/tripSnapshot';
import { describeStopCount } from '@/domain/tripText';
import { spacing } from '@/theme';

export const SnapshotSummary = memo(function SnapshotSummary({
  snapshot,
}: {
  snapshot: TripSnapshot;
}): ReactElement {
  const locale = getSnapshotLocale(snapshot, useLocale());
  const { input, result, departureReading = getDepartureReading(input) } = snapshot;
  const { fuelUnits, fuelCost } = result;
  const figures = {
    'Driving time': formatDuration(result.driveMin),
    'Stop time': formatDuration(result.stopMin),
    'Total trip time': formatDuration(result.totalMin),
    'Fuel used':
      fuelUnits === null ? null : formatVolume(fuelUnits, ECONOMY_VOLUME_UNITS[input.economyUnit]),
    'Fuel cost': fuelCost === null ? null : formatMoney(fuelCost, locale),
  };
  return (
    <>
      <ArrivalSign trip={snapshot} locale={locale} size="small" />
      <Row style={styles.figures}>
        {Object.entries(figures).map(
          ([label, value]) =>
            value !== null && (
              <View key={label} style={styles.figure}>
                <Figure label={label} value={value} />
              </View>
            ),
        )}
      </Row>
      <AppText variant="hint" color="hint">
        Departure {formatFullDateTime(departureReading, locale)}
        {'\n'}
        {describeStopCount(input.stopCount)} · {formatSpeed(input.speed, input.distanceUnit)}
      </AppText>
    </>
  );
});

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap', rowGap: spacing.sm, marginTop: spacing.xs },
  figure: { minWidth: '31%' },
});
