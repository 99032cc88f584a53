import { sparkles } from '@/styles/scene/drawing';

export interface RingShape {
  r: number;
  strokeWidth: number;
}

/** Today's ring, in a box of 100 around the origin. */
export const GOAL_RING = { r: 45.5, strokeWidth: 8.6 };

/** The medal and the sparkles of a met goal reach past the ring. */
export const RING_REACH = 1.12;
export const RING_VIEW_BOX = [-50, -50, 100, 100].map((edge) => edge * RING_REACH).join(' ');
export const SPARKLES = sparkles('-43,-37,4 -36,-45,2.4 43,38,4 49,29,2.4');
export const MEDAL = { cy: -GOAL_RING.r, r: 7.6, strokeWidth: 1.5 };
export const MEDAL_TICK = { d: 'M-3.2 -45.3l2.3 2.3l4.2 -4.8', fill: 'none', strokeWidth: 1.7 };

/** The part of a ring that stays open until the goal is met, so that 99% never looks like 100%. */
export const LEAST_GAP = 0.035;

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
