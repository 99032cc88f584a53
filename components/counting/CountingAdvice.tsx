import { t } from '@lingui/core/macro';

import { lostTime } from '@/game/counting/gaps';
import { useAppState } from '@/hooks/common/useEngine';
import { useCountingAdvice } from '@/hooks/counting/useCountingAdvice';
import { storageProblemOf } from '@/stores/state';

import { CountingStatusLink } from './CountingStatusLink';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Feedback } from '../common/Feedback';

interface CountingAdviceProps {
  /** Home speaks only of problems. The status screen also says when there is none. */
  place: 'home' | 'status';
}

export function CountingAdvice({ place }: CountingAdviceProps) {
  const advice = useCountingAdvice();
  const hasOtherProblem = useAppState(
    (state) => !!storageProblemOf(state) || lostTime(state.walker).length > 0,
  );
  const isHome = place === 'home';
  if (!advice) {
    if (isHome || hasOtherProblem) return null;
    return (
      <Banner
        tint="mintWash"
        icon="checkmark-circle"
        title={t`All is well`}
        text={t`There is nothing to do but walk.`}
      />
    );
  }

  const { title, text, action, fix, settingsFailed } = advice;
  return (
    <Banner icon="walk" title={title} text={text} testID={isHome ? 'motion-banner' : undefined}>
      {(action || isHome) && (
        <ButtonRow>
          {action && <Button label={action} compact onPress={fix} />}
          {isHome && <CountingStatusLink />}
        </ButtonRow>
      )}
      <Feedback
        text={settingsFailed && t`That didn’t open. Find Cairnstep in your phone’s own settings.`}
      />
    </Banner>
  );
}
