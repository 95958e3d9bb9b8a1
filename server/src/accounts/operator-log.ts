import type { AuditEntry, Page } from "@unlisted/common";
import type { Command } from "../database/command";
import type { Sql } from "../database/database";
import { newId } from "../database/ids";
import { byTime, readPage, type PageRequest } from "../database/paging";
import { appendOnly } from "../database/tables";

const operatorActions = appendOnly<Omit<AuditEntry, "operator"> & { operatorId: string | null }>("operator_actions");

export function logOperatorAction(command: Command, action: string, input: Record<string, unknown>): void {
    // A pasted statement holds other people's banking; the rows recorded from it are in the ledger.
    const { text: _statement, ...kept } = input;
    command.insert(operatorActions, { id: newId(), operatorId: command.actorId, action, input: kept, at: command.now });
}

export function listOperatorActions(sql: Sql, request: PageRequest): Promise<Page<AuditEntry>> {
    return readPage<AuditEntry>(sql, request, {
        select: "SELECT a.id, u.email AS operator, a.action, a.input, a.at FROM operator_actions a, users u WHERE u.id = a.operator_id",
        order: byTime("a.at", "at"),
    });
}
