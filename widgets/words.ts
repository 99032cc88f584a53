import { msg, t } from '@lingui/core/macro';

import type { WidgetDay, WidgetNotice } from '@/types/widget';
import { formatDays, formatList, formatNumber } from '@/utils/format';
import { translated } from '@/utils/translated';

export const NOTICES = translated<WidgetNotice>({
  notSetUp: msg({
    message: 'Open Cairnstep to start counting',
    comment: 'Fills a small widget. At most 50 characters.',
  }),
  noAccess: msg({
    message: 'Open Cairnstep to allow motion access',
    comment: 'Fills a small widget. At most 50 characters.',
  }),
  noSensor: msg({
    message: 'No step sensor. Open Cairnstep for help',
    comment: 'Fills a small widget. At most 50 characters.',
  }),
  storageUnread: msg({
    message: 'Open Cairnstep to see your steps',
    comment: 'Fills a small widget. At most 50 characters.',
  }),
});

export const describeBriefNotice = () =>
  t({
    message: 'Open app',
    comment: 'An order, in a tiny round widget on the lock screen. At most 10 characters.',
  });

export function describeGoal(steps: number) {
  const goal = formatNumber(steps);
  return t({
    message: `of ${goal}`,
    context: 'widget',
    comment: 'Under today’s steps, inside a widget’s ring. Very short: "/ {goal}" will do.',
  });
}

function speakStreak(days: number) {
  const length = formatDays(days);
  return t`Streak: ${length}`;
}

/** Takes the steps as text, since an iPhone's widget fills them in by itself. */
export function speakDay(day: WidgetDay, steps: string) {
  const goal = formatNumber(day.goal);
  return formatList([
    t({
      message: `Today’s steps: ${steps} of ${goal}`,
      comment: 'What a screen reader says for a widget. Must fit any number.',
    }),
    day.streak !== null && speakStreak(day.streak),
  ]);
}

export const speakCountedAt = (time: string) =>
  t({
    message: `Last counted: ${time}`,
    comment: 'What a screen reader says for a widget’s weekday and time.',
  });

export const speakRefresh = () =>
  t({
    message: 'Update now',
    comment: 'What a screen reader says for the button that refreshes a widget’s steps.',
  });
