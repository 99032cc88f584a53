import { t } from '@lingui/core/macro';

import { goalThatWasMet } from '@/game/streak/goalMet';
import type { DayRecord } from '@/types/day';
import { formatNumber } from '@/utils/format';

/** For a met day. It names the goal wherever the day's percent is under 100. */
export function describeGoalMet(day: DayRecord) {
  if (day.steps >= day.dailyGoal) return t`Goal met`;
  const reached = goalThatWasMet(day);
  if (reached === null) return t`An earlier goal was met`;
  const goal = formatNumber(reached);
  return day.steps < reached
    ? t`Goal of ${goal} met before the correction`
    : t({
        message: `Goal of ${goal} met`,
        comment: 'The goal, in steps, was raised after it was met. Inside the ring: short.',
      });
}
