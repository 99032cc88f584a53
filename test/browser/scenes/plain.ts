import { fresh, sample } from './ways';

export const PLAIN_SCENES = {
  circuit: sample(3, '/circuit'),
  challenge: sample(3, '/circuit/silver-goals'),
  'challenge-locked': fresh('/circuit/platinum-distance'),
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
};
