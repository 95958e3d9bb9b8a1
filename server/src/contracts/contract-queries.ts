import {
    CONTRACT_STATES,
    foldText,
    isActive,
    type Contract,
    type ContractState,
    type Page,
    type RouteValues,
} from "@unlisted/common";
import { byTime, mapPage, readPage } from "../database/paging";
import type { Reading } from "../http/handlers";
import { found } from "../http/problems";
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
    const rows = await sql.rows<ContractRow>(
        `SELECT * FROM contracts c WHERE (buyer_id = $1 OR seller_id = $1) AND state IN ('awaiting_confirmation', 'awaiting_settlement', 'paid') AND (
            cancel_requested_by = CASE WHEN buyer_id = $1 THEN 'seller' ELSE 'buyer' END
            OR (SELECT $1 = ANY(turn_of) FROM negotiations WHERE id = c.negotiation_id)) ORDER BY deadline LIMIT 20`,
        [caller.id],
    );
    return rows.map(row => contractView(services, row, caller.id));
}

export async function listQueue(
    { sql, services, caller }: Reading,
    { state, q = "", ...request }: RouteValues<"GET /admin/contracts">,
): Promise<Page<Contract>> {
    const page = await readPage<ContractRow>(sql, request, {
        select: ({ conditions, sorting }) =>
            `SELECT c.* FROM unnest($1::text[]) wanted, LATERAL (SELECT * FROM contracts WHERE state = wanted ${conditions} ${sorting}) c`,
        values: [state ? [state] : CONTRACT_STATES],
        filters: { "strpos(search_text, ?) > 0": foldText(q) },
        order: { keys: { urgency: "bigint", id: "uuid" }, direction: "ASC", of: row => [row.urgency, row.id] },
    });
    return mapPage(page, row => contractView(services, row, caller.id));
}
