import * as fc from 'fast-check';

import { HOUR, MINUTE, dateAt, hourAt, laterDate } from '@/game/time/calendar';
import { groupBy } from '@/utils/groupBy';

import { Life } from '../support/Life';
import { WITH_HISTORY } from '../support/TestPhone';
import * as draw from '../support/lives';

const { LIVES, seeded } = draw;

jest.setTimeout(HOUR);

/** Walks at 08:00, 13:00 and 20:00 wherever they are, and on each date takes just the goal's steps. */
function daytimeWalks(moves, until) {
  const starts = [];
  for (let at = draw.START; at < until; at += HOUR) {
    const { zone } = moves.findLast((move) => move.at <= at);
    const isFlying = moves.some((move) => move.at > at && move.at < at + HOUR);
    if ([8, 13, 20].includes(hourAt(at, zone)) && !isFlying)
      starts.push({ at, date: laterDate(dateAt(at, zone), starts.at(-1)?.date ?? '') });
  }
  return [...groupBy(starts, ({ date }) => date).values()]
    .flatMap((ofDate) =>
      ofDate.map(({ at }) => ({
        from: at,
        to: at + 12 * MINUTE,
        steps: Math.ceil(4000 / Math.min(3, ofDate.length)),
      })),
    )
    .sort((a, b) => a.from - b.from);
}

test(`in ${LIVES} lives, a daytime walker who meets every goal keeps the streak if every day could be read`, async () => {
  let wholeLives = 0;
  const lives = fc.asyncProperty(
    draw.hardware(...WITH_HISTORY),
    draw.withAnAbsence(draw.visits, draw.wakes, draw.flights, draw.noticedWrongClocks),
    async (phone, { events }) => {
      // A first pass without steps tells which of the drawn flights are taken.
      const { moves, trueNow } = await Life.play(phone, [], events);
      const life = await Life.play(phone, daytimeWalks(moves, trueNow), events);
      if (life.state.walker.gaps.length > 0) return;
      wholeLives++;
      expect(life.game.lifetime.openingStreak).toBeNull();
      expect(life.game.streak).toBeGreaterThan(10);
    },
  );
  await fc.assert(lives, seeded(LIVES));
  expect(wholeLives).toBeGreaterThan(LIVES / 3);
});
