import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radius, sizes, spacing } from '@/theme';

const RIM_WIDTH = 6;

interface GuideSignProps extends PropsWithChildren {
  size?: 'large' | 'small';
}

/** The green highway sign that frames an answer. Text on it takes the `onSign` colour. */
export function GuideSign({ size = 'large', children }: GuideSignProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={[styles.border, styles[size]]}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    padding: RIM_WIDTH,
    borderRadius: radius.control + RIM_WIDTH,
    backgroundColor: colors.sign,
  },
  border: {
    borderWidth: sizes.focusBorder,
    borderColor: colors.onSign,
    borderRadius: radius.control,
  },
  large: { gap: spacing.md, padding: spacing.lg },
  small: { gap: spacing.sm, padding: spacing.md },
}));
