import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useDuelSummary } from '@/hooks/duels/useDuel';
import type { Duel } from '@/types/duel';

import { CodeCard } from './CodeCard';
import { MyResult } from './MyResult';
import { NamesSheet } from './NamesSheet';
import { RemoveSheet } from './RemoveSheet';
import { Scoreboard } from './Scoreboard';
import { StepsBeforeSetup } from './StepsBeforeSetup';
import { inviteMessage } from './duelMessages';

interface DuelDetailProps {
  duel: Duel;
}

export function DuelDetail({ duel }: DuelDetailProps) {
  const { navigate } = useNavigation();
  const { isOver, outcome, nextStep } = useDuelSummary(duel);
  const [sheet, setSheet] = useState<'names' | 'remove' | null>(null);
  const editNames = () => setSheet('names');
  const closeSheet = () => setSheet(null);

  return (
    <>
      <Scoreboard duel={duel} />
      <AppText testID="duel-next-step">{nextStep}</AppText>
      {!isOver && duel.role === 'challenger' && duel.myNick && (
        <CodeCard
          title={t`Send this invite`}
          message={inviteMessage(duel, duel.myNick)}
          testID="invite-code"
        />
      )}
      {duel.mySteps === null && <StepsBeforeSetup duel={duel} />}
      {isOver && <MyResult duel={duel} />}
      {isOver && duel.opponentSteps === null && (
        <Button label={t`Enter their result`} kind="second" onPress={() => navigate('EnterCode')} />
      )}
      {duel.opponentSteps !== null && duel.opponentNick === null && (
        <Banner
          tint="card"
          icon="person"
          title={t`Who was this?`}
          text={t`A result carries no name.`}
        >
          <Button label={t`Name your friend`} kind="second" compact onPress={editNames} />
        </Banner>
      )}
      {outcome && (
        <Button
          label={t`Rematch`}
          kind="second"
          onPress={() => navigate('NewDuel', { rematch: duel.id })}
        />
      )}
      <ButtonRow>
        <Button
          label={t`Edit names`}
          icon="pencil"
          kind="plain"
          compact
          grows
          onPress={editNames}
        />
        <Button
          label={t`Remove duel`}
          icon="trash-outline"
          kind="plain"
          compact
          grows
          onPress={() => setSheet('remove')}
        />
      </ButtonRow>
      {sheet === 'names' && <NamesSheet duel={duel} onClose={closeSheet} />}
      {sheet === 'remove' && <RemoveSheet duel={duel} onClose={closeSheet} />}
    </>
  );
}
