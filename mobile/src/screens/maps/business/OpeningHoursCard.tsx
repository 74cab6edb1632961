import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useLocale } from '@/components/localeContext';
import { Row } from '@/components/Row';
import { formatOpeningHours } from '@/domain/openingHours';
import { spacing } from '@/theme';

export function OpeningHoursCard({ openingHours }: { openingHours: string }): ReactElement | null {
  const rows = formatOpeningHours(openingHours, useLocale());
  if (rows.length === 0) return null;
  return (
    <Card>
      <Row style={styles.heading}>
        <Icon name="time-outline" />
        <AppText role="heading" variant="strong">
          Opening hours
        </AppText>
      </Row>
      {rows.map(({ days, hours }, index) => (
        <Row key={index} accessible spread style={styles.row}>
          {days !== null && <AppText color="label">{days}</AppText>}
          <AppText tabular style={days !== null && styles.hours}>
            {hours.join('\n')}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.md },
  row: { alignItems: 'flex-start' },
  hours: { flexGrow: 1, textAlign: 'right' },
});
