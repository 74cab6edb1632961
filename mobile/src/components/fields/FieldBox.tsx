import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, radius, sizes } from '@/theme';

interface FieldBoxProps extends ViewProps {
  focused?: boolean;
  invalid?: boolean;
}

/** The outline around a field's value. */
export function FieldBox({ focused, invalid, style, ...viewProps }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    // The thicker borders take this padding's place, so that the content does not move.
    padding: sizes.focusBorder - sizes.border,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { padding: 0, borderWidth: sizes.focusBorder, borderColor: colors.action },
  invalid: { padding: 0, borderWidth: sizes.focusBorder, borderColor: colors.error },
}));
