import { deviceClock } from '@/services/clock';
import { deviceFiles } from '@/services/files/deviceFiles';
import { deviceStorage } from '@/services/storage';
import { deviceSystem } from '@/services/system';
import { createPhoneState } from '@/test/standins/phoneState';
import { createSimulatedPhone } from '@/test/standins/simulatedPhone';

import { playSampleAd } from './SampleAd';

const query = new URLSearchParams(location.search);
export const hasPanel = query.get('panel') !== 'off';
export const startsClosed = query.get('app') === 'closed';

export const phoneState = createPhoneState(localStorage);

export const { phone, controls, returnToForeground } = createSimulatedPhone(
  {
    storage: deviceStorage,
    system: deviceSystem,
    files: deviceFiles,
    playAd: hasPanel ? playSampleAd : undefined,
    clock: {
      zone: deviceClock.zone,
      now: () => deviceClock.now() + (hasPanel ? phoneState.getState().clockOffset : 0),
    },
  },
  phoneState,
);

// Navigation rewrites the address, and a reload must not bring the panel back.
if (!hasPanel) {
  for (const method of ['pushState', 'replaceState'] as const) {
    const write = history[method].bind(history);
    history[method] = (state, title, path) => {
      const url = new URL(path ?? '', location.href);
      url.searchParams.set('panel', 'off');
      write(state, title, url);
    };
  }
}
