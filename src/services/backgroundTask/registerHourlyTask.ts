import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { CrashReporter } from '../crashReporter/CrashReporter';

const TASK_NAME = 'hourly-refresh';
const INTERVAL_MINUTES = 60;

/**
 * Asks the system to run `task` about once an hour; it may run later or not at all. Call this while
 * the entry module loads, because a background launch renders no component.
 */
export function registerHourlyTask(task: () => Promise<void>, crashReporter: CrashReporter): void {
  defineTask(TASK_NAME, async () => {
    try {
      await task();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.recordError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch((error: unknown) =>
    crashReporter.recordError(error),
  );
}
