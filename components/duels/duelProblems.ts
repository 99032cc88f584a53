import { plural, t } from '@lingui/core/macro';

import { LONGEST_MESSAGE, type CodeProblem } from '@/game/duels/enterCode';
import { LONGEST_NICKNAME, type NicknameProblem } from '@/game/duels/nickname';
import { formatNumber } from '@/utils/format';

export function describeNicknameProblem(problem: NicknameProblem) {
  if (problem === 'noName') return t`Enter a nickname.`;
  const count = formatNumber(LONGEST_NICKNAME);
  return plural(LONGEST_NICKNAME, {
    one: `A nickname has at most ${count} character.`,
    other: `A nickname has at most ${count} characters.`,
  });
}

function describeTooLong() {
  const count = formatNumber(LONGEST_MESSAGE);
  return plural(LONGEST_MESSAGE, {
    one: `That is too long: over ${count} character`,
    other: `That is too long: over ${count} characters`,
  });
}

const notRecognised = (reason: string) => ({ error: t`Code not recognised`, reason });

export const describeCodeProblem = (problem: CodeProblem | 'nothingToPaste') =>
  ({
    unrecognised: notRecognised(t`Check each character, or paste your friend’s whole message.`),
    ownCode: notRecognised(
      t`This is your own code. Send it to your friend, and enter theirs here.`,
    ),
    sameInvite: notRecognised(
      t`This result is from someone who took the same invite as you. Enter the result of the friend who sent the invite.`,
    ),
    unknownDuel: notRecognised(
      t`This looks like a result for a duel that is not on this phone. If you changed phones, restore your backup first.`,
    ),
    tooEarly: notRecognised(t`This invite starts days from now. Check the date on both phones.`),
    ended: { error: t`This duel has ended`, reason: t`Ask your friend for a new invite.` },
    secondResult: {
      error: t`This duel already has a different result`,
      reason: t`The first one stands.`,
    },
    twoCodes: { error: t`There are two different codes here`, reason: t`Enter one at a time.` },
    nothingToPaste: { error: t`There is nothing to paste`, reason: t`Copy the message first.` },
    tooLong: {
      error: describeTooLong(),
      reason: t`Paste only the message with the code.`,
    },
  })[problem];
