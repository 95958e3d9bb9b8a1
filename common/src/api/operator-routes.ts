import { z } from "zod";
import { fields } from "../fields";
import { MAX_STATEMENT_ROWS } from "../limits";
import { CONTRACT_STATES, VERIFICATIONS } from "../states";
import { Company, Contract, Deposit, Disclosure, Holding, Message, Order, Report, User } from "./entities";
import {
    AuditEntry,
    BankAccount,
    ContractEvent,
    Disbursement,
    Holiday,
    QueueSummary,
    StatementPreview,
} from "./operator-entities";
import { id, pageOf, pageQuery, reasonBody, search, text, typed, whole, type RouteSpec } from "./values";

const access = "operator";
const name = text(fields.name);
const count = whole({ least: 0, most: Number.MAX_SAFE_INTEGER });
const column = whole({ least: 0, most: 1000 }).optional();
const statement = z.object({ text: z.string(), amountColumn: column });
const searchQuery = pageQuery.extend({ q: search });
// What the operator's screen showed, so that two operators cannot record the same money twice.
const expectedReceived = count.optional();
const newCompany = z.object({
    name,
    sector: name,
    founded: whole(fields.year),
    employees: whole(fields.employees),
    shareClass: name,
    parValue: whole(fields.parValue),
    tickSize: whole(fields.price),
});

export const operatorRoutes = {
    "POST /admin/companies": { summary: "Register a company", access, body: newCompany, answer: Company },
    "PATCH /admin/companies/:id": { summary: "Edit a company", access, body: newCompany.partial(), answer: Company },
    "POST /admin/companies/:id/disclosures": {
        summary: "Publish a disclosure",
        access,
        body: z.object({ title: text(fields.title), body: text(fields.disclosure) }),
        answer: Disclosure,
    },
    "POST /admin/companies/:id/suspend": { summary: "Suspend a company and its orders", access, answer: Company },
    "POST /admin/companies/:id/resume": { summary: "Resume a company", access, answer: Company },
    "GET /admin/companies/:id/orders": {
        summary: "A company's live orders, as in its book",
        access,
        query: pageQuery,
        answer: pageOf(Order),
    },
    "POST /admin/orders/:id/suspend": { summary: "Suspend one order", access, answer: Order },
    "POST /admin/orders/:id/resume": { summary: "Lift an order's own suspension", access, answer: Order },

    "GET /admin/investors": {
        summary: "Search investors",
        access,
        query: searchQuery.extend({ verification: z.enum(VERIFICATIONS).optional() }),
        answer: pageOf(User),
    },
    "GET /admin/investors/:id": { summary: "One investor", access, answer: User },
    "POST /admin/investors/:id/verify": {
        summary: "Verify the submitted details",
        access,
        body: z.object({ expectedRevision: count.optional() }),
        answer: User,
    },
    "POST /admin/investors/:id/reject": {
        summary: "Reject an investor and wind down their trading",
        access,
        body: reasonBody,
        answer: User,
    },
    "GET /admin/investors/:id/holdings": {
        summary: "An investor's shares",
        access,
        query: pageQuery.extend({ companyId: id.optional() }),
        answer: pageOf(Holding),
    },
    "PUT /admin/investors/:id/holdings/:companyId": {
        summary: "Record a holding",
        access,
        body: z.object({ quantity: whole(fields.holding), expectedQuantity: count, reason: text(fields.reason).nullish() }),
        answer: Holding,
    },
    "POST /admin/investors/:id/reveal-account": {
        summary: "Reveal a bank account",
        access,
        unstored: true,
        answer: BankAccount,
    },

    "GET /admin/holidays": {
        summary: "Bank holidays from today on, soonest first",
        access,
        query: pageQuery,
        answer: pageOf(Holiday),
    },
    "PUT /admin/holidays/:date": { summary: "Add or rename a holiday", access, body: z.object({ name }), answer: Holiday },
    "DELETE /admin/holidays/:date": { summary: "Remove a holiday", access },

    "GET /admin/queue": { summary: "Counts, and the totals of money", access, answer: QueueSummary },
    "GET /admin/contracts": {
        summary: "The settlement queue, most urgent first",
        access,
        query: searchQuery.extend({ state: z.enum([...CONTRACT_STATES, ""]).optional() }),
        answer: pageOf(Contract),
    },
    "GET /admin/contracts.csv": { summary: "Every contract with its money, for a spreadsheet", access, file: "text/csv" },
    "GET /admin/contracts/:id": { summary: "One contract", access, answer: Contract },
    "GET /admin/contracts/:id/trail": {
        summary: "Who did what to a contract",
        access,
        query: pageQuery,
        answer: pageOf(ContractEvent),
    },
    "GET /admin/contracts/:id/deposits": {
        summary: "A contract's deposits and reversals",
        access,
        query: pageQuery,
        answer: pageOf(Deposit),
    },
    "POST /admin/contracts/:id/paid": {
        summary: "Record whatever is outstanding as received",
        access,
        body: z.object({ expectedReceived }),
        answer: Contract,
    },
    "POST /admin/contracts/:id/deposits": {
        summary: "Record one deposit",
        access,
        body: z.object({ amount: whole(fields.deposit), depositorName: name, expectedReceived }),
        answer: Contract,
    },
    "POST /admin/deposits/:id/reverse": {
        summary: "Reverse a mistaken deposit by a counter-entry",
        access,
        body: reasonBody,
        answer: Contract,
    },
    "POST /admin/contracts/:id/delivered": { summary: "Record the shares transferred, and settle", access, answer: Contract },
    "POST /admin/contracts/:id/fail": { summary: "Fail an active contract", access, body: reasonBody, answer: Contract },
    "POST /admin/contracts/:id/reject-report": {
        summary: "Reject a party's report that their step is done",
        access,
        body: reasonBody,
        answer: Contract,
    },
    "POST /admin/contracts/:id/extend": {
        summary: "Extend the deadline",
        access,
        body: reasonBody.extend({ businessDays: whole(fields.businessDays), expectedDeadline: z.iso.datetime().optional() }),
        answer: Contract,
    },
    "GET /admin/disbursements": {
        summary: "Payouts and refunds; those due are listed oldest first",
        access,
        query: searchQuery.extend({ state: z.enum(["due", "sent", "void"]).optional(), contractId: id.optional() }),
        answer: pageOf(Disbursement),
    },
    "POST /admin/disbursements/:id/take": {
        summary: "Become the one operator who makes a transfer, and see the account to pay",
        access,
        unstored: true,
        body: z.object({ takeOverFrom: typed(fields.email).optional() }),
        answer: BankAccount,
    },
    "POST /admin/disbursements/:id/sent": { summary: "Mark a payout or refund sent", access, answer: Disbursement },
    "POST /admin/statements/preview": {
        summary: "Sort pasted bank rows; records nothing",
        access,
        unstored: true,
        body: statement,
        answer: StatementPreview,
    },
    "POST /admin/statements": {
        summary: "Record the chosen rows of a previewed statement, all or none",
        access,
        body: statement.extend({
            rows: z.array(z.object({ line: count, contractId: id, expectedReceived })).max(MAX_STATEMENT_ROWS),
        }),
        answer: z.object({ recorded: z.int(), amount: z.int() }),
    },

    "GET /admin/reports": {
        summary: "Reported problems; open ones are listed oldest first",
        access,
        query: searchQuery.extend({ state: z.enum(["open", "resolved"]).optional() }),
        answer: pageOf(Report),
    },
    "POST /admin/reports/:id/resolve": {
        summary: "Resolve a problem; the reporter sees the reason",
        access,
        body: reasonBody,
        answer: Report,
    },
    "POST /admin/negotiations/:id/transcript": {
        summary: "Read a reported thread, a page at a time",
        access,
        unstored: true,
        body: z.object({ after: whole({ least: 0, most: 2_147_483_647 }).default(0) }),
        answer: pageOf(Message).extend({ names: z.record(z.uuid(), z.string()) }),
    },
    "GET /admin/audit-log": { summary: "Every operator write", access, query: pageQuery, answer: pageOf(AuditEntry) },
} as const satisfies Record<string, RouteSpec>;
