import { shoot } from '@/dev/screenshots/shoot';

import { checkLayout } from './checkLayout';
import { test } from '../browser/inLanguage';
import { SCENES } from '../browser/scenes';

for (const [name, show] of Object.entries(SCENES)) {
  test(name, async ({ app, page, locale }) => {
    await show(app);
    await shoot(app, name, 300);
    await checkLayout(page, locale);
  });
}
