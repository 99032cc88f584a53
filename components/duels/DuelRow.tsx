import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { useDuelSummary } from '@/hooks/duels/useDuel';
import type { Duel } from '@/types/duel';
import { isolate } from '@/utils/format';

interface DuelRowProps {
  duel: Duel;
}

export function DuelRow({ duel }: DuelRowProps) {
  const { navigate } = useNavigation();
  const { friend, dates, outcome, nextStep } = useDuelSummary(duel);
  return (
    <ListRow
      title={`Against ${isolate(friend)}`}
      detail={dates}
      onPress={() => navigate('Duel', { id: duel.id })}
    >
      <AppText variant="label">{outcome ?? nextStep}</AppText>
    </ListRow>
  );
}
