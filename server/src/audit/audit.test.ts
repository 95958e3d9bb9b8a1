import { beforeAll, expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";
import { TABLES } from "../backup/format";
import { audit } from "./audit";
import { INVARIANTS } from "./invariants";

const market = useMarket();
let ids;

beforeAll(async () => {
    const { seller, buyer, company, order, thread, id } = await market.trade("settled", { quantity: 30, lot: 10 });
    const open = await buyer.propose(order, 5);
    const { clientId } = await (await buyer.connect()).say(open.id, "hello");
    ids = {
        holding: `${seller.id}/${company.id}`,
        company: company.id,
        order: order.id,
        agreed: thread.id,
        contract: id,
        clientId,
        open: open.id,
        pending: open.lastProposalId,
        tally: `${seller.id} settled`,
    };
});

const BREAKAGES = [
    ["A holding reserves", "holding", "UPDATE holdings SET reserved = 0"],
    ["A holding equals", "holding", "UPDATE holdings SET quantity = quantity + 1"],
    ["A company's shares", "company", "UPDATE share_entries SET change = 7 WHERE contract_id IS NULL"],
    ["An order's quantity", "order", "UPDATE orders SET quantity = 31"],
    ["A live order's status", "order", "UPDATE companies SET status = 'suspended'"],
    ["An open thread", "open", "UPDATE orders SET status = 'cancelled'"],
    ["A pending proposal", "pending", "UPDATE orders SET min_lot = 6"],
    ["An agreed thread", "agreed", "UPDATE messages SET proposal_price = 1 WHERE proposal_status = 'accepted'"],
    ["Nobody accepts", "contract", "UPDATE contract_events SET actor_id = (SELECT buyer_id FROM contracts)"],
    [
        "A contract's amount",
        "contract",
        "ALTER TABLE contracts DROP CONSTRAINT failed_has_reason; UPDATE contracts SET fail_reason = 'x'",
    ],
    ["A contract keeps the text", "contract", "UPDATE agreements SET wording = wording || ' '"],
    ["Only a settled contract", "contract", "DELETE FROM price_points"],
    ["A contract's deposits", "contract", "UPDATE deposits SET amount = amount + 1"],
    ["A thread's messages", "agreed", "DELETE FROM messages WHERE seq = 3"],
    [
        "A sender's client id",
        "clientId",
        "DROP INDEX one_message_per_client_id; UPDATE messages SET client_id = (SELECT client_id FROM messages WHERE kind = 'text')",
    ],
    ["The running totals", "tally", "UPDATE tallies SET value = 9 WHERE name = 'settled'"],
];

test.each(Object.keys(INVARIANTS))("the audit names the row that breaks: %s", async invariant => {
    const [, row, statements] = BREAKAGES.find(([start]) => invariant.startsWith(start));
    const breaches = await market.services.database.withConnection(async sql => {
        await sql.client.query(`BEGIN; SET LOCAL session_replication_role = replica; ${statements}`);
        return audit(sql).finally(() => sql.rows("ROLLBACK"));
    });
    expect(breaches.find(breach => breach.invariant === invariant).ids).toContain(ids[row]);
});

test("a backup covers every table that holds data", async () => {
    const tables = await market.sql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    expect(tables.map(row => row.tablename).sort()).toEqual(
        [...TABLES, "contract_search", "migrations", "server_processes"].sort(),
    );
});
