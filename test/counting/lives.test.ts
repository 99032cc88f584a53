import * as fc from 'fast-check';

import { HOUR, MINUTE } from '@/game/time/calendar';
import { sum } from '@/utils/numbers';

import { stepsBetween } from '../standins/stepLog';
import { boosts, flights, hardware, live, settingsChanges, visits, walks } from '../support/lives';

const LIVES = Number(process.env.LIVES ?? 150);
const run = (numRuns) => ({ numRuns, seed: Number(process.env.SEED ?? 30), endOnFailure: true });

jest.setTimeout(HOUR);

test(`in ${LIVES} lives, the steps stored are the steps walked`, async () => {
  const lives = fc.asyncProperty(
    hardware,
    walks,
    fc.tuple(visits, flights, settingsChanges, boosts),
    async (phoneModel, walked, events) => {
      const phone = await live(phoneModel, walked, events.flat());
      const total = sum(walked.map((walk) => walk.steps));
      expect(sum(phone.days.map((day) => day.steps))).toBe(total);
      expect(phone.game.lifetime.steps).toBe(total);

      // A day or a boost may be off by no more than the recorded points across its two ends.
      const leeway =
        phoneModel.kind === 'ios' ? 0 : (2 * 150 * phoneModel.pointGrid.length) / MINUTE;
      const boosted = sum(phone.boostStarts.map((from) => stepsBetween(walked, from, from + HOUR)));
      expect(Math.abs(phone.game.lifetime.totalXp - total - boosted)).toBeLessThanOrEqual(
        leeway * phone.boostStarts.length,
      );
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
  game: phone.game,
  completions: phone.state.walker.completions,
  badges: phone.state.walker.badges,
});

test(`in ${LIVES / 5} lives lived twice, opening the app at other times changes nothing`, async () => {
  const lives = fc.asyncProperty(
    hardware,
    walks,
    fc.tuple(settingsChanges, boosts),
    visits,
    visits,
    async (drawn, walked, drawnDeeds, oneSchedule, another) => {
      // Points that end on every edge leave nothing to split, so the results must be identical.
      const phoneModel = { ...drawn, pointGrid: { length: 5 * MINUTE, offset: 0 } };
      const deeds = drawnDeeds
        .flat()
        .map((deed) => ({ ...deed, at: deed.at - (deed.at % (5 * MINUTE)) }));
      const one = outcomeOf(await live(phoneModel, walked, [...deeds, ...oneSchedule]));
      const other = outcomeOf(await live(phoneModel, walked, [...deeds, ...another]));
      expect(one).toEqual(other);
    },
  );
  await fc.assert(lives, run(LIVES / 5));
});
