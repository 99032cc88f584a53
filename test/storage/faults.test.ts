import { withFinishedDuels } from '@/dev/samples/sampleDuels';
import { sampleWalker } from '@/dev/samples/sampleWalker';
import { makeBackup } from '@/game/backup/makeBackup';
import { dayOn } from '@/game/days/pastDays';
import { MINUTE } from '@/game/time/calendar';
import { writeBackupFile } from '@/repositories/backupFile';
import { storedValuesOf } from '@/repositories/collections';
import { storageProblemOf } from '@/stores/state';

import { createMemoryStorage } from '../standins/memoryStorage';
import { EVERY_PHONE, TestPhone, settle } from '../support/TestPhone';

const COLLECTIONS = [
  'profile',
  'progress',
  'days',
  'today',
  'challenges',
  'badges',
  'duels',
  'timeline',
  'diary',
  'hours/2026',
];

const refuse = (phone, refused) => {
  phone.storage.onCall = (call) =>
    call === refused ? Promise.reject(new Error('I/O')) : undefined;
};
const contents = (phone) => Object.fromEntries(phone.storage.values);
const setAside = (phone) =>
  [...phone.storage.values].flatMap(([key, value]) => (key.includes('set-aside') ? [value] : []));

async function seasonedPhone() {
  const phone = new TestPhone('ios', '2026-06-01 15:00');
  const { walker, walks } = sampleWalker(100, { now: Date.now(), zone: phone.zone });
  phone.storage = createMemoryStorage(storedValuesOf(withFinishedDuels(walker, 4)));
  phone.sensors.walks = walks;
  await phone.open();
  return phone;
}

async function damage(phone, name, change) {
  const key = `cairnstep/${name}`;
  const damaged = change(phone.storage.values.get(key));
  phone.storage.values.set(key, damaged);
  await phone.relaunch();
  return damaged;
}

describe('after a failed read', () => {
  test.each(EVERY_PHONE)(
    '%s runs in memory, writes nothing, and Retry loses no step',
    async (kind) => {
      const phone = await new TestPhone(kind).onboard();
      await phone.engine.reminders.setOn(true);
      await phone.walk(300);
      const stored = contents(phone);

      refuse(phone, 'read');
      await phone.relaunch();
      await phone.walk(600);
      await phone.changeSettings({ dailyGoal: 100 });
      expect([
        phone.state.phase,
        storageProblemOf(phone.state),
        phone.today.steps,
        phone.celebrating,
      ]).toEqual(['walking', 'unreadable', 600, null]);
      expect((await phone.engine.backups.share('backup')).problem).toBe('storageUnread');
      expect([contents(phone), phone.notifications.pending.length]).toEqual([stored, 3]);

      refuse(phone, null);
      await phone.engine.retryStorage();
      await settle();
      await phone.walk(10);
      await phone.relaunch();
      expect([storageProblemOf(phone.state), phone.today.steps, phone.today.dailyGoal]).toEqual([
        null,
        910,
        8000,
      ]);
    },
  );

  test('an empty answer is not believed', async () => {
    const phone = await seasonedPhone();
    refuse(phone, 'read');
    await phone.relaunch();
    phone.storage.get = async () => null;
    await phone.engine.retryStorage();
    expect([phone.state.phase, storageProblemOf(phone.state)]).toEqual(['walking', 'unreadable']);
  });
});

test('a full disk is shown, and tried again until the steps are saved', async () => {
  const phone = await new TestPhone('android-no-recorder', '2026-06-01 23:58').onboard();
  refuse(phone, 'write');
  await phone.walk(300);
  expect(storageProblemOf(phone.state)).toBe('unsaved');
  refuse(phone, null);
  await phone.waitUntil(Date.now() + MINUTE);
  expect(storageProblemOf(phone.state)).toBeNull();
  await phone.relaunch();
  expect(phone.days.map((day) => day.steps)).toEqual([200, 100]);
});

describe.each(COLLECTIONS)('the %s value', (name) => {
  test('from a newer format leaves everything untouched', async () => {
    const phone = await seasonedPhone();
    await damage(phone, name, (text) => text.replace('"format":3', '"format":4'));
    const stored = contents(phone);
    await phone.walk(100);
    expect([storageProblemOf(phone.state), contents(phone)]).toEqual(['newer', stored]);
  });

  test.each([
    ['cut short', (text) => text.slice(0, -2)],
    ['overwritten', () => '\u0000\u0000'],
    ['of the wrong shape', () => '{"format":1,"data":7}'],
  ])('when %s is set aside, and the rest survives', async (how, change) => {
    const phone = await seasonedPhone();
    const { walker, game } = phone.state;
    const damaged = await damage(phone, name, change);
    expect([setAside(phone), storageProblemOf(phone.state), phone.celebrating]).toEqual([
      [damaged],
      'repaired',
      null,
    ]);

    await phone.relaunch();
    const isLost = (lost) => name === lost && how !== 'cut short';
    expect(storageProblemOf(phone.state)).toBeNull();
    expect(phone.game.lifetime.steps).toBe(game.lifetime.steps);
    expect(phone.state.walker).toMatchObject({
      badges: walker.badges,
      completions: walker.completions,
      duels: isLost('duels') ? [] : walker.duels,
    });
  });
});

test('a damaged day is rebuilt from its hours', async () => {
  const phone = await seasonedPhone();
  const { days } = phone;
  await damage(phone, 'days', (text) => text.replace('2026-03-05,', '2026-03-05,#'));
  expect(phone.days).toEqual(days);
});

test('damaged data stays where it is while it cannot be set aside', async () => {
  const phone = await seasonedPhone();
  phone.storage.onCall = (_, key) =>
    key.includes('set-aside') ? Promise.reject(new Error('Disk full')) : undefined;
  const damaged = await damage(phone, 'days', (text) => text.slice(0, 900));
  await phone.walk(10);
  expect([contents(phone)['cairnstep/days'], storageProblemOf(phone.state)]).toEqual([
    damaged,
    'unsaved',
  ]);
});

test('an open day that iOS lost, and still lists, is read again', async () => {
  const phone = await seasonedPhone();
  const { lifetime } = phone.game;
  phone.storage.values.set('cairnstep/today', null);
  await phone.relaunch();
  expect(phone.game.lifetime).toEqual(lifetime);
});

test('a live step rewrites the open day alone, and a closed day takes under 120 bytes', async () => {
  const phone = await seasonedPhone();
  const written = new Set();
  phone.storage.onCall = (_, key) => void written.add(key);
  await phone.walk(50);
  expect([...written]).toEqual(['cairnstep/today']);
  expect(contents(phone)['cairnstep/days'].length / 100).toBeLessThan(120);
});

describe('Delete all my data', () => {
  async function busyPhone() {
    const phone = await new TestPhone('android').onboard();
    await phone.engine.reminders.setOn(true);
    await phone.walk(100);
    await phone.backUp();
    await damage(phone, 'badges', () => '?');
    return phone;
  }

  const expectNothingLeft = (phone) =>
    expect([
      phone.state.phase,
      contents(phone),
      phone.sensors.recordingSince,
      phone.notifications.pending,
      phone.shared,
    ]).toEqual(['onboarding', {}, null, [], []]);

  test('leaves nothing, and drops late callbacks', async () => {
    const phone = await busyPhone();
    const [lateWatch] = phone.sensors.listeners;
    const lateReading = phone.engine.motion.readAgain();
    await phone.engine.deleteEverything();
    lateWatch({ steps: 50 });
    await lateReading;
    await settle();
    expectNothingLeft(phone);
  });

  test.each([1, 2, 5, 9])(
    'is finished at the next launch after a kill at write %i',
    async (writes) => {
      const phone = await busyPhone();
      let left = writes;
      phone.storage.onCall = (call) =>
        call === 'write' && left-- <= 0 ? new Promise(() => {}) : undefined;
      void phone.engine.deleteEverything();
      await settle();
      phone.storage.onCall = undefined;
      await phone.relaunch();
      expectNothingLeft(phone);
    },
  );

  test('changes nothing, and says so, when storage refuses', async () => {
    const phone = await busyPhone();
    refuse(phone, 'write');
    expect(await phone.engine.deleteEverything()).toBe(false);
    refuse(phone, null);
    await settle();
    await phone.walk(20);
    await phone.relaunch();
    expect(phone.today.steps).toBe(120);
  });
});

test('Retry after failed reads of an empty install leads to Onboarding', async () => {
  const phone = new TestPhone();
  refuse(phone, 'read');
  await phone.open();
  refuse(phone, null);
  await phone.engine.retryStorage();
  expect([phone.state.phase, storageProblemOf(phone.state)]).toEqual(['onboarding', null]);
});

test.each(['read', 'write'])('while storage cannot %s, new settings are refused', async (call) => {
  const phone = await new TestPhone().onboard();
  refuse(phone, call);
  await phone.relaunch();
  await phone.changeSettings({ weightKg: 90 });
  expect([phone.today.weightKg, storageProblemOf(phone.state)]).toEqual([70, expect.any(String)]);
});

test('while writes fail, reminders stay planned, but for the day whose goal is met', async () => {
  const phone = await new TestPhone().onboard({ dailyGoal: 100 });
  await phone.engine.reminders.setOn(true);
  await settle();
  const planned = phone.notifications.pending;
  refuse(phone, 'write');
  phone.background();
  await phone.waitUntil('2026-06-01 09:00');
  await phone.open();
  expect([phone.notifications.pending, planned.length]).toEqual([planned, 3]);
  await phone.walk(100);
  expect(phone.notifications.pending).toEqual(planned.slice(1));
});

test('days that read as missing beside other values are a failed read', async () => {
  const phone = await seasonedPhone();
  phone.storage.values.delete('cairnstep/days');
  const stored = contents(phone);
  await phone.relaunch();
  expect([storageProblemOf(phone.state), contents(phone)]).toEqual(['unreadable', stored]);
});

test.each(['days', 'hours/2026'])(
  'any one character of %s replaced is noticed, and costs no step',
  async (name) => {
    const phone = await seasonedPhone();
    const [stored, { steps }] = [[...phone.storage.values], phone.game.lifetime];
    for (let at = 11; at < contents(phone)[`cairnstep/${name}`].length; at += 97) {
      phone.kill();
      phone.storage = createMemoryStorage(stored);
      const damaged = await damage(
        phone,
        name,
        (text) => text.slice(0, at) + (text[at] === '7' ? '1' : '7') + text.slice(at + 1),
      );
      expect([
        at,
        storageProblemOf(phone.state),
        setAside(phone),
        phone.game.lifetime.steps,
      ]).toEqual([at, 'repaired', [damaged], steps]);
    }
  },
);

test('fifty years restore with no value near the 2 MB that Android can read', async () => {
  const phone = new TestPhone('android');
  const { walker } = sampleWalker(18_263, { now: Date.now(), zone: phone.zone });
  let longest = 0;
  phone.storage.onCall = (_call, _key, value = '') =>
    void (longest = Math.max(longest, value.length));
  await phone.open();
  await phone.restore(writeBackupFile(makeBackup(walker)));
  await phone.relaunch();
  expect(phone.day('1980-01-01')).toEqual(dayOn(walker, '1980-01-01'));
  expect(longest).toBeLessThan(1_000_000);
});
