import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { useStartup } from '@/hooks/useStartup';
import { AppShell } from '@/navigators/AppShell';
import { CrashScreen } from '@/screens/CrashScreen';
import { type Services, ServicesContext, useServices } from '@/services/services';
import { ThemeProvider } from '@/theme';

function StoreProvider({ children }: PropsWithChildren): ReactElement | null {
  const store = useStartup(useServices());
  return store && <Provider store={store}>{children}</Provider>;
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <StoreProvider>
                <AppShell />
              </StoreProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
