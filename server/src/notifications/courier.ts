import { MINUTE_MS, shiftInstant, type Language, type PushTopic } from "@unlisted/common";
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from "expo-server-sdk";
import { Agent } from "undici";
import { Throttle } from "../accounts/throttles";
import { TooMany } from "../http/problems";
import type { Services } from "../services";
import { wordingOf, type PushKind } from "./push-kinds";

// Expo takes 100 pushes a request and 600 a second, and has receipts after 15 minutes.
const BATCH_SIZE = 100;
const BATCHES_PER_SECOND = 3;
const RECEIPT_WAIT_MS = 15 * MINUTE_MS;
const TIMEOUT_MS = 5000;

interface Due {
    id: string;
    kind: PushKind;
    subjectId: string;
    ticket: string | null;
    /** Null once the device has signed out. */
    token: string | null;
    language: Language;
    mutedTopics: PushTopic[];
}

// Claiming a row moves it to its next retry, so a process that dies while sending needs no clean-up.
const CLAIM = `
    WITH claimed AS (
        UPDATE push_outbox SET attempts = attempts + 1, due_at = $1::timestamptz + interval '30 s' * 2 ^ least(attempts, 7)
        WHERE id = ANY (ARRAY(SELECT id FROM push_outbox WHERE due_at <= $1 ORDER BY due_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
        RETURNING *)
    SELECT claimed.*, t.token, u.language, u.muted_topics
    FROM claimed LEFT JOIN push_tokens t USING (session_id) LEFT JOIN users u ON u.id = t.user_id ORDER BY claimed.created_at`;

function isWanted({ token, kind, mutedTopics }: Due): boolean {
    const { topic } = wordingOf(kind);
    return token !== null && !(topic && mutedTopics.includes(topic));
}

function toMessage({ token, kind, subjectId, language }: Due): ExpoPushMessage {
    const wording = wordingOf(kind);
    return {
        to: token!,
        body: wording[language],
        data: { path: wording.path(subjectId) },
        sound: "default",
        priority: "high",
        channelId: "default",
    };
}

/** Empties the push outbox: sends what is new, and reads the receipts of what was sent. */
export function createCourier(services: Services): () => Promise<void> {
    const { database, log } = services;
    const httpAgent = new Agent({ connectTimeout: TIMEOUT_MS, headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });
    const expo = new Expo({ accessToken: services.settings.EXPO_ACCESS_TOKEN, httpAgent });
    const pace = new Throttle(services, ["push"], BATCHES_PER_SECOND, 1000);

    async function record(rows: Due[], results: (ExpoPushTicket | ExpoPushReceipt | undefined)[]): Promise<void> {
        const outcomes = rows.flatMap(({ id, token }, index) => {
            const result = results[index];
            const error = result?.status === "error" ? (result.details?.error ?? "unknown") : undefined;
            if (!result) return [];
            if (error) log.warn({ error }, "a push was refused");
            const ticket = "id" in result ? result.id : null;
            return [
                {
                    id,
                    ticket,
                    keep: ticket !== null || error === "MessageRateExceeded",
                    dead: error === "DeviceNotRegistered" ? token : null,
                },
            ];
        });
        await database.rows(
            `WITH outcome AS (SELECT * FROM json_to_recordset($1) AS (id uuid, ticket text, keep boolean, dead text)),
                kept AS (UPDATE push_outbox p SET ticket = o.ticket, due_at = CASE WHEN o.ticket IS NULL THEN due_at ELSE $2 END
                    FROM outcome o WHERE o.id = p.id AND o.keep),
                dropped AS (DELETE FROM push_tokens WHERE token IN (SELECT dead FROM outcome))
             DELETE FROM push_outbox WHERE id IN (SELECT id FROM outcome WHERE NOT keep)`,
            [JSON.stringify(outcomes), shiftInstant(services.now(), RECEIPT_WAIT_MS)],
        );
    }

    async function deliverBatch(): Promise<void> {
        const due = await database.rows<Due>(CLAIM, [services.now()]);
        await database.rows("DELETE FROM push_outbox WHERE id = ANY($1)", [
            due.filter(row => !isWanted(row)).map(row => row.id),
        ]);
        const unsent = due.filter(row => isWanted(row) && !row.ticket);
        const sent = due.filter(row => isWanted(row) && row.ticket);
        if (unsent.length > 0) await record(unsent, await expo.sendPushNotificationsAsync(unsent.map(toMessage)));
        if (sent.length === 0) return;
        const receipts = await expo.getPushNotificationReceiptsAsync(sent.map(row => row.ticket!));
        await record(
            sent,
            sent.map(row => receipts[row.ticket!]),
        );
    }

    return async () => {
        try {
            for (let batch = 0; batch < BATCHES_PER_SECOND; batch++) {
                if (!(await database.row("SELECT FROM push_outbox WHERE due_at <= $1 LIMIT 1", [services.now()]))) return;
                await pace.spend();
                await deliverBatch();
            }
        } catch (err) {
            if (!(err instanceof TooMany)) log.warn({ err }, "pushes will be tried again");
        }
    };
}
