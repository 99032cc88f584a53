import { expect } from '@playwright/test';

import licences from '@/assets/licences.json';
import { bundledPackages, bundledSources } from '@/dev/scripts/bundled.cjs';
import { PORT } from '@/playwright.config';

import { test } from '../browser/DemoApp';

test.use({ baseURL: `http://127.0.0.1:${PORT + 2}` });

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} release holds the real adapters and nothing from test/ or dev/`, () => {
    const ours = bundledSources(platform)
      .filter((source) => !source.includes('node_modules'))
      .map((source) => source.replace(process.cwd(), ''));
    expect(ours).toEqual(
      expect.arrayContaining(['/services/steps/pedometerSource.ts', '/services/adGate.ts']),
    );
    expect(ours.filter((source) => /^\/(test|dev)\//.test(source))).toEqual([]);
  });
}

test('each phone gets only its own Health library, and neither the QR library’s CSS engine', () => {
  const holds = (platform, name) => bundledSources(platform).some((path) => path.includes(name));
  expect([holds('ios', '/healthkit.ios.'), holds('android', 'healthkit')]).toEqual([true, false]);
  expect(['android', 'ios', 'web'].filter((platform) => holds(platform, 'health-connect'))).toEqual(
    ['android'],
  );
  expect(bundledPackages()).toContain('node_modules/react-native-qrcode-svg');
  expect(bundledPackages().filter((folder) => folder.endsWith('/css-tree'))).toEqual([]);
});

test('each phone’s bundle has its own widgets alone', () => {
  const partsOf = (platform) => {
    const pattern =
      /widgets\/(android|ios)|deviceWidgets[.\w]+|android-widget|expo-widgets|@expo\/ui/;
    return [
      ...new Set(bundledSources(platform).flatMap((path) => pattern.exec(path)?.[0] ?? [])),
    ].sort();
  };
  expect(partsOf('android')).toEqual([
    'android-widget',
    'deviceWidgets.android.ts',
    'widgets/android',
  ]);
  expect(partsOf('ios')).toEqual(['deviceWidgets.ios.ts', 'expo-widgets', 'widgets/ios']);
  expect(partsOf('web')).toEqual(['deviceWidgets.ts']);
});

test('About lists every package that ships (`npm run licences` updates it)', () => {
  const listed = licences.flatMap(({ works }) => works.map((work) => work.split('\n')[0]));
  const shipped = bundledPackages().map((folder) => folder.split('node_modules/').at(-1));
  expect(shipped).toContain('zustand');
  expect(shipped.filter((name) => !listed.includes(name))).toEqual([]);
});

test('the web release runs with no simulator, no sensor and no ads', async ({ app, page }) => {
  await app.onboard();
  expect(await page.evaluate(() => window.phone)).toBeUndefined();
  await expect(app.id('motion-banner')).toContainText('No step sensor found');
  await app.tap('Levels');
  await expect(app.id('boost-button')).toBeDisabled();
  await expect(app.text('Needs a connection')).toBeVisible();
  await app.open('/settings/about');
  await expect(app.text(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
});
