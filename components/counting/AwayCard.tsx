import { plural, t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { untoldGaps } from '@/game/counting/gaps';
import type { AwaySummary } from '@/game/news/absence';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { describeGaps } from '@/hooks/counting/describeGaps';
import { formatNumber, joinSentences } from '@/utils/format';

import { HealthOffer } from './HealthOffer';

function describe({ steps, xp: earned, goalsMet }: AwaySummary) {
  const [count, xp, days] = [steps, earned, goalsMet].map(formatNumber);
  return [
    earned > steps
      ? plural(steps, {
          one: `${count} step counted, for ${xp} XP.`,
          other: `${count} steps counted, for ${xp} XP.`,
        })
      : plural(steps, { one: `${count} step counted.`, other: `${count} steps counted.` }),
    goalsMet > 0 &&
      plural(goalsMet, {
        one: `You reached your goal on ${days} day.`,
        other: `You reached your goal on ${days} days.`,
      }),
  ];
}

/** After a whole day away, or with days lost. News of a loss stays until it is dismissed. */
export function AwayCard() {
  const { celebrations, health } = useEngine();
  const { away, losses } = useAppState(({ away, walker }) => ({
    away,
    losses: describeGaps(untoldGaps(walker), walker.today.date),
  }));

  function dismiss() {
    celebrations.dismissAway();
    if (losses) void health.dismissOffer();
  }

  return (
    <Banner
      tint={losses ? 'lemonWash' : 'mintWash'}
      icon="footsteps"
      title={away ? t`While you were away` : t`Some steps may be missing`}
      text={joinSentences([...(away ? describe(away) : []), losses])}
      onClose={dismiss}
      testID="away-card"
    >
      {!!losses && <HealthOffer testID="health-fill" />}
    </Banner>
  );
}
