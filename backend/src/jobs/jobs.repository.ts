import type { Database } from '../database/pool';

export interface JobRepository {
  /** Returns true to exactly one caller for each `jobName` and `intervalStart`. */
  claimRun(jobName: string, intervalStart: Date): Promise<boolean>;
}

export function createJobRepository(database: Database): JobRepository {
  return {
    async claimRun(jobName, intervalStart) {
      const { rowCount } = await database.query(
        `INSERT INTO job_runs (job_name, interval_start) VALUES ($1, $2)
         ON CONFLICT (job_name) DO UPDATE SET interval_start = $2
         WHERE job_runs.interval_start < $2`,
        [jobName, intervalStart],
      );
      return rowCount === 1;
    },
  };
}
