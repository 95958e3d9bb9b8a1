import { checkOrder, enforce, seoulDay, type Order, type RouteValues } from "@unlisted/common";
import { initialsOf } from "../accounts/users";
import type { CompanyRow } from "../companies/companies";
import { newId } from "../database/ids";
import { companyLock } from "../database/locks";
import { availableShares, type HoldingRow } from "../holdings/holdings";
import type { SignedCommand } from "../http/handlers";
import { found } from "../http/problems";
import { addOrder, companySuspended } from "./orders";

export async function placeOrder(command: SignedCommand, terms: RouteValues<"POST /orders">): Promise<Order> {
    const { sql, caller } = command;
    sql.sendAhead(`SELECT ${companyLock("$1", "shared")}`, [terms.companyId]);
    const { holding, ...company } = found(
        await sql.row<Pick<CompanyRow, "name" | "status" | "tickSize"> & { holding: HoldingRow | null }>(
            `SELECT name, status, tick_size, (SELECT to_json(h) FROM (
                SELECT *, c.name AS company_name FROM holdings WHERE user_id = $2 AND company_id = $1 FOR NO KEY UPDATE) h) AS holding
             FROM companies c WHERE id = $1`,
            [terms.companyId, caller.id],
        ),
    );
    command.readClock();
    if (company.status === "suspended") throw companySuspended();
    enforce(
        checkOrder(terms, {
            side: terms.side,
            tickSize: company.tickSize,
            today: seoulDay(command.now),
            available: availableShares(holding),
        }),
    );

    return addOrder(
        command,
        {
            id: newId(),
            userId: caller.id,
            initials: initialsOf(caller),
            companyName: company.name,
            ...terms,
            note: terms.note ?? null,
            remaining: terms.quantity,
            status: "open",
            suspendedByOperator: false,
            version: 1,
            createdAt: command.now,
            updatedAt: command.now,
            revision: 1,
        },
        holding,
    );
}
