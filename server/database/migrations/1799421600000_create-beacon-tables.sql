-- Up Migration

-- A base64url SHA-256 digest.
CREATE DOMAIN digest AS text COLLATE "C";

CREATE TABLE devices (
  device_hash digest PRIMARY KEY,
  push_token text,
  reminder_times text[] NOT NULL
);

CREATE TABLE signals (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  author_hash digest NOT NULL REFERENCES devices ON DELETE CASCADE,
  idempotency_key text,
  day integer NOT NULL,
  nicotine_type text NOT NULL,
  text text NOT NULL,
  support_count integer NOT NULL DEFAULT 0 CHECK (support_count >= 0),
  -- Flags since an operator last reviewed the signal.
  flag_count integer NOT NULL DEFAULT 0,
  -- Flags make a signal hidden; an operator makes it removed.
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'removed')),
  created_at timestamptz NOT NULL,
  UNIQUE (author_hash, idempotency_key)
);

CREATE INDEX signals_visible_index ON signals (id) WHERE status = 'visible';
CREATE INDEX signals_flagged_index ON signals (flag_count DESC, id) WHERE flag_count > 0;

CREATE TABLE supports (
  device_hash digest REFERENCES devices ON DELETE CASCADE,
  signal_id bigint REFERENCES signals ON DELETE CASCADE,
  PRIMARY KEY (device_hash, signal_id)
);

CREATE INDEX supports_signal_index ON supports (signal_id);

-- In the tables below, a hash without a foreign key outlives the device that it came from.

CREATE TABLE blocks (
  device_hash digest REFERENCES devices ON DELETE CASCADE,
  author_hash digest,
  PRIMARY KEY (device_hash, author_hash)
);

CREATE TABLE flags (
  signal_id bigint REFERENCES signals ON DELETE CASCADE,
  flag_hash digest,
  PRIMARY KEY (signal_id, flag_hash)
);

CREATE TABLE bans (
  device_hash digest PRIMARY KEY
);

CREATE TABLE rate_events (
  device_hash digest NOT NULL,
  action text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX rate_events_device_index ON rate_events (device_hash, action, created_at);
