import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { UnsavedWarning } from '@/components/common/UnsavedWarning';
import { writeInvite, writeResult } from '@/game/duels/codes';
import { useDuelResult, useDuelSummary } from '@/hooks/duels/useDuel';
import type { Duel } from '@/types/duel';
import { formatCount } from '@/utils/format';

import { CodeCard } from './CodeCard';
import { NamesSheet } from './NamesSheet';
import { Scoreboard } from './Scoreboard';
import { CountingStatusLink } from '../counting/CountingStatusLink';

interface DuelDetailProps {
  duel: Duel;
}

export function DuelDetail({ duel }: DuelDetailProps) {
  const { navigate } = useNavigation();
  const { isOver, nextStep } = useDuelSummary(duel);
  const { stepsToShare, couldNotRead, share } = useDuelResult(duel, isOver);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <Scoreboard duel={duel} />
      <AppText testID="duel-next-step">{nextStep}</AppText>
      <UnsavedWarning />
      {!isOver && duel.role === 'challenger' && (
        <CodeCard
          title="Send this invite"
          greeting={`Who can walk more in ${formatCount(duel.days, 'day')}, you or me?`}
          code={writeInvite({ ...duel, nickname: duel.myNick })}
          testID="invite-code"
        />
      )}
      {stepsToShare === null ? (
        isOver && <Button label="Share my result" onPress={share} testID="share-result" />
      ) : (
        <CodeCard
          title="Send your result"
          greeting="Here is my result for our duel."
          code={writeResult({ ...duel, steps: stepsToShare })}
          testID="result-code"
        />
      )}
      <Feedback
        text={
          couldNotRead && 'The duel’s last steps couldn’t be read, so your total isn’t final yet.'
        }
      />
      {couldNotRead && <CountingStatusLink />}
      {isOver && duel.opponentSteps === null && (
        <Button label="Enter their result" kind="second" onPress={() => navigate('EnterCode')} />
      )}
      <Button
        label="Edit names"
        icon="pencil"
        kind="plain"
        compact
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && <NamesSheet duel={duel} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
