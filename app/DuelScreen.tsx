import type { StaticScreenProps } from '@react-navigation/native';

import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { DuelDetail } from '@/components/duels/DuelDetail';
import { useDuelById } from '@/hooks/duels/useDuel';

export function DuelScreen({ route }: StaticScreenProps<{ id: string }>) {
  const duel = useDuelById(route.params.id);
  if (!duel) return <NotFound title="Duel" />;
  return (
    <Screen title="Duel">
      <DuelDetail key={duel.id} duel={duel} />
    </Screen>
  );
}
