import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { UnsavedChangesNotice } from './components/app/UnsavedChangesNotice';
import { ToastHost } from './components/common/ToastHost';
import { SyncRunner } from './components/sync/SyncRunner';
import { useAppStart } from './hooks/useAppStart';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/FailureScreen';

/** `services` holds the adapters for everything native; see `createDeviceServices`. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ServicesContext value={services}>
          <AppContent services={services} />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ services }) {
  const { isSettled, store, error, retryStart } = useAppStart(services);

  if (!isSettled) return null;
  if (error) {
    return (
      <FailureScreen
        title="Could not open your data"
        message="Nothing was changed or deleted. If this keeps happening, restart the device or update Flipsign."
        error={error}
        onRetry={retryStart}
      />
    );
  }
  return (
    <Provider store={store}>
      <ErrorBoundary FallbackComponent={RenderFailure}>
        <UnsavedChangesNotice />
        <RootNavigator />
        <SyncRunner />
        <ToastHost />
      </ErrorBoundary>
    </Provider>
  );
}

function RenderFailure({ error, resetErrorBoundary }) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your checks and history are saved."
      error={error}
      onRetry={() => resetErrorBoundary()}
    />
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
