import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { earlierStepsOnOffer, knownOnlyFrom } from '@/game/duels/myTotal';
import { useAction } from '@/hooks/common/useAction';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import type { Duel } from '@/types/duel';
import { formatCount } from '@/utils/format';
import { formatInstant } from '@/utils/formatTime';

interface StepsBeforeSetupProps {
  duel: Duel;
}

/** For a duel that began before onboarding: what the phone holds of that time, and what it lacks. */
export function StepsBeforeSetup({ duel }: StepsBeforeSetupProps) {
  const { duels } = useEngine();
  const counting = useAction(() => duels.countEarlierSteps(duel.id));
  const { offered, knownFrom, zone } = useAppState(({ walker, time }) => ({
    offered: earlierStepsOnOffer(duel, walker),
    knownFrom: knownOnlyFrom(duel, walker),
    zone: time.zone,
  }));
  return (
    <>
      {offered > 0 && (
        <Banner
          tint="mintWash"
          icon="footsteps"
          title={`Your phone holds ${formatCount(offered, 'more step')}`}
          text="You walked them on this duel’s dates, before you set up Cairnstep."
        >
          <Button label="Count them for this duel" compact onPress={counting.run} />
          {counting.outcome === false && <StorageRefusal />}
        </Banner>
      )}
      {knownFrom !== null && (
        <Banner
          tint="card"
          icon="information-circle"
          title={`Your steps count from ${formatInstant(knownFrom, zone)}`}
          text="The duel began earlier, but this phone holds no steps from before then."
        />
      )}
    </>
  );
}
