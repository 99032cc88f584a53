import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { StorageBanner } from '@/components/counting/StorageBanner';
import { DuelRow } from '@/components/duels/DuelRow';
import { useDuelList } from '@/hooks/duels/useDuelList';
import type { Duel } from '@/types/duel';

const rowFor = (duel: Duel) => <DuelRow key={duel.id} duel={duel} />;

export function DuelsScreen() {
  const { navigate } = useNavigation();
  const { isUnread, isEmpty, active, finished, showOlder } = useDuelList();
  const footer = (
    <ButtonRow>
      <Button label={t`Enter code`} kind="second" grows onPress={() => navigate('EnterCode')} />
      <Button label={t`New duel`} grows onPress={() => navigate('NewDuel')} />
    </ButtonRow>
  );
  return (
    <Screen title={t`Duels`} footer={footer}>
      {isUnread && <StorageBanner />}
      {isEmpty && (
        <EmptyState
          icon="people"
          fill="pink"
          title={t`No duels yet`}
          text={t`Send a friend a short code through any messenger. You both walk, swap results, and see who won.`}
        />
      )}
      {active.length > 0 && (
        <Section title={t({ message: 'Active', context: 'duels' })}>{active.map(rowFor)}</Section>
      )}
      {finished.length > 0 && (
        <Section title={t({ message: 'Finished', context: 'duels' })}>
          {finished.map(rowFor)}
        </Section>
      )}
      {showOlder && <Button label={t`Show older duels`} kind="plain" compact onPress={showOlder} />}
    </Screen>
  );
}
