import { CommonActions, getActionFromState, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { DateKey } from '@/types/time';

export type Routes = {
  Onboarding: undefined;
  Home: undefined;
  Levels: undefined;
  Circuit: undefined;
  Challenge: { id: string };
  Duels: undefined;
  NewDuel: { rematch?: string } | undefined;
  EnterCode: { code?: string } | undefined;
  Duel: { id: string; repeated?: boolean };
  Stats: undefined;
  Day: { date: DateKey };
  Badges: undefined;
  Settings: undefined;
  CountingStatus: undefined;
  About: undefined;
};

declare global {
  // React Navigation reads the routes from this interface, so screens need not import them.

  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

/** A link opens on top of the first screen, so that Back has somewhere to go. */
const linkingFrom = (initialRouteName: keyof Routes): LinkingOptions<Routes> => ({
  prefixes: ['cairnstep://'],
  // React Navigation's own gives up after 150 ms, and a cold start can take longer.
  getInitialURL: () => Linking.getInitialURL(),
  // A widget's link goes back to the first screen. Left alone, it would open a second one on top.
  getActionFromState: (state, config) =>
    state.routes.length === 1
      ? CommonActions.navigate(initialRouteName, undefined, { pop: true })
      : getActionFromState(state, config),
  config: {
    initialRouteName,
    screens: {
      Onboarding: 'welcome',
      Home: '',
      Levels: 'levels',
      Circuit: 'circuit',
      Challenge: 'circuit/:id',
      Duels: 'duels',
      NewDuel: 'duels/new',
      EnterCode: 'duels/enter',
      Duel: 'duels/:id',
      Stats: 'stats',
      Day: 'days/:date',
      Badges: 'badges',
      Settings: 'settings',
      CountingStatus: 'settings/counting',
      About: 'settings/about',
    },
  },
});

export const LINKING = linkingFrom('Home');
export const ONBOARDING_LINKING = linkingFrom('Onboarding');
