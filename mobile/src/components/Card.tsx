import type { ComponentProps, ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { createStyleHook, radius, spacing } from '@/theme';

interface CardProps extends ComponentProps<typeof View> {
  /** `form` has less top padding, since a field's label row is taller than its text. */
  variant?: 'content' | 'form';
  ref?: Ref<View>;
}

export function Card({ variant = 'content', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  content: { gap: spacing.md },
  form: { gap: spacing.sm, paddingTop: spacing.xs },
}));
