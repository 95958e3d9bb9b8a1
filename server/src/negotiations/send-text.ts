import { Refusal, refuse, type Instant, type Message } from "@unlisted/common";
import pg from "pg";
import { resyncIfInDoubt } from "../database/command";
import { grouped } from "../database/grouped";
import { newId } from "../database/ids";
import { notFound } from "../http/problems";
import { queuePushesFrom } from "../notifications/outbox";
import { tell, type Notice } from "../realtime/notices";
import type { Services } from "../services";
import { threadEnded } from "./thread-refusals";

const MAX_GROUP = 500;
const LANES = 2;

interface Draft {
    negotiationId: string;
    senderId: string;
    clientId: string;
    text: string;
}

interface Outcome {
    /** Null if the sender is no party to the thread. */
    receiverId: string | null;
    /** Null unless the message was stored just now. */
    seq: number | null;
    sentAt: Instant;
    earlier: Message | null;
}

// Repeats and refusals are set aside before numbering, so seq has no gaps and one bad message cannot fail its group.
const STORE_TEXTS = `
    WITH draft AS MATERIALIZED (
        SELECT * FROM ROWS FROM (json_to_recordset($1) AS (id uuid, "negotiationId" uuid, "senderId" uuid, "clientId" uuid, text text))
            WITH ORDINALITY d (id, negotiation_id, sender_id, client_id, text, place) ORDER BY negotiation_id, place),
    judged AS MATERIALIZED (
        SELECT d.*, n.last_seq, greatest($2, n.last_message_at) AS sent_at, n.takes_text, d.sender_id = n.owner_id AS from_owner,
            CASE d.sender_id WHEN n.owner_id THEN n.initiator_id ELSE n.owner_id END AS receiver_id,
            (SELECT to_json(m) FROM messages m WHERE sender_id = d.sender_id AND client_id = d.client_id) AS earlier
        FROM draft d LEFT JOIN LATERAL (
            SELECT * FROM negotiations WHERE id = d.negotiation_id AND (d.sender_id IN (initiator_id, owner_id)) IS TRUE FOR NO KEY UPDATE) n ON true),
    fresh AS MATERIALIZED (
        SELECT *, (last_seq + row_number() OVER (PARTITION BY negotiation_id ORDER BY place))::int AS seq
        FROM judged WHERE takes_text AND earlier IS NULL),
    stored AS (
        INSERT INTO messages (id, negotiation_id, seq, sender_id, client_id, kind, text, sent_at)
        SELECT id, negotiation_id, seq, sender_id, client_id, 'text', text, sent_at FROM fresh),
    counted AS (
        UPDATE negotiations n SET last_seq = added.seq, last_message_at = added.sent_at, revision = revision + 1,
            initiator_unread = initiator_unread + from_owner, owner_unread = owner_unread + from_initiator
        FROM (SELECT negotiation_id, max(seq) AS seq, max(sent_at) AS sent_at,
                count(*) FILTER (WHERE from_owner) AS from_owner, count(*) FILTER (WHERE NOT from_owner) AS from_initiator
            FROM fresh GROUP BY 1) added
        WHERE n.id = added.negotiation_id),
    pushed AS (${queuePushesFrom("(SELECT DISTINCT receiver_id, 'message', negotiation_id, sent_at FROM fresh) push (user_id, kind, subject_id, at)")})
    SELECT place, receiver_id, seq, sent_at, earlier FROM fresh
    UNION ALL SELECT place, receiver_id, NULL, sent_at, earlier FROM judged WHERE (takes_text AND earlier IS NULL) IS NOT TRUE
    ORDER BY place`;

async function store(services: Services, drafts: (Draft & { id: string })[]): Promise<Outcome[]> {
    try {
        return await services.database.withConnection(sql =>
            sql.commit<Outcome>(STORE_TEXTS, [JSON.stringify(drafts), services.now()]),
        );
    } catch (error) {
        // Another process stored the same message meanwhile; the next try sees it as a repeat.
        if (error instanceof pg.DatabaseError && error.constraint === "one_message_per_client_id")
            return store(services, drafts);
        return resyncIfInDoubt(services, error);
    }
}

function toMessage(
    { id, negotiationId, senderId, clientId, text }: Draft & { id: string },
    seq: number,
    sentAt: Instant,
): Message {
    return {
        id,
        negotiationId,
        seq,
        senderId,
        clientId,
        kind: "text",
        text,
        proposalPrice: null,
        proposalQty: null,
        proposalStatus: null,
        code: null,
        params: null,
        sentAt,
    };
}

function asRepeat(draft: Draft, first: Message): Message | Refusal {
    return first.negotiationId === draft.negotiationId
        ? first
        : refuse(
              422,
              "client_id_reused",
              "This clientId was used in another thread",
              "이 clientId는 다른 대화에서 이미 쓰였습니다",
              "clientId",
          );
}

/** Stores texts in groups, one statement for whatever is waiting. Answers the earlier message when a draft is a repeat. */
export function createTextSender(services: Services): (draft: Draft) => Promise<Message | undefined> {
    async function storeGroup(drafts: Draft[]): Promise<(Message | Refusal | "twin" | undefined)[]> {
        const seen = new Set<string>();
        const isFirst = drafts.map(({ senderId, clientId }) => seen.size < seen.add(senderId + clientId).size);
        const unique = drafts.filter((_, index) => isFirst[index]).map(draft => ({ id: newId(), ...draft }));
        const notices: Notice[] = [];
        const results = (await store(services, unique)).map(({ receiverId, seq, sentAt, earlier }, index) => {
            const draft = unique[index]!;
            if (receiverId === null) return notFound();
            if (earlier) return asRepeat(draft, earlier);
            if (seq === null) return threadEnded();
            return void notices.push(tell([receiverId, draft.senderId], "message.new", toMessage(draft, seq, sentAt)));
        });
        services.metrics.messages.inc(notices.length);
        // The next group goes to the database first, and is stored while this one is delivered.
        setImmediate(services.publish, notices);
        return isFirst.map(first => (first ? results.shift() : "twin"));
    }
    // A thread always takes the same lane, which keeps its order and means that lanes never wait for each other's locks.
    const lanes = Array.from({ length: services.settings.DATABASE_URL ? LANES : 1 }, () => grouped(MAX_GROUP, storeGroup));

    return async function send(draft): Promise<Message | undefined> {
        const result = await lanes[parseInt(draft.negotiationId.slice(-2), 16) % lanes.length]!(draft);
        if (result instanceof Refusal) throw result;
        // Sent twice within one group: the second copy takes the next, as an ordinary repeat.
        return result === "twin" ? send(draft) : result;
    };
}
