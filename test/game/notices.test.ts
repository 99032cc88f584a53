import { withNews } from '@/game/news/notices';
import { datesFrom } from '@/game/time/calendar';
import { withProgress } from '@/game/walker/walker';
import { currentNotice, isCelebrating } from '@/stores/celebrations';

import { TestPhone, settle } from '../support/TestPhone';
import { walkDaily } from '../support/walkDaily';

/** Dismisses any celebration, and lists the notices as they pass. */
async function readNotices(phone) {
  const { celebrations } = phone.engine;
  while (isCelebrating(phone.state)) celebrations.dismiss();
  const notice = currentNotice(phone.state);
  if (!notice) return [];
  celebrations.finishNotice(notice.kind);
  await settle();
  return [notice, ...(await readNotices(phone))];
}

/** The notices of one kind that a walker sees, by the day whose steps earned each. */
async function noticesOver(days, kind) {
  const phone = await new TestPhone().onboard();
  const seen = {};
  for (const [index, steps] of days.entries()) {
    const notices = await readNotices(await walkDaily(phone, [steps]));
    const notice = notices.find((each) => each.kind === kind);
    if (notice) seen[index + 1] = notice.days ?? notice.date;
  }
  return seen;
}

test('a notice behind a celebration outlives a kill, and is shown once', async () => {
  const phone = await new TestPhone().onboard({ dailyGoal: 600 });
  await phone.walk(700);
  expect([phone.celebrating, currentNotice(phone.state)]).toEqual([2, undefined]);
  await phone.relaunch('2026-06-01 20:00');
  expect(await readNotices(phone)).toEqual([{ kind: 'goal' }]);
  await phone.relaunch();
  expect(await readNotices(phone)).toEqual([]);
});

test('what background syncs earn waits for the next opening, one notice of each kind', async () => {
  const phone = await new TestPhone().onboard();
  phone.walkDays({ '2026-06-01': 9000, '2026-06-02': 11_000 });
  await phone.wake('2026-06-01 12:00');
  await phone.wake('2026-06-02 12:00');
  await phone.relaunch('2026-06-02 18:00');
  expect(await readNotices(phone)).toEqual(
    expect.arrayContaining([
      { kind: 'goal' },
      { kind: 'challenge', ids: expect.arrayContaining(['bronze-day', 'bronze-total']) },
      { kind: 'badge', ids: ['steps-10k', 'distance-10'] },
    ]),
  );
});

test('with nothing new, the walker is left as it is', async () => {
  const phone = await new TestPhone().onboard({ dailyGoal: 600 });
  await phone.walk(700);
  const { walker, game } = phone.state;
  expect(withNews(walker, game, walker)).toBe(walker);
});

test('a best day is news from the eighth day, and a tie is none', async () => {
  const days = [1000, 2000, 3000, 4000, 5000, 6000, 7000, 7001, 7001, 100, 7002];
  expect(await noticesOver(days, 'bestDay')).toEqual({ 8: '2026-06-08', 11: '2026-06-11' });
});

test('a best day is told as the old one falls, and not again that day', async () => {
  const phone = await walkDaily(await new TestPhone().onboard(), Array(7).fill(300));
  for (const [steps, notices] of [
    [300, []],
    [1, [{ kind: 'bestDay', date: '2026-06-08' }]],
    [200, []],
  ]) {
    await phone.walk(steps);
    expect(await readNotices(phone)).toEqual(notices);
  }
});

test.each([
  ['a first streak has no record to beat', '++++++++++', {}],
  ['one beaten in the first week is not news', '++-+++++++', {}],
  ['each record falls once', '+++-++++++-++++++++', { 8: 4, 18: 7 }],
])('longest streak: %s', async (_, pattern, notices) => {
  const days = [...pattern].map((day) => (day === '+' ? 8000 : 100));
  expect(await noticesOver(days, 'streak')).toEqual(notices);
});

test('a record that ends and falls within one absence is told', async () => {
  const phone = await walkDaily(await new TestPhone().onboard(), [8000, 8000]);
  phone.walkDays({ '2026-06-05': 8000, '2026-06-06': 8000, '2026-06-07': 8000 });
  await phone.relaunch('2026-06-08 08:00');
  expect(await readNotices(phone)).toContainEqual({ kind: 'streak', days: 3 });
});

test.each([
  ['tells all the days that wakes have built', '2026-06-27', [{ kind: 'streak', days: 22 }]],
  ['is not told once it has ended', '2026-06-28', []],
])('a longest streak %s', async (_, returnDate, told) => {
  const phone = await walkDaily(await new TestPhone().onboard(), [8000, 8000, 8000, 100]);
  for (const date of datesFrom('2026-06-05', 22)) {
    phone.walkDays({ [date]: 8000 });
    await phone.wake(`${date} 12:00`);
  }
  await phone.relaunch(`${returnDate} 08:00`);
  expect((await readNotices(phone)).filter(({ kind }) => kind === 'streak')).toEqual(told);
});

test('records that fell before an upgrade are not news', async () => {
  const days = [8000, 100, 100, 100, 100, 100, 100, 8000, 9000];
  const { walker, game } = (await walkDaily(await new TestPhone().onboard(), days)).state;
  const stored = withProgress(walker, { cheeredBestDay: null, beatenStreak: 0, notices: [] });
  expect(withNews(stored, game, stored).progress).toMatchObject({
    cheeredBestDay: '2026-06-09',
    beatenStreak: 1,
    notices: [],
  });
});
