import { lazy, Suspense } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppProps } from '@/app/App';
import { AppShell } from '@/app/AppShell';

import { PhoneFrame } from './PhoneFrame';
import { useRunningApp } from './demoActions';
import { hasPanel } from './demoPhone';

import './demo.css';

const Panel = lazy(async () => ({ default: (await import('./Panel')).Panel }));

/** The app on the simulated phone. Metro puts this in place of app/App for the demo. */
export function App({ children }: AppProps) {
  const { engine } = useRunningApp();
  const app = engine && <AppShell engine={engine}>{children}</AppShell>;
  if (!hasPanel) return <SafeAreaProvider>{app}</SafeAreaProvider>;
  return (
    <div className="desk">
      <PhoneFrame>{app}</PhoneFrame>
      <Suspense>
        <Panel />
      </Suspense>
    </div>
  );
}
