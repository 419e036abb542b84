import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { createQueryClient } from '@/hooks/queryClient';
import { AdaptersContext } from '@/hooks/useAdapters';
import { i18n } from '@/i18n/i18n';
import { AuthSwitch } from '@/navigation/AuthSwitch';
import type { Adapters } from '@/platform/adapters';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <I18nextProvider i18n={i18n}>
              <QueryClientProvider client={queryClient}>
                <ThemeProvider>
                  <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
                  <ErrorBoundary>
                    <AuthSwitch />
                  </ErrorBoundary>
                </ThemeProvider>
              </QueryClientProvider>
            </I18nextProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
