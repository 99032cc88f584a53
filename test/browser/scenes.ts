import { withFinishedDuels } from '@/dev/samples/sampleDuels';

const LONG_DAY = [['00:10', 800, 123_456]];

const onboardingStep = (step) => async (app) => {
  await app.openAt('2027-01-07 07:10');
  for (let tap = 1; tap < step; tap++) await app.id('onboarding-next').click();
};

const sample =
  (days, path, ...taps) =>
  async (app) => {
    await app.openSample(days, { path, change: (walker) => withFinishedDuels(walker, 3) });
    for (const tap of taps) await app.button(tap).first().click();
  };

const fresh = (path) => async (app) => {
  await app.onboard({}, '2027-01-07 07:10');
  await app.open(path);
};

/** Every screen and sheet, and the way to it. The accessibility tests and the screenshots share it. */
export const SCENES = {
  'onboarding-welcome': onboardingStep(1),
  'onboarding-settings': onboardingStep(2),
  'onboarding-motion': onboardingStep(3),
  'home-new': fresh('/'),
  'home-first-day': (app) => app.openSample(0),
  'home-fourth-day': (app) => app.openSample(3, { when: '2027-01-07 18:40' }),
  'home-two-years': (app) => app.openSample(730, { when: '2027-01-07 21:30' }),
  'home-long-day': (app) => app.openSample(3, { outings: LONG_DAY }),
  async 'home-cards'(app) {
    await app.openSample(3);
    await app.walkBetween(300, '2027-01-08 07:00', '2027-01-08 07:05');
    await app.openAt('2027-01-08 09:00', '/levels');
    await app.id('boost-button').click();
    await app.tap('Back');
  },
  async 'home-banners'(app) {
    await fresh('/')(app);
    await app.phone('failStorage', 'write');
    await app.phone('setMotion', 'denied');
  },
  async celebration(app) {
    await fresh('/')(app);
    await app.phone('walk', 150_000);
    await app.id('celebration-stage').click();
  },
  'levels-new': fresh('/levels'),
  'levels-fourth-day': sample(3, '/levels'),
  'levels-ninth-day': sample(8, '/levels'),
  'levels-two-years': sample(730, '/levels'),
  circuit: sample(3, '/circuit'),
  challenge: sample(3, '/circuit/silver-goals'),
  'challenge-locked': fresh('/circuit/platinum-distance'),
  'stats-empty': fresh('/stats'),
  stats: (app) => app.openSample(730, { path: '/stats' }),
  'stats-long-day': (app) => app.openSample(3, { path: '/stats', outings: LONG_DAY }),
  'badges-empty': fresh('/badges'),
  badges: sample(21, '/badges'),
  'duels-empty': fresh('/duels'),
  duels: sample(21, '/duels'),
  'duel-new': fresh('/duels/new'),
  async 'duel-invite'(app) {
    await app.openSample(3);
    await app.createDuel('Sample walker', 3);
  },
  'duel-finished': sample(21, '/duels', /Against/, 'Share my result'),
  'duel-names': sample(21, '/duels', /Against/, 'Edit names'),
  async 'duel-bad-code'(app) {
    await app.openSample(3);
    await app.enterCode('8BG49NF7YC-Friend');
  },
  settings: sample(3, '/settings'),
  async 'settings-reminders'(app) {
    await sample(3, '/settings')(app);
    await app.id('reminders-switch').click();
    await app.phone('setNotifications', 'denied');
    await app.id('delete-data').scrollIntoViewIfNeeded();
  },
  'stride-help': sample(3, '/settings', 'Help me find it'),
  'delete-data': sample(3, '/settings', 'Delete all my data'),
  async restore(app) {
    await onboardingStep(1)(app);
    await app.pickBackup('test/fixtures/format-1/backup.json');
    await app.id('backup-summary').waitFor();
  },
  'counting-status': sample(3, '/settings/counting'),
  about: sample(3, '/settings/about'),
  licence: sample(3, '/settings/about', /OFL/),
};
