import { plural, t } from '@lingui/core/macro';

import { BOOST_MINUTES } from '@/game/rewards/boost';
import { useEngine } from '@/hooks/common/useEngine';
import { useBoost } from '@/hooks/rewards/useRewards';
import { formatNumber } from '@/utils/format';

import { AdButton } from './AdButton';

function describeObstacle({ minutesLeft, leftToday, cannotCount }: ReturnType<typeof useBoost>) {
  const minutes = formatNumber(minutesLeft);
  if (minutesLeft > 0) return t`Boost on for ${minutes} min more`;
  if (leftToday === 0) return t`Both of today’s boosts are used`;
  return cannotCount ? t`Needs motion access, to count the steps that it doubles` : undefined;
}

function describeTerms(leftToday: number) {
  const [minutes, count] = [formatNumber(BOOST_MINUTES), formatNumber(leftToday)];
  return t({
    message: plural(leftToday, {
      one: `One ad for ${minutes} minutes · ${count} left today`,
      other: `One ad for ${minutes} minutes · ${count} left today`,
    }),
    comment: '{minutes} is always 60, and {count} is the boosts that are left.',
  });
}

export function BoostButton() {
  const { rewards } = useEngine();
  const boost = useBoost();
  return (
    <AdButton
      label={t`2× XP Boost`}
      icon="flash"
      note={describeTerms(boost.leftToday)}
      obstacle={describeObstacle(boost)}
      reward="boost"
      onPress={rewards.boost}
      testID="boost-button"
    />
  );
}
