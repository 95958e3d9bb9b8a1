import type { Connection } from "../database/database";
import type { Secrets } from "../secrets";
import { batchesOf } from "./batches";

const SEALED = [
    ["users", "bank_account_sealed"],
    ["users", "securities_account_sealed"],
    ["contracts", "securities_account_sealed"],
];

/** Moves data from a generated key to a SECRET_KEY. Everyone signs in again, as their tokens were made with the old one. */
export async function changeKey(sql: Connection, from: Secrets, to: Secrets): Promise<void> {
    for (const [table, column] of SEALED) {
        const sealed = `SELECT id, ${column} AS value FROM ${table} WHERE ${column} IS NOT NULL`;
        for await (const rows of batchesOf<{ id: string; value: string }>(sql, sealed)) {
            await sql.rows(
                `UPDATE ${table} t SET ${column} = value FROM unnest($1::uuid[], $2::text[]) n (id, value) WHERE t.id = n.id`,
                [rows.map(row => row.id), rows.map(row => to.seal(from.unseal(row.value)))],
            );
        }
    }
    for (const table of ["sessions", "idempotency_keys"]) await sql.rows(`DELETE FROM ${table}`);
    await sql.rows("UPDATE platform SET key_check = $1", [to.keyCheck]);
}
