import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { loadStepRecorder } from '@/modules/step-recorder';
import type { MotionAccess } from '@/types/ledger';

import type { StepSource } from './StepSource';
import { accessOf } from '../permission';
import { androidSteps } from './androidSteps';
import { countInside, soundCount } from './counts';
import { totalsHistory } from './totalsHistory';

const IOS_HISTORY_DAYS = 7;

async function accessBy(ask: () => Promise<Pedometer.PermissionResponse>): Promise<MotionAccess> {
  return (await Pedometer.isAvailableAsync()) ? accessOf(await ask()) : 'unavailable';
}

function platformSteps(): Partial<StepSource> {
  if (Platform.OS !== 'ios') {
    const module = loadStepRecorder();
    return module ? androidSteps(module) : {};
  }
  const history = totalsHistory(IOS_HISTORY_DAYS, async ({ from, to }) => {
    const { steps } = await Pedometer.getStepCountAsync(new Date(from), new Date(to));
    return soundCount(steps);
  });
  return { history };
}

export function createPedometerSource(): StepSource {
  const platform = platformSteps();
  return {
    ...platform,
    access: () => accessBy(Pedometer.getPermissionsAsync),
    requestAccess: () => accessBy(Pedometer.requestPermissionsAsync),
    getToday: (from, now) => countInside(platform.history, { from, to: now }),

    subscribe(onTotal) {
      // Android's first event reports a step that nobody took.
      let baseline = Platform.OS === 'android' ? undefined : 0;
      const subscription = Pedometer.watchStepCount(({ steps }) => {
        baseline ??= steps;
        onTotal(steps - baseline);
      });
      return () => subscription.remove();
    },
  };
}
