import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

const TIMEOUT_MS = 4000;

interface ToastProps {
  message: string;
  onTimeout: () => void;
}

/** Sits at the top, where the keyboard cannot cover it. */
export function Toast({ message, onTimeout }: ToastProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const handleTimeout = useEffectEvent(onTimeout);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View role="alert" style={[styles.toast, { top: top + spacing.md }]}>
      <AppText variant="label" color="onInverse" centered>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
