import { plural, t } from '@lingui/core/macro';

import { Restore } from '@/components/backup/Restore';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { CountingStatusLink } from '@/components/counting/CountingStatusLink';
import { HealthOffer } from '@/components/counting/HealthOffer';
import { useEngine } from '@/hooks/common/useEngine';
import { useShortfall } from '@/hooks/duels/useShortfall';
import type { Duel } from '@/types/duel';
import { formatNumber, joinSentences } from '@/utils/format';

interface ShortTotalProps {
  duel: Duel;
  onAccept: () => unknown;
}

/** Names what my total lacks before it is fixed, with the ways to fill it. */
export function ShortTotal({ duel, onAccept }: ShortTotalProps) {
  const { motion } = useEngine();
  const { lacks, total, isInGap, mayBeInBackup, mayBeOnPhone } = useShortfall(duel);
  const count = formatNumber(total);
  return (
    <Banner
      icon="warning"
      title={t`Your total may be short`}
      text={joinSentences([lacks, t`Once you go on, your total can’t change.`])}
      testID="duel-short"
    >
      {isInGap && <HealthOffer />}
      {mayBeInBackup && (
        <Restore>
          {(pick) => <Button label={t`Restore a newer backup`} compact onPress={pick} />}
        </Restore>
      )}
      {mayBeOnPhone && <Button label={t`Read again`} compact onPress={motion.readAgain} />}
      {mayBeOnPhone && <CountingStatusLink />}
      <Button
        label={plural(total, {
          one: `Go on with ${count} step`,
          other: `Go on with ${count} steps`,
        })}
        kind="second"
        compact
        onPress={onAccept}
      />
    </Banner>
  );
}
