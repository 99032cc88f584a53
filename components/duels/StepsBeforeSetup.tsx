import { plural, t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { earlierStepsOnOffer, knownOnlyFrom } from '@/game/duels/myTotal';
import { useAction } from '@/hooks/common/useAction';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import type { Duel } from '@/types/duel';
import { formatNumber } from '@/utils/format';
import { formatInstant } from '@/utils/formatTime';

interface StepsBeforeSetupProps {
  duel: Duel;
}

/** For a duel that began before onboarding: what the phone holds of that time, and what it lacks. */
export function StepsBeforeSetup({ duel }: StepsBeforeSetupProps) {
  const { duels } = useEngine();
  const counting = useAction(() => duels.countEarlierSteps(duel.id));
  const { offered, time } = useAppState((state) => {
    const knownFrom = knownOnlyFrom(duel, state);
    return {
      offered: earlierStepsOnOffer(duel, state),
      time: knownFrom === null ? null : formatInstant(knownFrom, state.time.zone),
    };
  });
  const count = formatNumber(offered);
  return (
    <>
      {offered > 0 && (
        <Banner
          tint="mintWash"
          icon="footsteps"
          title={plural(offered, {
            one: `Your phone holds ${count} more step`,
            other: `Your phone holds ${count} more steps`,
          })}
          text={t`You walked them on this duel’s dates, before you set up Cairnstep.`}
        >
          <Button label={t`Count them for this duel`} compact onPress={counting.run} />
          {counting.outcome === false && <StorageRefusal />}
        </Banner>
      )}
      {time !== null && (
        <Banner
          tint="card"
          icon="information-circle"
          title={t`Your steps count from ${time}`}
          text={t`The duel began earlier, but this phone holds no steps from before then.`}
        />
      )}
    </>
  );
}
