import { type ReactElement, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { clamp } from '@/domain/mapCamera';
import { createStyleHook, radius, sizes } from '@/theme';

const THUMB_SIZE = 26;
const THUMB_BORDER_WIDTH = 3;
const TRACK_HEIGHT = 6;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  /** Called on every frame of a drag. Keep its identity stable. */
  onChange: (value: number) => void;
  /** Called when the finger lifts, and for a screen reader's step. Keep its identity stable. */
  onChangeEnd: (value: number) => void;
}

/** Starts on touch, so a tap moves the thumb and a parent's drag does not take over. */
function createDragGesture(
  travel: number,
  onChange: SliderProps['onChange'],
  onChangeEnd: SliderProps['onChangeEnd'],
): PanGesture {
  let value = 0;
  function followFinger({ x }: { x: number }): void {
    value = clamp((x - THUMB_SIZE / 2) / travel, 0, 1);
    onChange(value);
  }
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(followFinger)
    .onUpdate(followFinger)
    .onFinalize(() => onChangeEnd(value));
}

export function Slider({
  label,
  value,
  valueText,
  onChange,
  onChangeEnd,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const travel = Math.max(width - THUMB_SIZE, 1);

  const drag = useMemo(
    () => createDragGesture(travel, onChange, onChangeEnd),
    [travel, onChange, onChangeEnd],
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepIndex = Math.round(value * ACCESSIBILITY_STEP_COUNT) + direction;
    onChangeEnd(clamp(stepIndex / ACCESSIBILITY_STEP_COUNT, 0, 1));
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        // iOS gives no adjustable trait to `role="slider"`.
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        aria-valuetext={valueText}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View
            style={[styles.fill, { transform: [{ translateX: value * travel + THUMB_SIZE / 2 }] }]}
          />
        </View>
        <View style={[styles.thumb, { transform: [{ translateX: value * travel }] }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  // Slides in from the left, so that a drag needs no layout pass.
  fill: { flex: 1, right: '100%', backgroundColor: colors.action },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: THUMB_BORDER_WIDTH,
    borderColor: colors.action,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
