import { oppositeSide, type Message, type Negotiation } from "@unlisted/common";
import type { OrderRow } from "../orders/orders";

type Shared =
    | "id"
    | "orderId"
    | "companyId"
    | "initiatorId"
    | "ownerId"
    | "state"
    | "closeReason"
    | "takesText"
    | "contractId"
    | "contractState"
    | "lastProposalId"
    | "lastMessageAt"
    | "createdAt"
    | "revision";

export const SEATS = ["initiator", "owner"] as const;
type Seat = (typeof SEATS)[number];

export interface NegotiationRow extends Pick<Negotiation, Shared>, Record<`${Seat}${"ReadSeq" | "Unread"}`, number> {
    initiatorInitials: string;
    turnOf: string[];
    lastSeq: number;
}

export interface Thread {
    row: NegotiationRow;
    order: Pick<OrderRow, "side" | "price" | "remaining" | "minLot" | "status" | "initials" | "companyName">;
    lastMessage: Message;
    pending: Message | null;
}

export function seatsOf(row: NegotiationRow, userId: string): { mine: Seat; theirs: Seat } {
    return userId === row.ownerId ? { mine: "owner", theirs: "initiator" } : { mine: "initiator", theirs: "owner" };
}

export function counterpartyOf(row: Pick<NegotiationRow, "ownerId" | "initiatorId">, userId: string): string {
    return userId === row.ownerId ? row.initiatorId : row.ownerId;
}

export function negotiationView({ row, order, lastMessage, pending }: Thread, viewerId: string): Negotiation {
    const { mine, theirs } = seatsOf(row, viewerId);
    const { side, price, remaining, minLot, status } = order;
    return {
        id: row.id,
        orderId: row.orderId,
        companyId: row.companyId,
        companyName: order.companyName,
        initiatorId: row.initiatorId,
        ownerId: row.ownerId,
        mySide: mine === "owner" ? side : oppositeSide(side),
        counterpartyInitials: mine === "owner" ? row.initiatorInitials : order.initials,
        state: row.state,
        closeReason: row.closeReason,
        takesText: row.takesText,
        order: row.state === "open" ? { side, price, remaining, minLot, status } : null,
        contractId: row.contractId,
        contractState: row.contractState,
        isMyTurn: row.turnOf.includes(viewerId),
        lastProposalId: row.lastProposalId,
        pendingProposal: pending,
        lastMessage,
        lastMessageAt: row.lastMessageAt,
        unread: { [viewerId]: row[`${mine}Unread`] },
        myReadSeq: row[`${mine}ReadSeq`],
        theirReadSeq: row[`${theirs}ReadSeq`],
        createdAt: row.createdAt,
        revision: row.revision,
    };
}
