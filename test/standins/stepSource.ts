import { DAY, MINUTE } from '@/game/time/calendar';
import type { Clock } from '@/services/clock';
import { NotRecordingError, type StepSource } from '@/services/steps/StepSource';
import { androidSteps } from '@/services/steps/androidSteps';
import { countInside } from '@/services/steps/counts';
import { totalsHistory } from '@/services/steps/totalsHistory';

import { countUpTo } from './counter';
import type { PhoneState, PhoneStore } from './phoneState';
import { recordsOf, stepsBetween } from './stepLog';

const [IPHONE_DAYS, RECORDER_DAYS] = [7, 10];

function withMotion(state: PhoneStore) {
  const phone = state.getState();
  if (phone.motion !== 'granted') throw new Error(`Motion is ${phone.motion}`);
  return phone;
}

const iphoneParts = (state: PhoneStore, clock: Clock): Partial<StepSource> => ({
  history: totalsHistory(IPHONE_DAYS, async ({ from, to }) =>
    stepsBetween(withMotion(state).walks, Math.max(from, clock.now() - IPHONE_DAYS * DAY), to),
  ),
  recorder: undefined,
  readCounter: undefined,
  readDevice: undefined,
});

/** The shipped adapter, over a stand-in for its Kotlin module. */
const androidParts = (state: PhoneStore, clock: Clock) =>
  androidSteps({
    status: async () => (state.getState().model === 'android' ? 'ready' : 'missing'),
    start: async () =>
      void state.setState({ recordingSince: withMotion(state).recordingSince ?? clock.now() }),
    stop: async () => void state.setState({ recordingSince: null }),
    async readPoints(from, to) {
      const { model, recordingSince, walks } = withMotion(state);
      if (model !== 'android' || recordingSince === null) throw new NotRecordingError();
      const remembered = {
        from: Math.max(from, recordingSince, clock.now() - RECORDER_DAYS * DAY),
        to: Math.min(to, clock.now()),
      };
      return recordsOf(walks, remembered, MINUTE).map((point) => ({
        start: point.from,
        end: point.to,
        steps: point.steps,
      }));
    },
    async readCounter() {
      const phone = withMotion(state);
      const counter = countUpTo(clock.now(), phone.counter, phone.walks);
      state.setState({ counter });
      const { steps, bootCount, sinceBootMs } = counter;
      return { steps, bootCount, sinceBootMs };
    },
    async readDevice() {
      const { counter, walks } = state.getState();
      const { bootCount, sinceBootMs } = countUpTo(clock.now(), counter, walks);
      return { installId: 'simulated', bootCount, sinceBootMs };
    },
  });

export function createStepStandIn(state: PhoneStore, clock: Clock) {
  const listeners = new Set<(steps: number) => void>();
  const access = async () => state.getState().motion;
  const partsOf = ({ model }: PhoneState) =>
    (model === 'iphone' ? iphoneParts : androidParts)(state, clock);

  const source: StepSource = {
    ...partsOf(state.getState()),
    access,
    requestAccess: access,
    getToday: (from, now) => countInside(source.history, { from, to: now }),
    subscribe(onTotal) {
      let total = 0;
      const listener = (steps: number) => onTotal((total += steps));
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  // The model can be set under an app that is running.
  state.subscribe((phone, before) => {
    if (phone.model !== before.model) Object.assign(source, partsOf(phone));
  });

  return { source, emit: (steps: number) => [...listeners].forEach((listener) => listener(steps)) };
}
