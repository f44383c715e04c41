import type { Logger } from './logger';

/** Runs work that no response waits for, and lets shutdown wait for it. */
export interface TaskTracker {
  /** A failure is logged under `taskName` and not rethrown. */
  startTask(taskName: string, task: () => Promise<unknown>): void;
  waitUntilIdle(): Promise<void>;
}

export function createTaskTracker(logger: Logger): TaskTracker {
  const runningTasks = new Set<Promise<unknown>>();
  return {
    startTask(taskName, task) {
      const runningTask = task()
        .catch((error: unknown) => logger.error({ error, taskName }, 'Task failed'))
        .finally(() => runningTasks.delete(runningTask));
      runningTasks.add(runningTask);
    },

    async waitUntilIdle() {
      while (runningTasks.size > 0) await Promise.all(runningTasks);
    },
  };
}
