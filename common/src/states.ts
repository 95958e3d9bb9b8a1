export const SIDES = ["buy", "sell"] as const;
export const PARTIES = ["buyer", "seller"] as const;
export const VERIFICATIONS = ["pending", "verified", "rejected"] as const;
export const ORDER_STATUSES = ["open", "negotiating", "filled", "cancelled", "expired", "suspended"] as const;
export const LIVE_STATUSES: readonly OrderStatus[] = ["open", "negotiating", "suspended"];
export const NEGOTIATION_STATES = ["open", "agreed", "declined", "withdrawn", "closed"] as const;
export const CONTRACT_STATES = [
    "awaiting_confirmation",
    "awaiting_settlement",
    "paid",
    "delivered",
    "settled",
    "failed",
] as const;
export const PUSH_TOPICS = ["messages", "proposals", "contracts", "orders"] as const;
export const CLOSE_REASONS = ["order_filled", "order_cancelled", "order_expired", "party_unavailable"] as const;
export const STATEMENT_VERDICTS = ["exact", "short", "excess", "other_depositor", "already_recorded", "unmatched"] as const;

/** System messages are stored as one of these with parameters, so each reader gets their own language. */
export const SYSTEM_CODES = [
    ...CLOSE_REASONS,
    "order_modified",
    "order_suspended",
    "order_resumed",
    "proposal_declined",
    "proposal_retracted",
    "proposal_out_of_bounds",
    "negotiation_ended",
    "contract_created",
    "contract_confirmed",
    "contract_concluded",
    "cancel_requested",
    "cancel_withdrawn",
    "payment_reported",
    "shares_reported",
    "report_rejected",
    "deposit_recorded",
    "deposit_reversed",
    "payment_received",
    "deadline_extended",
    "contract_settled",
    "contract_failed",
    "refund_due",
    "refund_sent",
    "payout_sent",
] as const;

export type Side = (typeof SIDES)[number];
export type Party = (typeof PARTIES)[number];
export type Verification = (typeof VERIFICATIONS)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type NegotiationState = (typeof NEGOTIATION_STATES)[number];
export type ContractState = (typeof CONTRACT_STATES)[number];
export type PushTopic = (typeof PUSH_TOPICS)[number];
export type CloseReason = (typeof CLOSE_REASONS)[number];
export type SystemCode = (typeof SYSTEM_CODES)[number];
export type StatementVerdict = (typeof STATEMENT_VERDICTS)[number];
