import { sampleShortOf } from '@/dev/samples/sampleShortOf';
import { nextPrizeAt } from '@/game/climb/comingBack';
import { rankOf } from '@/game/climb/levels';
import { withProgress } from '@/game/walker/walker';

import { LONG_DAY, fresh } from './ways';

/** Opens Home on a sample walker who is a part of the way from a level to the next. */
export function openAtLevel(app, level, { part = 0.55, when = '2027-01-07 15:00' } = {}) {
  const { xpRequired } = rankOf(level);
  const xp = Math.floor(xpRequired + (nextPrizeAt(xpRequired) - xpRequired) * part);
  const { days, steps } = sampleShortOf(xp, { now: app.instant(when), zone: app.zone });
  return app.openSample(days, { when, outings: [['04:00', Math.ceil(steps / 110), steps]] });
}

/** Walks into a level, and leaves its celebration playing. */
export async function reachLevel(app, level) {
  await openAtLevel(app, level - 1, { part: 0.99 });
  await app.phone('walk', 160);
  await app.id('celebration-level').waitFor();
}

const celebrationOf = (level) => async (app) => {
  await reachLevel(app, level);
  await app.id('celebration-stage').click();
};

const today = (days, steps) => (app) => app.openSample(days, { outings: [['09:00', 80, steps]] });

const NOTHING_SHOWN_YET = {
  wereRemindersOffered: false,
  wasBackupMentioned: false,
  // It is mentioned for one visit only, so it must not be a month old before 8 January.
  lastBackupAt: Date.parse('2026-12-09T06:00Z'),
};
const withEveryCard = (walker) => withProgress(walker, NOTHING_SHOWN_YET);

/** A sample's last six days are met. With 7 January they make a week, which 8 January ends. */
export async function loseAWeek(app, change = undefined) {
  await app.openSample(45, { outings: [['09:00', 80, 8080]], change });
  await app.walkDays({ '2027-01-08': 300 });
}

export const HOME_SCENES = {
  'home-new': fresh('/'),
  'home-first-day': (app) => app.openSample(0),
  'home-first-goal': today(0, 8080),
  'home-nearly-there': today(5, 7760),
  'home-fourth-day': (app) => app.openSample(3, { when: '2027-01-07 18:40' }),
  'home-two-years': (app) => app.openSample(730, { when: '2027-01-07 21:30' }),
  'home-long-day': (app) => app.openSample(3, { outings: LONG_DAY }),
  async 'home-saver'(app) {
    await app.openSample(3);
    await app.openAt('2027-01-08 09:00');
  },
  async 'home-cards'(app) {
    await app.openSample(3);
    await app.walkBetween(300, '2027-01-08 07:00', '2027-01-08 07:05');
    await app.openAt('2027-01-08 16:00', '/levels');
    await app.id('boost-button').click();
    await app.tap('Back');
  },
  async 'home-four-cards'(app) {
    await loseAWeek(app, withEveryCard);
    await app.openAt('2027-01-09 09:00');
  },
  async 'home-honoured-run'(app) {
    await loseAWeek(app);
    await app.phone('setAds', 'offline');
    await app.openAt('2027-01-08 12:00');
    await app.openAt('2027-01-09 09:00');
  },
  'home-reminder-offer': (app) => app.openSample(1, { change: withEveryCard }),
  async 'streak-sheet'(app) {
    await app.openSample(200, { when: '2027-01-07 18:40' });
    await app.id('streak-pill').click();
  },
  async 'streak-sheet-saved'(app) {
    await HOME_SCENES['home-saver'](app);
    await app.id('saver-button').click();
    await app.id('saver-button').waitFor({ state: 'hidden' });
    await app.id('streak-pill').click();
  },
  async 'home-lost-days'(app) {
    await app.openSample(3);
    await app.phone('setMotion', 'denied');
    await app.openAt('2027-01-10 12:00');
  },
  async 'home-banners'(app) {
    await fresh('/')(app);
    await app.phone('failStorage', 'write');
    await app.phone('setMotion', 'denied');
  },
  async 'walker-colours'(app) {
    await app.openSample(12);
    await app.tap('Your walker');
  },
  'celebration-level': celebrationOf(14),
  async 'celebration-band'(app) {
    await fresh('/')(app);
    await app.phone('walk', 150_000);
    await app.id('celebration-stage').click();
  },
  'celebration-snow': celebrationOf(28),
  'celebration-finale': celebrationOf(30),
};
