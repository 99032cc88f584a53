import type { ReactNode } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { AppShell } from './AppShell';
import { deviceEngine } from './deviceEngine';

const engine = deviceEngine();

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
