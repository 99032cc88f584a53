import { t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { describeSaverOffer } from '@/hooks/rewards/saverWords';
import { useAdOutcome, useAdsOnline, useSaver } from '@/hooks/rewards/useRewards';
import { formatDays } from '@/utils/format';

import { AdOutcome } from './AdOutcome';
import { OfflineAdButton } from './OfflineAdButton';

interface SaverOfferProps {
  onClose?: () => unknown;
  closeLabel?: string;
  testID?: string;
}

/** The Streak Saver with its terms, while it is on offer. */
export function SaverOffer(banner: SaverOfferProps) {
  const { rewards } = useEngine();
  const { streak } = useSaver();
  const terms = useAppState(({ walker }) => streak > 0 && describeSaverOffer(walker));
  const isOnline = useAdsOnline();
  const outcome = useAdOutcome('saver');
  if (!terms) return null;

  const days = formatDays(streak);
  const button = {
    label: t({
      message: 'Keep it',
      context: 'streak',
      comment: 'Plays an ad that keeps the streak. Very short.',
    }),
    onPress: rewards.saveStreak,
    testID: 'saver-button',
  };
  return (
    <Banner
      {...banner}
      title={t({ message: `Streak Saver · ${days}`, comment: '{days} is the streak: "5 days".' })}
      text={terms}
      action={isOnline && <Button {...button} compact disabled={outcome === 'waiting'} />}
    >
      {isOnline ? <AdOutcome outcome={outcome} /> : <OfflineAdButton {...button} icon="play" />}
    </Banner>
  );
}
