import { flushSync } from 'react-dom';
import type { View } from 'react-native';

const measures = new WeakMap<Element, () => void>();

// One observer for all, so that a frame is laid out and redrawn once however many views it measures.
const observer = new ResizeObserver((entries) =>
  flushSync(() => entries.forEach(({ target }) => measures.get(target)?.())),
);

/** A browser tells of a size between layout and paint. `onLayout` passes it on only after paint. */
export function beforePaint(view: View, measure: () => void) {
  const element = view as unknown as Element;
  measures.set(element, measure);
  observer.observe(element);
  return () => observer.unobserve(element);
}
