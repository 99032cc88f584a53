import type { Walker } from '@/types/walker';
import { fail, succeed, type Result } from '@/utils/result';

import { startMarkOf, type DuelResult, type Invite } from './codes';
import { UNNAMED_SELF, addDuel, changeDuel } from './duel';
import { findCodes } from './findCodes';
import { MOST_DATES_APART, daysBetween } from '../time/calendar';

export const LONGEST_MESSAGE = 2000;

export type CodeProblem = 'unrecognised' | 'ended' | 'secondResult' | 'twoCodes' | 'tooLong';

type Entry = Result<{ walker: Walker; duelId: string }, CodeProblem>;

function acceptInvite(
  walker: Walker,
  { key, startDate, days, nickname }: Invite,
  id: string,
): Entry {
  const known = walker.duels.find((duel) => duel.key === key && duel.startDate === startDate);
  if (known)
    return known.role === 'opponent' ? succeed({ walker, duelId: known.id }) : fail('unrecognised');

  const daysIn = daysBetween(startDate, walker.today.date);
  if (daysIn >= days) return fail('ended');
  if (daysIn < -MOST_DATES_APART) return fail('unrecognised');
  const myNick = walker.profile.nickname ?? UNNAMED_SELF;
  return succeed({
    walker: addDuel(walker, {
      id,
      key,
      role: 'opponent',
      myNick,
      opponentNick: nickname,
      startDate,
      days,
    }),
    duelId: id,
  });
}

function attachResult(walker: Walker, { key, role, startMark, steps }: DuelResult): Entry {
  const duel = walker.duels.findLast(
    (each) => each.key === key && each.role !== role && startMarkOf(each.startDate) === startMark,
  );
  if (!duel) return fail('unrecognised');
  if (duel.opponentSteps === steps) return succeed({ walker, duelId: duel.id });
  if (duel.opponentSteps !== null) return fail('secondResult');
  return succeed({
    walker: changeDuel(walker, duel.id, { opponentSteps: steps }),
    duelId: duel.id,
  });
}

const identityOf = (code: Invite | DuelResult) => JSON.stringify({ ...code, nickname: null });

/** Acts on the code in a pasted text. `newId` is for the duel that an invite creates. */
export function enterCode(walker: Walker, text: string, newId: string): Entry {
  if (text.length > LONGEST_MESSAGE) return fail('tooLong');
  const entries = findCodes(text)
    .filter(
      (code, index, codes) =>
        codes.findIndex((other) => identityOf(other) === identityOf(code)) === index,
    )
    .map((code) =>
      code.kind === 'invite' ? acceptInvite(walker, code, newId) : attachResult(walker, code),
    );

  // A reply often quotes the duel's earlier code, which does not make the new one ambiguous.
  const usable = entries.flatMap((entry) => (entry.ok ? [entry.value] : []));
  const fresh = usable.filter((entry) => entry.walker !== walker);
  if (fresh.length > 1 || new Set(usable.map((entry) => entry.duelId)).size > 1)
    return fail('twoCodes');
  if (fresh[0]) return succeed(fresh[0]);
  const explained = entries.find((entry) => !entry.ok && entry.problem !== 'unrecognised');
  return explained ?? (usable[0] ? succeed(usable[0]) : fail('unrecognised'));
}
