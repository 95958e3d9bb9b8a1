import { isOverdue, partiesToAct, type OrderStatus } from "@unlisted/common";
import { recordStep } from "../contracts/steps";
import type { Command } from "../database/command";
import type { Deal, Desk } from "../desk/desk";
import { reserveShares } from "../holdings/holdings";
import { followOrder } from "../negotiations/threads";
import { isPastExpiry, reviseOrder } from "../orders/orders";
import { oweRefund } from "./disbursements";

function restoredStatus(command: Command, { order, personOf }: Desk): OrderStatus {
    if (order.status !== "filled") return order.status;
    if (personOf(order.userId).verification !== "verified") return "cancelled";
    return isPastExpiry(command, order) ? "expired" : "open";
}

/** Returns the quantity to the order, the shares to the seller and the money to the buyer. */
export function failContract(command: Command, deal: Deal, reason: string, defaulters = deal.contract.defaulters): void {
    const { desk, contract } = deal;
    const { held } = contract;
    recordStep(
        command,
        deal,
        "contract_failed",
        { state: "failed", failReason: reason, failedAt: command.now, defaulters, held: 0, cancelRequestedBy: null },
        { reason },
    );
    oweRefund(command, deal, held);
    reserveShares(command, desk.holdingOf(contract.sellerId)!, -contract.quantity);
    reviseOrder(command, desk, { remaining: desk.order.remaining + contract.quantity, status: restoredStatus(command, desk) });
    followOrder(command, desk);
}

export function failIfOverdue(command: Command, deal: Deal): void {
    if (!isOverdue(deal.contract, command.now)) return;
    // The trail must name the deadline, not whoever came across it.
    const { actorId } = command;
    command.actorId = null;
    failContract(command, deal, "timeout", partiesToAct(deal.contract));
    command.actorId = actorId;
}
