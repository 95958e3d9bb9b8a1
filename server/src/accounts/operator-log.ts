import type { AuditEntry, Page } from "@unlisted/common";
import type { Command } from "../database/command";
import type { Sql } from "../database/database";
import { newId } from "../database/ids";
import { byTime, readPage, type PageRequest } from "../database/paging";
import { appendOnly } from "../database/tables";

const operatorActions = appendOnly<Omit<AuditEntry, "operator" | "subject"> & { operatorId: string | null }>(
    "operator_actions",
);

export function logOperatorAction(command: Command, action: string, input: Record<string, unknown>): void {
    // A pasted statement holds other people's banking; the rows recorded from it are in the ledger.
    const { text: _statement, ...kept } = input;
    command.insert(operatorActions, { id: newId(), operatorId: command.actorId, action, input: kept, at: command.now });
}

const ID = "(input ->> 'id')::uuid";
// An id is unique across tables, so whichever knows it gives the name.
const ENTRIES = `
    SELECT id, (SELECT email FROM users WHERE id = operator_id) AS operator, action, input, at, concat_ws(' · ', coalesce(
        (SELECT payment_ref FROM contracts WHERE id = ${ID}),
        (SELECT coalesce(legal_name, email) FROM users WHERE id = ${ID}),
        (SELECT payment_ref FROM contracts WHERE id = (
            SELECT contract_id FROM disbursements WHERE id = ${ID} UNION ALL SELECT contract_id FROM deposits WHERE id = ${ID})),
        (SELECT reporter_name FROM reports WHERE id = ${ID} OR negotiation_id = ${ID} LIMIT 1),
        (SELECT name FROM companies WHERE id = coalesce((SELECT company_id FROM orders WHERE id = ${ID}), ${ID}))),
        (SELECT name FROM companies WHERE id = (input ->> 'companyId')::uuid)) AS subject
    FROM operator_actions WHERE true`;

export function listOperatorActions(sql: Sql, request: PageRequest): Promise<Page<AuditEntry>> {
    return readPage<AuditEntry>(sql, request, { select: ENTRIES, order: byTime("at", "at") });
}
