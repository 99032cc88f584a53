const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const onPath = (name) =>
  (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name));

function findChromium() {
  return [
    process.env.CHROMIUM_PATH ?? '',
    // The headless shell opens a page in far less time than the whole browser.
    ...['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    require('@playwright/test').chromium.executablePath(),
  ].find((path) => existsSync(path));
}

function installChromium() {
  const canUseApt = process.getuid?.() === 0 && existsSync('/etc/debian_version');
  const command = canUseApt
    ? 'apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium-headless-shell fonts-roboto'
    : 'npx playwright install chromium';
  execSync(command, { stdio: 'inherit' });
}

module.exports = { findChromium, installChromium };
