import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GuideSign } from '@/components/GuideSign';
import { useLocale } from '@/components/localeContext';
import { Row } from '@/components/Row';
import { formatDate, formatTime } from '@/domain/clockFormat';
import { formatDuration } from '@/domain/duration';
import { formatDistance, formatMoney } from '@/domain/quantityFormat';
import { getSnapshotLocale, type TripSnapshot } from '@/domain/tripSnapshot';

/** The snapshot's arrival and totals in two lines. */
export function SnapshotPreview({ snapshot }: { snapshot: TripSnapshot }): ReactElement {
  const locale = getSnapshotLocale(snapshot, useLocale());
  const { input, result } = snapshot;
  const totals = [
    formatDistance(input.distance, input.distanceUnit),
    `${formatDuration(result.totalMin)} total`,
    ...(result.fuelCost === null ? [] : [`${formatMoney(result.fuelCost, locale)} fuel`]),
  ];
  return (
    <GuideSign size="small">
      <View>
        <Row spread>
          <AppText variant="heading" color="onSign">
            There by {formatTime(result.arriveDest, locale)}
          </AppText>
          <AppText variant="label" color="onSign">
            {formatDate(result.arriveDest, locale)}
          </AppText>
        </Row>
        <AppText variant="hint" color="onSign">
          {totals.join(' · ')}
        </AppText>
      </View>
    </GuideSign>
  );
}
