import { plural, t } from '@lingui/core/macro';

import { isUnknown, type PeriodTotal } from '@/game/stats/shownDays';
import { formatNumber, formatSteps } from '@/utils/format';

export const describeTotal = (total: PeriodTotal, format = formatSteps) =>
  isUnknown(total) ? t`Not read` : format(total.steps);

export function describeEarlierSteps({ steps, earlierSteps }: PeriodTotal) {
  if (earlierSteps === 0) return null;
  if (earlierSteps === steps) return t`All from earlier history.`;
  const count = formatNumber(earlierSteps);
  return plural(earlierSteps, {
    one: `Includes ${count} step of earlier history.`,
    other: `Includes ${count} steps of earlier history.`,
  });
}

export function describeUnreadDays(days: number) {
  if (days === 0) return null;
  const count = formatNumber(days);
  return plural(days, {
    one: `${count} day not read in full.`,
    other: `${count} days not read in full.`,
  });
}
