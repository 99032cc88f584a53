import { gameStateOf } from '@/game/walker/gameState';
import type { LocalTime } from '@/types/time';

import { sampleWalker } from './sampleWalker';

/** More XP than the sample walker averages in a day. */
const BRISK_DAY = 11_000;

/** The most sample days that leave a walker short of `xp`, and the steps that then reach it. */
export function sampleShortOf(xp: number, time: LocalTime) {
  const xpAfter = (days: number) =>
    gameStateOf(sampleWalker(days, time, []).walker).lifetime.totalXp;
  let days = Math.floor(xp / BRISK_DAY);
  while (xpAfter(days + 1) < xp) days++;
  return { days, steps: xp - xpAfter(days) };
}
