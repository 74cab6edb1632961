import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { createStyleHook, sizes, spacing, typography } from '@/theme';

import { AppText } from '../AppText';

const MAX_TEXT_SCALE = 1.5;

interface NumberInputProps extends TextInputProps {
  value: string;
  unit: string;
}

/** A numeric text input whose unit follows the last digit. */
export function NumberInput({ unit, ...inputProps }: NumberInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.underlay]}>
        {/* An invisible copy of the value gives the unit its position. */}
        <AppText variant="value" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.spacer}>
          {inputProps.value}
        </AppText>
        <AppText
          color="hint"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.unit}
        >
          {unit}
        </AppText>
      </View>
      <TextInput
        selectTextOnFocus
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        accessibilityValue={{ text: `${inputProps.value || 'empty'} ${unit}` }}
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { flex: 1 },
  underlay: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    // Uses the keypad button's blank edge, which "104.6 km/h" needs on a narrow phone.
    marginRight: -spacing.md,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  spacer: { opacity: 0 },
  unit: { flexShrink: 1 },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    paddingLeft: spacing.md,
    fontFamily: typography.value.fontFamily,
    fontSize: typography.value.fontSize,
    color: colors.text,
  },
}));
