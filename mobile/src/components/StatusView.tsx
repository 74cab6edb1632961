import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStyleHook, radius, sizes, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const MAX_MESSAGE_WIDTH = 320;

interface StatusViewProps {
  /** `loading` shows a spinner. */
  icon: IconName | 'loading';
  tone?: 'neutral' | 'error';
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** A loading, empty or failed state. */
export function StatusView({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
}: StatusViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.status}>
      <View style={[styles.circle, styles[tone]]}>
        {icon === 'loading' ? (
          <ActivityIndicator aria-label={title} size="large" color={colors.action} />
        ) : (
          <Icon name={icon} size={sizes.largeIcon} color={tone === 'error' ? 'error' : 'action'} />
        )}
      </View>
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="label" centered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  circle: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
  },
  neutral: {
    backgroundColor: colors.actionTint,
    borderWidth: sizes.border,
    borderColor: colors.actionMuted,
  },
  error: { backgroundColor: colors.errorTint },
  message: { maxWidth: MAX_MESSAGE_WIDTH },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
