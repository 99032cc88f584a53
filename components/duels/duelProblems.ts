import { LONGEST_MESSAGE, type CodeProblem } from '@/game/duels/enterCode';
import { LONGEST_NICKNAME, type NicknameProblem } from '@/game/duels/nickname';
import { formatNumber } from '@/utils/format';

export const NICKNAME_PROBLEMS: Record<NicknameProblem, string> = {
  noName: 'Enter a nickname.',
  longName: `A nickname has at most ${LONGEST_NICKNAME} characters.`,
};

const notRecognised = (reason: string) => ({ error: 'Code not recognised', reason });

export const describeCodeProblem = (problem: CodeProblem | 'nothingToPaste') =>
  ({
    unrecognised: notRecognised('Check each character, or paste your friend’s whole message.'),
    ownCode: notRecognised('This is your own code. Send it to your friend, and enter theirs here.'),
    unknownDuel: notRecognised(
      'This looks like a result for a duel that is not on this phone. If you changed phones, restore your backup first.',
    ),
    tooEarly: notRecognised('This invite starts days from now. Check the date on both phones.'),
    ended: { error: 'This duel has ended', reason: 'Ask your friend for a new invite.' },
    secondResult: {
      error: 'This duel already has a different result',
      reason: 'The first one stands.',
    },
    twoCodes: { error: 'There are two different codes here', reason: 'Enter one at a time.' },
    nothingToPaste: { error: 'There is nothing to paste', reason: 'Copy the message first.' },
    tooLong: {
      error: `That is too long: over ${formatNumber(LONGEST_MESSAGE)} characters`,
      reason: 'Paste only the message with the code.',
    },
  })[problem];
