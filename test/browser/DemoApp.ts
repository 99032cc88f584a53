import { expect, test as base, type Page } from '@playwright/test';

import { sampleWalker } from '@/dev/samples/sampleWalker';
import { instantOf } from '@/game/time/calendar';
import { storedValuesOf } from '@/repositories/collections';

/** Drives the demo as a walker and their phone would. Times are on the phone's own clock. */
export class DemoApp {
  page: Page;
  zone: string;

  constructor(page: Page, zone = 'Europe/Berlin') {
    this.page = page;
    this.zone = zone;
  }

  id = (testID) => this.page.getByTestId(testID);
  text = (text) => this.page.getByText(text).filter({ visible: true });
  button = (name) => this.page.getByRole('button', { name, exact: typeof name === 'string' });
  tap = (name) => this.button(name).click();
  instant = (when) => instantOf(when.slice(0, 10), when.slice(11), this.zone);

  phone = (call, ...args) =>
    this.page.evaluate(([name, values]) => window.phone[name](...values), [call, args]);

  setTime = (when) => this.page.clock.setSystemTime(this.instant(when));

  async open(path = '/') {
    await this.page.goto(`${path}?panel=off`);
    await this.page.getByRole('main').first().waitFor();
  }

  close = () => this.page.goto('/?panel=off&app=closed');

  async openAt(when, path = '/') {
    await this.page.goto('about:blank');
    await this.setTime(when);
    await this.open(path);
  }

  async fill(fields) {
    for (const [name, value] of Object.entries(fields)) await this.id(`${name}-input`).fill(value);
  }

  async onboard(fields = {}, when = '2026-06-01 08:00') {
    await this.openAt(when);
    await this.id('onboarding-next').click();
    await this.fill(fields);
    await this.id('onboarding-next').click();
    await this.id('onboarding-next').click();
    await expect(this.id('today-steps')).toBeVisible();
  }

  /** Walks, and dismisses the celebration that the walk earns. */
  async walkToNextLevel(steps) {
    await this.phone('walk', steps);
    await this.id('celebration-dismiss').click();
  }

  walkBetween = (steps, from, to) =>
    this.phone('walk', steps, ...[from, to].map((at) => new Date(this.instant(at)).toISOString()));

  /** With the app closed, walks from 10:00 to 11:00 on each date. */
  async walkDays(stepsByDate) {
    await this.close();
    for (const [date, steps] of Object.entries(stepsByDate)) {
      await this.walkBetween(steps, `${date} 10:00`, `${date} 11:00`);
    }
  }

  /** Gives the invite code. */
  async createDuel(nickname, days) {
    await this.open('/duels/new');
    await this.fill({ nickname });
    await this.id(`duel-days-${days}`).click();
    await this.id('duel-create').click();
    return this.id('invite-code').innerText();
  }

  async enterCode(code) {
    await this.open('/duels/enter');
    await this.fill({ code });
    await this.id('code-submit').click();
  }

  async pickBackup(file) {
    const choosing = this.page.waitForEvent('filechooser');
    await this.tap('Restore a backup');
    await (await choosing).setFiles(file);
  }

  async store(values) {
    // Any page of the app's origin has its storage, and this one loads no code.
    await this.page.goto('/metadata.json');
    await this.page.evaluate((entries) => {
      localStorage.clear();
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
    }, values);
  }

  /** Opens the app on a sample walker with so many days behind them. */
  async openSample(
    days,
    { when = '2027-01-07 15:00', path = '/', change = (walker) => walker, outings } = {},
  ) {
    const { walker } = sampleWalker(days, { now: this.instant(when), zone: this.zone }, outings);
    await this.store(storedValuesOf(change(walker)));
    await this.openAt(when, path);
  }

  stored = () =>
    this.page.evaluate(() =>
      Object.fromEntries(
        Object.entries(localStorage).filter(([key]) => key.startsWith('cairnstep/')),
      ),
    );
}

/** Every test also fails on a script error, or on a request that leaves the app's own origin. */
export const test = base.extend({
  app: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(baseURL)) faults.push(url);
    });
    await run(new DemoApp(page));
    expect(faults).toEqual([]);
  },
});
