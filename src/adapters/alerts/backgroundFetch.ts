import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const FETCH_CONFIG = {
  /** In minutes: the shortest that either system allows. Both may wait much longer. */
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

function runWhenActive(runAction: () => void): void {
  if (AppState.currentState === 'active') {
    return runAction();
  }
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      subscription.remove();
      runAction();
    }
  });
}

/** Asks the system to call `runTask` periodically, also after the app is closed or the phone restarts. */
export function startBackgroundFetch(runTask: () => Promise<void>): void {
  const finishTask = (taskId: string): void => BackgroundFetch.finish(taskId);
  const handleTask = (taskId: string): Promise<void> =>
    runTask().finally(() => finishTask(taskId));
  const configureFetch = (): void => {
    BackgroundFetch.configure(FETCH_CONFIG, handleTask, finishTask).catch(
      () => {
        // iOS rejects while Background App Refresh is off. Foreground syncs still work.
      },
    );
  };

  if (Platform.OS === 'ios') {
    return configureFetch();
  }
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : handleTask(taskId),
  );
  // Configuring replaces the job, so in a headless launch it would cancel the running task.
  runWhenActive(configureFetch);
}
