import { MINUTE } from '@/game/time/calendar';

import type { FakeSensors } from './FakeSensors';
import { cutOnGrid } from '../standins/stepLog';

/** What a phone's health store holds. healthKit.ts and healthConnect.ts answer from it. */
export class FakeHealth {
  /** What the walker chooses on the system's sheet, or later in Health's settings. */
  answer: 'granted' | 'denied' = 'granted';
  timesAsked = 0;
  /** Every query fails: an iPhone is locked, or Health Connect is being updated. */
  isLocked = false;
  /** Records that begin earlier are not given: Health is still filling, or access is limited. */
  readableFrom = -Infinity;
  queries = 0;
  /** An iPhone always writes its own steps to Health, and Android only from version 14. */
  holdsPhoneSteps: boolean;
  /** The phone's own records lie on this grid, which is deliberately out of step with the hours. */
  recordGrid = { length: 10 * MINUTE, offset: 3 * MINUTE };
  samples = [];

  /** Health Connect's alone. */
  connect = {
    status: 'available' as 'available' | 'needsUpdate' | 'unavailable',
    allowsBackground: true,
    /** The queries that it answers before its rate limit. */
    quota: Infinity,
    isInitialized: false,
    requested: [],
    settingsOpened: 0,
  };

  sensors: FakeSensors;
  zone: () => string;

  constructor(sensors: FakeSensors, zone = () => 'UTC') {
    this.sensors = sensors;
    this.zone = zone;
    this.holdsPhoneSteps = sensors.kind === 'ios';
  }

  /** One record of a watch or an app. `device` tells apart two that one app writes for. */
  add(source, steps, from, to, { arrivesAt = to, isTypedIn = false, device = undefined } = {}) {
    this.samples.push({ source, steps, from, to, arrivesAt, isTypedIn, device });
  }

  /** The records that can be read now and touch the range, its ends included. */
  recordsTouching(from, to) {
    const touches = (record) => record.to >= from && record.from <= to;
    const own = (this.holdsPhoneSteps ? this.sensors.walks : [])
      .filter(touches)
      .flatMap((walk) =>
        cutOnGrid(walk, this.recordGrid, { from: walk.from, to: this.sensors.nowFor(walk) }),
      )
      .filter(({ steps }) => steps > 0)
      .map((record) => ({ ...record, source: 'this phone' }));
    const arrived = this.samples.filter(({ arrivesAt }) => arrivesAt <= this.sensors.trueNow);
    return [...own, ...arrived].filter(
      (record) => touches(record) && record.from >= this.readableFrom,
    );
  }
}
