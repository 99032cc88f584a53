import { DAY, HOUR, MINUTE } from '@/game/time/calendar';
import { without } from '@/game/time/ranges';
import { sum } from '@/utils/numbers';

import { TestPhone, settle } from './TestPhone';
import { END, START } from './lives';
import { stepsBetween } from '../standins/stepLog';

/** A phone on which drawn events are played. They and `walked` are in true time. */
export class Life extends TestPhone {
  walked;
  clockError = 0;
  boostStarts = [];
  /** When each zone began. */
  moves = [{ at: START, zone: 'Europe/Berlin' }];
  hasMovedUnread = false;
  failedAt = null;
  visit = { until: START, exit: 'kill', batch: MINUTE };
  /** The time whose steps the phone surely could report, and the time whose steps it perhaps could. */
  surely = [];
  perhaps = [];

  static async play(phone, walked, events) {
    const life = await Life.begin(phone, walked);
    for (const event of [...events].sort((a, b) => a.at - b.at)) await life.live(event);
    return life.end();
  }

  static async begin({ kind, hasHealth, ...quirks }, walked) {
    jest.clearAllTimers();
    const life = await new Life(kind, START).onboard({ dailyGoal: 4000 });
    Object.assign(life.sensors, quirks, { walks: walked });
    life.health.timesAsked = Number(hasHealth);
    life.walked = walked;
    return life;
  }

  async end() {
    const at = Math.max(END, this.trueNow + 4 * HOUR, (this.walked.at(-1)?.to ?? 0) + 4 * HOUR);
    await this.live({ at });
    this.kill();
    return this;
  }

  get trueNow() {
    return Date.now() - this.clockError;
  }

  stepsIn(ranges) {
    const outside = without([{ from: 0, to: Infinity }], ranges);
    const stepsOf = ({ from, to }) => stepsBetween(this.walked, from, to);
    return stepsOf({ from: 0, to: Infinity }) - sum(outside.map(stepsOf));
  }

  /** Notes what the phone can report just now, going by its own state alone. */
  noteChance(recordingSince) {
    const { kind, fault, lag, pointGrid, boot, inForeground } = this.sensors;
    // Where the recorder has failed and then stopped, the hardware's count may stand in.
    if (fault && kind === 'android') this.failedAt ??= this.trueNow;
    if (fault || (kind === 'android-no-recorder' && !inForeground)) return;
    const now = this.trueNow;
    const from = {
      ios: this.health.timesAsked ? START : now - 7 * DAY,
      android: Math.max((recordingSince ?? Infinity) - this.clockError, now - 10 * DAY),
      'android-no-recorder': boot.at - this.clockError,
    }[kind];
    if (from < now) this.perhaps.push({ from: from - pointGrid.length, to: now });
    const to = now - lag - pointGrid.length - MINUTE;
    if (this.clockError === 0 && from < to) this.surely.push({ from, to });
    if (this.failedAt && recordingSince === null)
      this.perhaps.push({ from: this.failedAt, to: now });
    Object.assign(this, { failedAt: null, hasMovedUnread: false });
  }

  async reach(at) {
    const { until, batch, exit } = this.visit;
    if (this.isOnScreen) {
      this.perhaps.push({ from: this.trueNow, to: Math.min(at, until) });
      await this.waitUntil(Math.max(Date.now(), Math.min(at, until) + this.clockError), batch);
      if (at < until) return;
      this[exit]();
    }
    this.sensors.fault = null;
    await this.waitUntil(Math.max(Date.now(), at + this.clockError));
  }

  async live({ at, zone, drop, wake, error, fault = null, ...visit }) {
    await this.reach(at);
    if ((zone || drop) && this.clockError !== 0) return;
    if (drop) return void (this.sensors.recordingSince = null);
    if (zone) {
      if (this.hasMovedUnread) return;
      this.moves.push({ at, zone });
      return void Object.assign(this, { zone, hasMovedUnread: true });
    }
    if (error !== undefined) {
      this.background();
      this.setClock(error - this.clockError);
      this.clockError = error;
    }
    if (wake && this.isOnScreen) return;
    if (!wake) this.background();
    this.sensors.fault = fault;
    const { recordingSince } = this.sensors;
    await (wake ? this.wake() : this.open());
    if (error === 0 && this.asksAboutClock) await this.confirmClock();
    this.noteChance(recordingSince);
    if (!wake) await this.stay(visit);
  }

  async stay({ stay = 0, batch = MINUTE, exit = 'kill', spike = null, settings, boost }) {
    this.visit = { until: this.trueNow + stay, batch, exit };
    if (spike !== null) this.sensors.glitchTo(spike);
    if (settings) await this.changeSettings(settings);
    if (boost && (await this.engine.rewards.boost()) === 'completed')
      this.boostStarts.push(this.trueNow);
    await settle();
  }
}
