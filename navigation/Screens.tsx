import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '@/app/AboutScreen';
import { BadgesScreen } from '@/app/BadgesScreen';
import { ChallengeScreen } from '@/app/ChallengeScreen';
import { CircuitScreen } from '@/app/CircuitScreen';
import { CountingStatusScreen } from '@/app/CountingStatusScreen';
import { DayScreen } from '@/app/DayScreen';
import { DuelScreen } from '@/app/DuelScreen';
import { DuelsScreen } from '@/app/DuelsScreen';
import { EnterCodeScreen } from '@/app/EnterCodeScreen';
import { HomeScreen } from '@/app/HomeScreen';
import { LevelsScreen } from '@/app/LevelsScreen';
import { NewDuelScreen } from '@/app/NewDuelScreen';
import { OnboardingScreen } from '@/app/OnboardingScreen';
import { SettingsScreen } from '@/app/SettingsScreen';
import { StatsScreen } from '@/app/StatsScreen';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { InLanguage } from '@/components/common/InLanguage';
import { ScreenFailure } from '@/components/common/ScreenFailure';
import { useAppState } from '@/hooks/common/useEngine';
import { shieldLastTap } from '@/hooks/common/useTapShield';
import { useTheme } from '@/hooks/common/useTheme';

import { LINKING, ONBOARDING_LINKING, type Routes } from './routes';
import { useLinkAfterOnboarding } from './useLinkAfterOnboarding';

const Stack = createNativeStackNavigator<Routes>();

const guardScreen = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary fallback={(retry) => <ScreenFailure onRetry={retry} />}>{children}</ErrorBoundary>
);

// The stack itself stays mounted, so a change of language leaves the walker where they are.
const guardInLanguage = (screen: { children: ReactElement }) => (
  <InLanguage>{guardScreen(screen)}</InLanguage>
);

/** With `getComponent`, a screen's modules are not loaded until it is opened. */
export function Screens() {
  const isOnboarding = useAppState(({ phase }) => phase === 'onboarding');
  const navigation = useLinkAfterOnboarding(isOnboarding);
  const { scheme, page } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigation}
      linking={isOnboarding ? ONBOARDING_LINKING : LINKING}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guardInLanguage}
        screenListeners={{ focus: shieldLastTap }}
      >
        {isOnboarding ? (
          <Stack.Screen
            name="Onboarding"
            getComponent={() => OnboardingScreen}
            layout={guardScreen}
          />
        ) : (
          <>
            <Stack.Screen name="Home" getComponent={() => HomeScreen} />
            <Stack.Screen name="Levels" getComponent={() => LevelsScreen} />
            <Stack.Screen name="Circuit" getComponent={() => CircuitScreen} />
            <Stack.Screen name="Challenge" getComponent={() => ChallengeScreen} />
            <Stack.Screen name="Duels" getComponent={() => DuelsScreen} />
            <Stack.Screen name="NewDuel" getComponent={() => NewDuelScreen} />
            <Stack.Screen name="EnterCode" getComponent={() => EnterCodeScreen} />
            <Stack.Screen name="Duel" getComponent={() => DuelScreen} />
            <Stack.Screen name="Stats" getComponent={() => StatsScreen} />
            <Stack.Screen name="Day" getComponent={() => DayScreen} />
            <Stack.Screen name="Badges" getComponent={() => BadgesScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="CountingStatus" getComponent={() => CountingStatusScreen} />
          </>
        )}
        {/* Health Connect can ask for the privacy policy before onboarding too. */}
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
