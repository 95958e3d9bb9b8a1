import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import split from "split2";
import type { Database, Sql } from "../database/database";
import { appliedMigrations, migrate, refuseNewer } from "../database/migrate";
import { saveKey } from "../key-file";
import { Secrets } from "../secrets";
import type { Settings } from "../settings";
import { SetupError } from "../setup-error";
import { changeKey } from "./change-key";
import { END_MARK, Header, TABLES, type Progress } from "./format";

// Foreign keys and indexes are several times faster to check and build once than row by row.
const SLOW_TO_KEEP_UP = `
    WITH loaded AS (SELECT to_regclass(name) AS id FROM unnest($1::text[]) name)
    SELECT format('DROP INDEX %s', indexrelid::regclass) AS drop, pg_get_indexdef(indexrelid) AS rebuild
    FROM pg_index JOIN loaded ON id = indrelid WHERE NOT indisunique
    UNION ALL SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', id, conname),
        format('ALTER TABLE %s ADD CONSTRAINT %I %s', id, conname, pg_get_constraintdef(oid))
    FROM pg_constraint JOIN loaded ON id = conrelid WHERE contype = 'f'`;

const damaged = (): SetupError => new SetupError("This file is not a whole backup. Nothing was restored");

async function* readLines(file: string): AsyncGenerator<string, undefined> {
    // A line is hundreds of rows, and node:readline would hold a thousand lines ahead of the database.
    const lineByLine = split("\n", { readableHighWaterMark: 1 });
    try {
        yield* pipeline(createReadStream(file), createGunzip({ chunkSize: 1 << 18 }), lineByLine, () => undefined);
    } catch (error) {
        throw (error as NodeJS.ErrnoException).code?.startsWith("Z_") ? damaged() : error;
    }
}

function readHeader(line = ""): Header {
    try {
        return Header.parse(JSON.parse(line));
    } catch {
        throw damaged();
    }
}

async function enforceEmpty(sql: Sql): Promise<void> {
    if (await sql.row("SELECT FROM users LIMIT 1"))
        throw new SetupError("This database already has data. Restore into an empty one");
}

/** An older backup loads into the schema that it was made with, and is migrated from there. */
async function layOutSchema(database: Database, { migrations }: Header): Promise<void> {
    const applied = await appliedMigrations(database);
    if (applied.length > 0) await enforceEmpty(database);
    if (applied.length > migrations.length)
        throw new SetupError("This backup is from an earlier release. Restore it into a newly created database");
    await migrate(database, migrations.length);
}

async function load(sql: Sql, lines: AsyncIterable<string>, progress: Progress): Promise<void> {
    let [table, count] = ["", 0];
    for await (const line of lines) {
        if (line.startsWith("[")) {
            if (!TABLES.includes(table)) throw damaged();
            count += (
                await sql.rows(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1) RETURNING 1`, [
                    line,
                ])
            ).length;
            continue;
        }
        if (table) progress(table, count);
        [table, count] = [line.replaceAll('"', ""), 0];
    }
    // Read to the very end, because gzip's checksum is there.
    if (table !== END_MARK) throw damaged();
}

export async function restore(database: Database, settings: Settings, file: string, progress: Progress): Promise<void> {
    const lines = readLines(file);
    const header = readHeader((await lines.next()).value);
    refuseNewer(header.migrations, "backup");
    const key = settings.SECRET_KEY ?? header.generatedKey;
    const isSameKey = key !== undefined && new Secrets(key).keyCheck === header.keyCheck;
    if (!key || (!isSameKey && !header.generatedKey))
        throw new SetupError("Set SECRET_KEY to the key that this backup was made with");

    await layOutSchema(database, header);
    await database.transaction(async sql => {
        await sql.rows("LOCK users");
        await enforceEmpty(sql);
        for (const table of ["platform", "holidays", "throttles"]) await sql.rows(`DELETE FROM ${table}`);
        const setAside = await sql.rows<Record<"drop" | "rebuild", string>>(SLOW_TO_KEEP_UP, [TABLES]);
        for (const { drop } of setAside) await sql.rows(drop);
        await load(sql, lines, progress);
        for (const { rebuild } of setAside) await sql.rows(rebuild);
        if (!isSameKey) await changeKey(sql, new Secrets(header.generatedKey!), new Secrets(key));
        if (!settings.SECRET_KEY) saveKey(settings.DATA_DIR, key);
    });
    await migrate(database);
    await database.rows("ANALYZE");
}
