import { z } from "zod";
import { CONTRACT_STATES, STATEMENT_VERDICTS, SYSTEM_CODES, VERIFICATIONS } from "../states";
import { StepDetails } from "./entities";

const id = z.uuid();
const int = z.int();
const instant = z.iso.datetime();

export const Disbursement = z
    .object({
        id,
        contractId: id,
        kind: z.enum(["payout", "refund"]),
        userId: id,
        amount: int,
        state: z.enum(["due", "sent", "void"]).describe("A refund is void once the deposit behind it is reversed"),
        takenBy: z.string().nullable().describe("The email of the operator who is making the transfer"),
        payeeName: z.string(),
        companyName: z.string(),
        paymentRef: z.string(),
        createdAt: instant,
        closedAt: instant.nullable(),
    })
    .meta({ id: "Disbursement" });
export type Disbursement = z.infer<typeof Disbursement>;

export const BankAccount = z
    .object({ bankName: z.string(), bankAccount: z.string(), verification: z.enum(VERIFICATIONS) })
    .meta({ id: "BankAccount" });
export type BankAccount = z.infer<typeof BankAccount>;

export const ContractEvent = z
    .object({
        id,
        code: z.enum([...SYSTEM_CODES, "shares_delivered", "securities_account_set"]),
        state: z.enum(CONTRACT_STATES),
        details: StepDetails,
        actor: z.string().nullable().describe("An investor's legal name, an operator's email, or null for a deadline"),
        at: instant,
    })
    .meta({ id: "ContractEvent" });
export type ContractEvent = z.infer<typeof ContractEvent>;

export const QueueSummary = z
    .object({
        counts: z.object({ payment: int, delivery: int, disbursements: int, problems: int }),
        applicants: int.describe("Investors whose details wait for an operator, counted up to 100"),
        totals: z.object({ received: int, held: int, due: int, sent: int }),
        holidaysMissingFor: int.nullable().describe("A year within 90 days that has no holidays entered"),
    })
    .meta({ id: "QueueSummary" });
export type QueueSummary = z.infer<typeof QueueSummary>;

export const Holiday = z.object({ date: z.iso.date(), name: z.string() }).meta({ id: "Holiday" });
export type Holiday = z.infer<typeof Holiday>;

export const AuditEntry = z
    .object({
        id,
        operator: z.string(),
        action: z.string(),
        subject: z.string().describe("The reference or the names that it concerned"),
        input: z.record(z.string(), z.unknown()),
        at: instant,
    })
    .meta({ id: "AuditEntry" });
export type AuditEntry = z.infer<typeof AuditEntry>;

export const StatementRow = z
    .object({
        line: int,
        when: z.string(),
        amount: int,
        description: z.string(),
        verdict: z.enum(STATEMENT_VERDICTS),
        recordedByHand: z.boolean().describe("Taken to be a deposit that an operator entered; it can still be recorded"),
        contract: z.object({ id, paymentRef: z.string(), buyerName: z.string(), outstanding: int, received: int }).nullable(),
    })
    .meta({ id: "StatementRow" });
export type StatementRow = z.infer<typeof StatementRow>;

export const StatementPreview = z
    .object({
        amountChoices: z
            .array(z.object({ column: int, heading: z.string(), samples: z.array(z.string()) }))
            .describe("Not empty when amountColumn must be given"),
        rows: z.array(StatementRow),
        skipped: int.describe("Withdrawals, titles and totals"),
    })
    .meta({ id: "StatementPreview" });
export type StatementPreview = z.infer<typeof StatementPreview>;
