import { test } from '@/test/browser/DemoApp';

export const pathFor = (name) => `dist/screenshots/${test.info().project.name}/${name}.png`;

/** Waits for things to stop moving, and gives the screen. */
export async function look(app, wait = 700) {
  await app.page.waitForTimeout(wait);
  return app.page.screenshot();
}

/** Waits for things to stop moving, and saves the screen. */
export async function shoot(app, name, wait = 700) {
  await app.page.waitForTimeout(wait);
  await app.page.screenshot({ path: pathFor(name) });
}

/** Saves pictures side by side, each as wide as the phone. It leaves the app. */
export async function saveSheet(page, path, pictures, columns = pictures.length) {
  const { width } = page.viewportSize();
  const images = pictures.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.goto('about:blank');
  await page.setViewportSize({ width: columns * (width + 20) + 20, height: 100 });
  await page.setContent(`
    <style>
      body { display: flex; flex-wrap: wrap; align-items: center; gap: 20px; margin: 20px; background: #E4E6EB }
      img { width: ${width}px; border-radius: 22px }
    </style>${images.join('')}`);
  await page.screenshot({ path, fullPage: true, scale: 'css' });
}
