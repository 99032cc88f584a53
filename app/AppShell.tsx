import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useReducer, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { CelebrationHost } from '@/components/celebration/CelebrationHost';
import { InLanguage } from '@/components/common/InLanguage';
import { TapShield } from '@/components/common/TapShield';
import { NoticeHost } from '@/components/notices/NoticeHost';
import { EngineContext } from '@/hooks/common/useEngine';
import { useFollowPhoneLanguage } from '@/hooks/common/useLanguage';
import type { Engine } from '@/stores/engine';
import { DARK, LIGHT } from '@/styles/theme';
import { ThemeContext } from '@/styles/themeContext';
import { FONTS } from '@/styles/typography';

interface AppShellProps {
  engine: Engine;
  children: ReactNode;
}

export function AppShell({ engine, children }: AppShellProps) {
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;
  const { page } = theme;
  const [hasFonts, fontError] = useFonts(FONTS);
  const phase = useStore(engine.store, (state) => state.phase);
  const [isLaunched, noteLaunch] = useReducer(() => true, false);
  const isReady = phase !== 'loading' && (hasFonts || fontError !== null);

  useFollowPhoneLanguage(engine);
  // The phone is asked before the first frame, so that a quick answer's cards are part of it. Screens
  // that a layout effect brings are listening to the store by the time that the answer comes.
  useLayoutEffect(() => {
    noteLaunch();
    return engine.launch();
  }, [engine]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <StatusBar style="auto" />
      {/* Home sets no text in the bundled fonts, so it is drawn under the splash while they load. */}
      {isLaunched && (isReady || phase === 'walking') && (
        <EngineContext value={engine}>
          <ThemeContext value={theme}>
            {children}
            <InLanguage>
              <NoticeHost />
              {isReady && <CelebrationHost />}
            </InLanguage>
            <TapShield />
          </ThemeContext>
        </EngineContext>
      )}
    </GestureHandlerRootView>
  );
}
