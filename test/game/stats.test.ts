import { sampleWalker } from '@/dev/samples/sampleWalker';
import { allClosedDays } from '@/game/days/pastDays';
import { averageSteps, lastWeekPage, weekOf } from '@/game/stats/stats';

import { TestPhone } from '../support/TestPhone';

test('averages divide by the days since install, and a tie for best goes to the earlier', async () => {
  const phone = await new TestPhone().onboard();
  const averages = () =>
    [7, 30].map((days) => averageSteps(phone.state.walker, phone.game.firstDate, days));
  phone.walkDays({ '2026-06-01': 9000, '2026-06-03': 9000, '2026-06-08': 5000 });
  await phone.relaunch('2026-06-03 12:00');
  expect(averages()).toEqual([6000, 6000]);
  await phone.relaunch('2026-06-08 12:00');
  expect(averages()).toEqual([2000, 2875]);
  await phone.relaunch('2026-07-02 12:00');
  expect(averages()).toEqual([0, 467]);
  expect(phone.game.lifetime.bestDay).toEqual({ date: '2026-06-01', steps: 9000 });
});

test('the weeks page back through every day, the first page ending today', () => {
  const { walker } = sampleWalker(139, { now: Date.parse('2027-01-07T12:00Z'), zone: 'UTC' });
  const days = [...allClosedDays(walker.pastDays), walker.today];
  const paged = [];
  for (let page = lastWeekPage(days[0].date, '2027-01-07'); page >= 0; page--)
    paged.push(...weekOf(walker, page));
  expect(paged.map(({ date, steps }) => [date, steps])).toEqual(
    days.map(({ date, steps }) => [date, steps]),
  );
});
