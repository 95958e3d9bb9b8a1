import { isLive, type User } from "@unlisted/common";
import { changeUser, findInvestor } from "../accounts/users";
import type { Command } from "../database/command";
import { dealsOn, type Desk } from "../desk/desk";
import { openDesks } from "../desk/open-desk";
import { endThread, openThreadsOn } from "../negotiations/threads";
import { queuePush } from "../notifications/outbox";
import { followThreads } from "../orders/orders";
import { failContract, failIfOverdue } from "../settlement/fail-contract";
import { endOrder } from "./order-lifecycle";

function windDown(command: Command, desk: Desk, investorId: string): void {
    desk.personOf(investorId).verification = "rejected";
    if (desk.order.userId === investorId && isLive(desk.order.status)) endOrder(command, desk, "cancelled");
    for (const thread of openThreadsOn(desk)) {
        if (thread.row.initiatorId === investorId) endThread(command, thread, "party_unavailable");
    }
    for (const deal of dealsOn([desk])) {
        failIfOverdue(command, deal);
        if (deal.contract.state === "awaiting_confirmation") failContract(command, deal, "party_ineligible");
    }
    followThreads(command, desk);
}

export async function rejectInvestor(command: Command, { id, reason }: { id: string; reason: string }): Promise<User> {
    const investor = await findInvestor(command.sql, id, "FOR NO KEY UPDATE");
    for (const desk of await openDesks(command, "investor", id)) windDown(command, desk, id);
    queuePush(command, id, "rejected", id);
    return changeUser(command, investor, { verification: "rejected", rejectionReason: reason });
}
