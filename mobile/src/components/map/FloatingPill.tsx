import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, radius, sizes } from '@/theme';

/** Text that floats over the map grows less than other text, so that some map stays visible. */
export const MAX_MAP_TEXT_SCALE = 1.4;

/** A raised row over the map. */
export function FloatingPill({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.pill, style]} />;
}

const useStyles = createStyleHook(({ colors, shadows, isDark }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    // A shadow alone does not show on the dark map.
    boxShadow: isDark ? `0 0 0 1px ${colors.actionMuted}, ${shadows.floating}` : shadows.floating,
  },
}));
