CREATE TABLE negotiations (
    id uuid PRIMARY KEY,
    order_id uuid NOT NULL REFERENCES orders,
    -- The order's key already guards this, and a second one would make every trade share-lock its company.
    company_id uuid NOT NULL,
    initiator_id uuid NOT NULL REFERENCES users,
    owner_id uuid NOT NULL REFERENCES users CHECK (owner_id <> initiator_id),
    initiator_initials text NOT NULL,
    state text NOT NULL CHECK (state IN ('open', 'agreed', 'declined', 'withdrawn', 'closed')),
    close_reason text,
    -- These four follow the proposals and the contract, so that text and the Talk list need only this row.
    takes_text boolean NOT NULL,
    turn_of uuid[] NOT NULL,
    contract_id uuid,
    contract_state text,
    last_proposal_id uuid,
    last_seq int NOT NULL,
    last_message_at timestamptz NOT NULL,
    initiator_read_seq int NOT NULL,
    owner_read_seq int NOT NULL,
    initiator_unread int NOT NULL,
    owner_unread int NOT NULL,
    created_at timestamptz NOT NULL,
    revision int NOT NULL,
    -- Indexed in place of the exact time and counts. They rarely change, so most messages rewrite no index of this table.
    last_message_hour timestamptz NOT NULL,
    may_have_unread boolean NOT NULL
) WITH (fillfactor = 70);

CREATE FUNCTION coarsen_negotiation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.last_message_hour := date_bin('1 hour', NEW.last_message_at, 'epoch');
    NEW.may_have_unread := NEW.may_have_unread IS TRUE OR NEW.initiator_unread + NEW.owner_unread > 0;
    RETURN NEW;
END $$;
CREATE TRIGGER coarsen BEFORE INSERT OR UPDATE ON negotiations FOR EACH ROW EXECUTE FUNCTION coarsen_negotiation();
CREATE UNIQUE INDEX one_open_thread ON negotiations (order_id, initiator_id) WHERE state = 'open';
CREATE INDEX negotiations_by_order ON negotiations (order_id);
CREATE INDEX negotiations_by_initiator ON negotiations (initiator_id, takes_text, last_message_hour);
CREATE INDEX negotiations_by_owner ON negotiations (owner_id, takes_text, last_message_hour);
CREATE INDEX negotiations_unread_by_initiator ON negotiations (initiator_id) WHERE may_have_unread;
CREATE INDEX negotiations_unread_by_owner ON negotiations (owner_id) WHERE may_have_unread;

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    negotiation_id uuid NOT NULL REFERENCES negotiations,
    seq int NOT NULL,
    sender_id uuid,
    client_id uuid,
    kind text NOT NULL CHECK (kind IN ('text', 'proposal', 'system')),
    text text,
    proposal_price bigint,
    proposal_qty bigint,
    proposal_status text CHECK (proposal_status IN ('pending', 'accepted', 'countered', 'declined')),
    code text,
    params jsonb,
    sent_at timestamptz NOT NULL,
    UNIQUE (negotiation_id, seq)
);
CREATE UNIQUE INDEX one_message_per_client_id ON messages (sender_id, client_id) WHERE client_id IS NOT NULL;
CREATE UNIQUE INDEX one_pending_proposal ON messages (negotiation_id) WHERE proposal_status = 'pending';
CREATE INDEX messages_proposals ON messages (negotiation_id, seq) WHERE kind = 'proposal';

CREATE TABLE blocks (
    user_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (user_id, blocked_id)
);
