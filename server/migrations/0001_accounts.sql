CREATE FUNCTION refuse_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;

CREATE TABLE platform (
    only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
    key_check text NOT NULL,
    is_sample boolean NOT NULL DEFAULT false,
    holidays_seeded_through int NOT NULL DEFAULT 0
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    -- Null once an operator's access is removed; the row stays for the audit log.
    password_hash text,
    role text NOT NULL CHECK (role IN ('investor', 'operator')),
    legal_name text,
    birth_date date,
    bank_name text,
    bank_account_masked text,
    bank_account_sealed text,
    securities_account_sealed text,
    verification text NOT NULL DEFAULT 'pending' CHECK (verification IN ('pending', 'verified', 'rejected')),
    rejection_reason text,
    language text NOT NULL DEFAULT 'en',
    muted_topics text[] NOT NULL DEFAULT '{}',
    search_text text NOT NULL,
    created_at timestamptz NOT NULL,
    revision int NOT NULL DEFAULT 1,
    CHECK (verification <> 'verified' OR bank_account_sealed IS NOT NULL)
);
CREATE INDEX users_newest ON users (created_at, id) WHERE role = 'investor';
CREATE INDEX users_by_verification ON users (verification, created_at, id) WHERE role = 'investor';

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
    digest text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    used_at timestamptz
);
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);

CREATE TABLE throttles (
    key text PRIMARY KEY,
    attempts int NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL,
    key text COLLATE "C" NOT NULL,
    fingerprint text NOT NULL,
    answer_sealed text,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotency_keys_by_expiry ON idempotency_keys (expires_at);

CREATE TABLE operator_actions (
    id uuid PRIMARY KEY,
    operator_id uuid NOT NULL REFERENCES users,
    action text NOT NULL,
    input jsonb NOT NULL,
    at timestamptz NOT NULL
);
CREATE INDEX operator_actions_newest ON operator_actions (at, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON operator_actions EXECUTE FUNCTION refuse_rewrite();

CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users
);
CREATE INDEX push_tokens_by_user ON push_tokens (user_id);

-- No foreign keys: a sign-out that races a trade must not fail the trade.
CREATE TABLE push_outbox (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id uuid NOT NULL,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    attempts int NOT NULL DEFAULT 0,
    ticket text,
    created_at timestamptz NOT NULL,
    due_at timestamptz NOT NULL
);
CREATE INDEX push_outbox_due ON push_outbox (due_at);

-- A row whose advisory lock nobody holds is a process that died, perhaps with events untold.
CREATE TABLE server_processes (id int PRIMARY KEY);

-- Running counts and sums, so that no screen has to add up a growing table.
CREATE TABLE tallies (
    owner text COLLATE "C" NOT NULL,
    name text COLLATE "C" NOT NULL,
    value bigint NOT NULL,
    PRIMARY KEY (owner, name)
) WITH (fillfactor = 70);
