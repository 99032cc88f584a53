import * as fc from 'fast-check';

import { HOUR, MINUTE, SECOND } from '@/game/time/calendar';

import { EVERY_PHONE, TestPhone, settle } from '../support/TestPhone';
import { LIVES, between, hardware, seeded, some } from '../support/lives';

/** None is awaited, so each meets the others in the middle of their reads and writes. */
const DEEDS = {
  open: (phone) => phone.open(),
  leave: (phone) => phone.background(),
  wake: (phone) => phone.engine.wake(),
  boost: (phone) => phone.engine.rewards.boost(),
  weigh: (phone) => phone.changeSettings({ weightKg: 80 }),
  restore: async (phone) => phone.restore(await phone.backUp()),
  fly: (phone) => (phone.zone = phone.zone === 'Europe/Berlin' ? 'Asia/Kolkata' : 'Europe/Berlin'),
  spike: (phone) => phone.sensors.glitchTo(5000),
  idle: () => {},
};

test(
  `in ${LIVES} walks across midnight on a slow phone, each step counts once`,
  async () => {
    const deeds = some(
      fc.tuple(fc.constantFrom(...Object.keys(DEEDS)), fc.oneof(between(0, 3), between(0, 60))),
      25,
    );
    const walks = fc.asyncProperty(
      hardware(...EVERY_PHONE),
      deeds,
      async ({ kind, lag, pointGrid }, drawn) => {
        jest.clearAllTimers();
        const phone = await new TestPhone(kind, '2026-06-01 23:57').onboard();
        const { sensors, storage } = phone;
        Object.assign(sensors, {
          lag,
          pointGrid,
          walks: [{ from: Date.now(), to: Date.now() + 10 * MINUTE, steps: 1200 }],
        });

        // An answer is true when it is made, and arrives a second later.
        const delay = (answer) => new Promise((resolve) => setTimeout(resolve, SECOND, answer));
        const slow =
          (call) =>
          (...question) =>
            call(...question).then(delay);
        const { pedometer, recorder } = sensors;
        sensors.pedometer = { ...pedometer, getStepCountAsync: slow(pedometer.getStepCountAsync) };
        sensors.recorder = {
          ...recorder,
          readPoints: slow(recorder.readPoints),
          readCounter: slow(recorder.readCounter),
        };
        storage.onCall = delay;

        for (const [deed, seconds] of [...drawn, ['idle', 120]]) {
          void DEEDS[deed](phone);
          for (let second = 0; second < seconds; second++) {
            await settle();
            jest.advanceTimersByTime(SECOND);
            if (Date.now() % (7 * SECOND) === 0) sensors.deliver();
          }
        }
        Object.assign(sensors, { pedometer, recorder });
        storage.onCall = undefined;
        await phone.relaunch(Date.now() + HOUR);
        expect(phone.game.lifetime.steps).toBe(1200);
        phone.kill();
      },
    );
    await fc.assert(walks, { ...seeded(LIVES), endOnFailure: false });
  },
  HOUR,
);
