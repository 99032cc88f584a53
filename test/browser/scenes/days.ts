import { correctHour } from '@/game/days/corrections';
import { NO_HOURS } from '@/game/days/day';
import { addToDiary } from '@/game/days/diary';
import { changeDay, changeDays } from '@/game/days/pastDays';

import { LONG_DAY, fresh, sample } from './ways';
import { APP_EXPORTS, sampleDays } from '../../fixtures/appExports';
import { pickExport } from '../pickExport';

const imported = (walker) => addToDiary(walker, 'file', sampleDays(400, '2027-01-02'));
const corrected = (date) => (walker) => correctHour(walker, { date, hour: 8 }, 300);

const day = (date, change, tap) => async (app) => {
  await app.openSample(3, { path: `/days/${date}`, change });
  if (tap) await app.id(tap).click();
};

const picking = (text, awaited) => async (app) => {
  await app.openSample(3, { path: '/settings' });
  await pickExport(app, text);
  await app.text(awaited).waitFor();
};

async function afterAbsence(app, path) {
  await app.openSample(3, { change: imported });
  await app.openAt('2027-01-22 15:00', path);
}

export const DAYS_SCENES = {
  'stats-empty': fresh('/stats'),
  stats: (app) => app.openSample(730, { path: '/stats' }),
  'stats-long-day': (app) => app.openSample(3, { path: '/stats', outings: LONG_DAY }),
  'stats-imported': (app) => app.openSample(3, { path: '/stats', change: imported }),
  async calendar(app) {
    await afterAbsence(app, '/stats');
    await app.text('steps of earlier history').scrollIntoViewIfNeeded();
  },
  'calendar-years': sample(3653, '/stats', /choose a month/),
  day: day('2027-01-06'),
  'day-long': (app) => app.openSample(30, { path: '/days/2027-01-07', outings: LONG_DAY }),
  'day-corrected': day('2027-01-05', corrected('2027-01-05')),
  'day-estimated': day('2027-01-05', (walker) =>
    changeDays(walker, ['2027-01-05'], { isEstimated: true }),
  ),
  async 'day-without-hours'(app) {
    const date = '2027-01-04';
    await day(date, (walker) => changeDay(walker, date, (old) => ({ ...old, hours: NO_HOURS })))(
      app,
    );
    await app.text('total was kept').scrollIntoViewIfNeeded();
  },
  'day-imported': day('2026-03-14', imported),
  'day-unread': (app) => afterAbsence(app, '/days/2027-01-10'),
  async 'day-hours'(app) {
    await day('2027-01-07', corrected('2027-01-07'))(app);
    await app.id('hour-8').scrollIntoViewIfNeeded();
  },
  correction: day('2027-01-07', undefined, 'hour-8'),
  'correction-undo': day('2027-01-05', corrected('2027-01-05'), 'hour-8'),
  'import-preview': picking(
    APP_EXPORTS.StepsApp.write(sampleDays(900, '2027-01-07')),
    'will be added',
  ),
  'import-column': picking(
    'Date,Phone,Watch\n2024-03-14,5120,6543\n2024-03-15,8800,9012',
    'Which column',
  ),
  'import-order': picking('03/04/2024,6543', 'Which date'),
  'import-refused': picking('Week of,Steps\n2024-03-04,52000', 'weekly'),
  async 'import-remove'(app) {
    await app.openSample(3, { path: '/settings', change: imported });
    await app.tap('Remove imported days');
  },
};
