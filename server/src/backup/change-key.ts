import type { Connection } from "../database/database";
import type { Secrets } from "../secrets";

const BATCH_SIZE = 1000;
const SEALED = [
    ["users", "bank_account_sealed"],
    ["users", "securities_account_sealed"],
    ["contracts", "securities_account_sealed"],
];

/** Moves data from a generated key to a SECRET_KEY. Everyone signs in again, as their tokens were made with the old one. */
export async function changeKey({ client }: Connection, from: Secrets, to: Secrets): Promise<void> {
    for (const [table, column] of SEALED) {
        await client.query(
            `DECLARE sealed NO SCROLL CURSOR FOR SELECT id, ${column} AS value FROM ${table} WHERE ${column} IS NOT NULL`,
        );
        for (let isFull = true; isFull;) {
            const { rows } = await client.query<{ id: string; value: string }>(`FETCH ${BATCH_SIZE} FROM sealed`);
            await client.query(
                `UPDATE ${table} t SET ${column} = value FROM unnest($1::uuid[], $2::text[]) n (id, value) WHERE t.id = n.id`,
                [rows.map(row => row.id), rows.map(row => to.seal(from.unseal(row.value)))],
            );
            isFull = rows.length === BATCH_SIZE;
        }
        await client.query("CLOSE sealed");
    }
    await client.query("DELETE FROM sessions; DELETE FROM idempotency_keys");
    await client.query("UPDATE platform SET key_check = $1", [to.keyCheck]);
}
