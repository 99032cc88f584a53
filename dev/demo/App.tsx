import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppProps } from '@/app/App';
import { AppShell } from '@/app/AppShell';

import { Panel } from './Panel';
import { PhoneFrame } from './PhoneFrame';
import { useRunningApp } from './demoActions';
import { hasPanel } from './demoPhone';

import './demo.css';

/** The app on the simulated phone. Metro puts this in place of app/App for the demo. */
export function App({ children }: AppProps) {
  const { engine } = useRunningApp();
  const app = engine && <AppShell engine={engine}>{children}</AppShell>;
  if (!hasPanel) return <SafeAreaProvider>{app}</SafeAreaProvider>;
  return (
    <div className="desk">
      <PhoneFrame>{app}</PhoneFrame>
      <Panel />
    </div>
  );
}
