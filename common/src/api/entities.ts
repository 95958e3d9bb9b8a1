import { z } from "zod";
import { LANGUAGES } from "../language";
import * as states from "../states";

const id = z.uuid();
const int = z.int();
const instant = z.iso.datetime();
const day = z.iso.date();
const side = z.enum(states.SIDES);
const party = z.enum(states.PARTIES);
const orderStatus = z.enum(states.ORDER_STATUSES);
const contractState = z.enum(states.CONTRACT_STATES);
const revision = int.describe("Rises on every change. Never replace a copy with one of a lower revision.");

export interface Page<Item> {
    items: Item[];
    next: string | null;
}

export const Problem = z
    .object({ status: int, code: z.string(), detail: z.string(), field: z.string().optional() })
    .meta({ id: "Problem" });
export type Problem = z.infer<typeof Problem>;

export const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string() }).meta({ id: "Tokens" });
export type Tokens = z.infer<typeof Tokens>;

export const User = z
    .object({
        id,
        authSubject: z.string(),
        email: z.string(),
        role: z.enum(["investor", "operator"]),
        legalName: z.string().nullable(),
        birthDate: day.nullable(),
        bankName: z.string().nullable(),
        bankAccountMasked: z.string().nullable(),
        verification: z.enum(states.VERIFICATIONS),
        rejectionReason: z.string().nullable(),
        language: z.enum(LANGUAGES),
        mutedTopics: z.array(z.enum(states.PUSH_TOPICS)),
        createdAt: instant,
        revision,
    })
    .meta({ id: "User" });
export type User = z.infer<typeof User>;

export const Quote = z.object({
    lastPrice: int.nullable(),
    prevClose: int.nullable(),
    bestBid: int.nullable(),
    bestAsk: int.nullable(),
});
export type Quote = z.infer<typeof Quote>;

export const Company = Quote.extend({
    id,
    name: z.string(),
    sector: z.string(),
    founded: int,
    employees: int,
    shareClass: z.string(),
    parValue: int,
    tickSize: int,
    status: z.enum(["active", "suspended"]),
    isWatched: z.boolean(),
    updatedAt: instant,
}).meta({ id: "Company" });
export type Company = z.infer<typeof Company>;

export const Disclosure = z
    .object({ id, companyId: id, title: z.string(), body: z.string(), publishedAt: instant })
    .meta({ id: "Disclosure" });
export type Disclosure = z.infer<typeof Disclosure>;

export const PricePoint = z.object({ companyId: id, price: int, quantity: int, at: instant }).meta({ id: "PricePoint" });
export type PricePoint = z.infer<typeof PricePoint>;

export const Holding = z
    .object({ userId: id, companyId: id, companyName: z.string(), quantity: int, reserved: int, revision })
    .meta({ id: "Holding" });
export type Holding = z.infer<typeof Holding>;

const offer = { side, price: int, remaining: int, minLot: int, status: orderStatus };

export const BookRow = z
    .object({
        id,
        ...offer,
        note: z.string().nullable(),
        initials: z.string(),
        isMine: z.boolean(),
        myNegotiationId: id.optional().describe("The open thread that the caller started on it"),
    })
    .meta({ id: "BookRow" });
export type BookRow = z.infer<typeof BookRow>;

export const Order = z
    .object({
        id,
        userId: id,
        companyId: id,
        companyName: z.string(),
        ...offer,
        quantity: int,
        note: z.string().nullable(),
        expiresAt: day,
        suspendedByOperator: z.boolean(),
        version: int,
        createdAt: instant,
        updatedAt: instant,
        revision,
    })
    .meta({ id: "Order" });
export type Order = z.infer<typeof Order>;

/** What a system message or a history entry says about its step. */
export const StepDetails = z
    .object({ party, price: int, quantity: int, amount: int, reason: z.string(), deadline: instant })
    .partial();
export type StepDetails = z.infer<typeof StepDetails>;

export const OrderEvent = z
    .object({ id, orderId: id, status: orderStatus, modified: z.boolean(), price: int, remaining: int, at: instant })
    .meta({ id: "OrderEvent" });
export type OrderEvent = z.infer<typeof OrderEvent>;

export const Message = z
    .object({
        id,
        negotiationId: id,
        seq: int,
        senderId: id.nullable(),
        clientId: id.nullable(),
        kind: z.enum(["text", "proposal", "system"]),
        text: z.string().nullable(),
        proposalPrice: int.nullable(),
        proposalQty: int.nullable(),
        proposalStatus: z.enum(["pending", "accepted", "countered", "declined"]).nullable(),
        code: z.enum(states.SYSTEM_CODES).nullable(),
        params: StepDetails.nullable(),
        sentAt: instant,
    })
    .meta({ id: "Message" });
export type Message = z.infer<typeof Message>;

export const Negotiation = z
    .object({
        id,
        orderId: id,
        companyId: id,
        companyName: z.string(),
        initiatorId: id,
        ownerId: id,
        mySide: side,
        counterpartyInitials: z.string(),
        state: z.enum(states.NEGOTIATION_STATES),
        closeReason: z.enum(states.CLOSE_REASONS).nullable(),
        takesText: z.boolean(),
        order: z.object(offer).nullable().describe("The order's live terms, while the thread is open"),
        contractId: id.nullable(),
        contractState: contractState.nullable(),
        isMyTurn: z.boolean(),
        lastProposalId: id.nullable(),
        pendingProposal: Message.nullable(),
        lastMessage: Message,
        lastMessageAt: instant,
        unread: z.record(id, int),
        myReadSeq: int,
        theirReadSeq: int,
        createdAt: instant,
        revision,
    })
    .meta({ id: "Negotiation" });
export type Negotiation = z.infer<typeof Negotiation>;

export const Counterparty = z.object({ settled: int, defaulted: int, isBlocked: z.boolean() }).meta({ id: "Counterparty" });
export type Counterparty = z.infer<typeof Counterparty>;

export const SecuritiesAccount = z.object({ broker: z.string(), number: z.string() });
export type SecuritiesAccount = z.infer<typeof SecuritiesAccount>;

const sentReport = z.object({ at: instant, rejection: z.string().nullable() }).nullable();

export const Contract = z
    .object({
        id,
        negotiationId: id,
        orderId: id,
        companyId: id,
        companyName: z.string(),
        shareClass: z.string(),
        buyerId: id,
        sellerId: id,
        buyerName: z.string(),
        sellerName: z.string(),
        price: int,
        quantity: int,
        amount: int,
        state: contractState,
        deadline: instant,
        agreementHash: z.string(),
        buyerConfirmed: z.boolean(),
        sellerConfirmed: z.boolean(),
        buyerConfirmedAt: instant.nullable(),
        sellerConfirmedAt: instant.nullable(),
        paymentRef: z.string(),
        settlementAccount: z.string().optional().describe("Only for the buyer, while awaiting_settlement"),
        securitiesAccount: SecuritiesAccount.optional().describe("For the buyer and operators; for the seller while paid"),
        tax: z.object({ percent: z.number(), estimate: int }).optional().describe("Only for the seller; not withheld"),
        paymentReport: sentReport,
        sharesReport: sentReport,
        received: int.describe("Every won deposited, less reversals"),
        held: int,
        refundDue: int,
        refundSent: int,
        payoutDue: int,
        payoutSent: int,
        cancelRequestedBy: party.nullable(),
        failReason: z.string().nullable(),
        defaulters: z.array(party),
        createdAt: instant,
        paidAt: instant.nullable(),
        settledAt: instant.nullable(),
        failedAt: instant.nullable(),
        updatedAt: instant,
        revision,
    })
    .meta({ id: "Contract" });
export type Contract = z.infer<typeof Contract>;

const agreementText = z.object({
    title: z.string(),
    particulars: z.array(z.object({ label: z.string(), value: z.string() })),
    clauses: z.array(z.object({ heading: z.string(), body: z.string() })),
});
export type AgreementText = z.infer<typeof agreementText>;

export const Agreement = z.object({ hash: z.string(), ko: agreementText, en: agreementText }).meta({ id: "Agreement" });
export type Agreement = z.infer<typeof Agreement>;

export const Deposit = z
    .object({
        id,
        contractId: id,
        amount: int.describe("Negative for a reversal"),
        depositorName: z.string(),
        fromBuyer: z.boolean(),
        reversesId: id.nullable(),
        at: instant,
    })
    .meta({ id: "Deposit" });
export type Deposit = z.infer<typeof Deposit>;

export const Report = z
    .object({
        id,
        negotiationId: id,
        contractId: id.nullable(),
        companyName: z.string(),
        reporterId: id,
        reporterName: z.string(),
        reason: z.string(),
        resolution: z.string().nullable(),
        createdAt: instant,
        resolvedAt: instant.nullable(),
    })
    .meta({ id: "Report" });
export type Report = z.infer<typeof Report>;

export const Home = z
    .object({
        waiting: z.array(Contract),
        orders: z.array(Order),
        negotiations: z.array(Negotiation),
        watches: z.array(Company),
        unread: int.describe("Unread messages in all threads: exact below 100, and from there a lower bound"),
    })
    .meta({ id: "Home" });
export type Home = z.infer<typeof Home>;

export const TradingSummary = z
    .object({
        months: z.array(z.object({ month: z.string(), trades: int, bought: int, sold: int })),
        orders: z.array(z.object({ status: orderStatus, count: int })),
    })
    .meta({ id: "TradingSummary" });
export type TradingSummary = z.infer<typeof TradingSummary>;
