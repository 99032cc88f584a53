import { plural, t } from '@lingui/core/macro';

import { writeInvite, writeResult } from '@/game/duels/codes';
import { datesOf } from '@/game/duels/duel';
import { linkTo } from '@/game/duels/link';
import type { Duel } from '@/types/duel';
import { formatDateRange, formatNumber } from '@/utils/format';

export interface DuelMessage {
  code: string;
  link: string;
  text: string;
}

// The bare code comes first, as a reader that knows no links takes the name from the first it finds.
// It and the link have lines of their own, where no language's quotes or particles can touch them.
function messageWith(greeting: string, code: string): DuelMessage {
  const link = linkTo(code);
  const instructions = t({
    message: 'Paste this whole message into Cairnstep under Duels, Enter code. Or try the link.',
    comment: 'Sent to a friend. Duels and Enter code are the names of screens.',
  });
  return { code, link, text: `${greeting}\n\n${code}\n\n${instructions}\n${link}` };
}

export function inviteMessage(duel: Duel, nickname: string) {
  const { days } = duel;
  const [count, dates] = [formatNumber(days), formatDateRange(datesOf(duel))];
  return messageWith(
    plural(days, {
      one: `Who can walk more in ${count} day (${dates}), you or me?`,
      other: `Who can walk more in ${count} days (${dates}), you or me?`,
    }),
    writeInvite({ ...duel, nickname }),
  );
}

export function resultMessage(duel: Duel, steps: number) {
  const dates = formatDateRange(datesOf(duel));
  return messageWith(
    t`Here is my result for our duel (${dates}).`,
    writeResult({ ...duel, steps }),
  );
}
