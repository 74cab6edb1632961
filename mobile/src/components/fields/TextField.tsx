import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyleHook, spacing, typography, useTheme } from '@/theme';

import { Field, type FieldProps } from './Field';
import { FieldBox } from './FieldBox';

const MULTILINE_MIN_HEIGHT = 160;

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Sits inside the outline, before the text. */
  leading?: ReactNode;
  /** Sits inside the outline, after the text. */
  trailing?: ReactNode;
  inputRef?: Ref<TextInput>;
}

export function TextField({
  label,
  help,
  accessory,
  error,
  ref,
  leading,
  trailing,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} help={help} accessory={accessory} error={error} ref={ref}>
      <FieldBox focused={isFocused} invalid={Boolean(error)}>
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.hint}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // No line height on a single line: iOS would draw the text below the centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
