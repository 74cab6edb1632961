import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { positionCallout } from '@/domain/calloutPosition';
import type { Point, Size, Viewport } from '@/domain/mapCamera';
import { createStyleHook, radius, spacing } from '@/theme';

import { AppText } from '../AppText';
import { MAX_MAP_TEXT_SCALE } from './FloatingPill';

interface MapCalloutProps {
  anchor: Point;
  viewport: Viewport;
  lineSlope: number;
  title: string;
  detail: string;
}

/** A view above the map rather than a marker's child, which Android would clip. */
export function MapCallout({
  anchor,
  viewport,
  lineSlope,
  title,
  detail,
}: MapCalloutProps): ReactElement | null {
  const styles = useStyles();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const position = positionCallout(anchor, size, viewport, lineSlope);
  if (!position) return null;
  return (
    <View
      accessible
      testID="map-callout"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.callout,
        size.width === 0 && styles.unmeasured,
        { transform: [{ translateX: position.x }, { translateY: position.y }] },
      ]}
    >
      <AppText
        variant="strong"
        color="onInverse"
        tabular
        centered
        maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
      >
        {title}
      </AppText>
      <AppText
        variant="hint"
        color="onInverse"
        tabular
        centered
        maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
      >
        {detail}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  callout: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  unmeasured: { opacity: 0 },
}));
