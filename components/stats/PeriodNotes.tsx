import { AppText } from '@/components/common/AppText';
import { totalOf, type ShownDay } from '@/game/stats/shownDays';
import { formatCount } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

function describeEarlier(days: readonly ShownDay[]) {
  const { steps, earlierSteps } = totalOf(days);
  if (earlierSteps === 0) return [];
  if (earlierSteps === steps) return ['All from earlier history.'];
  return [`Includes ${formatCount(earlierSteps, 'step')} of earlier history.`];
}

const describeUnread = (days: readonly ShownDay[]) =>
  [...groupBy(days, (day) => day.unread)].flatMap(([cause, { length }]) =>
    cause ? `${formatCount(length, 'day')} not read in full: ${UNREAD_CAUSES[cause]}.` : [],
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
