import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { getStopPositions } from '@/domain/stops';
import { getStopDurations } from '@/domain/trip';
import type { CalculatedTrip } from '@/domain/tripRecords';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectDraft } from '@/store/tripSlice';
import { createStyleHook, radius, spacing } from '@/theme';

const BAR_HEIGHT = 10;

/** Driving legs and stops, each as wide as its share of the time. */
export function TripTimeline({ input, result }: CalculatedTrip): ReactElement {
  const styles = useStyles();
  const draft = useAppSelector(selectDraft);
  const legEnds = [...getStopPositions(draft), 1];
  const stopDurations = getStopDurations(input);
  const driveWeight = Math.max(result.driveMin, 1);
  return (
    <View aria-hidden style={styles.bar}>
      {legEnds.map((legEnd, index) => (
        <Fragment key={index}>
          <View
            style={[styles.leg, { flexGrow: (legEnd - (legEnds[index - 1] ?? 0)) * driveWeight }]}
          />
          {index < stopDurations.length && (
            <View style={[styles.stop, { flexGrow: stopDurations[index] }]} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { flexDirection: 'row', gap: spacing.xs / 2, height: BAR_HEIGHT },
  leg: { borderRadius: radius.pill, backgroundColor: colors.action },
  stop: { minWidth: BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.stopPin },
}));
