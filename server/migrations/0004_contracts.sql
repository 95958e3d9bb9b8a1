CREATE TABLE contracts (
    id uuid PRIMARY KEY,
    negotiation_id uuid NOT NULL UNIQUE REFERENCES negotiations,
    order_id uuid NOT NULL REFERENCES orders,
    company_id uuid NOT NULL,
    buyer_id uuid NOT NULL REFERENCES users,
    seller_id uuid NOT NULL REFERENCES users CHECK (seller_id <> buyer_id),
    -- As they were when the terms were agreed; later edits never reach a contract.
    company_name text NOT NULL,
    share_class text NOT NULL,
    buyer_name text NOT NULL,
    seller_name text NOT NULL,
    price bigint NOT NULL CHECK (price > 0),
    quantity bigint NOT NULL CHECK (quantity > 0),
    amount bigint NOT NULL,
    state text NOT NULL,
    deadline timestamptz NOT NULL,
    agreement_hash text NOT NULL,
    buyer_confirmed_at timestamptz,
    seller_confirmed_at timestamptz,
    buyer_confirmed_hash text,
    seller_confirmed_hash text,
    payment_ref text NOT NULL CONSTRAINT unique_payment_ref UNIQUE,
    securities_account_sealed text,
    payment_report jsonb,
    shares_report jsonb,
    received bigint NOT NULL,
    held bigint NOT NULL CHECK (held BETWEEN 0 AND amount),
    refund_due bigint NOT NULL CHECK (refund_due >= 0),
    refund_sent bigint NOT NULL,
    payout_due bigint NOT NULL CHECK (payout_due >= 0),
    payout_sent bigint NOT NULL,
    cancel_requested_by text,
    fail_reason text,
    defaulters text[] NOT NULL,
    created_at timestamptz NOT NULL,
    paid_at timestamptz,
    settled_at timestamptz,
    failed_at timestamptz,
    updated_at timestamptz NOT NULL,
    remind_at timestamptz,
    -- When the sweeper next has work here, and the place in the operator's queue.
    sweep_at timestamptz,
    urgency bigint NOT NULL,
    search_text text NOT NULL,
    revision int NOT NULL,
    CONSTRAINT resting_state CHECK (state IN ('awaiting_confirmation', 'awaiting_settlement', 'paid', 'settled', 'failed')),
    CONSTRAINT amount_follows_terms CHECK (amount = price * quantity AND amount <= 10000000000),
    CONSTRAINT failed_has_reason CHECK ((state = 'failed') = (fail_reason IS NOT NULL)),
    CONSTRAINT money_balances CHECK (received = held + refund_due + refund_sent + payout_due + payout_sent)
);
CREATE INDEX contracts_by_buyer ON contracts (buyer_id, state, created_at, id);
CREATE INDEX contracts_by_seller ON contracts (seller_id, state, created_at, id);
CREATE INDEX contracts_queue ON contracts (state, urgency, id);
CREATE INDEX contracts_to_sweep ON contracts (sweep_at) WHERE sweep_at IS NOT NULL;

-- The exact text behind agreement_hash, kept so that a new template never changes an old contract.
CREATE TABLE agreements (
    contract_id uuid PRIMARY KEY REFERENCES contracts,
    wording text NOT NULL
) WITH (toast_tuple_target = 8160);

CREATE TABLE contract_events (
    contract_id uuid NOT NULL REFERENCES contracts,
    revision int NOT NULL,
    id uuid NOT NULL,
    code text NOT NULL,
    state text NOT NULL,
    details jsonb NOT NULL,
    actor_id uuid REFERENCES users,
    at timestamptz NOT NULL,
    PRIMARY KEY (contract_id, revision, id)
);

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    negotiation_id uuid NOT NULL REFERENCES negotiations,
    contract_id uuid REFERENCES contracts,
    company_name text NOT NULL,
    reporter_id uuid NOT NULL REFERENCES users,
    reporter_name text NOT NULL,
    reason text NOT NULL,
    resolution text,
    search_text text NOT NULL,
    created_at timestamptz NOT NULL,
    resolved_at timestamptz
);
CREATE INDEX reports_by_thread ON reports (negotiation_id);
CREATE INDEX reports_newest ON reports (created_at, id);
CREATE INDEX reports_open ON reports (created_at, id) WHERE resolved_at IS NULL;

CREATE TABLE share_entries (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    company_id uuid NOT NULL,
    change bigint NOT NULL CHECK (change <> 0),
    balance bigint NOT NULL CHECK (balance >= 0),
    -- Null for an operator's adjustment.
    contract_id uuid REFERENCES contracts,
    actor_id uuid NOT NULL REFERENCES users,
    reason text NOT NULL,
    at timestamptz NOT NULL,
    FOREIGN KEY (user_id, company_id) REFERENCES holdings,
    UNIQUE (contract_id, user_id)
);

CREATE TABLE price_points (
    id uuid PRIMARY KEY,
    contract_id uuid NOT NULL UNIQUE REFERENCES contracts,
    company_id uuid NOT NULL,
    price bigint NOT NULL,
    quantity bigint NOT NULL,
    at timestamptz NOT NULL
);
CREATE INDEX price_points_newest ON price_points (company_id, at, id) INCLUDE (price, quantity);

CREATE TABLE deposits (
    id uuid PRIMARY KEY,
    contract_id uuid NOT NULL REFERENCES contracts,
    amount bigint NOT NULL CHECK (amount <> 0),
    depositor_name text NOT NULL,
    from_buyer boolean NOT NULL,
    -- The statement row that it came from, if any.
    bank_row jsonb,
    reverses_id uuid UNIQUE REFERENCES deposits DEFERRABLE CHECK ((reverses_id IS NULL) = (amount > 0)),
    operator_id uuid NOT NULL REFERENCES users,
    at timestamptz NOT NULL
);
CREATE INDEX deposits_by_contract ON deposits (contract_id, at, id);
CREATE INDEX deposits_from_statements ON deposits (amount) WHERE bank_row IS NOT NULL;

CREATE TABLE disbursements (
    id uuid PRIMARY KEY,
    contract_id uuid NOT NULL REFERENCES contracts,
    kind text NOT NULL CHECK (kind IN ('payout', 'refund')),
    -- Set when one deposit, or its excess, is what is being returned.
    deposit_id uuid REFERENCES deposits,
    user_id uuid NOT NULL REFERENCES users,
    amount bigint NOT NULL CHECK (amount > 0),
    state text NOT NULL CHECK (state IN ('due', 'sent', 'void')),
    created_at timestamptz NOT NULL,
    closed_at timestamptz CHECK ((closed_at IS NULL) = (state = 'due'))
);
CREATE UNIQUE INDEX one_payout ON disbursements (contract_id) WHERE kind = 'payout';
CREATE INDEX disbursements_by_contract ON disbursements (contract_id);
CREATE INDEX disbursements_newest ON disbursements (created_at, id);
CREATE INDEX disbursements_by_state ON disbursements (state, created_at, id);

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON agreements EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON contract_events EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON share_entries EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON price_points EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON deposits EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER append_only BEFORE UPDATE OF contract_id, kind, user_id, amount OR DELETE OR TRUNCATE ON disbursements
    EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER closes_once BEFORE UPDATE ON disbursements FOR EACH ROW WHEN (OLD.state <> 'due')
    EXECUTE FUNCTION refuse_rewrite();
