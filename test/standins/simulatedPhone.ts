import type { Clock } from '@/services/clock';
import type { Phone } from '@/services/phone';
import type { KeyValueStorage } from '@/services/storage';
import type { StepPoint } from '@/types/ledger';

import { createAdStandIn } from './adGate';
import { countUpTo, restarted } from './counter';
import { createHealthStandIn } from './health';
import { createNotifierStandIn } from './notifier';
import { MODELS, type PhoneState, type PhoneStore } from './phoneState';
import { createStepStandIn } from './stepSource';
import { createWidgetStandIn } from './widgets';

interface Host extends Pick<Phone, 'storage' | 'clock' | 'system' | 'files'> {
  playAd?: Phone['ads']['showRewarded'];
}

function failable(storage: KeyValueStorage, state: PhoneStore): KeyValueStorage {
  const unless = <T>(fault: PhoneState['storageFault'], call: () => Promise<T>) =>
    state.getState().storageFault === fault
      ? Promise.reject(new Error(`Storage cannot ${fault}`))
      : call();
  return {
    get: (key) => unless('read', () => storage.get(key)),
    keys: () => unless('read', () => storage.keys()),
    set: (key, value) => unless('write', () => storage.set(key, value)),
    remove: (keys) => unless('write', () => storage.remove(keys)),
  };
}

/** A phone made of stand-ins on top of a host's storage and clock, and the controls that play it. */
export function createSimulatedPhone(host: Host, state: PhoneStore) {
  const presenceListeners = new Set<(inForeground: boolean) => void>();
  const returnToForeground = () => presenceListeners.forEach((listener) => listener(true));

  const clock: Clock = {
    now() {
      // A step takes a millisecond even on a stopped clock, so that "before" and "after" hold.
      const now = host.clock.now();
      const { lastStepAt } = state.getState();
      return lastStepAt > now && lastStepAt - now < 5000 ? lastStepAt : now;
    },
    zone: () => state.getState().zone ?? host.clock.zone(),
  };
  const steps = createStepStandIn(state, clock);

  const phone: Phone = {
    clock,
    files: host.files,
    steps: steps.source,
    health: createHealthStandIn(state, clock),
    // Only a script or the panel wakes this phone's app.
    wakes: { start: async () => {}, stop: async () => {} },
    notifier: createNotifierStandIn(state),
    widgets: createWidgetStandIn(state),
    ads: createAdStandIn(state, host.playAd),
    storage: failable(host.storage, state),
    system: {
      ...host.system,
      onPresence(listener) {
        presenceListeners.add(listener);
        const stop = host.system.onPresence(listener);
        return () => {
          presenceListeners.delete(listener);
          stop();
        };
      },
    },
  };

  /** The walker changes these in the system's settings, and then comes back to the app. */
  const systemSetting =
    <Name extends keyof PhoneState>(name: Name) =>
    (value: PhoneState[Name]) => {
      state.setState({ [name]: value });
      returnToForeground();
    };

  function pointOf(count: number, from?: string, to?: string): StepPoint {
    const start = from === undefined ? clock.now() : Date.parse(from);
    const end = Math.max(start + 1, to === undefined ? clock.now() : Date.parse(to));
    if (!Number.isInteger(count) || count < 0 || Number.isNaN(end)) {
      throw new RangeError('Give a whole number of steps, and two ISO instants or none');
    }
    return { from: start, to: end, steps: count };
  }

  const controls = {
    walk(count: number, from?: string, to?: string) {
      const walk = pointOf(count, from, to);
      const { walks, motion, recordingSince } = state.getState();
      state.setState({ walks: [...walks, walk] });
      // A recorder runs on under a clock that was set back to before its start.
      if (clock.now() < (recordingSince ?? -Infinity))
        state.setState({ recordingSince: walk.from });
      if (from !== undefined) return returnToForeground();
      state.setState({ lastStepAt: walk.to });
      if (motion === 'granted') steps.emit(count);
    },
    addToHealth(source: string, count: number, from: string, to: string) {
      if (!source) throw new RangeError('Give the name of a device or an app');
      const record = { ...pointOf(count, from, to), source };
      state.setState(({ healthRecords }) => ({ healthRecords: [...healthRecords, record] }));
      returnToForeground();
    },
    setModel(model: PhoneState['model']) {
      if (!MODELS.includes(model)) throw new RangeError(`The models are ${MODELS.join(', ')}`);
      systemSetting('model')(model);
    },
    restart: () =>
      void state.setState(({ counter, walks }) => ({
        counter: restarted(countUpTo(clock.now(), counter, walks)),
      })),
    setMotion: systemSetting('motion'),
    setNotifications: systemSetting('notifications'),
    setHealth: systemSetting('health'),
    setAds: systemSetting('ads'),
    reminders: () =>
      state
        .getState()
        .reminders.filter((time) => time > clock.now())
        .map((time) => new Date(time).toISOString()),
    setZone: systemSetting('zone'),
    failStorage: (storageFault: PhoneState['storageFault']) =>
      void state.setState({ storageFault }),
  };

  return { phone, controls, returnToForeground };
}
