const LIVE = "status IN ('open', 'negotiating', 'suspended')";
const ACTIVE = "state NOT IN ('settled', 'failed')";
const SHARD = "'platform:' || right(id::text, 1)";
const MONTH = "to_char(settled_at + interval '9 hours', 'YYYY-MM')";

export const COUNTED_ROWS = `
    SELECT user_id::text AS owner, 'orders:' || status AS name, 1 AS value FROM orders
    UNION ALL SELECT ${SHARD}, 'problems', 1 FROM reports WHERE resolved_at IS NULL
    UNION ALL SELECT ${SHARD}, 'disbursements', 1 FROM (SELECT contract_id AS id FROM disbursements WHERE state = 'due') d
    UNION ALL SELECT ${SHARD}, t.* FROM contracts, LATERAL (VALUES
        ('received', received), ('held', held), ('due', refund_due + payout_due), ('sent', refund_sent + payout_sent),
        ('payment', (state = 'awaiting_settlement')::int), ('delivery', (state = 'paid')::int)) t
    UNION ALL SELECT party::text, t.* FROM contracts, LATERAL (VALUES (buyer_id, ':bought'), (seller_id, ':sold')) p (party, verb),
        LATERAL (VALUES ('settled', 1), (${MONTH} || ':trades', 1), (${MONTH} || verb, amount)) t WHERE state = 'settled'
    UNION ALL SELECT (CASE party WHEN 'buyer' THEN buyer_id ELSE seller_id END)::text, 'defaulted', 1 FROM contracts, unnest(defaulters) party`;

/** What must always hold, each with a query for the `id` of every row that breaks it. Written apart from the commands on purpose. */
export const INVARIANTS: Record<string, string> = {
    "A holding reserves its live sell orders and active sales, and no more than it has": `
        SELECT user_id || '/' || company_id AS id FROM holdings FULL JOIN (
            SELECT user_id, company_id, sum(remaining) AS needed FROM (
                SELECT user_id, company_id, remaining FROM orders WHERE side = 'sell' AND ${LIVE}
                UNION ALL SELECT seller_id, company_id, quantity FROM contracts WHERE ${ACTIVE}) r GROUP BY 1, 2) n USING (user_id, company_id)
        WHERE coalesce(reserved, 0) <> coalesce(needed, 0) OR reserved NOT BETWEEN 0 AND quantity`,

    "A holding equals the sum of its ledger": `
        SELECT user_id || '/' || company_id AS id FROM holdings
        FULL JOIN (SELECT user_id, company_id, sum(change) FROM share_entries GROUP BY 1, 2) e USING (user_id, company_id)
        WHERE coalesce(quantity, 0) <> coalesce(sum, 0)`,

    "A company's shares equal the operators' adjustments": `
        SELECT company_id AS id FROM (
            SELECT company_id, quantity FROM holdings UNION ALL SELECT company_id, -change FROM share_entries WHERE contract_id IS NULL) s
        GROUP BY 1 HAVING sum(quantity) <> 0`,

    "An order's quantity is what remains plus what is under contract": `
        SELECT id FROM orders LEFT JOIN (SELECT order_id AS id, sum(quantity) FROM contracts WHERE state <> 'failed' GROUP BY 1) c USING (id)
        WHERE quantity <> remaining + coalesce(sum, 0) OR (status = 'filled') <> (remaining = 0)`,

    "A live order's status follows its company and its threads": `
        SELECT o.id FROM orders o JOIN companies c ON c.id = company_id WHERE o.${LIVE} AND o.status <> CASE
            WHEN c.status = 'suspended' OR suspended_by_operator THEN 'suspended'
            WHEN EXISTS (SELECT FROM negotiations WHERE order_id = o.id AND state = 'open') THEN 'negotiating' ELSE 'open' END`,

    "An open thread is the only one of its pair on a live order": `
        SELECT id FROM (
            SELECT n.id, status, count(*) OVER (PARTITION BY order_id, initiator_id)
            FROM negotiations n JOIN orders o ON o.id = order_id WHERE state = 'open') t WHERE count > 1 OR NOT ${LIVE}`,

    "A pending proposal is the latest of an open thread, and within its order's bounds": `
        SELECT m.id FROM messages m JOIN negotiations n ON n.id = negotiation_id JOIN orders o ON o.id = order_id
        WHERE proposal_status = 'pending' AND (
            state <> 'open' OR m.id IS DISTINCT FROM last_proposal_id OR proposal_qty NOT BETWEEN least(min_lot, remaining) AND remaining)`,

    "An agreed thread has one accepted proposal and one contract on its terms": `
        SELECT n.id FROM negotiations n LEFT JOIN contracts c ON c.negotiation_id = n.id LEFT JOIN (
            SELECT negotiation_id, count(*), min(proposal_price) AS price, min(proposal_qty) AS quantity
            FROM messages WHERE proposal_status = 'accepted' GROUP BY 1) a ON a.negotiation_id = n.id
        WHERE CASE WHEN n.state = 'agreed'
            THEN c.id IS NULL OR (a.count, a.price, a.quantity, n.contract_id, n.contract_state) IS DISTINCT FROM (1, c.price, c.quantity, c.id, c.state)
            ELSE c.id IS NOT NULL OR a.count IS NOT NULL END`,

    "Nobody accepts their own proposal": `
        SELECT c.id FROM contracts c JOIN negotiations n ON n.id = c.negotiation_id JOIN messages m ON m.id = n.last_proposal_id
        JOIN contract_events e ON e.contract_id = c.id AND e.code = 'contract_created' WHERE e.actor_id = m.sender_id`,

    "A contract's amount, state and failure reason agree": `
        SELECT id FROM contracts
        WHERE amount <> price::numeric * quantity OR amount > 10000000000 OR state = 'delivered' OR (state = 'failed') <> (fail_reason IS NOT NULL)`,

    "A contract keeps the text that its parties confirmed": `
        SELECT id FROM contracts LEFT JOIN agreements ON contract_id = id
        WHERE agreement_hash IS DISTINCT FROM encode(sha256(convert_to(wording, 'UTF8')), 'hex')
            OR agreement_hash <> buyer_confirmed_hash OR agreement_hash <> seller_confirmed_hash`,

    "Only a settled contract has a price point, a balanced pair of share entries and a payout": `
        SELECT c.id FROM contracts c LEFT JOIN price_points p ON p.contract_id = c.id
        LEFT JOIN (SELECT contract_id, count(*), sum(amount) FROM disbursements WHERE kind = 'payout' GROUP BY 1) d ON d.contract_id = c.id
        LEFT JOIN (
            SELECT contract_id, count(*), count(*) FILTER (WHERE (user_id, change) IN ((buyer_id, quantity), (seller_id, -quantity))) AS fitting
            FROM share_entries JOIN contracts ON contracts.id = contract_id GROUP BY 1) e ON e.contract_id = c.id
        WHERE CASE WHEN c.state = 'settled'
            THEN (p.price, p.quantity, d.count, d.sum, e.count, e.fitting) IS DISTINCT FROM (c.price, c.quantity, 1, c.amount, 2, 2)
            ELSE num_nonnulls(p.id, d.count, e.count) > 0 END`,

    "A contract's deposits equal what is held, paid out and refunded": `
        SELECT id FROM contracts c LEFT JOIN (SELECT contract_id AS id, sum(amount) AS came FROM deposits GROUP BY 1) i USING (id)
        LEFT JOIN (
            SELECT contract_id AS id, sum(amount) FILTER (WHERE state = 'due') AS due, sum(amount) FILTER (WHERE state = 'sent') AS sent
            FROM disbursements GROUP BY 1) o USING (id)
        WHERE (coalesce(came, 0), coalesce(due, 0), coalesce(sent, 0)) <> (received, refund_due + payout_due, refund_sent + payout_sent)
            OR received <> held + coalesce(due, 0) + coalesce(sent, 0)
            OR NOT CASE state WHEN 'paid' THEN held = amount WHEN 'awaiting_settlement' THEN held < amount ELSE held = 0 END`,

    "A thread's messages run from 1 without a gap, and its unread counts are true": `
        SELECT n.id FROM negotiations n, LATERAL (
            SELECT count(*), min(seq), max(seq),
                count(*) FILTER (WHERE sender_id = owner_id AND seq > initiator_read_seq) AS for_initiator,
                count(*) FILTER (WHERE sender_id = initiator_id AND seq > owner_read_seq) AS for_owner
            FROM messages WHERE negotiation_id = n.id) m
        WHERE (count, min, max, for_initiator, for_owner) IS DISTINCT FROM (last_seq, 1, last_seq, initiator_unread, owner_unread)`,

    "A sender's client id names one message": `
        SELECT client_id AS id FROM messages WHERE client_id IS NOT NULL GROUP BY sender_id, client_id HAVING count(*) > 1`,

    "The running totals equal the rows that they count": `
        SELECT owner || ' ' || name AS id FROM (
            SELECT owner, name, -value AS value FROM tallies
            UNION ALL ${COUNTED_ROWS}
        ) t GROUP BY owner, name HAVING sum(value) <> 0`,
};
