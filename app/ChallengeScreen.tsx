import { t } from '@lingui/core/macro';
import type { StaticScreenProps } from '@react-navigation/native';

import { ChallengeDetail } from '@/components/circuit/ChallengeDetail';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { CHALLENGES } from '@/config/challenges';

export function ChallengeScreen({ route }: StaticScreenProps<{ id: string }>) {
  const challenge = CHALLENGES.find(({ id }) => id === route.params.id);
  if (!challenge) return <NotFound title={t`Challenge`} />;
  return (
    <Screen title={challenge.title}>
      <ChallengeDetail challenge={challenge} />
    </Screen>
  );
}
