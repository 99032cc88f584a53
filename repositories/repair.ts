import { advance, cutSpan } from '@/game/counting/advance';
import { newLedger } from '@/game/counting/ledger';
import { blankDay, settingsOf } from '@/game/days/day';
import { visitOf } from '@/game/news/absence';
import { withoutNews } from '@/game/news/notices';
import { dateAt, shiftDate, startOfDate } from '@/game/time/calendar';
import { gameStateOf } from '@/game/walker/gameState';
import { rebuildAwards } from '@/game/walker/judgeDays';
import { withLedger, withProgress } from '@/game/walker/walker';
import type { Walker } from '@/types/walker';
import { clamp } from '@/utils/numbers';

import type { Stored } from './reader';

/** The open day is read again, and whatever it already holds is not added twice. */
function withNewLedger(walker: Walker): Walker {
  const { seenAt: now, zone } = walker.ledger;
  const since = clamp(
    Date.parse(walker.profile.createdAt),
    startOfDate(walker.today.date, zone),
    now,
  );
  const ledger = {
    ...newLedger({ now: since, zone }),
    historyDays: walker.ledger.historyDays,
    looksBackUntil: null,
  };
  const advanced = cutSpan(advance({ ...walker, ledger }, { now, zone }));
  const past = advanced.ledger.past.map((span) => ({ ...span, isShared: true }));
  return withLedger(advanced, { past });
}

/** Fills in whatever storage lacks from the parts that it has, and the rest from a new walker. */
function completeWalker(parts: Partial<Walker>, blank: Walker): Walker {
  const { zone } = blank.ledger;
  const lastClosed = () => parts.pastDays?.at(-1)?.records().at(-1);
  const firstDate = parts.pastDays?.[0]?.totals().firstDate;
  const firstSeen = () =>
    firstDate ? startOfDate(firstDate, zone) : (parts.ledger ?? blank.ledger).countingSince;
  const profile = parts.profile ?? {
    ...blank.profile,
    ...settingsOf(parts.today ?? lastClosed() ?? blank.profile),
    createdAt: new Date(firstSeen()).toISOString(),
  };
  const reopen = (last = lastClosed()) =>
    blankDay(last ? shiftDate(last.date, 1) : dateAt(Date.parse(profile.createdAt), zone), profile);

  let walker = { ...blank, ...parts, profile, today: parts.today ?? reopen() };
  if (!parts.ledger) walker = withNewLedger(walker);
  if (!parts.lastVisit) walker.lastVisit = visitOf(walker, gameStateOf(walker).lifetime.totalXp);
  return parts.progress
    ? walker
    : withProgress(walker, { celebratedLevel: gameStateOf(walker).level });
}

/** The whole walker, whether storage was sound, damaged or of an older format. */
export function walkerFrom({ parts, damaged, isCurrent }: Stored, blank: Walker): Walker {
  const whole = completeWalker(parts, blank);
  if (isCurrent) return whole;
  const judged = rebuildAwards(whole);
  return damaged.size > 0 ? withProgress(withoutNews(judged), { hasUnseenRepair: true }) : judged;
}
