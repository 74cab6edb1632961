import type { Category, Coordinate } from '@thereby/contract';
import type { ComponentType, Ref } from 'react';

import type { MapCamera, Size } from '@/domain/mapCamera';

export type MapPinIcon =
  | { kind: 'start' | 'end' | 'marker' | 'position' }
  | { kind: 'stop'; stopNumber: number }
  | { kind: 'place'; category: Category; isSelected: boolean };

export interface MapPin {
  id: string;
  coordinate: Coordinate;
  icon: MapPinIcon;
  accessibilityLabel: string;
  isDraggable?: boolean;
}

export interface MapViewHandle {
  /** Valid after `onReady`. Always followed by `onCameraSettled`. */
  moveCamera: (camera: MapCamera, options: { isAnimated: boolean }) => void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  size: Size;
  initialCamera: MapCamera;
  /** Height covered at the bottom edge. The provider's attribution stays above it. */
  bottomInset: number;
  /** Drawn as one cased line. Redrawn only when the array's identity changes. */
  line: readonly Coordinate[];
  /** Centred on their coordinates. Later pins are drawn above earlier ones. */
  pins: readonly MapPin[];
  /** Fires again whenever the platform recreates the map. */
  onReady: () => void;
  /** Includes presses on the line. Apple Maps also reports presses on pins here. */
  onPress: (coordinate: Coordinate) => void;
  onLongPress: (coordinate: Coordinate) => void;
  onPinPress: (pinId: string) => void;
  /** The pin returns to its `coordinate` prop, so the owner updates `pins` to accept the drop. */
  onPinDragEnd: (pinId: string, coordinate: Coordinate) => void;
  /** `isGesture` is true for the user's pan or pinch and false for `moveCamera`. */
  onCameraMoveStart: (cause: { isGesture: boolean }) => void;
  onCameraSettled: (camera: MapCamera) => void;
}

/**
 * A north-up Web Mercator map that only draws and reports input. Screens render it through
 * `InteractiveMap`, which holds the framing, hit testing and callout logic.
 */
export type MapViewComponent = ComponentType<MapViewProps>;
