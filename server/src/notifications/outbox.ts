import type { Instant } from "@unlisted/common";
import type { Command } from "../database/command";
import type { Table } from "../database/tables";
import type { PushKind } from "./push-kinds";

/** Queues one push per device for each row (user_id, kind, subject_id, at) of `source`. */
export function queuePushesFrom(source: string): string {
    return `INSERT INTO push_outbox (session_id, kind, subject_id, created_at, due_at)
        SELECT session_id, kind, subject_id, at, at FROM ${source} JOIN push_tokens USING (user_id)`;
}

const outbox: Table<{ userId: string; kind: PushKind; subjectId: string; at: Instant }> = {
    statement: rows =>
        queuePushesFrom(
            `(SELECT DISTINCT * FROM json_to_recordset(${rows}) AS (user_id uuid, kind text, subject_id uuid, at timestamptz)) push`,
        ),
};

/** Stored with the write and sent later, so that a push outage never delays a trade. Nobody is told of their own act. */
export function queuePush(command: Command, userId: string, kind: PushKind, subjectId: string): void {
    if (userId !== command.actorId) command.insert(outbox, { userId, kind, subjectId, at: command.now });
}
