import type { JobRepository } from '../../backend/src/jobs/jobs.repository';

/** The in-memory server is a single instance, so every claim succeeds. */
export function createMemoryJobRepository(): JobRepository {
  return { claimRun: async () => true };
}
