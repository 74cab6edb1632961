import { type ReactElement, type ReactNode, useState } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, radius, sizes, spacing } from '@/theme';

import { Popup, type PopupProps } from './Popup';
import { PopupHeader } from './PopupHeader';

const DISMISS_DISTANCE = 80;
const HANDLE_WIDTH = 40;

interface PopupSheetProps extends PopupProps {
  /** Replaces the close button. */
  headerAction?: ReactNode;
}

/** A popup at the bottom of the screen. Dragging its header down closes it. */
export function PopupSheet({
  title,
  onClose,
  headerAction,
  children,
}: PopupSheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(0));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(translationY, 0)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onClose() : translateY.setValue(0),
    );

  return (
    <Popup title={title} position="bottom" onClose={onClose}>
      <Animated.View style={[styles.sheet, { paddingBottom: bottom, transform: [{ translateY }] }]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <PopupHeader title={title} onClose={onClose} action={headerAction} />
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Popup>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: HANDLE_WIDTH,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
