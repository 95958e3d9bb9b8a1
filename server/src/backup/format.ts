import { z } from "zod";

/**
 * A backup is gzipped lines of JSON: the header; then for each table its name and arrays of its rows; then the end mark.
 * Rows are JSON objects, so they load into any version of PostgreSQL.
 */
export const Header = z.object({
    format: z.literal("unlisted-backup"),
    migrations: z.array(z.string()),
    keyCheck: z.string(),
    /** Only a key that was generated into DATA_DIR; a SECRET_KEY stays with whoever set it. */
    generatedKey: z.string().optional(),
});
export type Header = z.infer<typeof Header>;

export const END_MARK = "null";

/** All but `contract_search`, which a trigger fills again, and the lists of migrations and running processes. */
export const TABLES = [
    ...["platform", "users", "sessions", "refresh_tokens", "throttles", "idempotency_keys", "operator_actions"],
    ...["push_tokens", "push_outbox", "tallies", "companies", "disclosures", "watches", "holidays", "holdings"],
    ...["orders", "order_events", "negotiations", "messages", "blocks", "contracts", "agreements", "contract_events"],
    ...["reports", "share_entries", "price_points", "deposits", "disbursements"],
];

export type Progress = (table: string, rows: number) => void;
