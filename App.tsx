import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorFallback } from './src/components/ErrorFallback';
import { showToast, ToastHost } from './src/components/Toast';
import { colors } from './src/config/theme';
import { createQueryClient } from './src/hooks/createQueryClient';
import { useAllowanceSync } from './src/hooks/useAllowanceSync';
import { useConnectionSync } from './src/hooks/useConnectionSync';
import { useJobResumption } from './src/hooks/useJobResumption';
import { useReminderSync } from './src/hooks/useReminders';
import { ServicesContext, useServices } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services/AppServices';
import { addMemoryFiles } from './src/services/mediaStore/addMemoryFiles';
import { loadStore } from './src/store/loadStore';

function BackgroundTasks(): null {
  useConnectionSync();
  useAllowanceSync();
  useJobResumption();
  useReminderSync();
  return null;
}

/** Shows the first screen once the stored data has loaded. */
function StoreGate(): ReactNode {
  const services = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['store'],
    queryFn: () => loadStore(services),
    networkMode: 'always',
    staleTime: 'static',
    structuralSharing: false,
    retry: false,
  });

  useEffect(() => {
    if (data?.quarantinedCount) {
      showToast({
        type: 'info',
        title: 'Some saved data couldn’t be opened',
        message: 'Everything else is safe.',
      });
    }
  }, [data]);

  if (isError) {
    return (
      <ErrorFallback
        title="We couldn’t open your data"
        message="Nothing was deleted. If your phone is full, free up some space first."
        onRetry={refetch}
      />
    );
  }
  return (
    data && (
      <Provider store={data.store}>
        <BackgroundTasks />
        <RootNavigator />
      </Provider>
    )
  );
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ErrorFallback
      title="Something went wrong"
      message="Your scans, looks and closet are safe on this phone."
      onRetry={resetErrorBoundary}
    />
  );
}

export function App({ services }: { services: AppServices }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [runtimeServices] = useState(() => ({
    ...services,
    mediaStore: addMemoryFiles(services.mediaStore),
  }));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={runtimeServices}>
          <QueryClientProvider client={queryClient}>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary FallbackComponent={CrashFallback}>
              <StoreGate />
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
