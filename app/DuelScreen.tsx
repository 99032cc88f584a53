import { t } from '@lingui/core/macro';
import type { StaticScreenProps } from '@react-navigation/native';

import { Feedback } from '@/components/common/Feedback';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { DuelDetail } from '@/components/duels/DuelDetail';
import { useDuelById } from '@/hooks/duels/useDuel';

export function DuelScreen({ route }: StaticScreenProps<{ id: string; repeated?: boolean }>) {
  const duel = useDuelById(route.params.id);
  if (!duel) return <NotFound title={t`Duel`} />;
  return (
    <Screen title={t`Duel`}>
      <Feedback
        tone="success"
        text={route.params.repeated && t`You had already entered that code. Here is its duel.`}
      />
      <DuelDetail key={duel.id} duel={duel} />
    </Screen>
  );
}
