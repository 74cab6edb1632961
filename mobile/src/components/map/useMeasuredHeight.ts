import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's last height and its `onLayout` handler. A hidden view's empty layout is ignored. */
export function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setHeight(Math.round(layout.height));
  }
  return [height, handleLayout];
}
