CREATE TABLE companies (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    folded_name text COLLATE "C" NOT NULL,
    name_initials text NOT NULL,
    sector text NOT NULL,
    folded_sector text NOT NULL,
    founded int NOT NULL,
    employees int NOT NULL,
    share_class text NOT NULL,
    par_value bigint NOT NULL CHECK (par_value >= 0),
    tick_size bigint NOT NULL CHECK (tick_size > 0),
    status text NOT NULL CHECK (status IN ('active', 'suspended')),
    updated_at timestamptz NOT NULL
);
CREATE INDEX companies_by_name ON companies (folded_name, id);
CREATE INDEX companies_by_sector ON companies (folded_sector, folded_name, id);

CREATE TABLE disclosures (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    title text NOT NULL,
    body text NOT NULL,
    published_at timestamptz NOT NULL
);
CREATE INDEX disclosures_newest ON disclosures (company_id, published_at, id);

CREATE TABLE watches (
    user_id uuid NOT NULL REFERENCES users,
    company_id uuid NOT NULL REFERENCES companies,
    added_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, company_id)
);

CREATE TABLE holidays (
    date date PRIMARY KEY,
    name text NOT NULL
);

CREATE TABLE holdings (
    user_id uuid NOT NULL REFERENCES users,
    company_id uuid NOT NULL REFERENCES companies,
    quantity bigint NOT NULL,
    reserved bigint NOT NULL,
    created_at timestamptz NOT NULL,
    revision int NOT NULL,
    PRIMARY KEY (user_id, company_id),
    CONSTRAINT reserved_within_quantity CHECK (reserved BETWEEN 0 AND quantity)
);

CREATE INDEX holdings_newest ON holdings (user_id, created_at, company_id);

CREATE TABLE orders (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    company_id uuid NOT NULL REFERENCES companies,
    initials text NOT NULL,
    side text NOT NULL CHECK (side IN ('buy', 'sell')),
    quantity bigint NOT NULL,
    remaining bigint NOT NULL CHECK (remaining BETWEEN 0 AND quantity),
    price bigint NOT NULL CHECK (price > 0),
    min_lot bigint NOT NULL CHECK (min_lot BETWEEN 1 AND quantity),
    note text,
    expires_at date NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'negotiating', 'filled', 'cancelled', 'expired', 'suspended')),
    suspended_by_operator boolean NOT NULL,
    version int NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    revision int NOT NULL,
    CONSTRAINT filled_when_nothing_remains CHECK ((status = 'filled') = (remaining = 0))
);
CREATE INDEX orders_by_user ON orders (user_id, created_at, id);
CREATE INDEX orders_live_by_user ON orders (user_id, created_at, id) WHERE status IN ('open', 'negotiating', 'suspended');
CREATE INDEX orders_live_by_expiry ON orders (expires_at) WHERE status IN ('open', 'negotiating', 'suspended');

-- One rising number for the whole book: sells (negative) by rising price, then buys by falling price.
CREATE FUNCTION book_rank(side text, price bigint) RETURNS bigint LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN CASE WHEN side = 'sell' THEN price - 100000000000 ELSE 100000000000 - price END;
CREATE INDEX orders_book ON orders (company_id, book_rank(side, price), created_at, id)
    WHERE status IN ('open', 'negotiating', 'suspended');

CREATE TABLE order_events (
    order_id uuid NOT NULL REFERENCES orders,
    revision int NOT NULL,
    id uuid NOT NULL,
    status text NOT NULL,
    modified boolean NOT NULL,
    price bigint NOT NULL,
    remaining bigint NOT NULL,
    at timestamptz NOT NULL,
    PRIMARY KEY (order_id, revision, id)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON order_events EXECUTE FUNCTION refuse_rewrite();
