import { zoneAt } from '@/game/clock/zoneLog';
import { newLedger } from '@/game/counting/ledger';
import { noteUnreadTime } from '@/game/counting/readTime';
import { blankDay, settingsOf } from '@/game/days/day';
import { firstDateOf, recordsIn } from '@/game/days/pastDays';
import { visitOf } from '@/game/news/absence';
import { withoutNews } from '@/game/news/notices';
import { EVERY_DATE, dateAt, shiftDate, startOfDate, wholeOf } from '@/game/time/calendar';
import { gameStateOf } from '@/game/walker/gameState';
import { rebuildAwards } from '@/game/walker/judgeDays';
import { withProgress } from '@/game/walker/walker';
import type { Walker } from '@/types/walker';
import { clamp } from '@/utils/numbers';

import type { Stored } from './reader';
import { unzonedTimeline, type KnownGap } from './unzonedTimeline';

/** From here on the phone is read again, which is harmless. */
const openDayBegan = ({ profile, today, ledger }: Walker) =>
  clamp(Date.parse(profile.createdAt), startOfDate(today.date, ledger.zone), ledger.seenAt);

/** Each day knows whether it had unread time, though not when. */
function timelineFromDays(walker: Walker) {
  const { zone } = walker.ledger;
  const gaps = recordsIn(walker, EVERY_DATE)
    .filter(({ unreadSeconds }) => unreadSeconds > 0)
    .map(({ date }): KnownGap => ({
      ...wholeOf(date, zone),
      cause: 'forgotten',
      isTold: true,
    }));
  const loggedFrom = Math.min(openDayBegan(walker), walker.ledger.readAt);
  const time = { from: Date.parse(walker.profile.createdAt), to: loggedFrom };
  return unzonedTimeline({ time, gaps, loggedFrom, zone });
}

function ledgerFromTimeline(walker: Walker) {
  const { read, zones } = walker.timeline;
  const now = read.at(-1)?.to ?? openDayBegan(walker);
  // The days may hold steps from any time until the present.
  return { ...newLedger({ now, zone: zoneAt(zones, now) }), filedUntil: walker.ledger.seenAt };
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

  const walker = { ...blank, ...parts, profile, today: parts.today ?? reopen() };
  if (!parts.timeline) walker.timeline = timelineFromDays(walker);
  if (!parts.ledger) walker.ledger = ledgerFromTimeline(walker);
  if (!parts.lastVisit) walker.lastVisit = visitOf(walker, gameStateOf(walker).lifetime.totalXp);
  return parts.progress
    ? walker
    : withProgress(walker, { celebratedLevel: gameStateOf(walker).level });
}

/** The whole walker, whether storage was sound, damaged or of an older format. */
export function walkerFrom({ parts, damaged, isCurrent }: Stored, blank: Walker): Walker {
  const whole = completeWalker(parts, blank);
  if (isCurrent) return whole;
  const everyDay = { first: firstDateOf(whole), last: whole.today.date };
  const judged = rebuildAwards(noteUnreadTime(whole, everyDay));
  return damaged.size > 0 ? withProgress(withoutNews(judged), { hasUnseenRepair: true }) : judged;
}
