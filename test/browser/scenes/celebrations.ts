import { revise } from '@/game/days/day';
import { pastDaysOf } from '@/game/days/pastDays';
import { withoutNews } from '@/game/news/notices';
import { withProgress } from '@/game/walker/walker';

/** The same days with a third of the steps, and none on every fourth. */
function slowed(walker) {
  const days = walker.pastDays
    .flatMap((month) => month.days())
    .filter((_, index) => index % 4 !== 2)
    .map((day) => {
      const third = (count) => ({ ...count, steps: Math.floor(count.steps / 3), activeMinutes: 0 });
      return revise(day, {
        counted: third(day.counted),
        hours: day.hours.map(third),
        goalMet: false,
      });
    });
  return withoutNews({ ...walker, pastDays: pastDaysOf(days) });
}

/** The first opening since a month ended, with the recaps up to `recapped` seen. */
const recap =
  (days, when, recapped, change = (walker) => walker) =>
  async (app) => {
    await app.openSample(days, {
      when: `${when} 06:00`,
      change: (walker) => withProgress(change(walker), { recappedMonths: [recapped] }),
    });
    await app.id('celebration-recap').waitFor();
    await app.id('celebration-stage').click();
  };

export const CELEBRATION_SCENES = {
  async 'celebration-star'(app) {
    await app.openSample(87, { change: (walker) => withProgress(walker, { celebratedStars: 9 }) });
    await app.id('celebration-stage').click();
  },
  'celebration-month': recap(140, '2026-11-01', '2026-09'),
  'celebration-quiet-month': recap(50, '2027-03-01', '2027-01', slowed),
  'celebration-year': recap(500, '2028-01-01', '2027-11'),
  'celebration-quiet-year': recap(150, '2027-01-01', '2026-11', slowed),
};
