import { isBackupWorthMentioning, summariseBackup } from '@/game/backup/makeBackup';
import { datesFrom } from '@/game/time/calendar';

import { EVERY_PHONE, TestPhone, settle } from '../support/TestPhone';

/** Two full days, and 3,000 steps by noon on the third, of which 1,000 were boosted. */
async function oldPhone(zone = 'Europe/Berlin') {
  const phone = await new TestPhone('ios', '2026-06-01 08:00', zone).onboard({
    dailyGoal: 3500,
    strideCm: 80,
  });
  phone.walkDays({ '2026-06-01': 9000, '2026-06-02': 9000, '2026-06-03': 3000 });
  await phone.relaunch('2026-06-03 09:20');
  await phone.engine.rewards.boost();
  phone.engine.duels.create('Bo', 7);
  await settle();
  await phone.relaunch('2026-06-03 12:00');
  const backup = await phone.backUp();
  phone.kill();
  return { phone, backup };
}

const stepsOf = (phone) => phone.days.map((day) => day.steps);

test('Restore twice', async () => {
  const { phone: old, backup } = await oldPhone();
  const phone = new TestPhone('android', '2026-06-03 13:00');
  await phone.open();
  for (let time = 0; time < 2; time++) {
    await phone.restore(backup);
    expect([phone.today.steps, phone.celebrating, phone.state.walker.progress.notices]).toEqual([
      3000,
      null,
      [],
    ]);
    await phone.relaunch();
  }
  const { profile, completions, badges, duels, today } = old.state.walker;
  expect(phone.state.walker).toMatchObject({ profile, completions, badges, duels });
  expect(phone.game.lifetime).toEqual(old.game.lifetime);
  expect(phone.today.hours).toEqual(today.hours);
});

test('a phone’s own backup changes nothing on it', async () => {
  const { phone, backup } = await oldPhone();
  await phone.open();
  await phone.walk(500);
  await phone.changeSettings({ dailyGoal: 12_000 });
  const { days } = phone;
  await phone.restore(backup);
  expect(phone.days).toEqual(days);
});

describe.each(EVERY_PHONE)('moving to %s', (kind) => {
  test.each(['2026-06-03 15:00', '2026-06-06 09:00'])(
    'adds the new phone’s steps once, restored at %s',
    async (when) => {
      const { backup } = await oldPhone();
      const phone = await new TestPhone(kind, '2026-06-03 13:00').onboard();
      await phone.walk(500);
      await phone.relaunch(when);
      await phone.restore(backup);
      await phone.restore(backup);
      expect(phone.day('2026-06-03')).toMatchObject({ steps: 3500, xpEarned: 4500, goalMet: true });

      await phone.walk(200);
      await phone.restore(backup);
      await phone.relaunch();
      expect(phone.game.lifetime).toMatchObject({ steps: 21_700, totalXp: 22_700 });
    },
  );

  test('does not double what both phones counted before the backup', async () => {
    const { backup } = await oldPhone();
    const phone = await new TestPhone(kind, '2026-06-03 10:50').onboard();
    await phone.walk(400);
    await phone.relaunch('2026-06-03 14:00');
    await phone.walk(250);
    await phone.restore(backup);
    await phone.restore(backup);
    expect(stepsOf(phone)).toEqual([9000, 9000, 3250]);
  });
});

test('a morning backup restored days later leaves that day unread, and the streak alive', async () => {
  const { phone: old } = await oldPhone();
  await old.relaunch('2026-06-03 13:00');
  await old.walk(500);
  await old.relaunch('2026-06-04 07:00');
  const backup = await old.backUp();
  old.kill();
  const phone = await new TestPhone('ios', '2026-06-05 13:00').onboard();
  await phone.restore(backup);
  expect(phone.game).toMatchObject({ streak: 3, streakLostYesterday: 0 });
  expect(phone.whyUnread('2026-06-04')).toBe('betweenPhones');
});

test('a backup from further east leaves today as it is, and its later day waits for its date', async () => {
  const { backup } = await oldPhone('Pacific/Auckland');
  const phone = await new TestPhone('ios', '2026-06-02 18:00', 'America/Los_Angeles').onboard();
  await phone.restore(backup);
  await phone.walk(100);
  expect([phone.today.date, phone.today.steps, phone.game.streak]).toEqual(['2026-06-02', 9100, 1]);
  await phone.relaunch('2026-06-03 09:00');
  expect([phone.today.steps, phone.game.streak]).toEqual([3000, 2]);
});

test('a backup saved again by an editor restores the same', async () => {
  const { backup } = await oldPhone();
  const phone = await new TestPhone('ios', '2026-06-03 13:00').onboard();
  await phone.restore(
    `\ufeff${JSON.stringify(JSON.parse(backup), null, '\t').replaceAll('\n', '\r\n')}\r\n`,
  );
  expect(stepsOf(phone)).toEqual([9000, 9000, 3000]);
});

test('a time that a tool rewrote with an offset is the same time', async () => {
  const { backup } = await oldPhone();
  const phone = await new TestPhone('ios', '2026-06-03 13:00').onboard();
  await phone.restore(backup.replace('T06:00:00.000Z', 'T11:30:00+05:30'));
  expect(phone.state.walker.profile.createdAt).toBe('2026-06-01T06:00:00.000Z');
});

test.each([
  ['damaged', (text) => text.slice(0, 700)],
  ['damaged', () => ''],
  ['damaged', (text) => text.replace('"steps":9000', '"steps":-1')],
  ['damaged', (text) => text.replace('"xpEarned":9000', '"xpEarned":90000')],
  [
    'damaged',
    (text) => text.replace('{"date":"2026-06-02","steps"', '{"date":"2026-06-01","steps"'),
  ],
  [
    'damaged',
    (text) => text.replace('{"date":"2026-06-01","steps"', '{"date":"2026-02-30","steps"'),
  ],
  ['foreign', () => '{"steps":[1,2,3]}'],
  ['foreign', () => 'date,steps\r\n2026-06-01,9000'],
  ['foreign', () => 'null'],
  ['newer', (text) => text.replace('"format":3', '"format":4')],
  ['tooLarge', (text) => text.padEnd(10_000_001)],
  [
    'fromTheFuture',
    (text) => text.replace(/"savedAt":\d+/, `"savedAt":${Date.parse('2026-06-06')}`),
  ],
])('a file that is %s is named as that, and changes nothing (%#)', async (problem, spoil) => {
  const { backup } = await oldPhone();
  const phone = await new TestPhone('ios', '2026-06-03 13:00').onboard();
  const { walker } = phone.state;
  expect((await phone.restore(spoil(backup))).problem).toBe(problem);
  expect(phone.state.walker).toBe(walker);
});

test('the CSV has a row for each day', async () => {
  const { phone } = await oldPhone();
  await phone.open();
  await phone.engine.backups.share('days');
  expect(phone.shared.at(-1).name).toBe('cairnstep-days-2026-06-03.csv');
  expect(phone.shared.at(-1).content.split('\r\n')).toEqual([
    'date,steps,goal,goal_met,streak_saved,xp,distance_km,calories_kcal,active_minutes,stride_cm,weight_kg,status,taken_off',
    '2026-06-01,9000,3500,true,false,9000,7.2,252,60,80,70,counted,0',
    '2026-06-02,9000,3500,true,false,9000,7.2,252,60,80,70,counted,0',
    '2026-06-03,3000,3500,false,false,4000,2.4,84,0,80,70,counted,0',
    '',
  ]);
});

test('after five weeks away the CSV has every date, and says which were not read', async () => {
  const { phone } = await oldPhone();
  await phone.relaunch('2026-07-08 12:00');
  await phone.engine.backups.share('days');
  const rows = phone.shared.at(-1).content.trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.slice(0, 10))).toEqual(datesFrom('2026-06-01', 38));
  expect(rows[9]).toBe('2026-06-10,0,3500,false,false,0,0,0,0,80,70,not_read,0');
});

test('a backup made while the phone does not answer names the days that it lacks', async () => {
  const { phone } = await oldPhone();
  phone.sensors.fault = 'fail';
  await phone.relaunch('2026-06-06 09:00');
  const lacks = async () => (await phone.engine.backups.share('backup')).value.lacks;
  expect(await lacks()).toEqual([{ first: '2026-06-03', last: '2026-06-06' }]);
  phone.sensors.fault = null;
  expect(await lacks()).toEqual([]);
});

test.each([
  ['foreign', () => '['.repeat(4_900_000) + ']'.repeat(4_900_000)],
  ['foreign', () => `[${'{},'.repeat(3_000_000)}{}]`],
  [
    'damaged',
    (text) => text.replace('"nickname":"Bo"', `"nickname":"${'\u0301'.repeat(400_000)}"`),
  ],
])('an overgrown file is %s (%#)', async (problem, spoil) => {
  const { phone, backup } = await oldPhone();
  await phone.open();
  expect((await phone.restore(spoil(backup))).problem).toBe(problem);
});

test('a month without a backup is mentioned once, and a saved one starts the month again', async () => {
  const phone = await new TestPhone('android').onboard();
  async function isDueAt(when) {
    await phone.relaunch(when);
    return isBackupWorthMentioning(phone.state.walker);
  }
  expect([await isDueAt('2026-07-01 07:59'), await isDueAt('2026-07-01 08:00')]).toEqual([
    false,
    true,
  ]);
  await phone.engine.backups.noteMention();
  expect(await isDueAt('2026-09-01 08:00')).toBe(false);

  phone.picksFolder = false;
  await phone.engine.backups.share('backup', 'folder');
  expect(phone.state.walker.progress.lastBackupAt).toBeNull();
  phone.picksFolder = true;
  await phone.engine.backups.share('backup', 'folder');
  await settle();
  expect([await isDueAt('2026-09-30 08:00'), await isDueAt('2026-10-01 08:00')]).toEqual([
    false,
    true,
  ]);
});

test.each([true, false])(
  'a restore that storage refuses changes nothing (onboarded: %s)',
  async (isOnboarded) => {
    const { backup } = await oldPhone();
    const phone = new TestPhone('ios', '2026-06-03 13:00');
    await (isOnboarded ? phone.onboard() : phone.open());
    phone.storage.onCall = (call) => call === 'write' && Promise.reject(new Error('Disk full'));
    expect((await phone.restore(backup)).problem).toBe('unsaved');
    phone.storage.onCall = undefined;
    await phone.engine.retryStorage();
    await phone.relaunch();
    expect(phone.game.lifetime.steps).toBe(0);
  },
);

test.each([
  ['2026-06-03 13:00', 18_000],
  ['2026-06-04 08:00', 17_000],
])('at %s a backup’s summary has the figures of Stats and Duels', async (when, steps) => {
  const { phone } = await oldPhone();
  await phone.open();
  await phone.engine.corrections.save({ date: '2026-06-01', hour: 10 }, 6000);
  await phone.engine.corrections.save({ date: '2026-06-03', hour: 10 }, 2000);
  await phone.engine.duels.remove(phone.state.walker.duels[0].id);
  const text = await phone.backUp();
  await phone.relaunch(when);
  phone.picked = { size: text.length, text: async () => text };
  const { value } = await phone.engine.backups.pick();
  expect(summariseBackup(value, phone.today.date)).toMatchObject({ steps, duels: 0 });
  expect(phone.game.lifetime.steps).toBe(steps);
});
