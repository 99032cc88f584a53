import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { loadStepRecorder } from '@/modules/step-recorder';
import type { MotionAccess } from '@/types/ledger';

import type { StepSource } from './StepSource';
import { accessOf } from '../permission';
import { countBetween } from './countBetween';
import { recorderHistory } from './recorderHistory';
import { totalsHistory } from './totalsHistory';

const IOS_HISTORY_DAYS = 7;

async function accessBy(ask: () => Promise<Pedometer.PermissionResponse>): Promise<MotionAccess> {
  return (await Pedometer.isAvailableAsync()) ? accessOf(await ask()) : 'unavailable';
}

export function createPedometerSource(): StepSource {
  const history =
    Platform.OS === 'ios'
      ? totalsHistory(IOS_HISTORY_DAYS, async ({ from, to }) => {
          const { steps } = await Pedometer.getStepCountAsync(new Date(from), new Date(to));
          return steps;
        })
      : recorderHistory(loadStepRecorder());

  return {
    ...history,
    access: () => accessBy(Pedometer.getPermissionsAsync),
    requestAccess: () => accessBy(Pedometer.requestPermissionsAsync),
    getToday: (from, now) => countBetween(history, from, now),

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
