import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDateTime } from '@/domain/clockFormat';
import type { DeviceLocale } from '@/domain/locale';
import { formatDistance } from '@/domain/quantityFormat';
import type { CalculatedTrip } from '@/domain/tripRecords';
import { createStyleHook, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { GuideSign } from './GuideSign';
import { Row } from './Row';
import { SignTime } from './SignTime';

const MAX_HEADING_SCALE = 1.4;

interface ArrivalSignProps {
  trip: CalculatedTrip;
  locale: DeviceLocale;
  size?: 'large' | 'small';
}

export function ArrivalSign({
  trip: { input, result },
  locale,
  size = 'large',
}: ArrivalSignProps): ReactElement {
  const styles = useStyles();
  const isLarge = size === 'large';
  const headingVariant = isLarge ? 'heading' : 'label';
  const route = input.draft?.route;
  const startArrival = formatDateTime(result.arriveStart, locale);
  return (
    <GuideSign size={size}>
      <View>
        <Row style={styles.heading}>
          <AppText
            variant={headingVariant}
            color="onSign"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADING_SCALE}
            style={styles.destination}
          >
            {route?.end.label ?? 'Your destination'}
          </AppText>
          <AppText
            variant={headingVariant}
            color="onSign"
            maxFontSizeMultiplier={MAX_HEADING_SCALE}
          >
            {formatDistance(input.distance, input.distanceUnit)}
          </AppText>
        </Row>
        {route && (
          <AppText variant="hint" color="onSign" numberOfLines={1}>
            from {route.start.label}
          </AppText>
        )}
      </View>
      <SignTime
        lead="There by"
        reading={result.arriveDest}
        zoneLabel="destination time"
        locale={locale}
        size={size}
      />
      <Row
        spread
        accessible
        role="group"
        aria-label={`Start time zone: ${startArrival}`}
        style={styles.startZone}
      >
        <AppText variant={isLarge ? 'body' : 'hint'} color="onSign">
          Start time zone
        </AppText>
        <AppText variant={isLarge ? 'strong' : 'label'} color="onSign">
          {startArrival}
        </AppText>
      </Row>
    </GuideSign>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  heading: { alignItems: 'flex-start' },
  destination: { flex: 1 },
  startZone: {
    paddingTop: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: colors.signRule,
  },
}));
