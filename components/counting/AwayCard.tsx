import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { untoldGaps } from '@/game/counting/gaps';
import type { AwaySummary } from '@/game/news/absence';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { describeGaps } from '@/hooks/counting/describeGaps';
import { formatCount, formatXp } from '@/utils/format';

import { HealthOffer } from './HealthOffer';

const describe = ({ steps, xp, goalsMet }: AwaySummary) =>
  `${formatCount(steps, 'step')} counted, for ${formatXp(xp)}.` +
  (goalsMet > 0 ? ` You reached your goal on ${formatCount(goalsMet, 'day')}.` : '');

/** After a whole day away, or with days lost. News of a loss stays until it is dismissed. */
export function AwayCard() {
  const { celebrations, motion } = useEngine();
  const { away, losses } = useAppState(({ away, walker, game, reading }) => ({
    away,
    // Health may be filling them at this moment.
    losses:
      game.caughtUp || reading === 'failed'
        ? describeGaps(untoldGaps(walker.gaps), walker.today.date)
        : '',
  }));
  if (!away && !losses) return null;

  function dismiss() {
    celebrations.dismissAway();
    if (losses) void motion.dismissGaps();
  }

  return (
    <Banner
      tint={losses ? 'lemonWash' : 'mintWash'}
      icon="footsteps"
      title={away ? 'While you were away' : 'Some days are missing'}
      text={[away && describe(away), losses].filter(Boolean).join('\n')}
      trailing={<IconButton icon="close" label="Dismiss" onPress={dismiss} />}
      testID="away-card"
    >
      {!!losses && <HealthOffer testID="health-fill" />}
    </Banner>
  );
}
