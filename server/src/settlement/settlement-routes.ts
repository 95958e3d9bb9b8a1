import { isBuyersName, seoulDay, type Deposit, type Disbursement, type Holiday, type Page } from "@unlisted/common";
import { findOwnContract } from "../contracts/contract-queries";
import { contractStep, partyStep } from "../contracts/steps";
import { byTime, readPage, type PageRequest } from "../database/paging";
import { containing } from "../database/search";
import type { Handlers, Reading } from "../http/handlers";
import { enforceReceived, recordDeposit } from "./deposits";
import { DISBURSEMENTS, markSent, takeTransfer } from "./disbursements";
import { exportContracts } from "./export-contracts";
import { extendDeadline, failWithReason, markDelivered, markPaid, rejectReport } from "./operator-steps";
import { askToCancel, keepContract, reportSent } from "./party-steps";
import { summariseQueue } from "./queue-summary";
import { reverseDeposit } from "./reverse-deposit";

function listDeposits({ sql }: Reading, { id, ...request }: PageRequest & { id: string }): Promise<Page<Deposit>> {
    const select =
        "SELECT id, contract_id, amount, depositor_name, from_buyer, reverses_id, at FROM deposits WHERE contract_id = $1";
    return readPage<Deposit>(sql, request, { select, values: [id], order: byTime("at", "at") });
}

export const settlementRoutes = {
    "POST /contracts/:id/report-sent": partyStep(reportSent),
    "POST /contracts/:id/cancel": partyStep(askToCancel),
    "DELETE /contracts/:id/cancel": partyStep(keepContract),

    async "GET /contracts/:id/deposits"(reading, request) {
        const { buyerId } = await findOwnContract(reading, request.id);
        return buyerId === reading.caller.id ? listDeposits(reading, request) : { items: [], next: null };
    },

    "POST /admin/contracts/:id/paid": contractStep(markPaid),
    "POST /admin/contracts/:id/delivered": contractStep(markDelivered),
    "POST /admin/contracts/:id/fail": contractStep(failWithReason),
    "POST /admin/contracts/:id/reject-report": contractStep(rejectReport),
    "POST /admin/contracts/:id/extend": contractStep(extendDeadline),
    "POST /admin/deposits/:id/reverse": contractStep(reverseDeposit, "deposit"),
    "GET /admin/contracts/:id/deposits": listDeposits,

    "POST /admin/contracts/:id/deposits": contractStep((command, deal, { amount, depositorName, expectedReceived }) => {
        enforceReceived(deal, expectedReceived);
        recordDeposit(command, deal, {
            amount,
            depositorName,
            fromBuyer: isBuyersName(depositorName, deal.contract),
            bankRow: null,
        });
    }),

    "POST /admin/disbursements/:id/take": takeTransfer,
    "POST /admin/disbursements/:id/sent": markSent,
    "GET /admin/disbursements": ({ sql }, { state, contractId, q, ...request }) =>
        readPage<Disbursement>(sql, request, {
            select: DISBURSEMENTS,
            filters: { "d.contract_id = ?": contractId, ...containing(q) },
            states: { "d.state": state },
            order: byTime("d.created_at", "createdAt", state === "due" ? "ASC" : "DESC"),
        }),

    "GET /admin/queue": summariseQueue,
    "GET /admin/contracts.csv": ({ sql, now }) => ({
        filename: `contracts-${seoulDay(now)}.csv`,
        content: exportContracts(sql),
    }),

    "GET /admin/holidays": ({ sql, now }, request) =>
        readPage<Holiday>(sql, request, {
            select: "SELECT * FROM holidays WHERE date >= $1",
            values: [seoulDay(now)],
            order: { keys: { date: "date" }, direction: "ASC", of: holiday => [holiday.date] },
        }),
    "PUT /admin/holidays/:date": ({ sql }, { date, name }) =>
        sql.one<Holiday>("INSERT INTO holidays VALUES ($1, $2) ON CONFLICT (date) DO UPDATE SET name = $2 RETURNING *", [
            date,
            name,
        ]),
    "DELETE /admin/holidays/:date": async ({ sql }, { date }) =>
        void (await sql.rows("DELETE FROM holidays WHERE date = $1", [date])),
} satisfies Partial<Handlers>;
