import type { Duel } from '@/types/duel';
import type { Walker } from '@/types/walker';
import { fail, succeed, type Result } from '@/utils/result';

import { startMarkOf, type DuelResult, type Invite } from './codes';
import { addDuel, changeDuel, setRemoved } from './duel';
import { findCodes } from './findCodes';
import { MOST_DATES_APART, daysBetween } from '../time/calendar';

export const LONGEST_MESSAGE = 2000;

export type CodeProblem =
  | 'unrecognised'
  | 'ownCode'
  | 'sameInvite'
  | 'unknownDuel'
  | 'tooEarly'
  | 'ended'
  | 'secondResult'
  | 'twoCodes'
  | 'tooLong';

type Entry = Result<{ walker: Walker; duelId: string; isRepeat: boolean }, CodeProblem>;

const taken = (walker: Walker, duelId: string) => succeed({ walker, duelId, isRepeat: false });
const repeated = (walker: Walker, { id }: Duel) => succeed({ walker, duelId: id, isRepeat: true });
const ownCode = (walker: Walker, duel: Duel): Entry =>
  duel.isRemoved ? repeated(walker, duel) : fail('ownCode');

function acceptInvite(
  walker: Walker,
  { key, startDate, days, nickname }: Invite,
  id: string,
): Entry {
  const known = walker.duels.find((duel) => duel.key === key && duel.startDate === startDate);
  if (known) return known.role === 'opponent' ? repeated(walker, known) : ownCode(walker, known);

  const daysIn = daysBetween(startDate, walker.today.date);
  if (daysIn >= days) return fail('ended');
  if (daysIn < -MOST_DATES_APART) return fail('tooEarly');
  const names = { myNick: walker.profile.nickname, opponentNick: nickname };
  return taken(addDuel(walker, { id, key, role: 'opponent', ...names, startDate, days }), id);
}

const duelsFor = ({ duels }: Walker, { key, startMark }: DuelResult) =>
  duels.filter((duel) => duel.key === key && startMarkOf(duel.startDate) === startMark);

function attachResult(walker: Walker, result: DuelResult): Entry {
  const { role, steps } = result;
  const known = duelsFor(walker, result);
  const duel = known.findLast((each) => each.role !== role) ?? known.at(-1);
  if (!duel) return fail('unknownDuel');
  if (duel.role === role) {
    // An invite has one sender, but any number of friends can take it.
    const isMine = role === 'challenger' || steps === duel.mySteps;
    return isMine ? ownCode(walker, duel) : fail('sameInvite');
  }
  if (duel.opponentSteps === steps) return repeated(walker, duel);
  if (duel.opponentSteps !== null) return fail('secondResult');
  return taken(changeDuel(walker, duel.id, { opponentSteps: steps }), duel.id);
}

const identityOf = (code: Invite | DuelResult) => JSON.stringify({ ...code, nickname: null });

function kindOf(entry: Entry) {
  if (!entry.ok) return entry.problem;
  return entry.value.isRepeat ? 'repeat' : 'new';
}

/** A reply often quotes the duel's earlier code. Of several, the first kind here is answered. */
const MOST_TELLING: ReturnType<typeof kindOf>[] = [
  'new',
  'secondResult',
  'ended',
  'repeat',
  'sameInvite',
  'ownCode',
  'tooEarly',
  'unknownDuel',
];

/** Acts on the code in a pasted text. `newId` is for the duel that an invite creates. */
export function enterCode(walker: Walker, text: string, newId: string): Entry {
  if (text.length > LONGEST_MESSAGE) return fail('tooLong');
  const entries = findCodes(text, (result) => duelsFor(walker, result).length > 0)
    .filter(
      (code, index, codes) =>
        codes.findIndex((other) => identityOf(other) === identityOf(code)) === index,
    )
    .map((code) =>
      code.kind === 'invite' ? acceptInvite(walker, code, newId) : attachResult(walker, code),
    );

  const duelIds = new Set(entries.flatMap((entry) => (entry.ok ? [entry.value.duelId] : [])));
  const ofKind = (kind: string) => entries.filter((entry) => kindOf(entry) === kind);
  if (ofKind('new').length > 1 || duelIds.size > 1) return fail('twoCodes');

  const [entry = fail('unrecognised')] = MOST_TELLING.flatMap(ofKind);
  if (!entry.ok) return entry;
  const { duelId } = entry.value;
  const listed = setRemoved(entry.value.walker, duelId, false);
  return succeed({ walker: listed, duelId, isRepeat: listed === walker });
}
