import * as fc from 'fast-check';

import { totalOf } from '@/game/days/count';
import { DAY, HOUR, MINUTE, endOfDate, startOfDate } from '@/game/time/calendar';
import { sum } from '@/utils/numbers';

import { stepsBetween } from '../standins/stepLog';
import { Life } from '../support/Life';
import { EVERY_PHONE, WITH_HISTORY } from '../support/TestPhone';
import * as draw from '../support/lives';

const { LIVES, seeded } = draw;

jest.setTimeout(HOUR);

test(`in ${LIVES} lives, no step that the phone could report is lost or doubled`, async () => {
  const { visits, wakes, flights, wrongClocks, droppedSubscriptions, settingsChanges, boosts } =
    draw;
  const lives = fc.asyncProperty(
    draw.hardware(...WITH_HISTORY, ...EVERY_PHONE),
    draw.withAnAbsence(
      visits,
      wakes,
      flights,
      wrongClocks,
      droppedSubscriptions,
      settingsChanges,
      boosts,
    ),
    async (phone, { walked, events }) => {
      const life = await Life.play(phone, walked, events);
      const stored = sum(life.days.map((day) => day.steps));
      expect(stored).toBeGreaterThanOrEqual(life.stepsIn(life.surely));
      expect(stored).toBeLessThanOrEqual(life.stepsIn(life.perhaps));
      expect(life.game.lifetime.steps).toBe(stored);
      expect(totalOf(life.days.flatMap((day) => day.hours)).steps).toBe(stored);
    },
  );
  await fc.assert(lives, seeded(LIVES));
});

/** Readings at most six days apart, so that no phone forgets a step. */
const weekly = [6, 12].map((days) => ({ at: draw.START + days * DAY }));

test(`in ${LIVES / 5} lives, each step is on its own day and at its own XP rate`, async () => {
  const lives = fc.asyncProperty(
    draw.hardware(...WITH_HISTORY),
    draw.walksOver(),
    fc.tuple(draw.visits, draw.wakes, draw.settingsChanges, draw.boosts),
    async (phone, walked, events) => {
      const life = await Life.play(phone, walked, [...weekly, ...events.flat()]);
      const { steps, totalXp } = life.game.lifetime;
      expect(steps).toBe(sum(walked.map((walk) => walk.steps)));

      // A day or a boost may be off by no more than the recorded points across its two ends.
      const leeway = phone.kind === 'ios' ? 0 : (2 * 150 * phone.pointGrid.length) / MINUTE;
      const boosted = sum(life.boostStarts.map((from) => stepsBetween(walked, from, from + HOUR)));
      expect(Math.abs(totalXp - steps - boosted)).toBeLessThanOrEqual(
        leeway * life.boostStarts.length,
      );
      for (const day of life.days) {
        const truth = stepsBetween(
          walked,
          startOfDate(day.date, life.zone),
          endOfDate(day.date, life.zone),
        );
        expect(Math.abs(day.steps - truth)).toBeLessThanOrEqual(leeway);
      }
    },
  );
  await fc.assert(lives, seeded(LIVES / 5));
});

test(`in ${LIVES / 5} lives lived twice, opening the app at other times changes nothing`, async () => {
  const schedule = fc.tuple(draw.visits, draw.wakes).map((events) => events.flat());
  const lives = fc.asyncProperty(
    draw.hardware(...WITH_HISTORY),
    draw.walksOver(),
    fc.tuple(draw.settingsChanges, draw.boosts),
    schedule,
    schedule,
    async (drawn, walked, drawnDeeds, oneSchedule, another) => {
      // Points that end on every edge leave nothing to split, so the results must be identical.
      const phone = { ...drawn, pointGrid: { length: 5 * MINUTE, offset: 0 } };
      const deeds = drawnDeeds
        .flat()
        .map((deed) => ({ ...deed, at: deed.at - (deed.at % (5 * MINUTE)) }));
      async function outcomeOf(events) {
        const { days, game, state } = await Life.play(phone, walked, [
          ...weekly,
          ...deeds,
          ...events,
        ]);
        return { days, game, completions: state.walker.completions, badges: state.walker.badges };
      }
      expect(await outcomeOf(oneSchedule)).toEqual(await outcomeOf(another));
    },
  );
  await fc.assert(lives, seeded(LIVES / 5));
});
