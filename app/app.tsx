import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/cache';
import { ConfirmHost } from '@/components/confirm';
import { ConnectionBanner } from '@/components/shell/connection-banner';
import { loadFonts } from '@/components/shell/fonts';
import { ScreenBoundary } from '@/components/shell/screen-boundary';
import { ToastHost } from '@/components/toast';
import { type Services, ServicesContext } from '@/device/services';

import { Navigation } from './navigation/navigation';
import { start } from './start';

/** Starts the app on these services, and returns its root component. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  // The app opens whatever fails here: in the system's font, in English or signed out.
  const started = Promise.allSettled([loadFonts(), start(services.apiAddress)]);

  return function App(): ReactNode {
    const [ready, setReady] = useState(false);
    useEffect(() => void started.then(() => setReady(true)), []);
    if (!ready) return null;

    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <ScreenBoundary>
              <ConnectionBanner>
                <Navigation />
              </ConnectionBanner>
              <ToastHost />
              <ConfirmHost />
            </ScreenBoundary>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
