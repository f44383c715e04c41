import type { AppContext } from '../context';

export interface Job {
  name: string;
  intervalSeconds: number;
  run(context: AppContext): Promise<void>;
}

/** Runs `job` unless an instance has already started it in the current interval. */
async function runJobIfDue(context: AppContext, job: Job): Promise<void> {
  const intervalMs = job.intervalSeconds * 1000;
  const intervalIndex = Math.floor(context.clock.now().getTime() / intervalMs);
  const intervalStart = new Date(intervalIndex * intervalMs);
  const isClaimed = await context.repositories.jobs.claimRun(job.name, intervalStart);
  if (!isClaimed) return;
  await job.run(context);
  context.metrics?.jobRuns.inc({ name: job.name });
}

/** Runs each job now and then once per interval. Returns the function that stops the timers. */
export function scheduleJobs(context: AppContext, jobs: Job[]): () => void {
  const timers = jobs.map(job => {
    let isRunning = false;
    function startJob(): void {
      if (isRunning) return;
      isRunning = true;
      context.tasks.startTask(job.name, () =>
        runJobIfDue(context, job).finally(() => (isRunning = false)),
      );
    }
    startJob();
    return setInterval(startJob, job.intervalSeconds * 1000);
  });
  return () => timers.forEach(clearInterval);
}
