import { LONG_DAY, fresh, sample } from './ways';

export const DAYS_SCENES = {
  'stats-empty': fresh('/stats'),
  stats: (app) => app.openSample(730, { path: '/stats' }),
  'stats-long-day': (app) => app.openSample(3, { path: '/stats', outings: LONG_DAY }),
  async calendar(app) {
    await sample(730, '/stats', 'Previous month')(app);
    await app.id('calendar-2026-12-31').scrollIntoViewIfNeeded();
  },
  'calendar-years': sample(3653, '/stats', /choose a month/),
};
