import { DAY, MINUTE } from '@/game/time/calendar';
import { sum } from '@/utils/numbers';

import { cutOnGrid, stepsBetween } from '../standins/stepLog';

/** Expo Go lacks the Android module, and has the live sensor alone. */
export type PhoneKind = 'ios' | 'android' | 'android-no-recorder' | 'expo-go';

export const rejection = (code) => Object.assign(new Error(code), { code });

/** The native side of the pedometer, the recorder and the counter, with each platform's quirks. */
export class FakeSensors {
  /** Under the times that the clock showed. `drift` is how far it has been set since. */
  walks = [];
  hasHardware = true;
  permission = { status: 'granted', canAskAgain: true };
  /** History leaves out this much of the latest time. */
  lag = 0;
  /** Recorded points lie on this grid, which is deliberately out of step with the hours. */
  pointGrid = { length: 7 * MINUTE, offset: 13_000 };
  /** Of whichever this phone reads its past steps from. */
  fault: 'fail' | 'hang' | null = null;
  playServices: 'ready' | 'updating' | 'missing';
  queries = 0;
  recordingSince = null;
  recorderStarts = 0;
  refusedCalls = 0;
  installId = 'first';
  boot = { count: 1, at: null, steps: 0 };
  inForeground = true;
  listeners = new Set<(event) => void>();
  subscriptions = 0;
  liveBase = 0;
  clockError = 0;

  kind: PhoneKind;

  constructor(kind: PhoneKind) {
    this.kind = kind;
    this.playServices = kind === 'android' ? 'ready' : 'missing';
  }

  /** The present, on the clock that a walk was filed under. */
  nowFor = (walk) => Date.now() - (walk.drift ?? 0);

  /** Steps filed in the future are not forgotten until that time is old too. */
  get trueNow() {
    return Date.now() - this.clockError;
  }

  get walked() {
    return sum(this.walks.map((walk) => stepsBetween([walk], 0, this.nowFor(walk))));
  }

  /** Call this just before the clock is set. Steps so far stay filed under the old one. */
  moveClock(by) {
    this.walks = this.walks.flatMap((walk) => {
      const now = this.nowFor(walk);
      const steps = stepsBetween([walk], 0, now);
      const done = {
        ...walk,
        to: walk.from + (steps * (walk.to - walk.from)) / walk.steps,
        steps,
        drift: (walk.drift ?? 0) + by,
      };
      const rest = {
        from: Math.max(walk.from, now) + by,
        to: walk.to + by,
        steps: walk.steps - steps,
      };
      return [done, rest].filter((part) => part.steps > 0);
    });
    this.clockError += by;
    if (this.recordingSince !== null) this.recordingSince += by;
    if (this.boot.at !== null) this.boot.at += by;
  }

  /** The hardware counts from 0 again, and every listener is gone. History and the recorder last. */
  reboot() {
    this.boot = { count: this.boot.count + 1, at: Date.now(), steps: this.walked };
    this.listeners.clear();
  }

  /** Sends the live value, unless the app is in the background. */
  deliver() {
    if (!this.inForeground || this.permission.status !== 'granted') return;
    const phantom = this.kind === 'ios' ? 0 : 1;
    const steps = this.walked - this.liveBase + phantom;
    [...this.listeners].forEach((listener) => listener({ steps }));
  }

  /** Makes the live value jump to one that has nothing to do with walking. */
  glitchTo(value) {
    this.liveBase = this.walked - value;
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
    getStepCountAsync: async (start, end) => {
      if (this.kind !== 'ios') throw new Error('Not supported on Android');
      await this.query();
      const remembered = (walk, now = this.nowFor(walk)) =>
        stepsBetween(
          [walk],
          Math.max(start, Math.min(now, this.trueNow) - 7 * DAY),
          Math.min(end, now - this.lag),
        );
      const touched = this.walks.filter((walk) => walk.to > start && walk.from < end);
      return { steps: sum(touched.map((walk) => remembered(walk))) };
    },
    addListener: (_name, listener) => {
      // Listeners share one baseline, which resets only when the last is gone.
      if (this.listeners.size === 0) this.liveBase = this.walked;
      this.listeners.add(listener);
      this.subscriptions++;
      if (this.kind !== 'ios') queueMicrotask(() => this.deliver());
      return { remove: () => this.listeners.delete(listener) };
    },
  };

  requirePlayServices() {
    if (this.playServices === 'ready') return;
    this.refusedCalls++;
    throw rejection('ERR_STEP_RECORDER');
  }

  recorder = {
    status: async () =>
      this.fault === 'hang' && this.kind === 'android' ? new Promise(() => {}) : this.playServices,
    start: async () => {
      this.requirePlayServices();
      await this.query();
      this.recorderStarts++;
      // A renewal loses every point already handed over. Those still on their way arrive.
      const onTheirWay = this.recordingSince === null ? 0 : this.lag + this.pointGrid.length;
      this.recordingSince = Math.max(this.recordingSince ?? 0, Date.now() - onTheirWay);
    },
    stop: async () => {
      this.requirePlayServices();
      this.recordingSince = null;
    },
    readPoints: async (from, to) => {
      this.requirePlayServices();
      await this.query();
      if (this.recordingSince === null) throw rejection('ERR_NOT_SUBSCRIBED');
      // Both ends of the range are inclusive.
      return this.walks
        .filter((walk) => walk.to >= from && walk.from <= to)
        .flatMap((walk) => {
          const now = this.nowFor(walk);
          return this.pointsOf(walk).filter(
            ({ end }) => end > Math.min(now, this.trueNow) - 10 * DAY && end <= now - this.lag,
          );
        })
        .filter(({ start, end }) => end >= from && start <= to);
    },
    readCounter: async () => {
      const isFaulty = this.fault && this.playServices === 'missing';
      if (isFaulty || !this.inForeground || this.permission.status !== 'granted') return null;
      return { ...this.readBoot(), steps: this.walked - this.boot.steps };
    },
    readDevice: async () => ({ ...this.readBoot(), installId: this.installId }),
  };

  readBoot() {
    this.boot.at ??= Date.now() - DAY;
    return { bootCount: this.boot.count, sinceBootMs: Date.now() - this.boot.at };
  }

  pointsOf(walk) {
    const recorded = { from: this.recordingSince - (walk.drift ?? 0), to: walk.to };
    return cutOnGrid(walk, this.pointGrid, recorded).map(({ from, to, steps }) => ({
      start: from,
      end: to,
      steps,
    }));
  }
}
