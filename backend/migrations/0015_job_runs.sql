-- Up Migration

-- The latest interval in which each scheduled job started, shared by all instances.
CREATE TABLE job_runs (
  job_name text PRIMARY KEY,
  interval_start timestamptz NOT NULL
);
