import {
  AuthorizationRequestStatus,
  ComparisonPredicateOperator,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantitySeparateBySource,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { isRunningInExpoGo } from 'expo';
import { openURL } from 'expo-linking';

import type { TimeRange } from '@/types/time';

import type { Health, HealthAccess } from './Health';
import { largestDays } from './largestDays';
import { listsBySource, type HealthRecord } from './records';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const READ_STEPS = { toRead: [STEP_COUNT] } as const;
const HEALTH_APP = 'x-apple-health://';
const NOT_TYPED_IN = {
  withMetadataKey: 'HKWasUserEntered',
  operatorType: ComparisonPredicateOperator.notEqualTo,
  value: true,
};

async function access(): Promise<HealthAccess> {
  // Expo Go lacks the library's native side.
  if (isRunningInExpoGo() || !isHealthDataAvailable()) return 'unavailable';
  const status = await getRequestStatusForAuthorization(READ_STEPS);
  return status === AuthorizationRequestStatus.unnecessary ? 'asked' : 'askable';
}

/** The library warns that a query before the request ends the app. */
async function requireAsked() {
  if ((await access()) !== 'asked') throw new Error('Health has not been asked for access');
}

const touching = ({ from, to }: TimeRange) => ({
  startDate: new Date(from),
  endDate: new Date(to),
});

export const deviceHealth: Health = {
  kind: 'appleHealth',
  access,

  async requestAccess() {
    if ((await access()) === 'askable') await requestAuthorization(READ_STEPS);
    return access();
  },

  async openSettings() {
    await openURL(HEALTH_APP);
  },

  // Samples, since statistics would spread a record of a whole day evenly over its hours.
  async readRecords(range) {
    await requireAsked();
    const samples = await queryQuantitySamples(STEP_COUNT, {
      unit: 'count',
      limit: 0,
      filter: { date: touching(range) },
    });
    const records = samples
      .filter(({ metadata }) => !metadata.HKWasUserEntered)
      .map(({ sourceRevision, device, startDate, endDate, quantity }) => ({
        // Apple's devices can share a name, but not an identifier. An app can write for several.
        source: [sourceRevision.source.bundleIdentifier, device?.name, device?.model].join('|'),
        from: startDate.getTime(),
        to: endDate.getTime(),
        steps: quantity,
      }));
    return listsBySource(records, range);
  },

  // Statistics, since ten years hold a million samples.
  async readDays(range, zone) {
    await requireAsked();
    const totals = await queryStatisticsCollectionForQuantitySeparateBySource(
      STEP_COUNT,
      ['cumulativeSum'],
      new Date(range.to),
      { day: 1 },
      { unit: 'count', filter: { date: touching(range), metadata: NOT_TYPED_IN } },
    );
    const records = totals.flatMap<HealthRecord>(({ source, startDate, endDate, sumQuantity }) =>
      startDate && endDate && sumQuantity
        ? {
            source: source.bundleIdentifier,
            from: startDate.getTime(),
            to: endDate.getTime(),
            steps: sumQuantity.quantity,
          }
        : [],
    );
    return largestDays(listsBySource(records, range), range, zone);
  },
};
