import type { Unsent } from "@/data/outbox";
import { seoulDay, type Day, type Message } from "@unlisted/common";

export type TimelineRow = { id: string } & (
    | { kind: "day"; day: Day }
    | { kind: "new" }
    | { kind: "system"; message: Message }
    | { kind: "text"; message: Message; isMine: boolean; isRead: boolean; followsOwn: boolean }
    | { kind: "pending" | "closed"; message: Message; isMine: boolean; previous?: Message }
    | { kind: "unsent"; unsent: Unsent }
);

interface Reader {
    myId: string;
    theirReadSeq: number;
    /** What was unread when the thread was opened: after the first seq, up to the second. */
    unreadAtOpening: [number, number];
}

export function toTimelineRows(
    messages: Message[],
    outbox: Unsent[],
    { myId, theirReadSeq, unreadAtOpening }: Reader,
): TimelineRow[] {
    const rows: TimelineRow[] = [];
    const firstNew = messages.find(
        ({ seq, senderId }) => seq > unreadAtOpening[0] && seq <= unreadAtOpening[1] && senderId && senderId !== myId,
    );
    let lastDay: Day | undefined;
    let previous: Message | undefined;
    for (const message of messages) {
        const [id, day, isMine] = [message.id, seoulDay(message.sentAt), message.senderId === myId];
        if (day !== lastDay) rows.push({ id: `day of ${id}`, kind: "day", day: (lastDay = day) });
        if (message === firstNew && message.seq > 1) rows.push({ id: "new", kind: "new" });
        const above = rows.at(-1);
        if (message.kind === "system") rows.push({ id, kind: "system", message });
        if (message.kind === "text") {
            rows.push({
                id,
                kind: "text",
                message,
                isMine,
                isRead: isMine && message.seq <= theirReadSeq,
                followsOwn: above?.kind === "text" && above.isMine === isMine,
            });
        }
        if (message.kind === "proposal") {
            rows.push({ id, kind: message.proposalStatus === "pending" ? "pending" : "closed", message, isMine, previous });
            previous = message;
        }
    }
    // Whether a day starts at the top of a partial history is not yet known.
    if (messages[0]?.seq !== 1) rows.shift();
    const waiting = outbox.filter(unsent => !messages.some(message => message.clientId === unsent.clientId));
    return [...rows, ...waiting.map(unsent => ({ id: unsent.clientId, kind: "unsent" as const, unsent }))];
}
