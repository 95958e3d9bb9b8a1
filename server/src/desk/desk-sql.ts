import { companyLock } from "../database/locks";
import { LIVE } from "../orders/order-sql";

const OF_CONTRACT = "SELECT order_id, negotiation_id FROM contracts WHERE id =";

/** From the id that a command names, the orders to lock and the threads to load with them. */
const TARGETS = {
    order: "SELECT $1::uuid, NULL::uuid",
    thread: "SELECT order_id, id FROM negotiations WHERE id = $1",
    proposal:
        "SELECT order_id, id FROM negotiations WHERE id = (SELECT negotiation_id FROM messages WHERE id = $1 AND kind = 'proposal')",
    contract: `${OF_CONTRACT} $1`,
    contracts: `${OF_CONTRACT} ANY($1)`,
    deposit: `${OF_CONTRACT} (SELECT contract_id FROM deposits WHERE id = $1)`,
    disbursement: `${OF_CONTRACT} (SELECT contract_id FROM disbursements WHERE id = $1)`,
    company: `SELECT id, NULL::uuid FROM orders WHERE company_id = $1 AND ${LIVE}`,
    // With every running contract's order, or one failing at this moment could revive an order of theirs.
    investor: `SELECT id, NULL::uuid FROM orders WHERE user_id = $1 AND ${LIVE}
        UNION ALL SELECT order_id, id FROM negotiations WHERE (initiator_id = $1 OR owner_id = $1) AND takes_text`,
};
export type Target = keyof typeof TARGETS;

export function lockOrdersSql(target: Target): string {
    return `
        WITH target AS MATERIALIZED (
            SELECT id, array_remove(array_agg(thread_id), NULL) AS thread_ids, (SELECT company_id FROM orders WHERE id = named.id)
            FROM (${TARGETS[target]}) named (id, thread_id) GROUP BY id),
        company AS MATERIALIZED (SELECT ${companyLock("company_id", "shared")} FROM (SELECT DISTINCT company_id FROM target ORDER BY 1) c)
        SELECT o.*, thread_ids FROM (SELECT * FROM target WHERE (SELECT count(*) FROM company) > 0 ORDER BY id) sorted,
            LATERAL (SELECT * FROM orders WHERE id = sorted.id FOR NO KEY UPDATE) o`;
}

/** A statement of its own, because only a new snapshot sees what the orders' last holder committed. */
export const LOAD_DESKS = `
    WITH thread AS MATERIALIZED (
        SELECT n.* FROM (
            SELECT unnest($2::uuid[]) AS id UNION SELECT id FROM negotiations WHERE order_id = ANY($1) AND state = 'open' ORDER BY 1
        ) sorted, LATERAL (SELECT * FROM negotiations WHERE id = sorted.id FOR NO KEY UPDATE) n),
    party AS MATERIALIZED (
        SELECT * FROM unnest($3::uuid[], $4::uuid[]) owner (user_id, company_id)
        UNION SELECT $5::uuid, unnest($4)
        UNION SELECT initiator_id, company_id FROM thread WHERE id = ANY($2) ORDER BY 1, 2)
    SELECT
        (SELECT json_agg(json_build_object(
            'row', thread,
            'last_message', (SELECT m FROM messages m WHERE negotiation_id = thread.id AND seq = thread.last_seq),
            'pending', (SELECT m FROM messages m WHERE id = thread.last_proposal_id AND proposal_status = 'pending'),
            'contract', (SELECT c FROM contracts c WHERE id = thread.contract_id))) FROM thread) AS threads,
        (SELECT json_agg(h) FROM party, LATERAL (
            SELECT * FROM holdings WHERE user_id = party.user_id AND company_id = party.company_id FOR NO KEY UPDATE) h) AS holdings,
        (SELECT json_agg(u) FROM party, LATERAL (
            SELECT id, legal_name, verification, securities_account_sealed FROM users WHERE id = party.user_id LIMIT 1) u) AS people,
        (SELECT json_agg(c) FROM (SELECT id, name, share_class, tick_size, status FROM companies WHERE id = ANY($4)) c) AS companies,
        ARRAY(SELECT user_id FROM blocks WHERE user_id = ANY($3) AND blocked_id = $5) AS blockers,
        ARRAY(SELECT date::text FROM holidays WHERE date >= $6) AS holidays`;
