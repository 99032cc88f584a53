import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it is laid out, and the `onLayout` that finds it. */
export function useMeasure() {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // A browser gives a covered screen no size at all.
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }
  return [size, onLayout] as const;
}
