import { closeGapBetweenPhones } from '@/game/backup/mergeLedger';
import { advanceToLastSteps, planLookAhead } from '@/game/clock/lookAhead';
import { applyStrays, planStrays } from '@/game/clock/strays';
import { applyDayTotals, planDayTotals } from '@/game/counting/dayTotals';
import { applyLookBack, onFirstDay, planLookBack } from '@/game/counting/earlierSteps';
import { forgetUnreachable } from '@/game/counting/gaps';
import { applyMinutes, minuteQueries } from '@/game/counting/minutes';
import { stepsOf } from '@/game/counting/points';
import { applyHandover, applyReading, markRead, planReading } from '@/game/counting/reading';
import { rangeOf } from '@/game/counting/spans';
import { settleMove } from '@/game/counting/travel';
import type { StepHistory } from '@/services/steps/StepSource';
import { countInside } from '@/services/steps/counts';

import { MINUTES_LIMIT, ask } from './ask';
import type { Records } from '../records';

/** The ways of reading the phone's history. Each rejects when the phone does, or `signal` aborts. */
export function historyReader(history: StepHistory, records: Records, signal: AbortSignal) {
  const ledger = () => records.walker().ledger;
  const read: StepHistory['readRanges'] = (ranges) => ask(history.readRanges(ranges), signal);

  async function readMove() {
    const { move } = ledger();
    if (!move) return;
    const points = await read(planReading(ledger()));
    if (ledger().move === move) records.apply((walker) => settleMove(walker, points));
  }

  async function readDayTotals() {
    const days = planDayTotals(records.walker());
    if (days.length === 0) return;
    const points = await read(days);
    records.apply((walker) => applyDayTotals(walker, points));
  }

  async function readSpans(): Promise<void> {
    const { seenAt, zone, handovers } = ledger();
    const plan = planReading(ledger());
    const after = await ask(
      Promise.all(handovers.map((each) => countInside(history, each))),
      signal,
    );
    const points = await read(plan);
    const isOvertaken =
      ledger().seenAt < seenAt || ledger().zone !== zone || ledger().handovers !== handovers;
    if (isOvertaken) return readSteps();
    records.apply((walker) => {
      const applied = handovers.reduce(
        (next, handover, index) => applyHandover(next, handover, after[index] ?? 0),
        applyReading(walker, points),
      );
      return closeGapBetweenPhones(markRead(applied, seenAt));
    });
  }

  async function readStrays() {
    if (!ledger().leftBehind) return;
    const points = await read(planStrays(records.walker()));
    records.apply((walker) => applyStrays(walker, points));
  }

  async function readSteps() {
    records.apply(forgetUnreachable);
    await readMove();
    await readDayTotals();
    await readSpans();
    await readStrays();
  }

  return {
    readSteps,

    async readActiveMinutes() {
      for (const query of minuteQueries(ledger())) {
        // This can take longer than the system lets a wake run.
        await records.flush();
        const points = await ask(history.readMinutes(query, signal), signal, MINUTES_LIMIT);
        records.apply((walker) => applyMinutes(walker, query, points));
      }
    },

    /** Finishes with the old clock: steps may have been filed under it since it was last seen. */
    async finishOldClock() {
      const spans = planLookAhead(records.walker(), records.time());
      if (spans.length === 0) return;
      const points = await read(spans);
      records.apply((walker) => advanceToLastSteps(walker, spans, points));
      await readSteps();
    },

    async readBeforeOnboarding() {
      const spans = planLookBack(records.walker());
      if (spans.length === 0) return;
      const points = await read(spans);
      const morning = onFirstDay(records.walker(), spans);
      const isNews = records.walker().earlier.answer === null && stepsOf(points) > stepsOf(spans);
      const minutes =
        isNews && morning.length > 0
          ? await ask(history.readMinutes(rangeOf(morning), signal), signal, MINUTES_LIMIT)
          : [];
      records.apply((walker) => closeGapBetweenPhones(applyLookBack(walker, points, minutes)));
    },
  };
}
