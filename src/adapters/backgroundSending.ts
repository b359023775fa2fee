import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundSending } from '@/services';

const TASK_NAME = 'send-upload-queue';
/** The shortest interval that either system accepts. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope of the entry: the system starts the task without a React tree. */
export function defineBackgroundSendingTask(
  sendQueue: () => Promise<void>,
  onError: (error: unknown) => void,
): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await sendQueue();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      onError(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export function createBackgroundSending(): BackgroundSending {
  // Each library call checks the registration and then changes it, so calls must not overlap.
  let previousChange: Promise<unknown> = Promise.resolve();
  return {
    setEnabled(isEnabled) {
      const change = previousChange.then(() =>
        isEnabled
          ? BackgroundTask.registerTaskAsync(TASK_NAME, {
              minimumInterval: MINIMUM_INTERVAL_MINUTES,
            })
          : BackgroundTask.unregisterTaskAsync(TASK_NAME),
      );
      previousChange = Promise.allSettled([change]);
      return change;
    },
  };
}
