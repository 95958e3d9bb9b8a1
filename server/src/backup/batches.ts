import type { Connection } from "../database/database";

const BATCH_SIZE = 500;

/** Reads a query of any size in little memory, within a transaction. */
export async function* batchesOf<Row extends object>({ client }: Connection, query: string): AsyncGenerator<Row[]> {
    await client.query(`DECLARE batches NO SCROLL CURSOR FOR ${query}`);
    for (;;) {
        const { rows } = await client.query<Row>(`FETCH ${BATCH_SIZE} FROM batches`);
        if (rows.length === 0) break;
        yield rows;
    }
    await client.query("CLOSE batches");
}
