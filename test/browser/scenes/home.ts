import { LONG_DAY, fresh } from './ways';

export const HOME_SCENES = {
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
};
