import { placeMove } from '@/game/clock/travel';
import { planHealth, takeHealth, talliesOfSource } from '@/game/counting/health';
import { DAY } from '@/game/time/calendar';
import type { Health } from '@/services/health/Health';
import type { Tally } from '@/types/day';

import { ask } from './ask';
import type { Records } from '../records';

/** Each question also takes in two days of the next, so that every day comes whole in one of them. */
const [STRIDE, REACH] = [28 * DAY, 30 * DAY];

/** Reads what a watch and other apps have counted. It is all taken at once, so awards get their true dates. */
export async function readHealth(health: Health, records: Records, signal: AbortSignal) {
  const plan = planHealth(records.walker());
  const tallies: Tally[] = [];
  for (const range of plan.ranges) {
    for (let { from } = range; from < range.to; from += STRIDE) {
      const to = Math.min(range.to, from + REACH);
      const sources = await ask(health.readRecords({ from, to }), signal);
      if (sources.length > 0) records.updateInMemory((walker) => placeMove(walker, sources));
      tallies.push(...sources.flatMap((each) => talliesOfSource(records.walker(), plan, each)));
    }
  }
  records.updateInMemory((walker) => takeHealth(walker, plan, tallies));
}
