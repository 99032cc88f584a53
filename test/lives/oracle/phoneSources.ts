import { DAY, HOUR, MINUTE } from '@/game/time/calendar';
import { sum } from '@/utils/numbers';

import { Source, pointAround } from './Source';
import { holds, hourAt, wallAt } from './time';

const isSameHour = (one, other, zones) =>
  zones.some((zone) => hourAt(one.shown, zone) === hourAt(other.shown, zone));

const endOfHour = ({ shown }, zones) =>
  Math.max(...zones.map((zone) => shown + HOUR - (wallAt(shown, zone) % HOUR)));

class PhoneSource extends Source {
  name;
  hasAnswered = false;

  constructor(facts, hardware, minutes) {
    const { index, sensors } = hardware;
    const carried = minutes.filter(({ phones }) => phones.includes(index));
    super(facts, hardware, carried);
    this.name = `${sensors.kind === 'android' ? 'recorder' : 'phone'} ${index}`;
  }

  /** Tells of the steps since `from` as the counter does: all at once, with no times. */
  tellLump(from, fromAtLatest, doubt = null) {
    const { facts, now } = this;
    const untimed = this.minutes.filter(
      (minute) =>
        holds({ from: from.at, to: now.at }, minute.at) && !facts.isSurelyTold(minute, [this.name]),
    );
    if (untimed.length === 0) return;
    const news = untimed.filter((minute) => !facts.isSurelyTold(minute));

    const looks = [from, ...facts.looks.filter(({ at }) => at >= from.at)];
    const isRelived = facts.isRelived({
      from: Math.min(from.shown, now.shown),
      to: Math.max(from.shown, now.shown) + 1,
    });
    const lump = {
      source: this.name,
      from,
      fromAtLatest,
      to: now,
      looks,
      zones: isRelived ? facts.zones : [...new Set(looks.map(({ zone }) => zone))],
      steps: sum(untimed.map(({ steps }) => steps)),
      doubt,
      news,
    };
    facts.lumps.push(lump);
    for (const minute of untimed) this.tell(this.name, minute, { doubt, lump });
  }

  /** Live steps add to what the hour held, so history that lags can catch up with them unseen. */
  walksOnScreen(visit) {
    const isBehind = this.minutes.some(
      (minute) =>
        holds({ from: visit.from - HOUR, to: visit.from }, minute.at) &&
        !this.facts.isSurelyTold(minute, [this.name]),
    );
    for (const minute of this.minutes.filter(({ at }) => holds(visit, at))) {
      // The batch that arrives with an edge is left to the next reading.
      const end = minute.shown + MINUTE;
      const isAtEdge =
        wallAt(end, minute.zone) % HOUR === 0 || this.facts.boosts.some(({ to }) => to === end);
      const isSure = !isAtEdge && !(isBehind && this instanceof HistorySource);
      this.tell(this.name, minute, { doubt: isSure ? null : 'lastMinutesOnScreen' });
    }
  }
}

export class HistorySource extends PhoneSource {
  readAt = this.now.shown;
  recordingSince = null;
  /** The first look on screen at which the recorder failed, since it last answered. */
  failedAt = null;
  restartedAt = -Infinity;

  /** In true time. An iPhone has always been recording. */
  get recordsFrom() {
    const { kind, recordingSince, clockError } = this.hardware.sensors;
    return kind === 'ios' ? -Infinity : (recordingSince ?? Infinity) - clockError;
  }

  read(doubt, isOnScreen) {
    const { kind, fault, lag, pointGrid } = this.hardware.sensors;
    const { facts, now, recordsFrom } = this;
    this.recordingSince = recordsFrom;
    this.hasAnswered = !fault;
    const isStopped = recordsFrom === Infinity;
    if (isStopped && this.failedAt && isOnScreen) {
      this.tellLump(this.failedAt, now, 'counterStandsIn');
      facts.markRead({ from: this.failedAt.shown, to: now.shown }, false);
    }
    if (fault) return void (this.failedAt ??= isOnScreen ? now : null);
    // A wake leaves a stopped recorder alone, as the counter does not answer in it.
    if (isOnScreen || !isStopped) this.failedAt = null;

    const [memory, point] = kind === 'ios' ? [7 * DAY, 0] : [10 * DAY, pointGrid.length];
    const asked = this.asked(2 * DAY);
    asked.from = Math.max(asked.from, now.shown - memory);

    let firstStep = null;
    let lastForgotten = null;
    for (const minute of this.minutes) {
      const untilForgotten = Math.max(minute.at, minute.shown) + memory - now.at;
      const sinceRecorded = now.at - lag - (minute.at + MINUTE);
      if (minute.at + MINUTE <= recordsFrom || sinceRecorded < 0) continue;
      if (untilForgotten < point) lastForgotten = minute;
      if (untilForgotten + MINUTE <= -point) continue;
      const isAtEdge = sinceRecorded < point || untilForgotten < point || minute.at < recordsFrom;
      // An iPhone cannot tell what is filed just before the start from what was walked before it.
      const isBarred =
        kind === 'ios' && holds({ from: facts.start - 7 * DAY, to: facts.start }, minute.shown);
      const isAsked = holds(asked, minute.shown) && !isBarred;
      if (isAsked && minute.shown < (firstStep?.shown ?? Infinity)) firstStep = minute;
      const ownDoubt = isAtEdge ? 'pointAtEdge' : isAsked ? null : 'filedOutOfReach';
      this.tell(this.name, minute, {
        doubt: doubt ?? ownDoubt ?? this.doubtIfHeldBack(minute, lastForgotten),
        point: point && pointAround(minute, pointGrid),
      });
    }

    if (isStopped) return void (this.readAt = now.shown);
    const byAnyClock = [this.restartedAt, recordsFrom, recordsFrom + now.shown - now.at];
    const oldest = Math.max(now.shown - memory, Math.min(...byAnyClock));
    const since = (from) => ({ from: Math.max(from, oldest), to: now.shown });
    const firstStepBy = firstStep ? this.endOfPoint(firstStep) : Infinity;
    facts.markRead(since(Math.max(this.restartedAt, Math.min(this.readAt, firstStepBy))), !doubt);
    // A step that has been forgotten since may have shown that the phone was counting.
    facts.markRead(
      since(Math.min(facts.firstLook.shown, this.readAt, this.minutes[0]?.shown ?? Infinity)),
      false,
    );
    if (!doubt) this.readAt = now.shown;
    if (!doubt || this.answeredAt > -Infinity) this.answeredAt = now.shown;
  }

  /** An iPhone is asked by the hour. */
  endOfPoint(minute) {
    const { kind, pointGrid } = this.hardware.sensors;
    if (kind === 'ios') return endOfHour(minute, this.facts.zonesAround(minute));
    return pointAround(minute, pointGrid).to;
  }

  /** For a minute that the last reading lacked, in an hour whose earlier steps this one lacks. */
  doubtIfHeldBack(minute, lastForgotten) {
    const { facts, name, readAt } = this;
    if (!lastForgotten || minute.shown >= readAt || facts.isSurelyTold(minute, [name])) return null;
    // A recorder's point can be drawn back into the half-forgotten hour from the next.
    const shifts = this.hardware.sensors.kind === 'ios' ? [0] : [0, HOUR];
    const isNear = shifts.some((by) =>
      isSameHour(minute, { shown: lastForgotten.shown + by }, facts.zonesAround(minute)),
    );
    return isNear ? 'heldBackTooLong' : null;
  }

  /** A recorder that was running is only restarted for its silence, which is then unread. */
  noteRestart() {
    const { recordingSince, recordsFrom, now } = this;
    if (recordingSince === recordsFrom) return;
    this.recordingSince = recordsFrom;
    const fallenTo = this.facts.falls.flatMap(({ to }) => (to.at > recordingSince ? to.shown : []));
    const startedAt = Math.min(recordingSince, this.restartedAt, ...fallenTo);
    this.facts.hasLostPoints ||= this.restartedAt > -Infinity;
    this.restartedAt = now.shown;
    if (recordingSince === Infinity) return;
    // Steps that a wrong clock filed in the future break no silence.
    const isPast = ({ at, shown }) => at < now.at - HOUR && shown < now.shown;
    const lastStep = this.minutes.findLast(isPast);
    const from = Math.max(Math.min(lastStep?.at ?? 0, lastStep?.shown ?? 0), startedAt);
    this.facts.markUnread({ from, to: now.shown }, false);
  }
}

export class CounterSource extends PhoneSource {
  /** The last reading was at the first of these looks, or between the two. */
  lastRead = [this.now, this.now];

  read(doubt, isOnScreen) {
    const { fault, boot, clockError } = this.hardware.sensors;
    const { facts, now } = this;
    this.hasAnswered = isOnScreen && !fault;
    if (!this.hasAnswered) return;
    const [earliest, latest] = this.lastRead;
    const bootedAt = boot.at - clockError;
    const hasRebooted = boot.count > 1 && bootedAt > latest.at;
    const { zone } = facts.looks.findLast(({ at }) => latest.at <= at && at <= bootedAt) ?? latest;
    const next = facts.looks.find(({ at }) => at >= Math.max(bootedAt, latest.at)) ?? now;
    const booted = { at: bootedAt, shown: bootedAt + next.shown - next.at, zone };
    const [from, fromAtLatest] = hasRebooted
      ? [booted, { ...booted, shown: Math.max(booted.shown, latest.shown) }]
      : [earliest, latest];

    this.tellLump(from, fromAtLatest);
    const starts = [from.shown, now.shown - (now.at - from.at)];
    facts.markRead({ from: Math.min(...starts), to: now.shown }, false);
    facts.markRead({ from: Math.max(...starts), to: now.shown }, !doubt);
    this.lastRead = [doubt ? earliest : now, now];
  }
}
