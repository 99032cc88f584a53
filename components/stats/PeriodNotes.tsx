import { plural, t } from '@lingui/core/macro';

import { AppText } from '@/components/common/AppText';
import { totalOf, type ShownDay } from '@/game/stats/shownDays';
import { formatNumber, joinSentences } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

function describeEarlier(days: readonly ShownDay[]) {
  const { steps, earlierSteps } = totalOf(days);
  if (earlierSteps === 0) return [];
  if (earlierSteps === steps) return [t`All from earlier history.`];
  const count = formatNumber(earlierSteps);
  return [
    plural(earlierSteps, {
      one: `Includes ${count} step of earlier history.`,
      other: `Includes ${count} steps of earlier history.`,
    }),
  ];
}

function describeUnreadDays(days: number) {
  const count = formatNumber(days);
  return plural(days, {
    one: `${count} day not read in full.`,
    other: `${count} days not read in full.`,
  });
}

const describeUnread = (days: readonly ShownDay[]) =>
  [...groupBy(days, (day) => day.unread)].flatMap(([cause, { length }]) =>
    cause ? joinSentences([describeUnreadDays(length), UNREAD_CAUSES[cause]]) : [],
  );

interface PeriodNotesProps {
  days: readonly ShownDay[];
}

/** What a week's or a month's total lacks, and what in it Cairnstep did not count itself. */
export function PeriodNotes({ days }: PeriodNotesProps) {
  return [...describeUnread(days), ...describeEarlier(days)].map((note) => (
    <AppText key={note} variant="caption" tone="quiet" centred>
      {note}
    </AppText>
  ));
}
