import { writeInvite, writeResult } from '@/game/duels/codes';
import { datesOf } from '@/game/duels/duel';
import { linkTo } from '@/game/duels/link';
import type { Duel } from '@/types/duel';
import { formatCount, formatDateRange } from '@/utils/format';

export interface DuelMessage {
  code: string;
  link: string;
  text: string;
}

const INSTRUCTIONS =
  'Tap the link, or paste this whole message into Cairnstep under Duels, Enter code.';

// The bare code comes first, as a reader that knows no links takes the name from the first it finds.
function messageWith(greeting: string, code: string): DuelMessage {
  const link = linkTo(code);
  return { code, link, text: `${greeting}\n\n${code}\n\n${INSTRUCTIONS}\n${link}` };
}

export const inviteMessage = (duel: Duel, nickname: string) =>
  messageWith(
    `Who can walk more in ${formatCount(duel.days, 'day')} (${formatDateRange(datesOf(duel))}), you or me?`,
    writeInvite({ ...duel, nickname }),
  );

export const resultMessage = (duel: Duel, steps: number) =>
  messageWith(
    `Here is my result for our duel (${formatDateRange(datesOf(duel))}).`,
    writeResult({ ...duel, steps }),
  );
