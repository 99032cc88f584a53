import { AppText } from '@/components/common/AppText';
import { totalOf, type ShownDay } from '@/game/stats/shownDays';
import { formatCount } from '@/utils/format';

interface PeriodNotesProps {
  days: readonly ShownDay[];
}

/** Says what in a week's or a month's total Cairnstep did not count itself. */
export function PeriodNotes({ days }: PeriodNotesProps) {
  const { steps, earlierSteps } = totalOf(days);
  const earlier =
    earlierSteps === steps
      ? 'All from earlier history.'
      : `Includes ${formatCount(earlierSteps, 'step')} of earlier history.`;
  const notes = earlierSteps > 0 ? [earlier] : [];
  return notes.map((note) => (
    <AppText key={note} variant="caption" tone="quiet" centred>
      {note}
    </AppText>
  ));
}
