import type { BarGradientProps } from './BarGradient';

/** In a browser, Expo's gradient is redrawn for each pixel that its bar grows by. */
export function BarGradient({ colors: [left, right] }: BarGradientProps) {
  return <div style={{ flex: 1, background: `linear-gradient(to right, ${left}, ${right})` }} />;
}
