import { createWriteStream, existsSync, rmSync } from "node:fs";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import type { Connection } from "../database/database";
import { appliedMigrations } from "../database/migrate";
import { renameDurably } from "../durable-files";
import { generatedKey } from "../key-file";
import type { Settings } from "../settings";
import { SetupError } from "../setup-error";
import type { Store } from "../store";
import { batchesOf } from "./batches";
import { END_MARK, TABLES, type Header, type Progress } from "./format";

async function* linesOf(sql: Connection, header: Header, progress: Progress): AsyncGenerator<string> {
    yield `${JSON.stringify(header)}\n`;
    for (const table of TABLES) {
        yield `"${table}"\n`;
        let count = 0;
        for await (const rows of batchesOf<{ json: string }>(sql, `SELECT to_json(t)::text AS json FROM ${table} t`)) {
            yield `[${rows.map(row => row.json).join()}]\n`;
            count += rows.length;
        }
        progress(table, count);
    }
    yield `${END_MARK}\n`;
}

export async function backUp(
    { database, secrets }: Store,
    settings: Settings,
    file: string,
    progress: Progress,
): Promise<void> {
    if (existsSync(file)) throw new SetupError(`${file} already exists. Name a new file`);
    const unfinished = `${file}.unfinished`;
    try {
        await database.snapshot(async sql => {
            const header: Header = {
                format: "unlisted-backup",
                migrations: await appliedMigrations(sql),
                keyCheck: secrets.keyCheck,
                generatedKey: settings.SECRET_KEY ? undefined : generatedKey(settings.DATA_DIR),
            };
            await pipeline(
                linesOf(sql, header, progress),
                createGzip({ level: 3 }),
                createWriteStream(unfinished, { mode: 0o600 }),
            );
        });
        renameDurably(unfinished, file);
    } finally {
        rmSync(unfinished, { force: true });
    }
}
