import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook, radius } from '@/theme';

import { AppText } from './AppText';

const BADGE_SIZE = 26;
const ENDPOINT_LETTERS = { start: 'A', end: 'B' };

export type PinBadgeIcon = { kind: 'start' | 'end' } | { kind: 'stop'; stopNumber: number };

interface PinBadgeProps {
  icon: PinBadgeIcon;
  style?: StyleProp<ViewStyle>;
}

/** A route pin as it appears in a list or a field. Decorative. */
export function PinBadge({ icon, style }: PinBadgeProps): ReactElement {
  const styles = useStyles();
  const isStop = icon.kind === 'stop';
  return (
    <View aria-hidden style={[styles.badge, styles[icon.kind], style]}>
      <AppText variant="strongHint" color={isStop ? 'onStopPin' : 'onPin'} allowFontScaling={false}>
        {isStop ? icon.stopNumber : ENDPOINT_LETTERS[icon.kind]}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  start: { backgroundColor: colors.startPin },
  stop: { backgroundColor: colors.stopPin },
  end: { backgroundColor: colors.endPin },
}));
