import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { Challenge } from '@/config/challenges';
import { STATUS_NAMES, useChallenge } from '@/hooks/circuit/useChallenge';
import { METALS } from '@/styles/metals';

const ICONS = {
  locked: 'lock-closed-outline',
  active: 'flag',
  completed: 'checkmark-circle',
} as const;

interface ChallengeRowProps {
  challenge: Challenge;
}

export function ChallengeRow({ challenge }: ChallengeRowProps) {
  const { navigate } = useNavigation();
  const { status, target, soFar, fraction, windowDates, nextTry } = useChallenge(challenge);
  return (
    <ListRow
      title={challenge.title}
      detail={target}
      icon={ICONS[status]}
      tone={status === 'locked' ? 'quiet' : 'ink'}
      onPress={() => navigate('Challenge', { id: challenge.id })}
      testID={`challenge-${challenge.id}`}
    >
      <ProgressBar label={t`Progress`} fraction={fraction} colors={METALS[challenge.tier]} />
      <AppText variant="label" tone={status === 'completed' ? 'success' : 'quiet'}>
        {STATUS_NAMES[status]}
        {status === 'active' && ` · ${soFar}`}
      </AppText>
      {windowDates && (
        <AppText variant="label" tone="quiet">
          {windowDates}
        </AppText>
      )}
      {nextTry && <AppText variant="label">{nextTry}</AppText>}
    </ListRow>
  );
}
