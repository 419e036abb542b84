import BackgroundFetch from 'react-native-background-fetch';
import { logError } from '@/utils/logError';

/** The shortest interval that either system allows. They may wait much longer. */
const MIN_INTERVAL_MINUTES = 15;

/** Runs `task` periodically in the background, and on Android also after the app is closed or the phone restarts. */
export function registerBackgroundTask(task: () => Promise<void>): void {
  // The system throttles an app whose task does not report that it finished.
  const finishTask = (taskId: string): void => BackgroundFetch.finish(taskId);

  async function runTask(taskId: string): Promise<void> {
    await task().catch(logError);
    finishTask(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: MIN_INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    runTask,
    finishTask,
  ).catch(logError);
}
