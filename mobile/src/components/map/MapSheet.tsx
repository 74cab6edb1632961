import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { Animated, Easing, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/domain/mapCamera';
import { chooseSnap, getSnapHeights, type SheetSnap } from '@/domain/sheetSnap';
import { createStyleHook, opacity, radius, sizes, spacing, useReducedMotion } from '@/theme';

import { Touchable } from '../Touchable';
import { useMeasuredHeight } from './useMeasuredHeight';

const SNAP_DURATION_MS = 220;
const DRAG_ACTIVATION_DISTANCE = 8;
const GRIP_SIZE = { width: 40, height: 4 };

export interface MapSheetHandle {
  snapTo: (snap: SheetSnap) => void;
  /** Lowers an expanded sheet, and leaves a collapsed one as it is. */
  uncoverMap: () => void;
}

interface MapSheetProps extends PropsWithChildren {
  ref?: Ref<MapSheetHandle>;
  scrollRef?: Ref<ScrollView>;
  /** Completes the handle's label: "Expand itinerary". */
  contentName: string;
  /** Always visible, and drags the sheet. The children scroll beneath it. */
  header: ReactNode;
  /** Height that stays uncovered when the sheet is expanded. */
  topInset: number;
  /** Resting height as a fraction of the parent's height. */
  restingFraction?: number;
  /** Rests lower than `restingFraction` when the content is shorter than that. */
  fitsContent?: boolean;
  /** Receives the height of each snap, not every frame of a drag. Keep its identity stable. */
  onHeightChange: (height: number) => void;
}

/** A sheet that rests at the bottom of its parent, and is collapsed or expanded by dragging. */
export function MapSheet({
  ref,
  scrollRef,
  contentName,
  header,
  topInset,
  restingFraction = 0.4,
  fitsContent = false,
  onHeightChange,
  children,
}: MapSheetProps): ReactElement {
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : SNAP_DURATION_MS;
  const [containerHeight, handleContainerLayout] = useMeasuredHeight();
  const [headerHeight, handleHeaderLayout] = useMeasuredHeight();
  const [bodyHeight, handleBodyLayout] = useMeasuredHeight();
  const [snap, setSnap] = useState<SheetSnap>('resting');
  const [isDragging, setIsDragging] = useState(false);
  const [animatedHeight] = useState(() => new Animated.Value(0));
  const heights = getSnapHeights({ containerHeight, headerHeight, topInset, restingFraction });
  if (fitsContent) heights.resting = Math.min(heights.resting, headerHeight + bodyHeight);
  const snapHeight = heights[snap];
  const isExpanded = snap === 'expanded';

  useImperativeHandle(
    ref,
    () => ({
      snapTo: setSnap,
      uncoverMap: () => setSnap((current) => (current === 'expanded' ? 'resting' : current)),
    }),
    [],
  );
  useEffect(() => onHeightChange(snapHeight), [onHeightChange, snapHeight]);
  useEffect(() => {
    if (isDragging) return;
    // Height rather than a translation, so that the body scrolls to its end at every snap.
    const animation = Animated.timing(animatedHeight, {
      toValue: snapHeight,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedHeight, snapHeight, duration, isDragging]);

  function toggleExpanded(): void {
    if (!isDragging) setSnap(snap === 'resting' ? 'expanded' : 'resting');
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onStart(() => setIsDragging(true))
    .onUpdate(({ translationY }) =>
      animatedHeight.setValue(
        clamp(snapHeight - translationY, heights.collapsed, heights.expanded),
      ),
    )
    .onEnd(({ translationY, velocityY }) => {
      setSnap(chooseSnap(heights, snapHeight - translationY, -velocityY));
      // A frame later, because releasing a drag on the handle can also press it.
      requestAnimationFrame(() => setIsDragging(false));
    });

  return (
    <View style={styles.container} onLayout={handleContainerLayout}>
      <Animated.View testID="map-sheet" style={[styles.sheet, { height: animatedHeight }]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} onLayout={handleHeaderLayout}>
            <Touchable
              aria-label={`${isExpanded ? 'Collapse' : 'Expand'} ${contentName}`}
              aria-expanded={isExpanded}
              onPress={toggleExpanded}
              style={styles.handle}
            >
              <View style={styles.grip} />
            </Touchable>
            <View style={styles.header}>{header}</View>
          </View>
        </GestureDetector>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          <View onLayout={handleBodyLayout} style={[styles.body, !fitsContent && styles.grow]}>
            {children}
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  // The handle is a full touch target whose lower part overlaps the header.
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    justifyContent: 'flex-start',
    paddingTop: spacing.sm,
    marginBottom: -spacing.xl,
  },
  grip: {
    ...GRIP_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: opacity.disabled,
  },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, pointerEvents: 'box-none' },
  grow: { flexGrow: 1 },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
