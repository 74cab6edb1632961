import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { describeDuration } from '@/domain/duration';
import { createStyleHook, radius, spacing } from '@/theme';

import type { GuideBar } from './guide';

/** Durations as horizontal bars on a scale that starts at zero. */
export function GuideBars({ bars }: { bars: GuideBar[] }): ReactElement {
  const styles = useStyles();
  const maxMinutes = Math.max(...bars.map((bar) => bar.minutes));
  return (
    <Card>
      {bars.map(({ label, minutes }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${describeDuration(minutes)}`}
        >
          <Row spread>
            <AppText variant="label" color="label">
              {label}
            </AppText>
            <AppText variant="strong" tabular>
              {describeDuration(minutes)}
            </AppText>
          </Row>
          <View style={[styles.bar, { width: `${(minutes / maxMinutes) * 100}%` }]} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    height: spacing.md,
    marginTop: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
}));
