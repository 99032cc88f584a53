import { BOOST_MINUTES } from '@/game/rewards/boost';
import { useEngine } from '@/hooks/common/useEngine';
import { useBoost } from '@/hooks/rewards/useRewards';

import { AdButton } from './AdButton';

export function BoostButton() {
  const { rewards } = useEngine();
  const { minutesLeft, leftToday, cannotCount } = useBoost();
  const obstacle =
    (minutesLeft > 0 && `Boost on for ${minutesLeft} min more`) ||
    (leftToday === 0 && 'Both of today’s boosts are used') ||
    (cannotCount && 'Needs motion access, to count the steps that it doubles') ||
    undefined;
  return (
    <AdButton
      label="2× XP Boost"
      icon="flash"
      note={`One ad for ${BOOST_MINUTES} minutes · ${leftToday} left today`}
      obstacle={obstacle}
      earn={rewards.boost}
      testID="boost-button"
    />
  );
}
