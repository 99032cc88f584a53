import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { RootStack } from '@/navigation/RootStack';

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, null, createElement(RootStack)));
