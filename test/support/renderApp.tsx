import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from '@/app/AppShell';
import { Screens } from '@/navigation/Screens';

export const renderApp = (engine, metrics) =>
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <AppShell engine={engine}>
        <Screens />
      </AppShell>
    </SafeAreaProvider>,
  );
