import { DAY, HOUR, MINUTE } from '@/game/time/calendar';

import { Facts } from './Facts';
import { HealthSource } from './HealthSource';
import { CounterSource, HistorySource } from './phoneSources';
import { dateOf, hoursOf } from './time';

const SMALLEST_FALL = 3 * HOUR;
/** So the app's last look on screen may have been this long before the walker left. */
const LOOKS_APART = 5 * MINUTE;

/** Follows one install, and notes what the design says it learns. It never sees the app's state. */
export class Witness {
  facts;
  phone;
  health;
  isHealthOn = false;
  /** Once accepted, it counts as read until a backup shows that there was another phone. */
  morning = null;

  constructor(hardware, minutes, look) {
    this.facts = new Facts(look);
    const Source = hardware.sensors.kind === 'android-no-recorder' ? CounterSource : HistorySource;
    this.phone = new Source(this.facts, hardware, minutes);
    this.health = new HealthSource(this.facts, hardware, minutes);
  }

  opens(look, run) {
    return this.runs(look, run, { isOnScreen: true });
  }

  wakes(look, run) {
    return this.runs(look, run, { isOnScreen: false });
  }

  /** The sources are read as they stand before the app runs, since it may restart the recorder. */
  async runs(look, run, reading) {
    this.looks(look);
    this.reads(reading);
    await run();
    this.phone.noteRestart?.();
  }

  /** On screen the app reads again from time to time, but the design does not say when. */
  staysUntil(look) {
    const from = this.facts.lastLook.at;
    this.looks({ ...look, margin: Math.min(look.at - from, LOOKS_APART) });
    this.phone.walksOnScreen({ from, to: look.at });
    this.phone.noteRestart?.();
    this.reads({ isOnScreen: true, doubt: 'lastMinutesOnScreen' });
  }

  looks(look) {
    const { facts } = this;
    const last = facts.lastLook;
    const leap = look.shown - last.shown;
    facts.addStretch(last, look);
    facts.lastLook = look;
    for (const boost of leap < 0 ? facts.boosts : []) {
      boost.cutAt = Math.min(boost.cutAt, look.shown);
      // It runs on through a fall that is shorter than itself.
      if (-leap < HOUR) boost.from = Math.min(boost.from, look.shown);
    }
    if (-leap >= SMALLEST_FALL) this.falls(last, look);
    else this.advances(last, look);
  }

  falls(from, to) {
    this.facts.falls.push({ from, to, start: this.facts.start, back: null, isUndone: false });
    this.phone.answeredAt = this.health.answeredAt = -Infinity;
  }

  advances(last, look) {
    const { facts } = this;
    const leap = look.shown - last.shown;
    const sizeOf = ({ from, to }) => from.shown - to.shown;
    const fall = facts.falls.find((each) => !each.back && leap > sizeOf(each) - HOUR);

    for (const each of facts.falls)
      each.isUnclear ||=
        !each.back &&
        Math.abs(Math.abs(leap - sizeOf(each)) - HOUR) <=
          Math.max(last.margin ?? 0, each.from.margin ?? 0);
    if (fall) {
      fall.back = look;
      fall.isUndone = sizeOf(fall) >= 7 * DAY || leap < sizeOf(fall) + HOUR;
    }
    if (!fall?.isUndone && facts.falls.some(({ from }) => from.shown > last.shown))
      facts.markUnread({ from: last.shown, to: look.shown }, true);
  }

  reads({ isOnScreen, doubt = null }) {
    if (this.isHealthOn) this.health.read(doubt);
    this.phone.read(doubt, isOnScreen);
    for (const fall of this.facts.falls)
      if (fall.back && this.phone.hasAnswered) fall.readBack ??= this.facts.lastLook;
  }

  readsEverything() {
    this.phone.answeredAt = this.health.answeredAt = -Infinity;
    this.reads({ isOnScreen: true });
  }

  turnsHealthOn() {
    this.isHealthOn = true;
    this.health.answeredAt = -Infinity;
    this.reads({ isOnScreen: true });
  }

  acceptsEarlierSteps() {
    const { facts } = this;
    const { zone } = facts.firstLook;
    facts.start = hoursOf(dateOf(facts.firstLook), zone).from;
    facts.addStretch({ at: facts.start, shown: facts.start, zone }, facts.firstLook);
    this.morning = { from: facts.start, to: facts.firstLook.at };
    facts.markRead(this.morning, false);
    this.readsEverything();
  }

  boosts() {
    const { at, shown } = this.facts.lastLook;
    this.facts.boosts.push({
      from: shown,
      to: shown + 60 * MINUTE,
      error: shown - at,
      cutAt: Infinity,
    });
  }

  backsUp() {
    return this.facts.copy();
  }

  restores(backup) {
    this.phone.noteRestart?.();
    if (this.morning && backup.start < this.facts.start) {
      this.facts.markUnread(this.morning, true);
      this.morning = null;
    }
    this.facts.restore(backup);
    this.readsEverything();
  }
}
