import { getTimezoneOffset } from 'date-fns-tz';

import { DAY } from '@/game/time/calendar';
import { groupBy } from '@/utils/groupBy';

import type { FakeHealth } from './FakeHealth';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const [SHOULD_REQUEST, UNNECESSARY] = [1, 2];
const NOT_EQUAL_TO = 5;

/** Every source has the same name, as two of a walker's devices can. */
const sourceOf = (id) => ({ name: 'Sam’s device', bundleIdentifier: `com.example.${id}` });

const metadataOf = (record) => (record.isTypedIn ? { HKWasUserEntered: true } : {});

function matches(record, metadata) {
  if (!metadata) return true;
  const isEqual = metadataOf(record)[metadata.withMetadataKey] === metadata.value;
  return metadata.operatorType === NOT_EQUAL_TO ? !isEqual : isEqual;
}

const shareByTime = ({ steps, ...record }, from, to) =>
  (steps * (Math.min(to, record.to) - Math.max(from, record.from))) / (record.to - record.from);

/** Only intervals that hold a record, and all of those, inside the queried range or not. */
function statistics(records, anchor, { day }, zone) {
  const length = day * DAY;
  // getTimezoneOffset takes its date for a time on the wall.
  const anchorOnTheWall =
    anchor + getTimezoneOffset(zone, anchor + getTimezoneOffset(zone, anchor));
  // Days are the calendar's, so one with a change of the clocks is shorter or longer.
  const edge = (index) => {
    const onTheWall = anchorOnTheWall + index * length;
    return onTheWall - getTimezoneOffset(zone, onTheWall);
  };
  const sums = new Map();
  for (const record of records) {
    for (let at = Math.floor((record.from - anchor) / length) - 1; edge(at) < record.to; at++) {
      if (edge(at + 1) <= record.from) continue;
      sums.set(at, (sums.get(at) ?? 0) + shareByTime(record, edge(at), edge(at + 1)));
    }
  }
  return [...sums]
    .sort(([a], [b]) => a - b)
    .map(([at, quantity]) => ({
      startDate: new Date(edge(at)),
      endDate: new Date(edge(at + 1)),
      sumQuantity: { unit: 'count', quantity },
    }));
}

/** HealthKit, behind the calls that @kingstinct/react-native-healthkit makes through Nitro. */
export function healthKitOver(health: FakeHealth) {
  const isHealthDataAvailable = () => health.sensors.kind === 'ios';

  function requireHealth() {
    if (!isHealthDataAvailable()) throw new Error('Health data is unavailable');
  }

  function query(type, { date, metadata }) {
    health.queries++;
    requireHealth();
    if (type !== STEP_COUNT || health.timesAsked === 0) throw new Error('Not determined');
    if (health.isLocked) throw new Error('Protected health data is inaccessible');
    if (health.answer === 'denied') return [];
    return health
      .recordsTouching(date.startDate.getTime(), date.endDate.getTime() - 1)
      .filter((record) => matches(record, metadata));
  }

  return {
    isHealthDataAvailable,
    async getRequestStatusForAuthorization() {
      requireHealth();
      return health.timesAsked > 0 ? UNNECESSARY : SHOULD_REQUEST;
    },
    // It resolves true whatever the walker chose.
    async requestAuthorization({ toRead, toShare = [] }) {
      requireHealth();
      if (toShare.length > 0 || String(toRead) !== STEP_COUNT) throw new Error('Only steps, read');
      health.timesAsked++;
      return true;
    },
    queryQuantitySamples: async (type, { filter, limit, ascending }) =>
      query(type, filter)
        .sort((a, b) => (ascending ? a.from - b.from : b.from - a.from))
        .slice(0, limit > 0 ? limit : undefined)
        .map((record) => ({
          startDate: new Date(record.from),
          endDate: new Date(record.to),
          quantity: record.steps,
          sourceRevision: { source: sourceOf(record.source) },
          device: record.device && { model: record.device },
          metadata: metadataOf(record),
        })),
    async queryStatisticsCollectionForQuantitySeparateBySource(
      type,
      wanted,
      anchor,
      interval,
      { filter },
    ) {
      const records = wanted.includes('cumulativeSum') ? query(type, filter) : [];
      return [...groupBy(records, ({ source }) => source)].flatMap(([id, own]) =>
        statistics(own, anchor.getTime(), interval, health.zone()).map((total) => ({
          ...total,
          source: sourceOf(id),
        })),
      );
    },
  };
}
