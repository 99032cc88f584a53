import { View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ClockCard } from '@/components/counting/ClockCard';
import { CountingAdvice } from '@/components/counting/CountingAdvice';
import { HealthOffer } from '@/components/counting/HealthOffer';
import { StorageBanner } from '@/components/counting/StorageBanner';
import { useCountingFacts } from '@/hooks/counting/useCountingFacts';

export function CountingStatusScreen() {
  const facts = useCountingFacts();
  return (
    <Screen title="Counting status">
      <StorageBanner place="status" />
      <CountingAdvice place="status" />
      <ClockCard />
      <View>
        {facts.map(({ question, answer }) => (
          <ListRow key={question} title={question} detail={answer} />
        ))}
      </View>
      <HealthOffer />
    </Screen>
  );
}
