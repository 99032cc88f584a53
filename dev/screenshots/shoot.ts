import { test } from '@/test/browser/DemoApp';

export const pathFor = (name) => `dist/screenshots/${test.info().project.name}/${name}.png`;

/** Waits for things to stop moving, and saves the screen. */
export async function shoot(app, name, wait = 700) {
  await app.page.waitForTimeout(wait);
  await app.page.screenshot({ path: pathFor(name) });
}
