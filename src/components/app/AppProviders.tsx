import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext, type AppDependencies } from '@/hooks/appContext';
import { colors } from '@/theme/tokens';

import { DialogHost } from './DialogHost';
import { LaunchGate } from './LaunchGate';

type Props = AppDependencies & { children?: ReactNode };

export function AppProviders({ services, stores, children }: Props): ReactElement {
  const dependencies = useMemo(() => ({ services, stores }), [services, stores]);
  const [queryClient] = useState(() => new QueryClient());

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppContext value={dependencies}>
            <I18nextProvider i18n={stores.i18n}>
              <QueryClientProvider client={queryClient}>
                <StatusBar style="light" />
                <LaunchGate>{children}</LaunchGate>
                <DialogHost />
              </QueryClientProvider>
            </I18nextProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
