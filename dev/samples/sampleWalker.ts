import { DEFAULT_SETTINGS } from '@/config/settings';
import { advance } from '@/game/counting/advance';
import { applyWatch, newWatch } from '@/game/counting/watch';
import { addSteps, closeDay, openDay } from '@/game/days/day';
import { pastDaysOf } from '@/game/days/pastDays';
import { withoutNews } from '@/game/news/notices';
import { MINUTE, dateAt, datesFrom, instantOf, shiftDate, startOfDate } from '@/game/time/calendar';
import { gameStateOf } from '@/game/walker/gameState';
import { rebuildAwards } from '@/game/walker/judgeDays';
import { newWalker, withLedger, withProfile, withProgress } from '@/game/walker/walker';
import type { StepPoint } from '@/types/ledger';
import type { DateKey, LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

/** When each of today's walks starts, its minutes and its steps. */
export type Outing = [time: string, minutes: number, steps: number];

const USUAL_OUTINGS: Outing[] = [
  ['06:50', 6, 180],
  ['07:40', 9, 890],
  ['08:10', 13, 1370],
  ['09:30', 8, 260],
  ['10:45', 5, 170],
  ['11:50', 4, 330],
  ['12:30', 11, 1160],
  ['13:15', 6, 560],
  ['14:20', 7, 292],
  ['17:25', 12, 1290],
  ['18:10', 14, 1480],
  ['19:30', 5, 420],
  ['20:40', 8, 238],
];

/** Mostly over the goal, with a rest every eleventh day and a long walk every seventh. */
function stepsOn(daysAgo: number) {
  const variation = (daysAgo * 7919) % 2300;
  if (daysAgo % 11 === 7) return 2600 + variation;
  return (daysAgo % 7 === 4 ? 12_400 : 8040) + variation;
}

function pastDays(count: number, today: DateKey, zone: string) {
  const dates = datesFrom(shiftDate(today, -count), count + 1);
  const starts = dates.map((date) => startOfDate(date, zone));
  return dates.slice(0, -1).map((date, index) => {
    const steps = stepsOn(count - index);
    const day = addSteps(openDay(date, starts[index] ?? 0, DEFAULT_SETTINGS), steps, steps);
    return {
      ...closeDay(day, starts[index + 1] ?? 0),
      activeMinutes: Math.round(steps / 125),
      minutesPending: false,
    };
  });
}

/** A made-up walker with `days` behind them and nothing owed, and the walks of their today. */
export function sampleWalker(days: number, time: LocalTime, outings = USUAL_OUTINGS) {
  const { now, zone } = time;
  const today = dateAt(now, zone);
  const walks = outings
    .map(([at, minutes, steps]): StepPoint => {
      const from = instantOf(today, at, zone);
      return { from, to: from + minutes * MINUTE, steps };
    })
    .filter((walk) => walk.to <= now);

  const fresh = newWalker(
    'sample',
    { ...DEFAULT_SETTINGS, units: 'metric' },
    { now: startOfDate(today, zone), zone },
  );
  const createdAt = new Date(startOfDate(shiftDate(today, -days), zone)).toISOString();
  const walked = walks.reduce<Walker>(
    (walker, { from, to, steps }) =>
      applyWatch(advance(walker, { now: to, zone }), newWatch(from), steps, to),
    { ...withProfile(fresh, { createdAt }), pastDays: pastDaysOf(pastDays(days, today, zone)) },
  );
  const read = withLedger(advance(rebuildAwards(walked), time), { readAt: now, historyDays: 7 });
  const game = gameStateOf(read);
  const walker = withoutNews(withProgress(read, { celebratedLevel: game.level }), game);
  return { walker, walks };
}
