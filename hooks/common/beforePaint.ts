import type { View } from 'react-native';

/** For a layout effect. On a phone the view is laid out by then, and is not yet on screen. */
export function beforePaint(_view: View, measure: () => void): (() => void) | void {
  measure();
}
