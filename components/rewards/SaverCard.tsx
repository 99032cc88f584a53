import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { DAYS_BETWEEN_SAVERS } from '@/game/rewards/saver';
import { useEngine } from '@/hooks/common/useEngine';
import { useSaver } from '@/hooks/rewards/useRewards';
import { formatCount } from '@/utils/format';

import { AdButton } from './AdButton';

export function SaverCard() {
  const { rewards } = useEngine();
  const { streak, shortfall, wasUsedToday, isDismissed } = useSaver();
  if (isDismissed) return null;

  const dismiss = (
    <IconButton icon="close" label="Dismiss Streak Saver" onPress={rewards.dismissSaver} />
  );
  if (wasUsedToday)
    return (
      <Banner
        tint="mintWash"
        icon="flame"
        title="Yesterday is saved"
        text={`Your streak carries on. The next Saver is ${DAYS_BETWEEN_SAVERS} days away.`}
        trailing={dismiss}
      />
    );
  if (!shortfall) return null;

  return (
    <Banner
      icon="flame"
      title={`Streak Saver · ${formatCount(streak, 'day')}`}
      text={`${shortfall} An ad saves it, once in ${DAYS_BETWEEN_SAVERS} days.`}
      trailing={dismiss}
      testID="saver-card"
    >
      <AdButton
        label="Keep my streak"
        icon="play"
        compact
        earn={rewards.saveStreak}
        testID="saver-button"
      />
    </Banner>
  );
}
