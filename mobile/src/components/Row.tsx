import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface RowProps extends ViewProps {
  /** Pushes the children to both ends, and wraps them when they do not fit. */
  spread?: boolean;
}

export function Row({ spread, style, ...viewProps }: RowProps): ReactElement {
  return <View {...viewProps} style={[styles.row, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
