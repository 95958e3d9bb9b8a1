import type { Sql } from "../database/database";
import { INVARIANTS } from "./invariants";

const MOST_NAMED = 20;

interface Breach {
    invariant: string;
    count: number;
    /** The first few rows that break it. */
    ids: string[];
}

/** `sql` must be one snapshot, or a trade in progress would look like a fault. */
export async function audit(sql: Sql): Promise<Breach[]> {
    const breaches: Breach[] = [];
    for (const [invariant, query] of Object.entries(INVARIANTS)) {
        const rows = await sql.rows<{ id: string; count: number }>(
            `SELECT id::text, count(*) OVER () FROM (${query}) broken LIMIT ${MOST_NAMED}`,
        );
        if (rows[0]) breaches.push({ invariant, count: rows[0].count, ids: rows.map(row => row.id) });
    }
    return breaches;
}
