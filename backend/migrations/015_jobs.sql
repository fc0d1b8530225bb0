CREATE TABLE job_runs (
  name text PRIMARY KEY,
  started_at timestamptz NOT NULL,
  -- Renewed while a server runs the job, so that the claim of one that was killed runs out. By the database's clock.
  claimed_until timestamptz NOT NULL
);
