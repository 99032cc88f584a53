import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { CelebrationHost } from '@/components/celebration/CelebrationHost';
import { MomentNotice } from '@/components/celebration/MomentNotice';
import { EngineContext } from '@/hooks/useEngine';
import { useTheme } from '@/hooks/useTheme';
import type { Engine } from '@/stores/engine';
import { FONTS } from '@/styles/typography';

interface RootLayoutProps {
  engine: Engine;
  children: ReactNode;
}

export function RootLayout({ engine, children }: RootLayoutProps) {
  const { page } = useTheme();
  const [hasFonts, fontError] = useFonts({ ...FONTS, ...Ionicons.font });
  const hasData = useStore(engine.store, ({ phase }) => phase !== 'loading');
  const isReady = hasData && (hasFonts || fontError !== null);

  useEffect(() => engine.launch(), [engine]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <StatusBar style="auto" />
      {isReady && (
        <EngineContext value={engine}>
          {children}
          <MomentNotice />
          <CelebrationHost />
        </EngineContext>
      )}
    </GestureHandlerRootView>
  );
}
