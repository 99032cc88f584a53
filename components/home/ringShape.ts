import Animated from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

export const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface RingShape {
  r: number;
  strokeWidth: number;
}

/** The part of a ring that stays open until the goal is met, so that 99% never looks like 100%. */
const LEAST_GAP = 0.035;

/** Dashes that draw a part of a ring from the top, round ends included. */
export function arcOf(part: number, { r, strokeWidth }: RingShape) {
  'worklet';
  const length = 2 * Math.PI * r;
  const drawn = part >= 1 ? length : part * (length * (1 - LEAST_GAP) - strokeWidth);
  return { strokeDashoffset: length - drawn, opacity: part > 0 ? 1 : 0 };
}

export function arcShapeOf({ r, strokeWidth }: RingShape) {
  const length = 2 * Math.PI * r;
  return {
    r,
    strokeWidth,
    fill: 'none',
    strokeLinecap: 'round',
    strokeDasharray: [length, length],
    transform: `rotate(${(180 * strokeWidth) / length - 90})`,
  } as const;
}
