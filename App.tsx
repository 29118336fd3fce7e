import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RuntimeProvider } from './src/runtime/RuntimeProvider';
import {
  FallbackThemeProvider,
  ThemeProvider,
} from './src/runtime/ThemeProvider';
import { CrashScreen } from './src/screens/Crash/CrashScreen';
import { DeletionDoneScreen } from './src/screens/Deletion/DeletionDoneScreen';
import { type AppServices, ServicesContext } from './src/services/AppServices';
import type { DeletionScope } from './src/stores/AccountStore';

/** After a deletion it drops the runtime, with all data in memory, and then starts a new one. */
function AppContent(): ReactNode {
  const [deletion, setDeletion] = useState<DeletionScope | null>(null);
  return deletion ? (
    <DeletionDoneScreen scope={deletion} onDone={() => setDeletion(null)} />
  ) : (
    <RuntimeProvider onDeleted={setDeletion}>
      <ThemeProvider>
        <RootNavigator />
      </ThemeProvider>
    </RuntimeProvider>
  );
}

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
        <ServicesContext value={services}>
          <FallbackThemeProvider>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => services.crashReporter.recordError(error)}
            >
              <AppContent />
            </ErrorBoundary>
          </FallbackThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
