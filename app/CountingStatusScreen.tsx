import { View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { CountingAdvice } from '@/components/counting/CountingAdvice';
import { useCountingFacts } from '@/hooks/counting/useCountingStatus';

export function CountingStatusScreen() {
  const facts = useCountingFacts();
  return (
    <Screen title="Counting status">
      <CountingAdvice place="status" />
      <View>
        {facts.map(({ question, answer }) => (
          <ListRow key={question} title={question} detail={answer} />
        ))}
      </View>
    </Screen>
  );
}
