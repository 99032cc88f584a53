import { Restore } from '@/components/backup/Restore';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { CountingStatusLink } from '@/components/counting/CountingStatusLink';
import { HealthOffer } from '@/components/counting/HealthOffer';
import { useEngine } from '@/hooks/common/useEngine';
import { useShortfall } from '@/hooks/duels/useShortfall';
import type { Duel } from '@/types/duel';

interface ShortTotalProps {
  duel: Duel;
  onAccept: () => unknown;
}

/** Names what my total lacks before it is fixed, with the ways to fill it. */
export function ShortTotal({ duel, onAccept }: ShortTotalProps) {
  const { motion } = useEngine();
  const { lacks, total, isInGap, mayBeInBackup, mayBeOnPhone } = useShortfall(duel);
  return (
    <Banner
      icon="warning"
      title="Your total may be short"
      text={`${lacks} Once you go on, your total can’t change.`}
      testID="duel-short"
    >
      {isInGap && <HealthOffer />}
      {mayBeInBackup && (
        <Restore>
          {(pick) => <Button label="Restore a newer backup" compact onPress={pick} />}
        </Restore>
      )}
      {mayBeOnPhone && <Button label="Read again" compact onPress={motion.readAgain} />}
      {mayBeOnPhone && <CountingStatusLink />}
      <Button label={`Go on with ${total}`} kind="second" compact onPress={onAccept} />
    </Banner>
  );
}
