import { isRunningInExpoGo } from 'expo';
import { openURL } from 'expo-linking';
import {
  RecordingMethod,
  SdkAvailabilityStatus,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords as readPage,
  requestPermission,
  type RecordResult,
} from 'react-native-health-connect';

import { HOUR, MINUTE } from '@/game/time/calendar';
import type { TimeRange } from '@/types/time';
import { hasCode } from '@/utils/errorCode';

import type { Health, HealthAccess } from './Health';
import { largestDays } from './largestDays';
import { listsBySource, type HealthRecord } from './records';

/** Health Connect finds a record by its start, and some apps write one for a whole day. */
const LONGEST_DAY = 25 * HOUR;
/** The `code` with which a whole page fails if one record in it has no length or no steps. */
const MALFORMED_RECORD = 'ARGUMENT_VALIDATION_ERROR';
const STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata';

async function access(): Promise<HealthAccess> {
  // Expo Go lacks the library's native side.
  if (isRunningInExpoGo()) return 'unavailable';
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unavailable';
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'needsUpdate';
  await initialize();
  const granted = await getGrantedPermissions();
  return granted.some(({ recordType }) => recordType === 'Steps') ? 'asked' : 'askable';
}

const recordOf = ({
  metadata,
  startTime,
  endTime,
  count,
}: RecordResult<'Steps'>): HealthRecord => ({
  // One app can write for both a phone and a watch.
  source: [metadata?.dataOrigin, metadata?.device?.type, metadata?.device?.model].join('|'),
  from: Date.parse(startTime),
  to: Date.parse(endTime),
  steps: count,
});

const isMeasured = ({ metadata }: RecordResult<'Steps'>) =>
  metadata?.recordingMethod !== RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY;

async function readPages({ from, to }: TimeRange) {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(from).toISOString(),
    endTime: new Date(to).toISOString(),
  } as const;
  const records: HealthRecord[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readPage('Steps', { timeRangeFilter, pageToken });
    records.push(...page.records.filter(isMeasured).map(recordOf));
    pageToken = page.pageToken;
  } while (pageToken);
  return records.filter((record) => from <= record.from && record.from < to);
}

/** Halves the range around a malformed record, so that only its minute is lost. */
async function readStartingIn({ from, to }: TimeRange): Promise<HealthRecord[]> {
  try {
    return await readPages({ from, to });
  } catch (error) {
    if (!hasCode(error, MALFORMED_RECORD)) throw error;
    if (to - from <= MINUTE) return [];
    const middle = Math.round((from + to) / 2);
    const earlier = await readStartingIn({ from, to: middle });
    return earlier.concat(await readStartingIn({ from: middle, to }));
  }
}

async function readRecords(range: TimeRange) {
  await initialize();
  const records = await readStartingIn({ from: range.from - LONGEST_DAY, to: range.to });
  return listsBySource(records, range);
}

export const deviceHealth: Health = {
  kind: 'healthConnect',
  access,

  async requestAccess() {
    if ((await access()) === 'askable') {
      await requestPermission([
        { accessType: 'read', recordType: 'Steps' },
        { accessType: 'read', recordType: 'BackgroundAccessPermission' },
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
    }
    return access();
  },

  async openSettings() {
    if ((await access()) === 'needsUpdate') await openURL(STORE_PAGE);
    else openHealthConnectSettings();
  },

  readRecords,
  // Health Connect's own totals cannot leave out what was typed in.
  readDays: async (range, zone) => largestDays(await readRecords(range), range, zone),
};
