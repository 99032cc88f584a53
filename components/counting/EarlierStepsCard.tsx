import { plural, t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useAction } from '@/hooks/common/useAction';
import { useAppState, useEngine } from '@/hooks/common/useEngine';
import { earlierStepsOffer } from '@/stores/earlierSteps';
import type { AppState } from '@/stores/state';
import { formatDate, formatNumber, joinSentences } from '@/utils/format';

function describeMorning(steps: number, { walker: { today }, game: { firstDate } }: AppState) {
  const [count, date] = [formatNumber(steps), formatDate(firstDate, today.date)];
  return firstDate === today.date
    ? plural(steps, {
        one: `It holds ${count} step from earlier today.`,
        other: `It holds ${count} steps from earlier today.`,
      })
    : plural(steps, {
        one: `On ${date} it counted ${count} step before you began.`,
        other: `On ${date} it counted ${count} steps before you began.`,
      });
}

function describeOffer(state: AppState) {
  const { morning = 0, days = [] } = earlierStepsOffer(state) ?? {};
  const [dayCount, count] = [days.length, formatNumber(days.length)];
  return joinSentences([
    morning > 0 && describeMorning(morning, state),
    dayCount > 0 &&
      plural(dayCount, {
        one: `It has ${count} earlier day for your calendar.`,
        other: `It has ${count} earlier days for your calendar.`,
      }),
  ]);
}

/** On Home until it is answered, and in Counting status for as long as the phone holds the steps. */
export function EarlierStepsCard() {
  const { earlierSteps } = useEngine();
  const accepting = useAction(earlierSteps.accept);
  const offer = useAppState(describeOffer);
  const isDeclined = useAppState(({ walker }) => walker.progress.earlierStepsAnswer !== null);
  if (!offer) return null;
  return (
    <Banner
      tint="mintWash"
      icon="footsteps"
      title={t`Your phone was already counting`}
      text={offer}
      testID="earlier-steps-card"
    >
      <ButtonRow>
        <Button label={t`Add them`} compact onPress={accepting.run} testID="earlier-steps-accept" />
        {!isDeclined && (
          <Button label={t`No thanks`} kind="plain" compact onPress={earlierSteps.decline} />
        )}
      </ButtonRow>
    </Banner>
  );
}
