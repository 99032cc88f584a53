import { DEFAULT_SETTINGS } from '@/config/settings';
import { followClock } from '@/game/clock/followClock';
import * as history from '@/game/counting/history';
import { markRead } from '@/game/counting/readTime';
import { settle } from '@/game/counting/settle';
import { NO_COUNT, countOfSteps, totalOf } from '@/game/days/count';
import { blankDay, revise } from '@/game/days/day';
import { pastDaysOf } from '@/game/days/pastDays';
import { visitOf } from '@/game/news/absence';
import { withoutNews } from '@/game/news/notices';
import { MINUTE, dateAt, datesFrom, instantOf, shiftDate, startOfDate } from '@/game/time/calendar';
import { gameStateOf } from '@/game/walker/gameState';
import { rebuildAwards } from '@/game/walker/judgeDays';
import { newWalker, withProfile, withProgress } from '@/game/walker/walker';
import { stepsBetween } from '@/test/standins/stepLog';
import type { StepPoint } from '@/types/ledger';
import type { DateKey, LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';
import { apportion } from '@/utils/numbers';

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

/** How a usual day's steps fall over its hours. */
const HOUR_WEIGHTS = [0, 0, 0, 0, 0, 0, 2, 9, 14, 3, 2, 3, 12, 6, 3, 1, 1, 13, 15, 4, 2, 1, 0, 0];

const pastDays = (count: number, today: DateKey) =>
  datesFrom(shiftDate(today, -count), count).map((date, index) => {
    const hours = apportion(stepsOn(count - index), HOUR_WEIGHTS).map((steps) =>
      steps > 0 ? countOfSteps(steps, false, Math.floor(steps / 120)) : NO_COUNT,
    );
    return revise(blankDay(date, DEFAULT_SETTINGS), { hours, counted: totalOf(hours) });
  });

/** The walker after a sync in which an iPhone's history held these walks. */
export function afterReading(before: Walker, time: LocalTime, walks: StepPoint[]): Walker {
  const walker = followClock(before, time);
  const plan = history.planHours(walker);
  const hours = plan.slots.map(({ from, to }) => ({
    from,
    to,
    steps: stepsBetween(walks, from, to),
  }));
  const counted = settle(history.takeHours(walker, plan, hours), time.now);
  const timed = history
    .planMinutes(counted, hours)
    .reduce((next, slots) => history.takeMinutes(next, slots, walks), counted);
  return history.finishReading(timed, plan);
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
  const lived = {
    ...withProfile(fresh, { createdAt }),
    pastDays: pastDaysOf(pastDays(days, today)),
  };
  const started = history.withHistory(markRead(lived, [{ from: 0, to: now }]), {
    days: 7,
    answeredAt: fresh.ledger.seenAt,
  });
  const read = rebuildAwards(afterReading(started, time, walks));
  const game = gameStateOf(read);
  const settled = withProgress(read, {
    celebratedLevel: game.level,
    wasBackupMentioned: true,
    wereRemindersOffered: true,
  });
  const walker: Walker = {
    ...withoutNews(settled, game),
    lastVisit: visitOf(read, game.lifetime.totalXp),
  };
  return { walker, walks };
}
