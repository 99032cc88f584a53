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
          <Stack.Screen name="Onboarding" component={OnboardingScreen} layout={guardScreen} />
        ) : (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Levels" component={LevelsScreen} />
            <Stack.Screen name="Circuit" component={CircuitScreen} />
            <Stack.Screen name="Challenge" component={ChallengeScreen} />
            <Stack.Screen name="Duels" component={DuelsScreen} />
            <Stack.Screen name="NewDuel" component={NewDuelScreen} />
            <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
            <Stack.Screen name="Duel" component={DuelScreen} />
            <Stack.Screen name="Stats" component={StatsScreen} />
            <Stack.Screen name="Day" component={DayScreen} />
            <Stack.Screen name="Badges" component={BadgesScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="CountingStatus" component={CountingStatusScreen} />
          </>
        )}
        {/* Health Connect can ask for the privacy policy before onboarding too. */}
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
