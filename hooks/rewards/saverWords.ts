import { plural, t } from '@lingui/core/macro';

import { whyUnread } from '@/game/days/coverage';
import { dayOn } from '@/game/days/pastDays';
import { DAYS_BETWEEN_SAVERS } from '@/game/rewards/saver';
import { shiftDate } from '@/game/time/calendar';
import type { Walker } from '@/types/walker';
import { formatNumber, joinSentences } from '@/utils/format';

function describeShortfall(walker: Walker) {
  const date = shiftDate(walker.today.date, -1);
  const day = dayOn(walker, date);
  if (!day || whyUnread(walker, date)) return t`Yesterday wasn’t read in full.`;
  const steps = day.dailyGoal - day.steps;
  const count = formatNumber(steps);
  return plural(steps, {
    one: `${count} step short yesterday.`,
    other: `${count} steps short yesterday.`,
  });
}

export function describeSaverOffer(walker: Walker) {
  const days = DAYS_BETWEEN_SAVERS;
  const count = formatNumber(days);
  const rule = plural(days, {
    one: `An ad saves it, once in ${count} day.`,
    other: `An ad saves it, once in ${count} days.`,
  });
  return joinSentences([describeShortfall(walker), rule]);
}

export function describeNextSaver() {
  const days = DAYS_BETWEEN_SAVERS;
  const count = formatNumber(days);
  return plural(days, {
    one: `Your streak carries on. The next Saver is ${count} day away.`,
    other: `Your streak carries on. The next Saver is ${count} days away.`,
  });
}
