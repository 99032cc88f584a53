import { withProgress } from '@/game/walker/walker';

import { onboardingStep, sample } from './ways';

export const PHONE_SCENES = {
  async 'health-refused'(app) {
    await app.openSample(730);
    await app.openAt('2027-01-21 09:00', '/settings/counting');
    await app.phone('setHealth', 'denied');
    await app.tap(/^Fill from/);
    await app.text('switch on Steps').first().waitFor();
  },
  async 'home-clock-set-back'(app) {
    await app.openSample(3);
    await app.openAt('2027-01-04 15:00');
  },
  async 'home-earlier-steps'(app) {
    await app.walkDays({ '2027-01-05': 7000, '2027-01-07': 3200 });
    await app.onboard({}, '2027-01-07 13:00');
    await app.id('earlier-steps-card').waitFor();
  },
  'home-backup': (app) =>
    app.openSample(40, { change: (walker) => withProgress(walker, { wasBackupMentioned: false }) }),
  async restore(app) {
    await onboardingStep(1)(app);
    await app.pickBackup('test/fixtures/format-1/backup.json');
    await app.id('backup-summary').waitFor();
  },
  'counting-status': sample(3, '/settings/counting'),
  about: sample(3, '/settings/about'),
  policy: sample(3, '/settings/about', /Privacy policy/),
  licence: sample(3, '/settings/about', /OFL/),
};
