import { t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { useMyResult } from '@/hooks/duels/useMyResult';
import type { Duel } from '@/types/duel';

import { CodeCard } from './CodeCard';
import { ShortTotal } from './ShortTotal';
import { resultMessage } from './duelMessages';

interface MyResultProps {
  duel: Duel;
}

export function MyResult({ duel }: MyResultProps) {
  const { stepsToShare, hindrance, finalAt, isRefused, acceptShort, share } = useMyResult(duel);
  if (stepsToShare !== null) {
    const message = resultMessage(duel, stepsToShare);
    return <CodeCard title={t`Send your result`} message={message} testID="result-code" />;
  }
  if (hindrance === 'short') return <ShortTotal duel={duel} onAccept={acceptShort} />;
  if (hindrance === 'lagging')
    return (
      <Banner
        icon="hourglass"
        title={t`Waiting for your last steps`}
        text={t`You walked late, and the phone may not have reported it all. Your total is final by ${finalAt}.`}
        testID="duel-waiting"
      />
    );
  return (
    <>
      <Button label={t`Share my result`} onPress={share} testID="share-result" />
      {isRefused && <StorageRefusal />}
    </>
  );
}
