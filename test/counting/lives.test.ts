import * as fc from 'fast-check';

import { HOUR, MINUTE } from '@/game/calendar';
import { sum } from '@/utils/numbers';

import { stepsBetween } from '../standins/stepLog';
import { flights, hardware, live, settingsChanges, visits, walks } from '../support/lives';

const LIVES = Number(process.env.LIVES ?? 150);
const run = (numRuns) => ({ numRuns, seed: Number(process.env.SEED ?? 30), endOnFailure: true });

jest.setTimeout(HOUR);

test(`in ${LIVES} lives, the steps stored are the steps walked`, async () => {
  const lives = fc.asyncProperty(
    hardware,
    walks,
    fc.tuple(visits, flights, settingsChanges),
    async (phoneModel, walked, events) => {
      const phone = await live(phoneModel, walked, events.flat());
      const total = sum(walked.map((walk) => walk.steps));
      expect(sum(phone.days.map((day) => day.steps))).toBe(total);
      expect(phone.standing.lifetime).toMatchObject({ steps: total, totalXp: total });

      // A day may be off by no more than the recorded points across its two ends.
      const leeway =
        phoneModel.kind === 'ios' ? 0 : (2 * 150 * phoneModel.pointGrid.length) / MINUTE;
      phone.days.forEach((day, index, days) => {
        const end = days[index + 1]?.start ?? Date.now();
        expect(day.end ?? end).toBe(end);
        expect(Math.abs(day.steps - stepsBetween(walked, day.start, end))).toBeLessThanOrEqual(
          leeway,
        );
      });
    },
  );
  await fc.assert(lives, run(LIVES));
});

const outcomeOf = (phone) => ({
  days: phone.days.map(({ minutes, minutesPending, ...day }) => day),
  standing: phone.standing,
});

test(`in ${LIVES / 5} lives lived twice, opening the app at other times changes nothing`, async () => {
  const lives = fc.asyncProperty(
    hardware,
    walks,
    settingsChanges,
    visits,
    visits,
    async (drawn, walked, deeds, oneSchedule, another) => {
      // Points that end on every edge leave nothing to split, so the results must be identical.
      const phoneModel = { ...drawn, pointGrid: { length: 5 * MINUTE, offset: 0 } };
      const one = outcomeOf(await live(phoneModel, walked, [...deeds, ...oneSchedule]));
      const other = outcomeOf(await live(phoneModel, walked, [...deeds, ...another]));
      expect(one).toEqual(other);
    },
  );
  await fc.assert(lives, run(LIVES / 5));
});
