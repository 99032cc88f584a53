import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { describeOpponent, useDuelSummary } from '@/hooks/duels/useDuel';
import type { Duel } from '@/types/duel';

interface DuelRowProps {
  duel: Duel;
}

export function DuelRow({ duel }: DuelRowProps) {
  const { navigate } = useNavigation();
  const { dates, outcome, nextStep } = useDuelSummary(duel);
  return (
    <ListRow
      title={describeOpponent(duel)}
      detail={dates}
      onPress={() => navigate('Duel', { id: duel.id })}
    >
      <AppText variant="label">{outcome ?? nextStep}</AppText>
    </ListRow>
  );
}
