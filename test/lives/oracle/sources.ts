import { DAY, HOUR, MINUTE } from '@/game/time/calendar';

import { dateAt, holds, hoursOf, wallAt, without } from './time';

const stepsOf = (minutes) => minutes.reduce((total, { steps }) => total + steps, 0);

/** The time of the points that a minute lies in, on a phone that records on a grid. */
function pointAround({ shown }, { length, offset }) {
  const edge = (instant, round) => round((instant - offset) / length) * length + offset;
  return { from: edge(shown, Math.floor), to: edge(shown + MINUTE, Math.ceil) };
}

/** What a source can tell, going by the fakes' true state, and what the design asks of it. */
class Source {
  facts;
  hardware;
  minutes;
  answeredAt = -Infinity;

  constructor(facts, hardware, minutes) {
    this.facts = facts;
    this.hardware = hardware;
    this.minutes = minutes;
  }

  get now() {
    return this.facts.lastLook;
  }

  /** From so long before the last answer, but never from before the start. */
  asked(reach) {
    const { start, falls } = this.facts;
    const fallenTo = falls.filter(({ isUndone }) => !isUndone).map(({ to }) => to.shown);
    const from = Math.max(Math.min(start, ...fallenTo), this.answeredAt - reach);
    return { from, to: this.now.shown };
  }

  tell(name, minute, { doubt = null, lump = null, point = null }) {
    const { facts } = this;
    if (minute.at >= this.now.at || Math.max(minute.at, minute.shown) < facts.start) return;
    const boost = facts.boosts.find(
      (each) => holds(each, minute.shown) && each.error === minute.shown - minute.at,
    );
    const isBoostCut = minute.shown >= boost?.cutAt;
    facts.tell(name, minute, {
      doubt,
      isBoosted: !!boost,
      isBoostCut,
      lump,
      point,
      install: facts.firstLook.at,
    });
  }
}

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
      to: Math.max(from.shown, now.shown),
    });
    const lump = {
      source: this.name,
      from,
      fromAtLatest,
      to: now,
      looks,
      zones: isRelived ? facts.zones : [...new Set(looks.map(({ zone }) => zone))],
      steps: stepsOf(untimed),
      doubt,
      news: new Set(news),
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
    if (fault) return void (this.failedAt ??= isOnScreen ? now : null);
    if (recordsFrom === Infinity && this.failedAt && isOnScreen) {
      this.tellLump(this.failedAt, now, 'counterStandsIn');
      facts.markRead({ from: this.failedAt.shown, to: now.shown }, false);
    }
    // A wake leaves a stopped recorder alone, as the counter does not answer in it.
    if (isOnScreen || recordsFrom < Infinity) this.failedAt = null;

    const [memory, point] = kind === 'ios' ? [7 * DAY, 0] : [10 * DAY, pointGrid.length];
    const asked = this.asked(2 * DAY);
    asked.from = Math.max(asked.from, now.shown - memory);

    let firstStepAt = Infinity;
    for (const minute of this.minutes) {
      const untilForgotten = Math.max(minute.at, minute.shown) + memory - now.at;
      const sinceRecorded = now.at - lag - (minute.at + MINUTE);
      if (minute.at + MINUTE <= recordsFrom || sinceRecorded < 0) continue;
      if (untilForgotten + MINUTE <= -point) continue;
      const isAtEdge = sinceRecorded < point || untilForgotten < point || minute.at < recordsFrom;
      // An iPhone cannot tell what is filed just before the start from what was walked before it.
      const isBarred =
        kind === 'ios' && holds({ from: facts.start - 7 * DAY, to: facts.start }, minute.shown);
      const isAsked = holds(asked, minute.shown) && !isBarred;
      if (isAsked) firstStepAt = Math.min(firstStepAt, minute.shown);
      const ownDoubt = isAtEdge ? 'pointAtEdge' : isAsked ? null : 'filedOutOfReach';
      this.tell(this.name, minute, {
        doubt: doubt ?? ownDoubt,
        point: point && pointAround(minute, pointGrid),
      });
    }

    if (recordsFrom === Infinity) return void (this.readAt = now.shown);
    const byAnyClock = [this.restartedAt, recordsFrom, recordsFrom + now.shown - now.at];
    const oldest = Math.max(now.shown - memory, Math.min(...byAnyClock));
    const since = (from) => ({ from: Math.max(from, oldest), to: now.shown });
    facts.markRead(since(Math.max(this.restartedAt, Math.min(this.readAt, firstStepAt))), !doubt);
    // A step that has been forgotten since may have shown that the phone was counting.
    facts.markRead(
      since(Math.min(facts.firstLook.shown, this.minutes[0]?.shown ?? Infinity)),
      false,
    );
    if (!doubt) this.readAt = now.shown;
    if (!doubt || this.answeredAt > -Infinity) this.answeredAt = now.shown;
  }

  /** A recorder that was running is only restarted for its silence, which is then unread. */
  noteRestart() {
    const { recordingSince, recordsFrom, now } = this;
    if (recordingSince === recordsFrom) return;
    this.restartedAt = now.shown;
    if (recordingSince === Infinity) return;
    const lastStep = this.minutes.findLast(({ at }) => at < now.at - HOUR);
    const from = Math.max(Math.min(lastStep?.at ?? 0, lastStep?.shown ?? 0), recordingSince);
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
    const hasRebooted = boot.count > 1 && boot.at - clockError > latest.at;
    const booted = { at: boot.at - clockError, shown: boot.at, zone: latest.zone };
    const [from, fromAtLatest] = hasRebooted ? [booted, booted] : [earliest, latest];

    this.tellLump(from, fromAtLatest);
    const starts = [from.shown, now.shown - (now.at - from.at)];
    facts.markRead({ from: Math.min(...starts), to: now.shown }, false);
    facts.markRead({ from: Math.max(...starts), to: now.shown }, !doubt);
    this.lastRead = [doubt ? earliest : now, now];
  }
}

/** The minutes whose records may lie over others, as a wrong clock showed their time twice. */
function overlappingOf(minutes) {
  const misdated = minutes.filter(({ at, shown }) => at !== shown);
  const pairsOf = (a) =>
    minutes.flatMap((b) =>
      b.at === b.shown && Math.abs(a.shown - b.shown) < 10 * MINUTE ? [a, b] : [],
    );
  return new Set(misdated.flatMap(pairsOf));
}

export class HealthSource extends Source {
  overlapping = overlappingOf(this.minutes);

  /** The devices whose record of a minute has reached this phone's Health. */
  holdersOf(minute) {
    const { phones, record } = minute;
    const { index, synced, health } = this.hardware;
    const holders = record.leavesWatchAt <= this.now.at ? [{ name: 'watch', point: record }] : [];
    for (const phone of phones) {
      const name = `phone ${phone} in Health`;
      if (phone === index && health.holdsPhoneSteps)
        holders.push({ name, point: pointAround(minute, health.recordGrid) });
      if (synced.includes(phone) && record.endedAt <= this.now.at)
        holders.push({ name, point: record });
    }
    return holders;
  }

  read(readingDoubt) {
    const { health, sensors } = this.hardware;
    const { facts, now } = this;
    if (health.isLocked) return;
    // The walker may leave while the app still waits for the phone.
    const doubt = sensors.fault === 'hang' ? 'lastMinutesOnScreen' : readingDoubt;
    const isNewDay = now.shown - this.answeredAt >= DAY;
    const unread = without([{ from: facts.start, to: now.shown }], facts.perhapsRead);
    // Health never forgets the steps from before onboarding, so no fall has it asked about that time.
    const asked = without(
      [this.asked(7 * DAY), ...(isNewDay ? unread : [])],
      [{ from: -Infinity, to: facts.start }],
    );

    const hoursWithSteps = new Map();
    for (const minute of this.minutes) {
      if (minute.at >= now.at || minute.shown < health.readableFrom) continue;
      const holders = this.holdersOf(minute);
      if (holders.length === 0) continue;
      const ownDoubt = doubt ?? this.doubtAbout(minute, asked);
      for (const { name, point } of holders) this.tell(name, minute, { doubt: ownDoubt, point });
      hoursWithSteps.set(`${Math.floor(minute.shown / (HOUR / 4))} ${ownDoubt}`, [
        minute,
        ownDoubt,
      ]);
    }
    for (const [minute, ownDoubt] of hoursWithSteps.values()) this.proveDateOf(minute, !ownDoubt);
    if (!doubt || this.answeredAt > -Infinity) this.answeredAt = now.shown;
  }

  doubtAbout(minute, asked) {
    const { at, shown } = minute;
    const { readableFrom, recordGrid } = this.hardware.health;
    if (shown < readableFrom + recordGrid.length) return 'pointAtEdge';
    if (this.overlapping.has(minute)) return 'hourLivedTwice';
    if (asked.some((range) => holds(range, shown))) return null;
    return at === shown ? 'lateInHealth' : 'filedOutOfReach';
  }

  /** Around a flight, the date surely covers only the time that it has in every zone. */
  proveDateOf(minute, isSure) {
    const { facts, now } = this;
    const dates = facts.zonesAround(minute).map((zone) => dateAt(minute.shown, zone));
    const days = dates.flatMap((date) => facts.zonesOn(date).map((zone) => hoursOf(date, zone)));
    const [starts, ends] = [days.map(({ from }) => from), days.map(({ to }) => to)];
    const until = (end) => Math.min(end, now.shown);
    facts.markRead({ from: Math.min(...starts), to: until(Math.max(...ends)) }, false);
    facts.markRead({ from: Math.max(...starts), to: until(Math.min(...ends)) }, isSure);
  }
}
