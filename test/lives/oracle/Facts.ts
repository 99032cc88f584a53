import { DAY } from '@/game/time/calendar';

import { dateOf, datesSpanning, holds, hoursOf, union, without } from './time';
import { LONGEST_WRONG_CLOCK } from '../draw';

const earlier = (a, b) => (b.at < a.at ? b : a);
const joined = (...lists) => [...new Set(lists.flat())];

/**
 * All that one install has had the chance to learn, which is also what its backup carries.
 * A look is `{ at, shown, zone }`: the true time, and the time and zone that the phone showed.
 */
export class Facts {
  start;
  firstLook;
  lastLook;
  hasRestored = false;
  hasRestoredTwice = false;
  /** A recorder that had been running was started again. */
  hasLostPoints = false;
  /** For each source, the minutes that it told of, and how. */
  told = new Map();
  /** The minutes that were filed before a backup told of their boost. */
  filedUnboosted = [];
  surelyRead = [];
  perhapsRead = [];
  /** Each two looks that followed one another: `{ first, next }`. */
  stretches = [];
  falls = [];
  boosts = [];
  lumps = [];
  /** For each change of phones, the dates on which both installs counted. */
  changes = [];

  constructor(look) {
    this.start = look.at;
    this.firstLook = this.lastLook = look;
  }

  /** `doubt` names the allowance by which the app may have missed the minute. */
  tell(source, minute, telling) {
    if (!this.told.has(source)) this.told.set(source, new Map());
    const before = this.told.get(source).get(minute);
    const isBetter =
      !before || (!telling.doubt && (before.doubt || (telling.boost && !before.boost)));
    if (isBetter || (before.doubt && telling.lump)) this.told.get(source).set(minute, telling);
    else if (telling.point && !before.point)
      this.told.get(source).set(minute, { ...before, point: telling.point });
  }

  isSurelyTold(minute, sources = [...this.told.keys()]) {
    return sources.some((source) => this.told.get(source)?.get(minute)?.doubt === null);
  }

  addStretch(first, next) {
    this.stretches.push({ first, next });
  }

  tellingsOf(minute) {
    return [...this.told.values()].flatMap((minutes) => minutes.get(minute) ?? []);
  }

  markRead(range, isSure) {
    this.perhapsRead = union([...this.perhapsRead, range]);
    const sinceStart = { ...range, from: Math.max(range.from, this.start) };
    if (isSure) this.surelyRead = union([...this.surelyRead, sinceStart]);
  }

  markUnread(range, isSure) {
    this.surelyRead = without(this.surelyRead, [range]);
    if (isSure) this.perhapsRead = without(this.perhapsRead, [range]);
  }

  /** The minutes that some source has told of, and this one perhaps not. */
  lackedBy(source) {
    const lacked = new Set();
    const own = this.told.get(source);
    for (const minutes of this.told.values())
      minutes.forEach((_, minute) => own?.get(minute)?.doubt === null || lacked.add(minute));
    return [...lacked];
  }

  get looks() {
    return this.stretches.flatMap(({ first, next }) => [first, next]);
  }

  get zones() {
    return joined(
      this.stretches.map(({ first }) => first.zone),
      this.lastLook.zone,
    );
  }

  /** A wrong clock has shown this time, or the last look's, before. The log may then keep any zone. */
  isRelived({ from, to }) {
    return this.stretches.some(({ first, next }) => {
      if (next.shown >= first.shown) return false;
      const shownUntil = first.shown + (this.falls.length > 0 ? LONGEST_WRONG_CLOCK : 0);
      const after = this.stretches.find(
        (later) => later.next.at > next.at && later.next.shown > shownUntil,
      );
      return Math.min(next.shown, first.at) < to && from < (after?.next.shown ?? Infinity);
    });
  }

  /** The zones of the looks on either side of some time, which may depend on the zone. */
  zonesDuring(rangeIn, at = NaN) {
    const zones = [];
    const note = (zone, { first, next }) => {
      if (zones.includes(zone)) return;
      const { from, to: end } = rangeIn(zone);
      const to = end + (first.margin ?? 0);
      const wasShown = first.shown < to && from < next.shown;
      const wasLived = (first.at < to && from < next.at) || (first.at <= at && at < next.at);
      if (wasShown || wasLived) zones.push(zone);
    };
    for (const stretch of this.stretches) {
      note(stretch.first.zone, stretch);
      note(stretch.next.zone, stretch);
    }
    return zones.length > 0 ? zones : [this.looks.reduce(earlier).zone];
  }

  zonesAround({ at, shown }, range = { from: shown, to: shown + 1 }) {
    return this.isRelived(range) ? this.zones : this.zonesDuring(() => range, at);
  }

  zonesOn(date) {
    const isRelived = this.isRelived({ from: (date - 1) * DAY, to: (date + 2) * DAY });
    return isRelived ? this.zones : this.zonesDuring((zone) => hoursOf(date, zone));
  }

  copy() {
    const copy = Object.assign(new Facts(this.firstLook), { lastLook: this.lastLook });
    copy.add(this);
    return copy;
  }

  add(other) {
    this.start = Math.min(this.start, other.start);
    this.hasRestored ||= other.hasRestored;
    this.hasRestoredTwice ||= other.hasRestoredTwice;
    for (const [source, minutes] of other.told)
      for (const [minute, telling] of minutes) this.tell(source, minute, telling);
    for (const list of ['surelyRead', 'perhapsRead'])
      this[list] = union([...this[list], ...other[list]]);
    for (const list of ['stretches', 'boosts', 'lumps', 'changes', 'filedUnboosted'])
      this[list] = joined(this[list], other[list]);
    const isNew = (fall) => !this.falls.some(({ to }) => to === fall.to);
    this.falls.push(...other.falls.filter(isNew).map((fall) => ({ ...fall })));
  }

  filedWithout(boosts) {
    const unknown = boosts.filter((boost) => !this.boosts.includes(boost));
    return this.lackedBy(null).filter(({ shown }) => unknown.some((boost) => holds(boost, shown)));
  }

  restore(backup) {
    const saved = backup.lastLook;
    const later = this.looks.filter(({ at }) => at > saved.at);
    if (saved.at < this.firstLook.at) this.addStretch(saved, later.reduce(earlier));
    // A fall can put a later look first in the log.
    for (const { to } of this.falls)
      if (saved.shown < to.shown && to.shown < this.firstLook.shown) this.addStretch(saved, to);
    const isAnotherInstall = backup.firstLook !== this.firstLook;
    const didOverlap = saved.at > this.firstLook.at || dateOf(saved) >= dateOf(this.firstLook);
    if (isAnotherInstall && didOverlap)
      this.changes.push(datesSpanning(dateOf(this.firstLook), dateOf(saved)));
    this.filedUnboosted.push(
      ...this.filedWithout(backup.boosts),
      ...backup.filedWithout(this.boosts),
    );
    this.add(backup);
    this.hasRestoredTwice = this.hasRestored;
    this.hasRestored = true;
  }
}
