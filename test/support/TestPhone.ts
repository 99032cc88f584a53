import { randomUUID } from 'node:crypto';

import { DEFAULT_SETTINGS } from '@/config/settings';
import { lostTime } from '@/game/counting/gaps';
import { whyUnread } from '@/game/days/coverage';
import { allDays, dayOn } from '@/game/days/pastDays';
import { HOUR, MINUTE, SECOND, instantOf } from '@/game/time/calendar';
import { defineBackgroundSync } from '@/services/backgroundSync';
import { createPhone } from '@/services/phone';
import { celebratingLevel } from '@/stores/celebrations';
import { createEngine, type Engine } from '@/stores/engine';

import { FakeNotifications } from '../fakes/FakeNotifications';
import { FakeSensors, type PhoneKind } from '../fakes/FakeSensors';
import { plugIn } from '../fakes/nativeModules';
import { createMemoryStorage } from '../standins/memoryStorage';

export const WITH_HISTORY: PhoneKind[] = ['ios', 'android'];
export const EVERY_PHONE: PhoneKind[] = [...WITH_HISTORY, 'android-no-recorder'];

/** Lets every promise that does not wait on a timer finish. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Moves the clock in short hops, so that the phone's answers arrive before their deadlines. */
export async function runTimers(duration) {
  for (let left = duration; left > 0; left -= 10 * SECOND) {
    jest.advanceTimersByTime(Math.min(left, 10 * SECOND));
    await settle();
  }
}

/** The app below its screens, on the shipped adapters, with a walker's life scripted around it. */
export class TestPhone {
  sensors: FakeSensors;
  storage = createMemoryStorage();
  notifications = new FakeNotifications();
  ads = { isOnline: async () => true, showRewarded: async () => 'completed' };
  zone: string;
  engine: Engine;
  widgets = undefined;
  shared = [];
  picked = null;
  picksFolder = true;
  newId = () => randomUUID();
  presence = null;
  stop = null;

  constructor(kind: PhoneKind = 'ios', start = '2026-06-01 08:00', zone = 'Europe/Berlin') {
    this.sensors = new FakeSensors(kind);
    this.zone = zone;
    jest.setSystemTime(this.instant(start));
  }

  /** Takes "2026-06-01 08:00" on the phone's clock, or an instant. */
  instant(when) {
    return typeof when === 'number'
      ? when
      : instantOf(when.slice(0, 10), when.slice(11), this.zone);
  }

  createEngine() {
    plugIn(this);
    this.sensors.inForeground = true;
    defineBackgroundSync(() => this.engine.wake());
    this.engine = createEngine({
      ...createPhone(),
      ads: this.ads,
      widgets: this.widgets,
      clock: { now: () => Date.now(), zone: () => this.zone },
      system: {
        onPresence: (listener) => {
          this.presence = listener;
          return () => (this.presence = null);
        },
        openSettings: async () => {},
        preferredUnits: () => 'metric',
        newId: () => this.newId(),
      },
      files: {
        share: async (file) => void this.shared.push(file),
        canSaveToFolder: this.sensors.kind !== 'ios',
        saveToFolder: async (file) => this.picksFolder && this.shared.push(file) > 0,
        pick: async () => this.picked,
        removeTemporary: async () => void (this.shared = []),
      },
    });
    return this.engine;
  }

  /** Launches the app, or brings it back from the background. */
  async open() {
    if (this.stop) {
      this.sensors.inForeground = true;
      this.presence(true);
      this.sensors.deliver();
    } else {
      this.stop = this.createEngine().launch();
    }
    await settle();
  }

  async onboard(settings = {}) {
    await this.open();
    await this.engine.finishOnboarding({ ...DEFAULT_SETTINGS, units: 'metric', ...settings });
    await settle();
    return this;
  }

  async changeSettings(changes) {
    const { dailyGoal, strideCm, weightKg, units } = this.state.walker.profile;
    await this.engine.saveSettings({ dailyGoal, strideCm, weightKg, units, ...changes });
    await settle();
  }

  /** Gives the backup file's text. */
  async backUp() {
    await this.engine.backups.share('backup');
    return this.shared.at(-1).content;
  }

  async restore(text) {
    this.picked = { name: 'backup.json', size: text.length, text: async () => text };
    const picked = await this.engine.backups.pick();
    const outcome = picked.ok ? await this.engine.backups.restore(picked.value) : picked;
    await settle();
    return outcome;
  }

  background() {
    this.sensors.inForeground = false;
    this.presence?.(false);
  }

  kill() {
    this.stop?.();
    this.stop = null;
  }

  reboot() {
    this.kill();
    this.sensors.reboot();
  }

  /** The system runs the background sync, in the app's runtime if that is still alive. */
  async wake(when = Date.now()) {
    jest.setSystemTime(this.instant(when));
    if (!this.stop) {
      this.createEngine();
      this.sensors.inForeground = false;
    }
    let outcome;
    void this.wakes.wake().then((result) => (outcome = result));
    await settle();
    while (outcome === undefined && jest.getTimerCount() > 0) await runTimers(SECOND);
    return outcome;
  }

  /** Sets the phone's clock by so much, or to a time. No time passes. */
  setClock(change) {
    const by = typeof change === 'number' ? change : this.instant(change) - Date.now();
    this.sensors.moveClock(by);
    jest.setSystemTime(Date.now() + by);
  }

  async relaunch(when = Date.now()) {
    this.kill();
    jest.setSystemTime(this.instant(when));
    await this.open();
  }

  get isOnScreen() {
    return this.presence !== null && this.sensors.inForeground;
  }

  /** Lets time pass. An app on screen gets its timers, and live events every `batch`. */
  async waitUntil(when, batch = MINUTE) {
    const end = this.instant(when);
    while (this.isOnScreen && Date.now() < end) {
      await runTimers(Math.min(batch, end - Date.now()));
      this.sensors.deliver();
    }
    jest.setSystemTime(end);
    await settle();
  }

  /** Walks from now on, at 100 steps a minute unless a duration is given. */
  async walk(steps, duration = steps * 600) {
    this.sensors.walks.push({ from: Date.now(), to: Date.now() + duration, steps });
    await this.waitUntil(Date.now() + duration, 20 * SECOND);
  }

  /** With the app closed, walks from 10:00 to 11:00 on each date. */
  walkDays(stepsByDate) {
    this.kill();
    for (const [date, steps] of Object.entries(stepsByDate)) {
      const from = this.instant(`${date} 10:00`);
      this.sensors.walks.push({ from, to: from + HOUR, steps });
    }
  }

  get state() {
    return this.engine.store.getState();
  }

  get today() {
    return this.state.walker.today;
  }

  get game() {
    return this.state.game;
  }

  get celebrating() {
    return celebratingLevel(this.state);
  }

  get days() {
    return allDays(this.state.walker);
  }

  /** The days with steps, as in `{ '06-01': 400 }`. */
  get stepsByDate() {
    const walked = this.days.filter((day) => day.steps > 0);
    return Object.fromEntries(walked.map((day) => [day.date.slice(5), day.steps]));
  }

  get gaps() {
    return lostTime(this.state.walker);
  }

  whyUnread(date) {
    return whyUnread(this.state.walker, date);
  }

  /** The hours with steps, as in `{ 10: 400 }`. */
  hours(date = this.today.date) {
    const walked = this.day(date).hours.flatMap(({ steps }, hour) =>
      steps ? [[hour, steps]] : [],
    );
    return Object.fromEntries(walked);
  }

  day(date) {
    return dayOn(this.state.walker, date);
  }
}
