import type { ReactNode } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { createPhone } from '@/services/phone';
import { createEngine } from '@/stores/engine';

import { AppShell } from './AppShell';

const engine = createEngine(createPhone());

export interface AppProps {
  children?: ReactNode;
}

/** The app on the real phone. */
export function App({ children }: AppProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppShell engine={engine}>{children}</AppShell>
    </SafeAreaProvider>
  );
}
