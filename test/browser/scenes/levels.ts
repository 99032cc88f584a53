import { sampleShortOf } from '@/dev/samples/sampleShortOf';
import { withProgress } from '@/game/walker/walker';

import { fresh, onboardingStep, sample } from './ways';

export const MIDSEASON = {
  spring: '2027-04-15',
  summer: '2027-07-15',
  autumn: '2027-10-15',
  winter: '2027-01-15',
};

/** Opens Home on a sample walker with exactly so much XP. */
export function openAtXp(app, xp, { when, meetsGoal = false }) {
  const goal = meetsGoal ? 8000 : 0;
  const short = sampleShortOf(xp - goal, { now: app.instant(when), zone: app.zone });
  const steps = short.steps + goal;
  return app.openSample(short.days, { when, outings: [['02:00', Math.ceil(steps / 110), steps]] });
}

const withNews = (days, news, path) => (app) =>
  app.openSample(days, { path, change: (walker) => withProgress(walker, news) });

const constellation = (show) => async (app) => {
  await show(app);
  await app.id('celebration-constellation').waitFor();
};

export const weekOf = (steps) => async (app) => {
  await app.onboard();
  await app.walkDays(
    Object.fromEntries([1, 2, 3, 4, 5, 6, 7].map((day) => [`2026-06-0${day}`, steps])),
  );
  await app.openAt('2026-06-08 07:00');
  await app.id('celebration-dismiss').click();
  await app.tap('Dismiss');
  await app.id('goal-suggestion').waitFor();
};

export const THREE_NOTICES = {
  goalCheeredOn: '2027-01-07',
  notices: [{ kind: 'goal' }, { kind: 'streak', days: 11 }, { kind: 'badge', ids: ['streak-7'] }],
};

export const LEVELS_SCENES = {
  'onboarding-welcome': onboardingStep(1),
  'onboarding-settings': onboardingStep(2),
  'onboarding-motion': onboardingStep(3),
  'levels-new': fresh('/levels'),
  'levels-fourth-day': sample(3, '/levels'),
  'levels-ninth-day': sample(8, '/levels'),
  'levels-near-the-top': sample(21, '/levels'),
  'levels-first-stars': sample(80, '/levels'),
  'levels-two-years': sample(730, '/levels'),
  'levels-whole-sky': sample(4400, '/levels'),
  'levels-offline': async (app) => {
    await app.openSample(8);
    await app.phone('setAds', 'offline');
    await app.open('/levels');
    await app.id('atlas').waitFor();
    await app.id('boost-button').scrollIntoViewIfNeeded();
  },
  'celebration-constellation': constellation(withNews(92, { celebratedConstellations: 2 })),
  'celebration-upgrade': constellation(withNews(318, { celebratedConstellations: null })),
  'celebration-constellation-replay': constellation(sample(730, '/levels', /Scorpius/)),
  'goal-suggestion': async (app) => {
    await weekOf(2140)(app);
    await app.tap('Hide this notice');
  },
  notice: async (app) => {
    await withNews(12, THREE_NOTICES)(app);
    await app.id('notice').waitFor();
  },
};
