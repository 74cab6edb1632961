import { type ReactElement, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { FloatingPill } from './FloatingPill';
import type { InteractiveMapHandle } from './InteractiveMap';

/** The map's right inset that keeps framed pins clear of the buttons. */
export const CAMERA_BUTTONS_INSET = sizes.touchTarget + spacing.lg;

const FIT_BUTTON_HEIGHT = sizes.touchTarget;
const ALL_BUTTONS_HEIGHT = 3 * sizes.touchTarget + 2 * spacing.sm;

interface CameraButtonsProps {
  mapRef: RefObject<InteractiveMapHandle | null>;
  /** Heights covered by the pills and the sheet. Buttons that do not fit between them are hidden. */
  insets: { top: number; bottom: number };
  fit?: { label: string; onPress: () => void };
}

/** Zoom in, zoom out and Fit, at the right edge above the sheet. */
export function CameraButtons({ mapRef, insets, fit }: CameraButtonsProps): ReactElement {
  const [height, setHeight] = useState(ALL_BUTTONS_HEIGHT);
  return (
    <View
      style={[styles.column, { top: insets.top, bottom: insets.bottom + spacing.xl }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height >= ALL_BUTTONS_HEIGHT && (
        <FloatingPill style={styles.zoom}>
          <IconButton icon="add" label="Zoom in" onPress={() => mapRef.current?.zoomBy(1)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => mapRef.current?.zoomBy(-1)} />
        </FloatingPill>
      )}
      {fit && height >= FIT_BUTTON_HEIGHT && (
        <FloatingPill>
          <IconButton icon="scan-outline" {...fit} />
        </FloatingPill>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    right: spacing.lg,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  zoom: { flexDirection: 'column' },
});
