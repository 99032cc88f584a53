import { AppText } from '@/components/common/AppText';
import { IconDisc } from '@/components/common/IconDisc';
import { Section } from '@/components/common/Section';
import { TIER_NAMES, type Tier } from '@/config/challenges';
import { challengesIn } from '@/game/awards/circuit';
import { STATUS_NAMES, describeUnlock, useTierStatus } from '@/hooks/circuit/useChallenge';
import { METALS } from '@/styles/metals';

import { ChallengeRow } from './ChallengeRow';

interface TierSectionProps {
  tier: Tier;
}

export function TierSection({ tier }: TierSectionProps) {
  const status = useTierStatus(tier);
  return (
    <Section
      leading={<IconDisc name="medal" colour={METALS[tier][0]} size={32} />}
      title={TIER_NAMES[tier]}
      note={STATUS_NAMES[status]}
      noteTestID={`tier-${tier}-state`}
    >
      {status === 'locked' && (
        <AppText variant="label" tone="quiet">
          {describeUnlock(tier)}
        </AppText>
      )}
      {challengesIn(tier).map((challenge) => (
        <ChallengeRow key={challenge.id} challenge={challenge} />
      ))}
    </Section>
  );
}
