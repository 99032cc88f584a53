import { getTimezoneOffset } from 'date-fns-tz';

import { DAY, MINUTE } from '@/game/time/calendar';

import type { FakeSensors } from './FakeSensors';
import { stepsBetween } from '../standins/stepLog';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const [SHOULD_REQUEST, UNNECESSARY] = [1, 2];
const NOT_EQUAL_TO = 5;

const shareByTime = ({ steps, ...sample }, from, to) =>
  (steps * (Math.min(to, sample.to) - Math.max(from, sample.from))) / (sample.to - sample.from);

function matches(sample, { date, metadata }) {
  if (date && !(sample.to >= date.startDate && sample.from < date.endDate)) return false;
  if (!metadata) return true;
  const isEqual = sample.metadata?.[metadata.withMetadataKey] === metadata.value;
  return metadata.operatorType === NOT_EQUAL_TO ? !isEqual : isEqual;
}

/** HealthKit, behind the calls that @kingstinct/react-native-healthkit makes through Nitro. */
export class FakeHealth {
  /** What the walker chooses on the system's sheet, or later in Health's settings. */
  answer: 'granted' | 'denied' = 'granted';
  timesAsked = 0;
  isLocked = false;
  queries = 0;
  /**
   * Held besides the phone's own walks: `{ from, to, steps, metadata? }`. These are shared out in
   * fractions, as Health does. Walks stay in whole steps, so that they agree with the pedometer.
   */
  samples = [];

  sensors: FakeSensors;
  zone: () => string;

  constructor(sensors: FakeSensors, zone = () => 'UTC') {
    this.sensors = sensors;
    this.zone = zone;
  }

  requireHealth() {
    if (!this.kit.isHealthDataAvailable()) throw new Error('Health data is unavailable');
  }

  /** Days are the calendar's, so one with a change of the clocks is shorter or longer. */
  edge(anchor, { minute, day }, index) {
    if (minute) return anchor + index * minute * MINUTE;
    const onTheWall = anchor + this.offsetAt(anchor) + index * day * DAY;
    return onTheWall - getTimezoneOffset(this.zone(), onTheWall);
  }

  // getTimezoneOffset takes its date for a time on the wall.
  offsetAt(instant) {
    return getTimezoneOffset(this.zone(), instant + getTimezoneOffset(this.zone(), instant));
  }

  /** Only intervals that hold a sample, and all of those, inside the queried range or not. */
  statistics(anchor, interval, filter) {
    const edge = (index) => this.edge(anchor, interval, index);
    const length = interval.minute ? interval.minute * MINUTE : interval.day * DAY;
    const sums = new Map();
    const add = (sample, share) => {
      if (!matches(sample, filter)) return;
      for (let at = Math.floor((sample.from - anchor) / length) - 1; edge(at) < sample.to; at++) {
        if (edge(at + 1) <= sample.from) continue;
        sums.set(at, (sums.get(at) ?? 0) + share(sample, edge(at), edge(at + 1)));
      }
    };
    for (const walk of this.sensors.walks) add(walk, (_, ...ends) => stepsBetween([walk], ...ends));
    for (const sample of this.samples) add(sample, shareByTime);
    return [...sums]
      .sort(([a], [b]) => a - b)
      .map(([at, quantity]) => ({
        startDate: new Date(edge(at)),
        endDate: new Date(edge(at + 1)),
        sumQuantity: { unit: 'count', quantity },
        sources: [],
      }));
  }

  kit = {
    isHealthDataAvailable: () => this.sensors.kind === 'ios',
    getRequestStatusForAuthorization: async () => {
      this.requireHealth();
      return this.timesAsked > 0 ? UNNECESSARY : SHOULD_REQUEST;
    },
    // It resolves true whatever the walker chose.
    requestAuthorization: async ({ toRead, toShare = [] }) => {
      this.requireHealth();
      if (toShare.length > 0 || String(toRead) !== STEP_COUNT) throw new Error('Only steps, read');
      this.timesAsked++;
      return true;
    },
    queryStatisticsCollectionForQuantity: async (type, statistics, anchor, interval, options) => {
      this.queries++;
      this.requireHealth();
      if (type !== STEP_COUNT || this.timesAsked === 0) throw new Error('Not determined');
      if (this.isLocked) throw new Error('Protected health data is inaccessible');
      if (this.answer === 'denied' || !statistics.includes('cumulativeSum')) return [];
      return this.statistics(anchor.getTime(), interval, options?.filter ?? {});
    },
  };
}
