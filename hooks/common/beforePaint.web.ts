import { flushSync } from 'react-dom';
import type { View } from 'react-native';

/**
 * A browser tells of a size between layout and paint, and `onLayout` passes it on only after paint.
 * Each view has its own observer, since what is redrawn for one can resize the next.
 */
export function beforePaint(view: View, measure: () => void) {
  const observer = new ResizeObserver(() => flushSync(measure));
  observer.observe(view as unknown as Element);
  return () => observer.disconnect();
}
