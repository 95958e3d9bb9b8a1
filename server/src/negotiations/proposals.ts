import { checkProposal, enforce, refuse, type Message, type Terms } from "@unlisted/common";
import { initialsOf } from "../accounts/users";
import { newId } from "../database/ids";
import type { Desk } from "../desk/desk";
import { openThread } from "../desk/open-desk";
import { availableShares } from "../holdings/holdings";
import type { SignedCommand } from "../http/handlers";
import { queuePush } from "../notifications/outbox";
import { enforceLive, enforceTradable, followThreads } from "../orders/orders";
import { threadEnded } from "./thread-refusals";
import { counterpartyOf, seatsOf, type Thread } from "./thread-rows";
import { addMessage, changeThread, closeProposal, negotiations, openThreadsOn } from "./threads";

export function propose(command: SignedCommand, desk: Desk, thread: Thread, terms: Terms): Message {
    const senderId = command.caller.id;
    const { row } = thread;
    if (row.state !== "open") throw threadEnded(row.state);
    enforceTradable(command, desk);
    const sellsUnreserved = desk.order.side === "buy" && senderId === row.initiatorId;
    enforce(
        checkProposal(
            terms,
            desk.order,
            desk.company.tickSize,
            sellsUnreserved ? availableShares(desk.holdingOf(senderId)) : undefined,
        ),
    );

    closeProposal(command, thread, "countered");
    const proposal = addMessage(command, thread, {
        kind: "proposal",
        senderId,
        proposalPrice: terms.price,
        proposalQty: terms.quantity,
        proposalStatus: "pending",
    });
    const receiverId = counterpartyOf(row, senderId);
    const unread = `${seatsOf(row, senderId).theirs}Unread` as const;
    thread.pending = proposal;
    changeThread(command, thread, { lastProposalId: proposal.id, turnOf: [receiverId], [unread]: row[unread] + 1 });
    queuePush(command, receiverId, "proposal", row.id);
    return proposal;
}

export function startThread(command: SignedCommand, desk: Desk, terms: Terms): Thread {
    const { caller, now } = command;
    const { order } = desk;
    if (order.userId === caller.id)
        throw refuse(422, "own_order", "You cannot negotiate on your own order", "내 주문에는 제안할 수 없습니다");
    if (desk.isCallerBlocked)
        throw refuse(
            403,
            "not_accepting",
            "This order's owner is not taking proposals from you",
            "이 주문에는 제안할 수 없습니다",
        );
    if (openThreadsOn(desk).some(({ row }) => row.initiatorId === caller.id)) {
        throw refuse(
            409,
            "already_negotiating",
            "You are already negotiating on this order. Go on in Talk",
            "이미 협상 중인 주문입니다. 대화에서 이어 가세요",
        );
    }
    const row = command.insert(negotiations, {
        id: newId(),
        orderId: order.id,
        companyId: order.companyId,
        initiatorId: caller.id,
        ownerId: order.userId,
        initiatorInitials: initialsOf(caller),
        ...{
            state: "open",
            closeReason: null,
            takesText: true,
            turnOf: [],
            contractId: null,
            contractState: null,
            lastProposalId: null,
        },
        ...{ lastSeq: 0, initiatorReadSeq: 0, ownerReadSeq: 0, initiatorUnread: 0, ownerUnread: 0 },
        lastMessageAt: now,
        createdAt: now,
        revision: 1,
    });
    // The first proposal, just below, becomes its last message.
    const thread = { row, order, pending: null } as Partial<Thread> as Thread;
    desk.threads.push(thread);
    propose(command, desk, thread, terms);
    followThreads(command, desk);
    return thread;
}

/** The named proposal, rechecked under lock, so that terms which have been replaced cannot be acted on. */
export async function openProposal(
    command: SignedCommand,
    id: string,
    actor: "sender" | "receiver",
): Promise<{ desk: Desk; thread: Thread; proposal: Message }> {
    const { desk, thread } = await openThread(command, "proposal", id);
    const proposal = thread.pending;
    if (proposal?.id !== id) throw refuse(409, "proposal_closed", "This proposal is no longer open", "이미 종료된 제안입니다");
    const isMine = proposal.senderId === command.caller.id;
    if (actor === "receiver" && isMine)
        throw refuse(
            403,
            "own_proposal",
            "Only the other party can answer your proposal",
            "내 제안에는 상대방만 답할 수 있습니다",
        );
    if (actor === "sender" && !isMine)
        throw refuse(
            403,
            "not_your_proposal",
            "Only its sender can retract a proposal",
            "제안은 보낸 사람만 철회할 수 있습니다",
        );
    enforceLive(command, desk);
    return { desk, thread, proposal };
}

export async function dropProposal(command: SignedCommand, id: string, actor: "sender" | "receiver"): Promise<Message> {
    const { thread, proposal } = await openProposal(command, id, actor);
    closeProposal(command, thread, "declined", actor === "sender" ? "proposal_retracted" : "proposal_declined");
    queuePush(command, counterpartyOf(thread.row, command.caller.id), "proposal_closed", thread.row.id);
    return proposal;
}
