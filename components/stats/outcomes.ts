import { msg, t } from '@lingui/core/macro';

import type { IconName } from '@/components/common/Icon';
import type { Outcome, ShownDay } from '@/game/stats/shownDays';
import { describeGoalMet } from '@/hooks/goal/describeGoalMet';
import { formatList, formatNumber, formatSteps, labelled } from '@/utils/format';
import { translated } from '@/utils/translated';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

interface Look {
  /** Carries the meaning for those who cannot tell the fills apart. */
  icon?: IconName;
  fill: 'mint' | 'lemon' | 'card' | 'lemonWash' | 'pinkWash' | 'page';
  tone: 'onFill' | 'ink' | 'quiet';
  bar: 'green' | 'gold' | 'outline' | 'pink';
}

export const OUTCOMES: Record<Outcome, Look> = {
  met: { icon: 'checkmark', fill: 'mint', tone: 'onFill', bar: 'green' },
  saved: { icon: 'flame', fill: 'lemon', tone: 'onFill', bar: 'gold' },
  unmet: { fill: 'card', tone: 'ink', bar: 'outline' },
  unread: { icon: 'help-circle', fill: 'lemonWash', tone: 'ink', bar: 'outline' },
  earlier: { icon: 'book', fill: 'pinkWash', tone: 'ink', bar: 'pink' },
  blank: { fill: 'page', tone: 'quiet', bar: 'outline' },
};

export const OUTCOME_NAMES: Partial<Record<Outcome, string>> = translated({
  met: msg`Goal met`,
  saved: msg`Streak saved`,
  unread: msg`Not read`,
  earlier: msg`Earlier history`,
});

const SPOKEN_OUTCOMES: Partial<Record<Outcome, string>> = translated({
  met: msg`goal met`,
  saved: msg`streak saved`,
  earlier: msg`earlier history`,
});

/** Which goal was met, for a met day that shows fewer steps than its goal. */
export const explainGoalMet = ({ record }: ShownDay) =>
  record?.goalMet && record.steps < record.dailyGoal ? describeGoalMet(record) : null;

/** What a screen reader says of a day, after its date. */
export function describeDay(day: ShownDay) {
  const { steps, goal, outcome, unread } = day;
  if (outcome === 'blank') return t`nothing recorded`;
  const count = formatNumber(goal ?? 0);
  const cause = unread && UNREAD_CAUSES[unread];
  return formatList([
    (steps > 0 || !unread) && formatSteps(steps),
    Boolean(goal) &&
      t({ message: `goal ${count}`, comment: 'Spoken, in a list of facts about a day.' }),
    explainGoalMet(day) ?? SPOKEN_OUTCOMES[outcome],
    cause && labelled(steps > 0 ? t`not read in full` : t`not read`, cause),
  ]);
}

/** A 0 on a day that was not read would claim that the walker stood still. */
export function figureOf({ steps, outcome }: ShownDay, format: (steps: number) => string) {
  if (outcome === 'blank') return '\u00a0';
  return outcome === 'unread' && steps === 0 ? '–' : format(steps);
}
