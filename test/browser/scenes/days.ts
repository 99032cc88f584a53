import { LONG_DAY, fresh } from './ways';

export const DAYS_SCENES = {
  'stats-empty': fresh('/stats'),
  stats: (app) => app.openSample(730, { path: '/stats' }),
  'stats-long-day': (app) => app.openSample(3, { path: '/stats', outings: LONG_DAY }),
};
