import { totalOf, type ShownDay } from '@/game/stats/shownDays';
import { joinSentences } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

import { Footnote } from './Footnote';
import { describeEarlierSteps, describeUnreadDays } from './totalWords';

const describeUnread = (days: readonly ShownDay[]) =>
  [...groupBy(days, (day) => day.unread)].flatMap(([cause, { length }]) =>
    cause ? joinSentences([describeUnreadDays(length), UNREAD_CAUSES[cause]]) : [],
  );

interface PeriodNotesProps {
  days: readonly ShownDay[];
}

/** What a period's total lacks, and what in it Cairnstep did not count itself. */
export function PeriodNotes({ days }: PeriodNotesProps) {
  return [...describeUnread(days), describeEarlierSteps(totalOf(days))].map(
    (note) => note && <Footnote key={note}>{note}</Footnote>,
  );
}
