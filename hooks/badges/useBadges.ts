import { BADGES, type Badge } from '@/config/badges';
import { winDates } from '@/game/duels/duel';
import type { Units } from '@/types/walker';
import {
  formatCount,
  formatDate,
  formatDistance,
  formatNumber,
  formatTargetDistance,
} from '@/utils/format';

import { useAppState } from '../common/useEngine';

function conditionOf({ category, target }: Badge, units: Units) {
  if (category === 'distance') return `${formatTargetDistance(target, units)} in all`;
  if (category === 'streak') return `${target}-day streak`;
  return formatCount(target, category === 'duel' ? 'duel win' : 'step');
}

export function useBadges() {
  const earned = useAppState(({ walker }) => walker.badges);
  const units = useAppState(({ walker }) => walker.profile.units);
  // These are the figures that badges are awarded from, so a locked one never reads as reached.
  const reached = useAppState(({ walker, game: { judged } }) => ({
    milestone: judged.totals.steps,
    streak: judged.totals.currentStreak,
    distance: judged.totals.distanceCm,
    duel: winDates(walker.duels).length,
  }));

  return BADGES.map((badge) => {
    const earnedAt = earned[badge.id];
    const amount = reached[badge.category];
    return {
      ...badge,
      condition: conditionOf(badge, units),
      earnedAt: earnedAt && formatDate(earnedAt),
      soFar: `${badge.category === 'distance' ? formatDistance(amount, units) : formatNumber(amount)} so far`,
      fraction: amount / badge.target,
    };
  });
}

export type ShownBadge = ReturnType<typeof useBadges>[number];
