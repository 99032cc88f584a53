import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { CountingAdvice } from '@/components/counting/CountingAdvice';
import { EarlierStepsCard } from '@/components/counting/EarlierStepsCard';
import { HealthOffer } from '@/components/counting/HealthOffer';
import { StorageBanner } from '@/components/counting/StorageBanner';
import { useCountingFacts } from '@/hooks/counting/useCountingFacts';

export function CountingStatusScreen() {
  const facts = useCountingFacts();
  return (
    <Screen title={t`Counting status`}>
      <StorageBanner place="status" />
      <CountingAdvice place="status" />
      <EarlierStepsCard />
      <View>
        {facts.map(({ question, answer }) => (
          <ListRow key={question} title={question} detail={answer} />
        ))}
      </View>
      <HealthOffer />
    </Screen>
  );
}
