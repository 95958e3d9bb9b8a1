import type { Instant, Message, Negotiation, Page, RouteValues } from "@unlisted/common";
import type { Sql } from "../database/database";
import { readCursor, readPage, writeCursor } from "../database/paging";
import type { Reading } from "../http/handlers";
import { found } from "../http/problems";
import { negotiationView, SEATS, type NegotiationRow, type Thread } from "./thread-rows";

type Viewer = Pick<Reading, "sql" | "caller">;
type Joined = NegotiationRow & Thread["order"] & Record<"lastMessage" | "earlierPending", Message | null>;

const threadsFrom = (source: string): string => `
    SELECT n.*, o.*, (SELECT name FROM companies WHERE id = n.company_id) AS company_name,
        (SELECT to_json(m) FROM messages m WHERE negotiation_id = n.id AND seq = n.last_seq) AS last_message,
        (SELECT to_json(m) FROM messages m
            WHERE n.state = 'open' AND negotiation_id = n.id AND proposal_status = 'pending' AND seq <> n.last_seq) AS earlier_pending
    FROM ${source} n, LATERAL (SELECT side, price, remaining, min_lot, status, initials FROM orders WHERE id = n.order_id LIMIT 1) o`;

function toThread(row: Joined): Thread {
    const lastMessage = row.lastMessage!;
    return {
        row,
        order: row,
        lastMessage,
        pending: lastMessage.proposalStatus === "pending" ? lastMessage : row.earlierPending,
    };
}

export async function findOwnRow(
    { sql, caller }: Viewer,
    id: string,
    lock: "FOR NO KEY UPDATE" | "" = "",
): Promise<NegotiationRow> {
    return found(
        await sql.row<NegotiationRow>(`SELECT * FROM negotiations WHERE id = $1 AND $2 IN (initiator_id, owner_id) ${lock}`, [
            id,
            caller.id,
        ]),
    );
}

export async function findOwnThread({ sql, caller }: Viewer, id: string): Promise<Thread> {
    return toThread(
        found(
            await sql.row<Joined>(`${threadsFrom("negotiations")} WHERE id = $1 AND $2 IN (initiator_id, owner_id)`, [
                id,
                caller.id,
            ]),
        ),
    );
}

/**
 * A new message moves its thread to the top, where a reader on a later page would miss it.
 * So the cursor also holds the first page's moment, and later pages sort threads as they stood then.
 */
export async function listThreads(
    { sql, caller }: Viewer,
    { phase, orderId, cursor, limit }: RouteValues<"GET /negotiations">,
): Promise<Page<Negotiation>> {
    const [asOf, place] = cursor === undefined ? [] : (readCursor(cursor, ["timestamptz", "text"]) as string[]);
    const timeThen = "(SELECT sent_at FROM messages WHERE negotiation_id = n.id AND sent_at <= $3 ORDER BY seq DESC LIMIT 1)";
    const parts = SEATS.flatMap(seat => {
        const mine = `FROM negotiations n WHERE ${seat}_id = $1 AND takes_text = is_active AND last_message_at`;
        return [
            `SELECT *, last_message_at AS sort_at, last_message_hour AS sort_hour ${mine} <= $3`,
            ...(asOf
                ? [
                      `SELECT *, date_trunc('hour', sort_at) AS sort_hour FROM (
                SELECT *, ${timeThen} AS sort_at ${mine} > $3 AND last_message_hour >= date_trunc('hour', $3::timestamptz)) moved`,
                  ]
                : []),
        ];
    });
    const page = await readPage<Joined & Record<"sortHour" | "sortAt", Instant>>(
        sql,
        { cursor: place, limit },
        {
            // The indexes know only the hour, so each part reads on to the end of its last hour.
            select: ({ conditions, sorting, size }) => {
                const latest = (part: string): string =>
                    `(SELECT * FROM (${part}) part WHERE true ${conditions} ORDER BY sort_hour DESC FETCH FIRST ${size} ROWS WITH TIES)`;
                return threadsFrom(
                    `(SELECT n.* FROM unnest($2::boolean[]) is_active, LATERAL (${parts.map(latest).join(" UNION ALL ")}) n ${sorting})`,
                );
            },
            values: [caller.id, phase ? [phase === "active"] : [true, false], asOf ?? "infinity"],
            filters: { "order_id = ?": orderId },
            order: {
                keys: { sort_hour: "timestamptz", sort_at: "timestamptz", id: "uuid" },
                direction: "DESC",
                of: row => [row.sortHour, row.sortAt, row.id],
            },
        },
    );
    return {
        items: page.items.map(row => negotiationView(toThread(row), caller.id)),
        next: page.next && writeCursor([asOf ?? page.items[0]!.sortAt, page.next]),
    };
}

/** A badge stops at 99, so the count stops at 100 threads in each seat. */
export async function countUnread({ sql, caller }: Viewer): Promise<number> {
    const inSeat = (seat: string): string =>
        `(SELECT ${seat}_unread AS unread FROM negotiations WHERE ${seat}_id = $1 AND may_have_unread AND ${seat}_unread > 0 LIMIT 100)`;
    const total = `SELECT coalesce(sum(unread), 0) AS count FROM (${SEATS.map(inSeat).join(" UNION ALL ")}) threads`;
    return (await sql.one<{ count: number }>(total, [caller.id])).count;
}

interface MessageRange {
    after?: number;
    before?: number;
    limit: number;
}

/** `next` is the seq to pass again as `after`, if that was given, and otherwise as `before`. */
export async function listMessages(
    sql: Sql,
    thread: Pick<NegotiationRow, "id" | "lastSeq">,
    { after, before = Infinity, limit }: MessageRange,
): Promise<Page<Message>> {
    // seq has no gaps, so a page is a range.
    const end = Math.min(thread.lastSeq, before - 1);
    const from = after === undefined ? Math.max(1, end - limit + 1) : after + 1;
    const to = Math.min(end, from + limit - 1);
    if (from > to) return { items: [], next: null };
    const items = await sql.rows<Message>(
        "SELECT * FROM messages WHERE negotiation_id = $1 AND seq BETWEEN $2 AND $3 ORDER BY seq",
        [thread.id, from, to],
    );
    if (after === undefined) return { items, next: from > 1 ? String(from) : null };
    return { items, next: to < end ? String(to) : null };
}
