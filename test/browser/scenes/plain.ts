import { fresh, sample } from './ways';

/** Meets the goal on 1 June, walks 6,800 the day after, and opens the app on `date`. */
const afterMissedDay = (date, path, ads) => async (app) => {
  await app.onboard();
  await app.walkToNextLevel(20_000);
  await app.walkDays({ '2026-06-02': 6800 });
  await app.phone('setAds', ads ?? 'completed');
  await app.openAt(`${date} 09:00`, path);
  await app.id('celebration-dismiss').click();
};

async function shareResultAt(app, when) {
  await app.openAt(when, '/duels');
  await app.tap(/Against/);
  await app.id('share-result').click();
}

export const PLAIN_SCENES = {
  circuit: sample(3, '/circuit'),
  challenge: sample(3, '/circuit/silver-goals'),
  'challenge-locked': fresh('/circuit/platinum-distance'),
  'challenge-out-of-reach': afterMissedDay('2026-06-05', '/circuit/silver-goals'),
  'saver-offline': afterMissedDay('2026-06-03', '/', 'offline'),
  'saver-online': afterMissedDay('2026-06-03', '/'),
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
  'duel-remove': sample(21, '/duels', /Against/, 'Remove duel'),
  'duel-rematch': sample(21, '/duels', /Against/, 'Rematch'),
  async 'duel-earlier-steps'(app) {
    await app.walkDays({ '2027-01-08': 9000 });
    await app.onboard({}, '2027-01-08 18:00');
    await app.enterCode('8BG49NF6YC-Mira');
    await app.button('Count them for this duel').waitFor();
  },
  async 'duel-short'(app) {
    await app.onboard();
    await app.createDuel('Sample walker', 1);
    await app.walkDays({ '2026-06-01': 400 });
    await shareResultAt(app, '2026-06-10 08:00');
    await app.id('duel-short').waitFor();
  },
  async 'duel-waiting'(app) {
    await app.onboard();
    await app.createDuel('Sample walker', 1);
    await app.close();
    await app.walkBetween(400, '2026-06-01 23:55', '2026-06-01 23:59');
    await shareResultAt(app, '2026-06-02 00:01');
    await app.id('duel-waiting').waitFor();
  },
  async 'duel-unsaved'(app) {
    await fresh('/duels/new')(app);
    await app.phone('failStorage', 'write');
    await app.fill({ nickname: 'Sample walker' });
    await app.id('duel-create').click();
    await app.id('storage-refusal').waitFor();
  },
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
