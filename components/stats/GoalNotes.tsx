import type { ShownDay } from '@/game/stats/shownDays';
import { formatDate, formatList, labelled } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';

import { Footnote } from './Footnote';
import { explainGoalMet } from './outcomes';

interface GoalNotesProps {
  days: readonly ShownDay[];
}

/** Explains the days that are marked as met although they show fewer steps than their goal. */
export function GoalNotes({ days }: GoalNotesProps) {
  return [...groupBy(days, explainGoalMet)].map(
    ([reason, alike]) =>
      reason && (
        <Footnote key={reason}>
          {labelled(formatList(alike.map(({ date }) => formatDate(date, date))), reason)}
        </Footnote>
      ),
  );
}
