import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { deviceEngine } from '@/app/deviceEngine';
import { activateLanguage } from '@/locales/activate';
import { Screens } from '@/navigation/Screens';
import { defineBackgroundSync } from '@/services/backgroundSync';
import { defineWidgetUpdate } from '@/widgets/deviceWidgets';

void preventAutoHideAsync();
activateLanguage();

// Metro loads a module when it is first used, so a wake loads no screen.
function wake() {
  // A runtime can outlive a change of language with no screen mounted to hear of it.
  activateLanguage();
  return deviceEngine().wake();
}

defineBackgroundSync(wake);
defineWidgetUpdate(wake);

registerRootComponent(() => createElement(App, null, createElement(Screens)));
