import type { Counterparty, Message } from "@unlisted/common";
import { readPage } from "../database/paging";
import { openOrder, openThread } from "../desk/open-desk";
import type { Handlers, Reading } from "../http/handlers";
import { enforceLive, followThreads } from "../orders/orders";
import { dropProposal, propose, startThread } from "./proposals";
import { findOwnRow, findOwnThread, listMessages, listThreads } from "./thread-queries";
import { threadEnded } from "./thread-refusals";
import { counterpartyOf, negotiationView, seatsOf } from "./thread-rows";
import { changeThread, endThread } from "./threads";

/** `change` first alters the block between the caller ($1) and the other party ($2). */
async function readCounterparty(
    viewer: Pick<Reading, "sql" | "caller">,
    threadId: string,
    change?: string,
): Promise<Counterparty> {
    const pair = [viewer.caller.id, counterpartyOf(await findOwnRow(viewer, threadId), viewer.caller.id)];
    if (change) await viewer.sql.rows(change, pair);
    const tally = (name: string): string =>
        `coalesce((SELECT value FROM tallies WHERE owner = $2::uuid::text AND name = '${name}'), 0) AS ${name}`;
    return viewer.sql.one(
        `SELECT ${tally("settled")}, ${tally("defaulted")}, EXISTS (SELECT FROM blocks WHERE user_id = $1 AND blocked_id = $2) AS is_blocked`,
        pair,
    );
}

export const negotiationRoutes = {
    "GET /negotiations": listThreads,
    "GET /negotiations/:id": async (reading, { id }) => negotiationView(await findOwnThread(reading, id), reading.caller.id),

    async "GET /negotiations/:id/messages"(reading, { id, cursor, ...range }) {
        if (cursor !== undefined) range[range.after === undefined ? "before" : "after"] = cursor;
        return listMessages(reading.sql, await findOwnRow(reading, id), range);
    },

    async "GET /negotiations/:id/proposals"(reading, { id, ...request }) {
        await findOwnRow(reading, id);
        return readPage<Message>(reading.sql, request, {
            select: "SELECT * FROM messages WHERE negotiation_id = $1 AND kind = 'proposal'",
            values: [id],
            order: { keys: { seq: "bigint" }, direction: "DESC", of: message => [message.seq] },
        });
    },

    "POST /orders/:id/negotiations": async (command, { id, ...terms }) =>
        negotiationView(startThread(command, await openOrder(command, id), terms), command.caller.id),

    async "POST /negotiations/:id/proposals"(command, { id, ...terms }) {
        const { desk, thread } = await openThread(command, "thread", id);
        return propose(command, desk, thread, terms);
    },

    "POST /proposals/:id/decline": (command, { id }) => dropProposal(command, id, "receiver"),
    "POST /proposals/:id/retract": (command, { id }) => dropProposal(command, id, "sender"),

    async "POST /negotiations/:id/end"(command, { id }) {
        const { desk, thread } = await openThread(command, "thread", id);
        if (thread.row.state !== "open") throw threadEnded(thread.row.state);
        enforceLive(command, desk);
        endThread(command, thread, null);
        followThreads(command, desk);
        return negotiationView(thread, command.caller.id);
    },

    async "POST /negotiations/:id/read"(command, { id, seq }) {
        await findOwnRow(command, id, "FOR NO KEY UPDATE");
        const thread = await findOwnThread(command, id);
        const { mine } = seatsOf(thread.row, command.caller.id);
        const mark = Math.min(seq, thread.row.lastSeq);
        if (mark > thread.row[`${mine}ReadSeq`]) {
            const { count } = await command.sql.one<{ count: number }>(
                "SELECT count(*) FROM messages WHERE negotiation_id = $1 AND seq > $2 AND sender_id <> $3",
                [id, mark, command.caller.id],
            );
            changeThread(command, thread, { [`${mine}ReadSeq`]: mark, [`${mine}Unread`]: count });
        }
        return negotiationView(thread, command.caller.id);
    },

    "GET /negotiations/:id/counterparty": (reading, { id }) => readCounterparty(reading, id),
    "PUT /negotiations/:id/block": (command, { id }) =>
        readCounterparty(command, id, "INSERT INTO blocks VALUES ($1, $2) ON CONFLICT DO NOTHING"),
    "DELETE /negotiations/:id/block": (command, { id }) =>
        readCounterparty(command, id, "DELETE FROM blocks WHERE user_id = $1 AND blocked_id = $2"),
} satisfies Partial<Handlers>;
