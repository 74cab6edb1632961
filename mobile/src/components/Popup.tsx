import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, useReducedMotion } from '@/theme';

export interface PopupProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * A modal layer that is open while mounted. A tap outside, Android's Back and VoiceOver's escape
 * gesture close it.
 */
export function Popup({
  title,
  onClose,
  position,
  children,
}: PopupProps & { position: 'center' | 'bottom' }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, styles[position], { paddingTop: top }]}
        >
          <View
            testID="popup-backdrop"
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
