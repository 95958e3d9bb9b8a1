import { DAY_MS, shiftInstant } from "@unlisted/common";
import type { Services } from "../services";

const BATCH_SIZE = 5000;

async function prune({ database }: Services, table: string, column: string, before: string): Promise<void> {
    // Locked rows are left for next time, so pruning can never deadlock with a request or another process.
    const statement = `DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
        SELECT ctid FROM ${table} WHERE ${column} < $1 LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED)) RETURNING 1`;
    while ((await database.rows(statement, [before])).length === BATCH_SIZE);
}

export async function keepHouse(services: Services): Promise<void> {
    const now = services.now();
    for (const table of ["idempotency_keys", "refresh_tokens", "sessions", "throttles"])
        await prune(services, table, "expires_at", now);
    await prune(services, "push_outbox", "created_at", shiftInstant(now, -2 * DAY_MS));
    await services.database.rows(`UPDATE negotiations SET may_have_unread = false WHERE id = ANY(ARRAY(
        SELECT id FROM negotiations WHERE may_have_unread AND initiator_unread + owner_unread = 0 FOR NO KEY UPDATE SKIP LOCKED))`);
    // The embedded engine has no background workers to do these.
    if (!services.settings.DATABASE_URL)
        for (const chore of ["VACUUM ANALYZE", "CHECKPOINT"]) await services.database.rows(chore);
}
