import { plural, t } from '@lingui/core/macro';

import { BADGES, type Badge } from '@/config/badges';
import { winDates } from '@/game/duels/duel';
import type { AppState } from '@/stores/state';
import type { Units } from '@/types/walker';
import {
  formatDate,
  formatDistance,
  formatNumber,
  formatSteps,
  formatTargetDistance,
} from '@/utils/format';

import { useAppState } from '../common/useEngine';

function conditionOf({ category, target }: Badge, units: Units) {
  if (category === 'milestone') return formatSteps(target);
  if (category === 'distance') {
    const distance = formatTargetDistance(target, units);
    return t({ message: `${distance} in all`, comment: 'What earns a badge. Short.' });
  }
  const count = formatNumber(target);
  return category === 'streak'
    ? plural(target, { one: `${count}-day streak`, other: `${count}-day streak` })
    : plural(target, { one: `${count} duel win`, other: `${count} duel wins` });
}

export function useBadges() {
  const earned = useAppState(({ walker }) => walker.badges);
  const units = useAppState(({ walker }) => walker.profile.units);
  return BADGES.map((badge) => {
    const earnedAt = earned[badge.id];
    return {
      ...badge,
      condition: conditionOf(badge, units),
      earnedAt: earnedAt && formatDate(earnedAt),
    };
  });
}

export type ShownBadge = ReturnType<typeof useBadges>[number];

/** These are the figures that badges are awarded from, so a locked one never reads as reached. */
function amountToward({ category }: Badge, { walker, game }: AppState) {
  const { totals, awardDistanceCm: distance } = game.judged;
  const duel = winDates(walker.duels).length;
  return { milestone: totals.steps, streak: totals.currentStreak, distance, duel }[category];
}

export const useBadgePercent = (badge: Badge) =>
  useAppState((state) => Math.floor((amountToward(badge, state) * 100) / badge.target));

export const useBadgeAmount = (badge: Badge) =>
  useAppState((state) => {
    const amount = amountToward(badge, state);
    const { units } = state.walker.profile;
    return badge.category === 'distance' ? formatDistance(amount, units) : formatNumber(amount);
  });
