import { myStepsIn } from '@/game/duels/myTotal';
import { earlierHistoryOf } from '@/game/stats/earlierHistory';
import { shownDates, shownDays } from '@/game/stats/shownDays';
import { averageSteps } from '@/game/stats/stats';

import { TestPhone } from '../support/TestPhone';

const sheet = (stepsByDate) => ['Date,Steps', ...Object.entries(stepsByDate)].join('\n');

function pick(phone, text, size = text.length) {
  phone.picked = { name: 'export.csv', size, text: jest.fn(async () => text) };
  return phone.engine.imports.pickFile();
}

const bringIn = async (phone, stepsByDate) =>
  phone.engine.imports.add(await pick(phone, sheet(stepsByDate)));
const shown = (phone, date) => shownDays(phone.state, { first: date, last: date })[0];
const earlier = (phone) => earlierHistoryOf(phone.state.walker);

/** Began on 1 June and walked that day, left the phone at home on the 2nd, and looks on the 3rd. */
async function thirdDay() {
  const phone = await new TestPhone().onboard();
  await phone.engine.duels.create('Mira', 7);
  phone.walkDays({ '2026-06-01': 4000 });
  await phone.relaunch('2026-06-03 12:00');
  return phone;
}

const FILE = {
  '2019-03-14': 30_000,
  '2026-05-31': 20_000,
  '2026-06-01': 9000,
  '2026-06-02': 21_000,
  '2026-06-03': 9000,
  '2026-06-04': 9000,
};

test('an import fills only past dates without steps, and only once it is confirmed', async () => {
  const phone = await thirdDay();
  const offer = await pick(phone, sheet(FILE));
  expect(offer.plan).toEqual({ added: 3, raised: 0, counted: 1, imported: 0, notOver: 2 });
  expect(earlier(phone).days).toBe(0);

  expect(await phone.engine.imports.add(offer)).toEqual({ kind: 'added', days: 3, raised: 0 });
  await phone.relaunch('2026-06-06 12:00');
  expect(Object.keys(FILE).map((date) => shown(phone, date).steps)).toEqual([
    30_000, 20_000, 4000, 21_000, 0, 0,
  ]);
  expect(earlier(phone)).toEqual({ days: 3, steps: 71_000, firstDate: '2019-03-14' });
  expect(shownDates(phone.state).first).toBe('2019-03-14');
});

test('earlier history earns nothing, and moves nothing', async () => {
  const phone = await thirdDay();
  const climb = ({ game, walker } = phone.state) => [
    game,
    walker.badges,
    walker.completions,
    averageSteps(walker, game.firstDate, 30),
    myStepsIn(walker.duels[0], walker),
  ];
  const before = climb();
  await bringIn(phone, FILE);
  await phone.relaunch();
  expect(climb()).toEqual(before);
});

test('a second import changes nothing, and another app’s adds only its new dates', async () => {
  const phone = await thirdDay();
  await bringIn(phone, FILE);
  const { diary } = phone.state.walker;
  const again = await pick(phone, sheet(FILE));
  expect(again.plan).toEqual({ added: 0, raised: 0, counted: 1, imported: 3, notOver: 2 });
  await phone.engine.imports.add(again);
  expect(phone.state.walker.diary).toBe(diary);

  await bringIn(phone, { '2019-03-13': 500, '2019-03-14': 20_000 });
  expect(earlier(phone)).toEqual({ days: 4, steps: 71_500, firstDate: '2019-03-13' });
});

test('a day corrected to nothing is still a counted day', async () => {
  const phone = await thirdDay();
  await phone.engine.corrections.save({ date: '2026-06-01', hour: 10 }, 0);
  await bringIn(phone, FILE);
  expect(shown(phone, '2026-06-01')).toMatchObject({ steps: 0, outcome: 'unmet' });
});

test('backups carry imported days, but do not bring removed ones back', async () => {
  const old = await thirdDay();
  await bringIn(old, FILE);
  const backup = await old.backUp();
  old.kill();

  const phone = await new TestPhone('android', '2026-06-03 13:00').onboard();
  await phone.restore(backup);
  expect(earlier(phone).steps).toBe(71_000);
  await phone.engine.imports.remove();
  await phone.restore(backup);
  await phone.relaunch();
  expect([earlier(phone).steps, phone.game.lifetime.steps]).toEqual([0, 4000]);
  expect(await bringIn(phone, FILE)).toEqual({ kind: 'added', days: 3, raised: 0 });
});

test('an earlier day keeps its largest count, in whatever order the exports come', async () => {
  const phone = await thirdDay();
  await bringIn(phone, { '2019-03-14': 738 });
  expect(await bringIn(phone, { '2019-03-14': 11_834 })).toEqual({
    kind: 'added',
    days: 0,
    raised: 1,
  });
  expect(phone.state.walker.diary.batches).toHaveLength(1);
  await bringIn(phone, { '2019-03-13': 100, '2019-03-14': 738 });
  await phone.relaunch();
  expect(shown(phone, '2019-03-14').steps).toBe(11_834);
  expect(earlier(phone)).toMatchObject({ days: 2, steps: 11_934 });
});

/** Cairnstep 1.1 noted only when imported days were removed. */
function asRemovedByRelease11(backup, removedAt) {
  const changed = backup.replace(
    /"diary":\{.*?"removed":\[.*?\][^}]*\}/,
    `"diary":${JSON.stringify({ batches: [], removedAt })}`,
  );
  expect(changed).not.toBe(backup);
  return changed;
}

test.each([
  ['this release', (backup) => backup],
  ['1.1', asRemovedByRelease11],
])('a removal on the old phone by %s takes out only what that phone had', async (_, asWritten) => {
  const old = await thirdDay();
  await bringIn(old, { '2019-03-13': 100, '2019-03-14': 2000 });
  const withImport = await old.backUp();
  await old.relaunch('2026-06-05 12:00');
  await old.engine.imports.remove();
  const withRemoval = asWritten(await old.backUp(), old.instant('2026-06-05 12:00'));
  old.kill();

  for (const [first, second] of [
    [withImport, withRemoval],
    [withRemoval, withImport],
  ]) {
    const phone = await new TestPhone('android', '2026-06-04 13:00').onboard();
    if (first === withImport) await phone.restore(first);
    await bringIn(phone, { '2019-03-14': 2000, '2019-03-15': 30_000 });
    await phone.relaunch('2026-06-06 12:00');
    for (const backup of [first, second, await phone.backUp(), first]) await phone.restore(backup);
    await phone.relaunch();
    expect(earlier(phone)).toEqual({ days: 2, steps: 32_000, firstDate: '2019-03-14' });
    phone.kill();
  }
});

test('a day from 1990 is kept and shown', async () => {
  const phone = await thirdDay();
  await bringIn(phone, { '1990-01-01': 6543 });
  await phone.restore(await phone.backUp());
  await phone.relaunch();
  expect(shown(phone, shownDates(phone.state).first)).toMatchObject({
    date: '1990-01-01',
    steps: 6543,
  });
});

test('our own CSV imports, with its earlier history', async () => {
  const old = await thirdDay();
  await bringIn(old, FILE);
  await old.engine.backups.share('days');
  old.kill();
  const phone = await new TestPhone('android', '2026-07-01 08:00').onboard();
  await phone.engine.imports.add(await pick(phone, old.shared.at(-1).content));
  expect(earlier(phone)).toEqual({ days: 4, steps: 75_000, firstDate: '2019-03-14' });
});

test('a file over 10 MB is refused unread', async () => {
  const phone = await thirdDay();
  expect(await pick(phone, sheet(FILE), 10_000_001)).toEqual({
    kind: 'refused',
    cause: 'tooLarge',
  });
  expect(phone.picked.text).not.toHaveBeenCalled();
  expect((await pick(phone, sheet(FILE), 10_000_000)).kind).toBe('offer');
});

test('one answer is kept while the next question is asked', async () => {
  const first = await pick(await thirdDay(), '03/04/2024,12,6543');
  const offer = await (await first.answer({ stepColumn: 2 })).answer({ dateOrder: 'monthFirst' });
  expect(offer.days).toEqual([{ date: '2024-03-04', steps: 6543 }]);
});

describe('Apple Health', () => {
  async function afterAbsence(walks) {
    const phone = await new TestPhone().onboard();
    phone.walkDays(walks);
    await phone.relaunch('2026-06-20 12:00');
    return phone;
  }

  test('its days before the first go to the diary, and with its switch on later ones count, even over an import', async () => {
    const phone = await afterAbsence({
      '2016-01-15': 7000,
      '2026-05-31': 3000,
      '2026-06-04': 9000,
    });
    const lateEvening = phone.instant('2020-07-01 23:30');
    phone.sensors.walks.push({ from: lateEvening, to: lateEvening + 600_000, steps: 800 });
    await bringIn(phone, { '2026-06-04': 5000 });
    expect(shown(phone, '2026-06-04')).toMatchObject({
      steps: 5000,
      outcome: 'earlier',
      unread: 'forgotten',
    });

    const offer = await phone.engine.imports.readHealth();
    expect(offer.days).toEqual([
      { date: '2016-01-15', steps: 7000 },
      { date: '2020-07-01', steps: 800 },
      { date: '2026-05-31', steps: 3000 },
    ]);
    await phone.engine.imports.add(offer);
    expect(phone.game.lifetime.totalXp).toBe(0);
    await phone.engine.health.turnOn();
    expect(shown(phone, '2026-06-04')).toMatchObject({ steps: 9000, outcome: 'met', unread: null });
    expect(shown(phone, '2016-01-15').source).toBe('health');
    expect([earlier(phone).steps, phone.game.lifetime.totalXp]).toEqual([10_800, 9000]);
  });

  test('with nothing earlier, it says so and changes no XP', async () => {
    const phone = await afterAbsence({ '2026-06-04': 9000 });
    expect((await phone.engine.imports.readHealth()).cause).toBe('healthEmpty');
    await phone.relaunch();
    expect(phone.game.lifetime.totalXp).toBe(0);
  });
});
