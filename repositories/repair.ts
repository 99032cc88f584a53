import { newLedger } from '@/game/counting/ledger';
import { openDay, ownSteps, settingsOf } from '@/game/days/day';
import { allClosedDays } from '@/game/days/pastDays';
import { MINUTE, dateAt, shiftDate, startOfDate } from '@/game/time/calendar';
import { gameStateOf } from '@/game/walker/gameState';
import { withProgress } from '@/game/walker/walker';
import type { OpenDay } from '@/types/day';
import type { Ledger } from '@/types/ledger';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

function ledgerFor(today: OpenDay, createdAt: Instant, now: Instant): Ledger {
  const ledger = newLedger(today.date, Math.max(today.start, createdAt));
  const lastStepAt = Math.min(now, today.start + today.minutes.length * MINUTE);
  const to = Math.max(ledger.countingSince, lastStepAt);
  return { ...ledger, current: { ...ledger.current, to, steps: ownSteps(today) } };
}

/** Fills in whatever storage lost from the parts that it kept, and the rest from a new walker. */
export function completeWalker(parts: Partial<Walker>, blank: Walker, zone: string): Walker {
  const now = blank.ledger.countingSince;
  const pastDays = parts.pastDays ?? blank.pastDays;
  const lastClosed = pastDays.recent.at(-1);

  const firstSeen = () => allClosedDays(pastDays)[0]?.start ?? parts.ledger?.countingSince ?? now;
  const profile = {
    ...(parts.profile ?? { ...blank.profile, createdAt: new Date(firstSeen()).toISOString() }),
    ...settingsOf(parts.today ?? parts.profile ?? lastClosed ?? blank.profile),
  };

  const createdAt = Date.parse(profile.createdAt);
  const reopen = () => {
    if (lastClosed) return openDay(shiftDate(lastClosed.date, 1), lastClosed.end, profile);
    const date = dateAt(createdAt, zone);
    return openDay(date, startOfDate(date, zone), profile);
  };
  const today = parts.today ?? reopen();
  const ledger = parts.ledger ?? ledgerFor(today, createdAt, now);

  const walker = { ...blank, ...parts, profile, pastDays, today, ledger };
  if (parts.progress) return walker;
  const { level, stars } = gameStateOf(walker);
  return withProgress(walker, { celebratedLevel: level, celebratedStars: stars });
}
