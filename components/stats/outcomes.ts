import type { IconName } from '@/components/common/Icon';
import type { Outcome, ShownDay } from '@/game/stats/shownDays';
import { formatCount, formatNumber } from '@/utils/format';
import { UNREAD_CAUSES } from '@/utils/unreadCauses';

interface Look {
  name: string;
  /** Carries the meaning for those who cannot tell the fills apart. */
  icon?: IconName;
  fill: 'mint' | 'lemon' | 'card' | 'lemonWash' | 'pinkWash' | 'page';
  tone: 'onFill' | 'ink' | 'quiet';
  bar: 'green' | 'gold' | 'outline' | 'pink';
}

export const OUTCOMES: Record<Outcome, Look> = {
  met: { name: 'Goal met', icon: 'checkmark', fill: 'mint', tone: 'onFill', bar: 'green' },
  saved: { name: 'Streak saved', icon: 'flame', fill: 'lemon', tone: 'onFill', bar: 'gold' },
  unmet: { name: '', fill: 'card', tone: 'ink', bar: 'outline' },
  unread: { name: 'Not read', icon: 'help-circle', fill: 'lemonWash', tone: 'ink', bar: 'outline' },
  earlier: { name: 'Earlier history', icon: 'book', fill: 'pinkWash', tone: 'ink', bar: 'pink' },
  blank: { name: '', fill: 'page', tone: 'quiet', bar: 'outline' },
};

/** What a screen reader says of a day, after its date. */
export function describeDay({ steps, goal, outcome, unread }: ShownDay) {
  if (outcome === 'blank') return 'nothing recorded';
  const parts = [
    (steps > 0 || !unread) && formatCount(steps, 'step'),
    goal && `goal ${formatNumber(goal)}`,
    outcome !== 'unread' && OUTCOMES[outcome].name.toLowerCase(),
    unread && `not read${steps > 0 ? ' in full' : ''}: ${UNREAD_CAUSES[unread]}`,
  ];
  return parts.filter(Boolean).join(', ');
}

/** A 0 on a day that was not read would claim that the walker stood still. */
export function figureOf({ steps, outcome }: ShownDay, format: (steps: number) => string) {
  if (outcome === 'blank') return '\u00a0';
  return outcome === 'unread' && steps === 0 ? '–' : format(steps);
}
