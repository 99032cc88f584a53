import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { Screens } from '@/navigation/Screens';

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, null, createElement(Screens)));
