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
import type { DeviceLocale } from '@/domain/locale';
import { formatMoney, formatSpeed, formatVolume } from '@/domain/quantityFormat';
import { getDepartureReading } from '@/domain/trip';
import { getSnapshotLocale, type TripSnapshot } from '@/domain/tripSnapshot';
import { describeStopCount } from '@/domain/tripText';
import { spacing } from '@/theme';

function getDetailsByLabel(snapshot: TripSnapshot, locale: DeviceLocale): Record<string, string> {
  const { input, result, departureReading = getDepartureReading(input) } = snapshot;
  const volumeUnit = ECONOMY_VOLUME_UNITS[input.economyUnit];
  return {
    Departure: formatFullDateTime(departureReading, locale),
    Plan: `${describeStopCount(input.stopCount)} · ${formatSpeed(input.speed, input.distanceUnit)}`,
    ...(result.fuelUnits !== null && { 'Fuel used': formatVolume(result.fuelUnits, volumeUnit) }),
    ...(result.fuelCost !== null && { 'Fuel cost': formatMoney(result.fuelCost, locale) }),
  };
}

export const SnapshotSummary = memo(function SnapshotSummary({
  snapshot,
}: {
  snapshot: TripSnapshot;
}): ReactElement {
  const locale = getSnapshotLocale(snapshot, useLocale());
  const { driveMin, stopMin, totalMin } = snapshot.result;
  return (
    <View style={styles.summary}>
      <ArrivalSign trip={snapshot} locale={locale} size="small" />
      <Row spread>
        <Figure label="Driving time" value={formatDuration(driveMin)} />
        <Figure label="Stop time" value={formatDuration(stopMin)} />
        <Figure label="Total trip time" value={formatDuration(totalMin)} />
      </Row>
      <View style={styles.details}>
        {Object.entries(getDetailsByLabel(snapshot, locale)).map(([label, value]) => (
          <Row key={label} spread accessible role="group" aria-label={`${label}: ${value}`}>
            <AppText variant="hint" color="label">
              {label}
            </AppText>
            <AppText variant="label">{value}</AppText>
          </Row>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.sm },
  details: { gap: spacing.xs },
});
