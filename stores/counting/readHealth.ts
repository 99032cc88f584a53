import { placeMove } from '@/game/clock/travel';
import { planHealth, takeHealth, talliesOfSource } from '@/game/counting/health';
import { DAY } from '@/game/time/calendar';
import type { Health } from '@/services/health/Health';
import type { Tally } from '@/types/day';

import type { Inquiry } from './inquiry';

const REACH = 30 * DAY;

/** Health may be alone in holding the days of a flight, so it has its say before any are filed. */
export async function placeMoveByHealth(health: Health, { records, ask }: Inquiry) {
  const { move } = records.walker().timeline;
  const points = move ? (await ask(health.readRecords(move))).flat() : [];
  if (points.length > 0) records.updateInMemory((walker) => placeMove(walker, points));
}

/** Reads what a watch and other apps counted. It is taken at once, so awards get their true dates. */
export async function readHealth(health: Health, { records, ask }: Inquiry) {
  const plan = planHealth(records.walker());
  const tallies: Tally[] = [];
  for (const range of plan.ranges) {
    // Each question takes in two days of the next, so that every day comes whole in one of them.
    for (let { from } = range; from < range.to; from += REACH - 2 * DAY) {
      const sources = await ask(health.readRecords({ from, to: Math.min(range.to, from + REACH) }));
      tallies.push(...sources.flatMap((each) => talliesOfSource(records.walker(), plan, each)));
    }
  }
  records.updateInMemory((walker) => takeHealth(walker, plan, tallies));
}
