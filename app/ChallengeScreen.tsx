import { t } from '@lingui/core/macro';
import type { StaticScreenProps } from '@react-navigation/native';

import { ChallengeDetail } from '@/components/circuit/ChallengeDetail';
import { HistoryScreen } from '@/components/common/HistoryScreen';
import { NotFound } from '@/components/common/NotFound';
import { CHALLENGES } from '@/config/challenges';

export function ChallengeScreen({ route }: StaticScreenProps<{ id: string }>) {
  const challenge = CHALLENGES.find(({ id }) => id === route.params.id);
  if (!challenge) return <NotFound title={t`Challenge`} />;
  return (
    <HistoryScreen title={challenge.title}>
      <ChallengeDetail challenge={challenge} />
    </HistoryScreen>
  );
}
