import { DAY, MINUTE } from '@/game/time/calendar';

import { stepsBetween } from '../standins/stepLog';

export type PhoneKind = 'ios' | 'android' | 'android-watch-only';

/** The native side of the pedometer and the recorder, with each platform's quirks. */
export class FakeSensors {
  walks = [];
  hasHardware = true;
  permission = { status: 'granted', canAskAgain: true };
  /** History leaves out this much of the latest time. */
  lag = 0;
  /** Recorded points lie on this grid, which is deliberately out of step with midnight. */
  pointGrid = { length: 7 * MINUTE, offset: 13_000 };
  fault: 'fail' | 'hang' | null = null;
  queries = 0;
  recordingSince = null;
  recorderStarts = 0;
  inForeground = true;
  listeners = new Set<(event) => void>();
  watchFrom = 0;
  watchShift = 0;

  kind: PhoneKind;

  constructor(kind: PhoneKind) {
    this.kind = kind;
  }

  /** Sends the watch's value, unless the app is in the background. */
  deliver() {
    if (!this.inForeground || this.permission.status !== 'granted') return;
    const phantom = this.kind === 'ios' ? 0 : 1;
    const steps = stepsBetween(this.walks, this.watchFrom, Date.now()) + phantom + this.watchShift;
    [...this.listeners].forEach((listener) => listener({ steps }));
  }

  /** Makes the watch jump to a value that has nothing to do with walking. */
  glitchTo(value) {
    this.watchFrom = Date.now();
    this.watchShift = value - (this.kind === 'ios' ? 0 : 1);
    this.deliver();
  }

  async query() {
    this.queries++;
    if (this.fault === 'hang') await new Promise(() => {});
    if (this.fault === 'fail') throw new Error('ApiException');
    if (this.permission.status !== 'granted') throw new Error('SecurityException');
  }

  pedometer = {
    isAvailableAsync: async () => this.hasHardware,
    getPermissionsAsync: async () => this.permission,
    requestPermissionsAsync: async () => {
      if (this.permission.status === 'undetermined') this.permission.status = 'granted';
      return this.permission;
    },
    getStepCountAsync: async (from, to) => {
      if (this.kind !== 'ios') throw new Error('Not supported on Android');
      await this.query();
      const now = Date.now();
      const steps = stepsBetween(
        this.walks,
        Math.max(from, now - 7 * DAY),
        Math.min(to, now - this.lag),
      );
      return { steps };
    },
    addListener: (_name, listener) => {
      // Listeners share one baseline, which resets only when the last is gone.
      if (this.listeners.size === 0) {
        this.watchFrom = Date.now();
        this.watchShift = 0;
      }
      this.listeners.add(listener);
      if (this.kind !== 'ios') queueMicrotask(() => this.deliver());
      return { remove: () => this.listeners.delete(listener) };
    },
  };

  recorder = {
    isAvailable: async () => (this.fault === 'hang' ? new Promise(() => {}) : true),
    start: async () => {
      await this.query();
      this.recorderStarts++;
      // A renewal loses every point already handed over. Those still on their way arrive.
      this.recordingSince = Date.now() - (this.recordingSince === null ? 0 : this.lag);
    },
    stop: async () => {
      this.recordingSince = null;
    },
    readPoints: async (from, to) => {
      await this.query();
      if (this.recordingSince === null) return [];
      const oldest = Math.max(this.recordingSince, Date.now() - 10 * DAY);
      const newest = Date.now() - this.lag;
      // Both ends of the range are inclusive.
      return this.walks
        .filter((walk) => walk.to >= from && walk.from <= to)
        .flatMap((walk) => this.pointsOf(walk))
        .filter(({ start, end }) => end > oldest && end <= newest && end >= from && start <= to);
    },
  };

  pointsOf(walk) {
    const { length, offset } = this.pointGrid;
    const points = [];
    for (let start = walk.from; start < walk.to;) {
      const end = Math.min(walk.to, (Math.floor((start - offset) / length) + 1) * length + offset);
      points.push({ start, end, steps: stepsBetween([walk], start, end) });
      start = end;
    }
    return points;
  }
}
