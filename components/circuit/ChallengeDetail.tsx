import { t } from '@lingui/core/macro';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Section } from '@/components/common/Section';
import { TIER_NAMES, type Challenge } from '@/config/challenges';
import {
  STATUS_NAMES,
  describeUnlock,
  useChallenge,
  useChallengeDays,
} from '@/hooks/circuit/useChallenge';
import { METALS } from '@/styles/metals';
import { joinSentences } from '@/utils/format';

import { DayList } from './DayList';

interface ChallengeDetailProps {
  challenge: Challenge;
}

export function ChallengeDetail({ challenge }: ChallengeDetailProps) {
  const state = useChallenge(challenge);
  const { status, target, rule, soFar, fraction, dates, nextTry } = state;
  const days = useChallengeDays(challenge, state);
  return (
    <>
      <Card tint={status === 'completed' ? 'mintWash' : 'card'}>
        <AppText variant="label" tone="quiet">
          {TIER_NAMES[challenge.tier]} · {STATUS_NAMES[status]}
        </AppText>
        <AppText variant="figure">{target}</AppText>
        <ProgressBar label={t`Progress`} fraction={fraction} colors={METALS[challenge.tier]} />
        {status === 'active' && <AppText variant="strong">{soFar}</AppText>}
        {nextTry && <AppText>{nextTry}</AppText>}
      </Card>
      <AppText>
        {joinSentences([
          status === 'locked' ? describeUnlock(challenge.tier) : dates,
          status !== 'completed' && rule,
        ])}
      </AppText>
      {days.length > 0 && (
        <Section title={t`Day by day`}>
          <DayList days={days} />
        </Section>
      )}
    </>
  );
}
