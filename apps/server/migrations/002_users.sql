CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  language text NOT NULL DEFAULT 'si' CHECK (language IN ('si', 'en')),
  role text NOT NULL DEFAULT 'listener' CHECK (role IN ('listener', 'moderator', 'editor')),
  suspended_until timestamptz(3),
  reminder_time time,
  wifi_only boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- The columns are the ones that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
