import { earlierStepsOf, planEarlierSteps } from '@/game/counting/earlierSteps';
import {
  finishHistory,
  planDayTotals,
  planHistory,
  planMinutes,
  takeDayTotals,
  takeHistory,
  takeMinutes,
} from '@/game/counting/history';
import { joined, rangeOf, within } from '@/game/time/ranges';
import type { StepHistory } from '@/services/steps/StepSource';
import { countInside } from '@/services/steps/counts';
import type { DateKey, TimeRange } from '@/types/time';

import { MINUTES_LIMIT, ask } from './ask';
import type { Records } from '../records';

const totalsOf = (history: StepHistory, days: (TimeRange & { date: DateKey })[]) =>
  Promise.all(
    days.map(async (day) => ({ date: day.date, steps: await countInside(history, day) })),
  );

/** Reads the phone's history by the hour. Rejects when the phone does, or `signal` aborts. */
export async function readHistory(history: StepHistory, records: Records, signal: AbortSignal) {
  const plan = planHistory(records.walker());
  const totals = await ask(totalsOf(history, planDayTotals(records.walker(), plan)), signal);
  records.updateInMemory((walker) => takeDayTotals(walker, totals));
  const runs = joined(plan.slots).map((run) => history.readRanges(within(plan.slots, run)));
  // A recorder's point can reach from one run into the next, and must be taken only once.
  const found = (await ask(Promise.all(runs), signal)).map((ofRun, index, all) =>
    ofRun.filter(({ from }) => from > (all[index - 1]?.at(-1)?.from ?? -Infinity)),
  );
  const points = found.flat();
  records.updateInMemory((walker) => takeHistory(walker, plan, points));

  async function readActiveMinutes() {
    for (const slots of planMinutes(records.walker(), points)) {
      // This can take longer than the system lets a wake run.
      await records.flush();
      const minutes = await ask(history.readMinutes(rangeOf(slots), signal), signal, MINUTES_LIMIT);
      records.updateInMemory((walker) => takeMinutes(walker, slots, minutes));
    }
    records.updateInMemory((walker) => finishHistory(walker, plan));
  }

  return { points, readActiveMinutes };
}

export async function readEarlierSteps(
  history: StepHistory,
  records: Records,
  signal: AbortSignal,
) {
  const answered = await ask(totalsOf(history, planEarlierSteps(records.walker())), signal);
  records.store.setState({ earlier: earlierStepsOf(records.walker(), answered) });
}
