import type { FakeHealth } from './FakeHealth';
import { rejection } from './FakeSensors';

const SDK_STATUS = { unavailable: 1, needsUpdate: 2, available: 3 };
const [AUTOMATICALLY_RECORDED, MANUAL_ENTRY] = [2, 3];

/** Java leaves out a fraction of zero. */
const javaInstant = (instant) => new Date(instant).toISOString().replace('.000Z', 'Z');

function recordOf({ source, device, from, to, steps, isTypedIn }) {
  // The store can hold what the client's own StepsRecord then refuses to be made from.
  if (from >= to || !(steps >= 1 && steps <= 1_000_000))
    throw rejection('ARGUMENT_VALIDATION_ERROR');
  return {
    startTime: javaInstant(from),
    endTime: javaInstant(to),
    count: steps,
    metadata: {
      dataOrigin: `com.example.${source}`,
      device: device ? { type: 0, manufacturer: null, model: device } : null,
      recordingMethod: isTypedIn ? MANUAL_ENTRY : AUTOMATICALLY_RECORDED,
    },
  };
}

/** Health Connect, behind the native module of react-native-health-connect. */
export function healthConnectOver(health: FakeHealth) {
  const { connect, sensors } = health;
  const status = sensors.kind.startsWith('android') ? connect.status : 'unavailable';
  const isGranted = () => health.timesAsked > 0 && health.answer === 'granted';

  function requireClient() {
    if (!connect.isInitialized) throw rejection('CLIENT_NOT_INITIALIZED');
  }

  // The library never reports the permission for history.
  async function getGrantedPermissions() {
    requireClient();
    const granted = connect.allowsBackground ? ['Steps', 'BackgroundAccessPermission'] : ['Steps'];
    return isGranted() ? granted.map((recordType) => ({ accessType: 'read', recordType })) : [];
  }

  return {
    getSdkStatus: async () => SDK_STATUS[status],
    async initialize() {
      if (status === 'unavailable') throw rejection('SDK_VERSION_ERROR');
      if (status === 'needsUpdate') throw rejection('SERVICE_UNAVAILABLE');
      return (connect.isInitialized = true);
    },
    getGrantedPermissions,
    async requestPermission(permissions) {
      requireClient();
      connect.requested = permissions;
      health.timesAsked++;
      return getGrantedPermissions();
    },
    openHealthConnectSettings: () => void connect.settingsOpened++,
    async readRecords(type, { timeRangeFilter, pageSize = 1000, pageToken }) {
      requireClient();
      health.queries++;
      const [from, to] = [timeRangeFilter.startTime, timeRangeFilter.endTime].map(Date.parse);
      if (!(from < to)) throw rejection('ARGUMENT_VALIDATION_ERROR');
      const mayRead = isGranted() && (sensors.inForeground || connect.allowsBackground);
      if (type !== 'Steps' || !mayRead) throw rejection('PERMISSION_ERROR');
      if (health.isLocked || health.queries > connect.quota) throw rejection('SERVICE_UNAVAILABLE');

      const found = health
        .recordsTouching(from, to)
        .filter((record) => from <= record.from && record.from < to)
        .sort((a, b) => a.from - b.from);
      const first = Number(pageToken ?? 0);
      const next = first + pageSize;
      return {
        records: found.slice(first, next).map(recordOf),
        pageToken: next < found.length ? String(next) : null,
      };
    },
  };
}
