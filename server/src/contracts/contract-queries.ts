import { CONTRACT_STATES, isActive, type Contract, type ContractState, type Page, type RouteValues } from "@unlisted/common";
import { byTime, mapPage, readPage } from "../database/paging";
import { lookUp } from "../database/search";
import type { Reading } from "../http/handlers";
import { found } from "../http/problems";
import { SEATS } from "../negotiations/thread-rows";
import { contractView, type ContractRow } from "./contract-rows";

const PHASES: Record<string, readonly ContractState[]> = {
    active: CONTRACT_STATES.filter(isActive),
    ended: ["settled", "failed"],
    settled: ["settled"],
};

export async function findOwnContract({ sql, caller }: Reading, id: string): Promise<ContractRow> {
    return found(
        await sql.row<ContractRow>("SELECT * FROM contracts WHERE id = $1 AND $2 IN (buyer_id, seller_id)", [id, caller.id]),
    );
}

// Each of these merges a few short index scans, one per state, so neither slows as finished contracts pile up.

export async function listOwnContracts(
    { sql, services, caller }: Reading,
    { phase, ...request }: RouteValues<"GET /contracts">,
): Promise<Page<Contract>> {
    const page = await readPage<ContractRow>(sql, request, {
        select: ({ conditions, sorting }) => `SELECT c.* FROM unnest($2::text[]) wanted, LATERAL (
            (SELECT * FROM contracts WHERE buyer_id = $1 AND state = wanted ${conditions} ${sorting})
            UNION ALL (SELECT * FROM contracts WHERE seller_id = $1 AND state = wanted ${conditions} ${sorting})) c`,
        values: [caller.id, phase ? PHASES[phase] : CONTRACT_STATES],
        order: byTime("created_at", "createdAt"),
    });
    return mapPage(page, row => contractView(services, row, caller.id));
}

/** The contracts whose next step, or whose request to cancel, is the caller's to answer; soonest first. */
export async function listWaitingOn({ sql, services, caller }: Reading): Promise<Contract[]> {
    const inSeat = (seat: string): string =>
        `SELECT contract_id FROM negotiations WHERE ${seat}_id = $1 AND state = 'agreed' AND ${seat}_id = ANY(turn_of)`;
    const rows = await sql.rows<ContractRow>(
        `SELECT * FROM contracts WHERE id = ANY(ARRAY(${SEATS.map(inSeat).join(" UNION ALL ")})) ORDER BY deadline LIMIT 20`,
        [caller.id],
    );
    return rows.map(row => contractView(services, row, caller.id));
}

export async function listQueue(
    { sql, services, caller }: Reading,
    { state, q, ...request }: RouteValues<"GET /admin/contracts">,
): Promise<Page<Contract>> {
    const page = await readPage<ContractRow>(sql, request, {
        select: ({ conditions, sorting }) =>
            `SELECT c.* FROM unnest($1::text[]) wanted, LATERAL (SELECT * FROM contracts WHERE state = wanted ${conditions} ${sorting}) c`,
        values: [state ? [state] : CONTRACT_STATES],
        filters: await lookUp(sql, "contract_search", q),
        order: { keys: { urgency: "bigint", id: "uuid" }, direction: "ASC", of: row => [row.urgency, row.id] },
    });
    return mapPage(page, row => contractView(services, row, caller.id));
}
