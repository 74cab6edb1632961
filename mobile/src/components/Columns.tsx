import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useIsCompact } from './useIsCompact';

/** Equal columns that stack on a narrow phone or with large text. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.columns, !isCompact && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isCompact && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
