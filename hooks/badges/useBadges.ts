import { BADGES, type Badge } from '@/config/badges';
import type { Units } from '@/types/walker';
import { formatCount, formatDate, formatTargetDistance } from '@/utils/format';

import { useAppState } from '../common/useEngine';

function conditionOf({ category, target }: Badge, units: Units) {
  if (category === 'distance') return `${formatTargetDistance(target, units)} in all`;
  if (category === 'streak') return `${target}-day streak`;
  return formatCount(target, category === 'duel' ? 'duel win' : 'step');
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
