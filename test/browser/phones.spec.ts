import { expect } from '@playwright/test';

import { test } from './DemoApp';
import { MODELS } from '../standins/phoneState';

for (const model of MODELS) {
  test(`${model} counts with the app open and closed, and a watch’s steps count once`, async ({
    app,
  }) => {
    const today = app.id('today-steps');
    const onWatch = (steps, ...times) =>
      app.phone('addToHealth', 'Watch', steps, ...times.map((time) => `2026-06-01T${time}+02:00`));

    await app.openAt('2026-06-01 08:00');
    await app.phone('setModel', model);
    for (let step = 0; step < 3; step++) await app.id('onboarding-next').click();
    await expect(today).toHaveText('0');
    await app.walkToNextLevel(600);
    await expect(today).toHaveText('600');

    await app.close();
    await app.walkBetween(3000, '2026-06-01 10:00', '2026-06-01 10:30');
    await onWatch(3000, '10:00', '10:30');
    await app.openAt('2026-06-01 12:00');
    await app.id('celebration-dismiss').click();
    await app.setTime('2026-06-01 14:00');
    await onWatch(200, '13:00', '13:05');
    await expect(today).toHaveText('3,600');

    await app.tap('Settings');
    await app.id('health-switch').click();
    await app.tap('Back');
    await expect(today).toHaveText('3,800');
    await app.openAt('2026-06-01 15:00', '/levels');
    await expect(app.id('total-xp')).toContainText('3,800');
  });
}
