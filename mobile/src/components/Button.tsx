import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createStyleHook, radius, sizes, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAction',
  secondary: 'action',
  destructive: 'error',
  link: 'action',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isLink = variant === 'link';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.content, !isLink && styles.boxed, styles[variant], style]}
    >
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!busy && icon && (
        <Icon name={icon} color={color} size={isLink ? sizes.smallIcon : sizes.icon} />
      )}
      <AppText
        variant={isLink ? 'label' : 'strong'}
        color={color}
        centered={!isLink}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flexDirection: 'row' },
  boxed: {
    minHeight: sizes.control,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.action },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderColor: colors.actionMuted,
  },
  destructive: { backgroundColor: colors.errorTint },
  link: { gap: spacing.xs },
  label: { flexShrink: 1 },
}));
