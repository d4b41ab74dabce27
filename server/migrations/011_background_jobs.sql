-- True once FFmpeg has rejected the bytes, so that no streaming copy will follow.
ALTER TABLE stored_objects ADD COLUMN has_processing_failed boolean NOT NULL DEFAULT false;

-- One row for each graphile-worker pool of each running process.
CREATE TABLE worker_heartbeats (
  pool_id text PRIMARY KEY,
  renewed_at timestamptz NOT NULL DEFAULT now()
);
