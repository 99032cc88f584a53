import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Size } from '@/types/size';

import { beforePaint } from './beforePaint';

const isSameSize = (a: Size | null, b: Size | null) =>
  a && b ? Math.abs(a.width - b.width) < 1 && Math.abs(a.height - b.height) < 1 : a === b;

/**
 * A view's size while that spills out of `room`, and otherwise null, so that a view that fits is not
 * redrawn for being measured. `onLayout` finds it a frame late, and `ref` in time for the first.
 */
export function useSpill(room: Size) {
  const [size, setSize] = useState<Size | null>(null);
  const noted = useRef(size);
  const ref = useRef<View>(null);
  const noteSize = useCallback(
    ({ width, height }: Size) => {
      const found = width > room.width || height > room.height ? { width, height } : null;
      // A browser gives a covered screen no size at all.
      if (width > 0 && !isSameSize(found, noted.current)) {
        noted.current = found;
        setSize(found);
      }
    },
    [room.width, room.height],
  );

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

/** A view's size, null until it is laid out. */
export const useMeasure = () => useSpill({ width: 0, height: 0 });
