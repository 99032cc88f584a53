import { placeMove } from '@/game/clock/travel';
import { slotsIn } from '@/game/clock/zoneLog';
import { earlierStepsOf, planEarlierSteps } from '@/game/counting/earlierSteps';
import * as rules from '@/game/counting/history';
import { raiseDays, totalOnly } from '@/game/counting/tally';
import { rangeOf } from '@/game/time/ranges';
import type { StepHistory } from '@/services/steps/StepSource';
import { countInside } from '@/services/steps/counts';
import type { DateKey, TimeRange } from '@/types/time';

import { MINUTES_LIMIT, type Inquiry } from './inquiry';

const totalsOf = (history: StepHistory, days: (TimeRange & { date: DateKey })[]) =>
  Promise.all(days.map(async (day) => totalOnly(day.date, await countInside(history, day))));

/** Reads the phone's history by the hour. The active minutes take longer, and are left for later. */
export async function readHistory(history: StepHistory, { records, ask, signal }: Inquiry) {
  // An iPhone's totals cannot be cut anew, so the hours are laid out only once a move is placed.
  const { move } = records.walker().timeline;
  if (move) {
    const hours = slotsIn(records.walker(), move).map((slot) => ({ ...slot, steps: 0 }));
    const found = await ask(history.readRanges(hours));
    records.updateInMemory((walker) => placeMove(walker, found));
  }
  const plan = rules.planHours(records.walker());
  const totals = await ask(totalsOf(history, plan.waitingDays));
  records.updateInMemory((walker) => raiseDays(walker, totals));

  const points = await ask(history.readRanges(plan.slots));
  records.updateInMemory((walker) => rules.takeHours(walker, plan, points));

  async function readActiveMinutes() {
    for (const slots of rules.planMinutes(records.walker(), points)) {
      // This can take longer than the system lets a wake run.
      await records.flush();
      const minutes = await ask(history.readMinutes(rangeOf(slots), signal), MINUTES_LIMIT);
      records.updateInMemory((walker) => rules.takeMinutes(walker, slots, minutes));
    }
    records.updateInMemory((walker) => rules.finishReading(walker, plan));
  }

  return { points, readActiveMinutes };
}

export async function readEarlierSteps(history: StepHistory, { records, ask }: Inquiry) {
  const totals = await ask(totalsOf(history, planEarlierSteps(records.walker())));
  records.store.setState({ earlier: earlierStepsOf(records.walker(), totals) });
}
