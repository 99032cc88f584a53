import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import { beforePaint } from './beforePaint';

export interface Size {
  width: number;
  height: number;
}

const isSameSize = (a: Size, b: Size) =>
  Math.abs(a.width - b.width) < 1 && Math.abs(a.height - b.height) < 1;

/**
 * A view's size, null until it is laid out, and the `onLayout` that finds it a frame later. A view
 * that also takes the `ref` has its size in time for its first frame.
 */
export function useMeasure() {
  const [size, setSize] = useState<Size | null>(null);
  const ref = useRef<View>(null);
  const noteSize = useCallback(({ width, height }: Size) => {
    const found = { width, height };
    // A browser gives a covered screen no size at all.
    if (width > 0) setSize((held) => (held && isSameSize(held, found) ? held : found));
  }, []);

  useLayoutEffect(() => {
    const view = ref.current;
    if (!view) return;
    return beforePaint(view, () =>
      noteSize({ width: view.offsetWidth, height: view.offsetHeight }),
    );
  }, [noteSize]);

  const onLayout = (event: LayoutChangeEvent) => noteSize(event.nativeEvent.layout);
  return [size, onLayout, ref] as const;
}
