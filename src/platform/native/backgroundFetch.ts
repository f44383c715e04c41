import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-fetch';
/** Android's lower limit. Both systems treat it as a minimum and may run the task much later. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Call while the bundle loads: a headless launch renders no component, and the task manager
 * unregisters a task that is not defined by then.
 */
export async function registerBackgroundFetch(task: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await task();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });

  // The iOS simulator has no task scheduler.
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  }
}
