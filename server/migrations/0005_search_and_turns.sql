-- Search by any part of a text. pg_trgm would need an extension, and cannot index a Korean name of two syllables.
CREATE FUNCTION pieces(whole text, size int) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 1000
    RETURN ARRAY(SELECT substr(whole, place, size) FROM generate_series(1, length(whole) - size + 1) place);

CREATE INDEX users_search ON users USING gin ((pieces(search_text, 2) || pieces(search_text, 3)))
    WITH (gin_pending_list_limit = 128);

-- Kept apart from contracts, where every step would write its index entries again.
CREATE TABLE contract_search AS SELECT id, search_text FROM contracts;
CREATE INDEX contracts_search ON contract_search USING gin ((pieces(search_text, 2) || pieces(search_text, 3)))
    WITH (gin_pending_list_limit = 128);
CREATE FUNCTION copy_contract_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO contract_search VALUES (NEW.id, NEW.search_text);
    RETURN NULL;
END $$;
CREATE TRIGGER searchable AFTER INSERT ON contracts FOR EACH ROW EXECUTE FUNCTION copy_contract_search();

-- A request to cancel is the other party's turn, so these two indexes hold every contract that waits on someone.
UPDATE negotiations n SET turn_of = turn_of || asked
FROM (SELECT negotiation_id, CASE cancel_requested_by WHEN 'buyer' THEN seller_id ELSE buyer_id END AS asked
    FROM contracts WHERE cancel_requested_by IS NOT NULL) request
WHERE n.id = negotiation_id AND asked <> ALL(turn_of);
CREATE INDEX contracts_waiting_on_initiator ON negotiations (initiator_id) WHERE state = 'agreed' AND initiator_id = ANY(turn_of);
CREATE INDEX contracts_waiting_on_owner ON negotiations (owner_id) WHERE state = 'agreed' AND owner_id = ANY(turn_of);
