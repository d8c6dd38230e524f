import '@/global.css';

import type { ComponentType, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from '@/app/navigation/root-navigator';
import { RecordsGate } from '@/app/recovery/records-gate';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { ToastHost } from '@/components/ui/toast';
import { FarmContext, useFarm } from '@/context/farm-context';
import { FormatProvider } from '@/context/format-context';
import { RemindersProvider } from '@/context/reminders-context';
import { type Services, ServicesContext } from '@/context/services-context';
import { ThemeProvider } from '@/context/theme-context';
import { TodayProvider } from '@/context/today-context';
import { emptyFarm } from '@/lib/farm/empty';
import { FarmStore } from '@/lib/store/farm-store';

function ThemedApp(): ReactElement {
  const theme = useFarm(({ settings }) => settings.theme);
  return (
    <ThemeProvider preference={theme}>
      <ErrorBoundary>
        <TodayProvider>
          <FormatProvider>
            <RecordsGate>
              <RemindersProvider>
                <RootNavigator />
              </RemindersProvider>
            </RecordsGate>
          </FormatProvider>
        </TodayProvider>
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

export function createApp(services: Services): ComponentType {
  const store = new FarmStore(services.storage, services.now, emptyFarm(services.region));
  // Reading starts now, so that it overlaps the first render.
  void store.open();

  return function Pipday(): ReactElement {
    return (
      <ServicesContext value={services}>
        <FarmContext value={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemedApp />
          </SafeAreaProvider>
        </FarmContext>
      </ServicesContext>
    );
  };
}
