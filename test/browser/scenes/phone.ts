import { onboardingStep, sample } from './ways';

export const PHONE_SCENES = {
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
