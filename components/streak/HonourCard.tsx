import { plural, t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import type { Run } from '@/game/streak/runs';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { formatDateRange, formatNumber } from '@/utils/format';

function describeRun(days: number, isBest: boolean) {
  const count = formatNumber(days);
  return isBest
    ? plural(days, {
        one: `${count} day, your best run yet`,
        other: `${count} days, your best run yet`,
      })
    : plural(days, { one: `${count} day, a fine run`, other: `${count} days, a fine run` });
}

interface HonourCardProps {
  run: Run;
}

export function HonourCard({ run }: HonourCardProps) {
  const { cards } = useEngine();
  const { isBest, today } = useAppState(({ game, walker }) => ({
    isBest: run.days >= game.lifetime.longestStreak,
    today: walker.today.date,
  }));
  const dates = formatDateRange(run, today);
  return (
    <Banner
      tint="mintWash"
      icon="trophy"
      title={describeRun(run.days, isBest)}
      text={t({
        message: `${dates} · Every step is yours.`,
        comment: 'Kind words about a streak that has ended.',
      })}
      onClose={() => cards.noteRunHonoured(run.last)}
      testID="honour-card"
    />
  );
}
