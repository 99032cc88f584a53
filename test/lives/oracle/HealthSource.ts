import { DAY, HOUR, MINUTE } from '@/game/time/calendar';

import { Source, pointAround } from './Source';
import { dateAt, holds, hoursOf, without } from './time';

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

    const quarters = new Map();
    for (const minute of this.minutes) {
      if (minute.at >= now.at || minute.shown < health.readableFrom) continue;
      const holders = this.holdersOf(minute);
      if (holders.length === 0) continue;
      const ownDoubt = doubt ?? this.doubtAbout(minute, asked);
      for (const { name, point } of holders)
        this.tell(name, minute, {
          doubt: ownDoubt,
          point,
          isLimited: health.readableFrom > -Infinity,
        });
      const quarter = `${Math.floor(minute.shown / (HOUR / 4))} ${ownDoubt}`;
      const first = quarters.get(quarter)?.first ?? minute;
      quarters.set(quarter, { first, last: minute, isSure: !ownDoubt });
    }
    // A look in a new zone can lie between the two.
    for (const { first, last, isSure } of quarters.values())
      for (const minute of new Set([first, last])) this.proveDateOf(minute, isSure);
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
    const mayBeGathered = facts.falls.some(({ start, back }) => back && minute.shown < start);
    facts.markRead(
      { from: Math.max(...starts), to: until(Math.min(...ends)) },
      isSure && !mayBeGathered,
    );
  }
}
