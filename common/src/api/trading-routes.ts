import { z } from "zod";
import { fields } from "../fields";
import { SIDES } from "../states";
import * as entity from "./entities";
import {
    id,
    pageOf,
    pageQuery,
    pageSize,
    reasonBody,
    search,
    text,
    typed,
    whole,
    wholeInQuery,
    type RouteSpec,
} from "./values";

const MAX_SEQ = 2_147_483_647;
const seqCursor = wholeInQuery(0, MAX_SEQ).optional();
const side = z.enum(SIDES);
const terms = z.object({ price: whole(fields.price), quantity: whole(fields.quantity) });
const newOrder = terms.extend({
    companyId: id,
    side,
    minLot: whole(fields.quantity),
    expiresAt: typed(fields.day),
    note: text(fields.note).nullish(),
});

export const tradingRoutes = {
    "GET /companies": {
        summary: "Search companies, by name",
        access: "user",
        query: pageQuery.extend({ q: search, sector: search }),
        answer: pageOf(entity.Company),
    },
    "GET /sectors": { summary: "The sectors in use", access: "user", answer: pageOf(z.string()) },
    "GET /companies/:id": { summary: "One company", access: "user", answer: entity.Company },
    "GET /companies/:id/book": {
        summary: "Live orders: sells rising, then buys falling",
        access: "user",
        query: pageQuery.extend({ side: side.optional() }),
        answer: pageOf(entity.BookRow),
    },
    "GET /companies/:id/prices": {
        summary: "Settled prices",
        access: "user",
        query: pageQuery,
        answer: pageOf(entity.PricePoint),
    },
    "GET /companies/:id/chart": {
        summary: "The whole price history in at most 120 points, oldest first",
        access: "user",
        answer: pageOf(entity.PricePoint),
    },
    "GET /companies/:id/disclosures": {
        summary: "Disclosures",
        access: "user",
        query: pageQuery,
        answer: pageOf(entity.Disclosure),
    },

    "POST /orders": { summary: "Place an order", access: "trader", body: newOrder, answer: entity.Order },
    "GET /orders": {
        summary: "The caller's orders",
        access: "user",
        query: pageQuery.extend({ phase: z.enum(["active", "ended"]).optional() }),
        answer: pageOf(entity.Order),
    },
    "GET /orders/:id": { summary: "One of the caller's orders", access: "user", answer: entity.Order },
    "GET /orders/:id/history": {
        summary: "An order's timeline",
        access: "user",
        query: pageQuery,
        answer: pageOf(entity.OrderEvent),
    },
    "PATCH /orders/:id": {
        summary: "Modify an order",
        access: "trader",
        body: newOrder.partial().extend({ version: whole({ least: 0, most: MAX_SEQ }) }),
        answer: entity.Order,
    },
    "POST /orders/:id/cancel": { summary: "Cancel an order", access: "investor", answer: entity.Order },

    "POST /orders/:id/negotiations": {
        summary: "Open a thread with its first proposal",
        access: "trader",
        body: terms,
        answer: entity.Negotiation,
    },
    "GET /negotiations": {
        summary: "The caller's threads, by last message",
        access: "user",
        query: pageQuery.extend({ phase: z.enum(["active", "ended"]).optional(), orderId: id.optional() }),
        answer: pageOf(entity.Negotiation),
    },
    "GET /negotiations/:id": { summary: "One thread", access: "user", answer: entity.Negotiation },
    "GET /negotiations/:id/messages": {
        summary: "Messages in rising seq; the latest page unless after or before is given",
        access: "user",
        query: z.object({ after: seqCursor, before: seqCursor, cursor: seqCursor, limit: pageSize }),
        answer: pageOf(entity.Message),
    },
    "GET /negotiations/:id/proposals": {
        summary: "Every proposal so far",
        access: "user",
        query: pageQuery,
        answer: pageOf(entity.Message),
    },
    "GET /negotiations/:id/counterparty": { summary: "The other party's record", access: "user", answer: entity.Counterparty },
    "POST /negotiations/:id/proposals": {
        summary: "Propose or counter",
        access: "trader",
        body: terms,
        answer: entity.Message,
    },
    "POST /negotiations/:id/read": {
        summary: "Move the read mark forward",
        access: "investor",
        body: z.object({ seq: whole({ least: 0, most: MAX_SEQ }) }),
        answer: entity.Negotiation,
    },
    "POST /negotiations/:id/end": { summary: "End a thread", access: "investor", answer: entity.Negotiation },
    "PUT /negotiations/:id/block": {
        summary: "Stop the other party opening threads with the caller",
        access: "investor",
        answer: entity.Counterparty,
    },
    "DELETE /negotiations/:id/block": { summary: "Lift a block", access: "investor", answer: entity.Counterparty },
    "POST /negotiations/:id/reports": {
        summary: "Report a thread or its contract to the operator",
        access: "investor",
        body: reasonBody,
        answer: entity.Report,
    },
    "GET /negotiations/:id/reports": {
        summary: "The caller's reports on a thread",
        access: "user",
        query: pageQuery,
        answer: pageOf(entity.Report),
    },
    "POST /proposals/:id/accept": { summary: "Accept a proposal", access: "trader", answer: entity.Contract },
    "POST /proposals/:id/decline": { summary: "Decline a proposal", access: "investor", answer: entity.Message },
    "POST /proposals/:id/retract": { summary: "Retract one's own proposal", access: "investor", answer: entity.Message },

    "GET /contracts": {
        summary: "The caller's contracts",
        access: "user",
        query: pageQuery.extend({ phase: z.enum(["active", "ended", "settled"]).optional() }),
        answer: pageOf(entity.Contract),
    },
    "GET /contracts/:id": { summary: "One contract", access: "user", answer: entity.Contract },
    "GET /contracts/:id/agreement": { summary: "The text that the parties confirm", access: "user", answer: entity.Agreement },
    "GET /contracts/:id/agreement.pdf": {
        summary: "The agreement, once both have confirmed",
        access: "user",
        file: "application/pdf",
    },
    "GET /contracts/:id/deposits": {
        summary: "Deposits so far, for the buyer",
        access: "user",
        query: pageQuery,
        answer: pageOf(entity.Deposit),
    },
    "POST /contracts/:id/confirm": {
        summary: "Confirm the agreement",
        access: "trader",
        body: z.object({ agreementHash: z.string().max(64).optional() }),
        answer: entity.Contract,
    },
    "POST /contracts/:id/report-sent": {
        summary: "Report the payment or the shares sent",
        access: "investor",
        answer: entity.Contract,
    },
    "POST /contracts/:id/cancel": { summary: "Ask to cancel, or agree to", access: "investor", answer: entity.Contract },
    "DELETE /contracts/:id/cancel": {
        summary: "Withdraw or turn down a request to cancel",
        access: "investor",
        answer: entity.Contract,
    },
    "PUT /contracts/:id/securities-account": {
        summary: "Say where the shares should go; remembered for later contracts",
        access: "investor",
        body: z.object({ broker: text(fields.name), number: typed(fields.accountNumber) }),
        answer: entity.Contract,
    },
} as const satisfies Record<string, RouteSpec>;
