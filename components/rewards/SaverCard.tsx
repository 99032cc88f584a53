import { Banner } from '@/components/common/Banner';
import { useEngine } from '@/hooks/common/useEngine';
import { useSaver } from '@/hooks/rewards/useRewards';
import { formatNumber } from '@/utils/format';

import { AdButton } from './AdButton';

export function SaverCard() {
  const { rewards } = useEngine();
  const { streak, wasUsedToday } = useSaver();
  if (wasUsedToday)
    return (
      <Banner
        tint="mintWash"
        icon="flame"
        title="Yesterday is saved"
        text="Your streak carries on."
      />
    );
  if (streak === 0) return null;
  return (
    <Banner
      icon="flame"
      title="Streak Saver"
      text={`Yesterday was a rest day. Watch an ad to keep your ${formatNumber(streak)}-day streak.`}
    >
      <AdButton
        label="Keep my streak"
        icon="play"
        earn={rewards.saveStreak}
        testID="saver-button"
      />
    </Banner>
  );
}
