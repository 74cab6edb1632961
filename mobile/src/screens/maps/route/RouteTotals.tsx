import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { MAX_MAP_TEXT_SCALE } from '@/components/map/FloatingPill';
import { Row } from '@/components/Row';
import { useIsCompact } from '@/components/useIsCompact';
import type { Itinerary } from '@/domain/itinerary';
import { compareDriveTimes, describeAssumptions, formatMeters } from '@/domain/routeText';
import { useAppDispatch } from '@/hooks/useAppStore';
import { routeApplied } from '@/store/tripSlice';
import { sizes, spacing } from '@/theme';

export function RouteTotals({ itinerary }: { itinerary: Itinerary }): ReactElement {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const { tripRoute, input, isApplied } = itinerary;
  const assumptions = describeAssumptions(itinerary);
  return (
    <View testID="route-totals">
      <Row>
        <AppText
          role="heading"
          variant={isCompact ? 'value' : 'title'}
          maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
          style={styles.distance}
        >
          {`${formatMeters(tripRoute.distanceMeters, input.distanceUnit)} ${input.distanceUnit}`}
        </AppText>
        {isApplied ? (
          <Row role="status" style={[styles.action, styles.applied]}>
            <Icon name="checkmark-circle" color="saved" size={sizes.smallIcon} />
            <AppText variant="label" color="saved" maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}>
              In your trip
            </AppText>
          </Row>
        ) : (
          <Button
            label="Use this distance"
            disabled={tripRoute.distanceMeters === 0}
            onPress={() => dispatch(routeApplied(tripRoute))}
            style={styles.action}
          />
        )}
      </Row>
      <AppText
        variant="hint"
        color="hint"
        maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
        style={!isCompact && styles.times}
      >
        {compareDriveTimes(itinerary)}
      </AppText>
      {assumptions !== '' && (
        <AppText variant="hint" color="lost" maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}>
          {assumptions}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  distance: { flexGrow: 1, flexShrink: 0 },
  action: { flexShrink: 1, minHeight: sizes.touchTarget },
  times: { marginTop: -spacing.xs },
  applied: { columnGap: spacing.xs },
});
