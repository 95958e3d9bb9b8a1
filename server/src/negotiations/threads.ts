import { checkLot, termsOf, type CloseReason, type Message, type StepDetails, type SystemCode } from "@unlisted/common";
import type { Command } from "../database/command";
import { newId } from "../database/ids";
import { changeable } from "../database/tables";
import type { Desk } from "../desk/desk";
import { queuePush } from "../notifications/outbox";
import { tell } from "../realtime/notices";
import { negotiationView, type NegotiationRow, type Thread } from "./thread-rows";

export const negotiations = changeable<NegotiationRow>("negotiations", [
    "state",
    "closeReason",
    "takesText",
    "turnOf",
    "contractId",
    "contractState",
    "lastProposalId",
    "lastSeq",
    "lastMessageAt",
    "initiatorReadSeq",
    "ownerReadSeq",
    "initiatorUnread",
    "ownerUnread",
    "revision",
]);
const messages = changeable<Message>("messages", ["proposalStatus"]);

const BLANK_MESSAGE = {
    senderId: null,
    clientId: null,
    text: null,
    proposalPrice: null,
    proposalQty: null,
    proposalStatus: null,
    code: null,
    params: null,
};

function partiesOf({ row }: Thread): string[] {
    return [row.initiatorId, row.ownerId];
}

export function openThreadsOn(desk: Desk): Thread[] {
    return desk.threads.filter(thread => thread.row.state === "open");
}

export function changeThread(command: Command, thread: Thread, changes: Partial<NegotiationRow>): void {
    command.update(negotiations, thread.row, changes);
    command.announce(thread, () =>
        partiesOf(thread).map(userId => tell([userId], "negotiation.updated", negotiationView(thread, userId))),
    );
}

export function addMessage(command: Command, thread: Thread, content: Pick<Message, "kind"> & Partial<Message>): Message {
    const { id: negotiationId, lastSeq, lastMessageAt } = thread.row;
    // Processes' clocks differ a little, and a thread's times must not run backwards.
    const sentAt = command.now > lastMessageAt ? command.now : lastMessageAt;
    const message = command.insert(messages, {
        id: newId(),
        negotiationId,
        seq: lastSeq + 1,
        ...BLANK_MESSAGE,
        ...content,
        sentAt,
    });
    command.announce(message, () => [tell(partiesOf(thread), "message.new", message)]);
    thread.lastMessage = message;
    changeThread(command, thread, { lastSeq: message.seq, lastMessageAt: sentAt });
    return message;
}

export function addSystemLine(command: Command, thread: Thread, code: SystemCode, params: StepDetails = {}): void {
    addMessage(command, thread, { kind: "system", code, params });
}

/** Closes the pending proposal, if there is one. */
export function closeProposal(
    command: Command,
    thread: Thread,
    proposalStatus: "accepted" | "countered" | "declined",
    code?: SystemCode,
): void {
    const proposal = thread.pending;
    if (!proposal) return;
    command.update(messages, proposal, { proposalStatus });
    command.announce(proposal, () => [tell(partiesOf(thread), "proposal.updated", proposal)]);
    thread.pending = null;
    if (thread.lastMessage.id === proposal.id) thread.lastMessage = proposal;
    if (code) addSystemLine(command, thread, code, termsOf(proposal));
    changeThread(command, thread, { turnOf: [] });
}

/** Without a reason, the caller is ending it. */
export function endThread(command: Command, thread: Thread, closeReason: CloseReason | null): void {
    const byParty = command.actorId === thread.row.ownerId ? "declined" : "withdrawn";
    addSystemLine(command, thread, closeReason ?? "negotiation_ended");
    closeProposal(command, thread, "declined");
    changeThread(command, thread, { state: closeReason ? "closed" : byParty, closeReason, takesText: false });
    const toldOtherwise = closeReason === "order_expired" || closeReason === "order_filled" ? thread.row.ownerId : null;
    for (const userId of partiesOf(thread))
        if (userId !== toldOtherwise) queuePush(command, userId, "negotiation_ended", thread.row.id);
}

/** Shows the open threads their order's new terms, and declines the proposals that no longer fit. */
export function followOrder(command: Command, desk: Desk): void {
    for (const thread of openThreadsOn(desk)) {
        if (thread.pending && checkLot(thread.pending.proposalQty!, desk.order)) {
            closeProposal(command, thread, "declined", "proposal_out_of_bounds");
            queuePush(command, thread.row.initiatorId, "proposal_closed", thread.row.id);
        }
        changeThread(command, thread, {});
    }
}
