-- One row for each distinct fault. It holds days and not times, so that a report cannot be matched
-- with whoever else was calling the server at that moment.
CREATE TABLE crash_reports (
  fingerprint text PRIMARY KEY GENERATED ALWAYS AS (md5(report::text)) STORED,
  report jsonb NOT NULL,
  times integer NOT NULL DEFAULT 1,
  first_seen_on date NOT NULL DEFAULT current_date,
  last_seen_on date NOT NULL DEFAULT current_date
);
