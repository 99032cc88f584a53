import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { useDuelResult } from '@/hooks/duels/useDuel';
import type { Duel } from '@/types/duel';

import { CodeCard } from './CodeCard';
import { resultMessage } from './duelMessages';
import { CountingStatusLink } from '../counting/CountingStatusLink';

interface MyResultProps {
  duel: Duel;
}

export function MyResult({ duel }: MyResultProps) {
  const { stepsToShare, couldNotRead, share } = useDuelResult(duel, true);
  if (stepsToShare !== null) {
    const message = resultMessage(duel, stepsToShare);
    return <CodeCard title="Send your result" message={message} testID="result-code" />;
  }
  return (
    <>
      <Button label="Share my result" onPress={share} testID="share-result" />
      <Feedback
        text={
          couldNotRead && 'The duel’s last steps couldn’t be read, so your total isn’t final yet.'
        }
      />
      {couldNotRead && <CountingStatusLink />}
    </>
  );
}
