import { withFinishedDuels } from '@/dev/samples/sampleDuels';

export const LONG_DAY = [['00:10', 800, 123_456]];

export const onboardingStep = (step) => async (app) => {
  await app.openAt('2027-01-07 07:10');
  for (let tap = 1; tap < step; tap++) await app.id('onboarding-next').click();
};

export const sample =
  (days, path, ...taps) =>
  async (app) => {
    await app.openSample(days, { path, change: (walker) => withFinishedDuels(walker, 3) });
    for (const tap of taps) await app.button(tap).first().click();
  };

export const fresh = (path) => async (app) => {
  await app.onboard({}, '2027-01-07 07:10');
  await app.open(path);
};
