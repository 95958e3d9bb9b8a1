import { runner } from "node-pg-migrate";
import { readdirSync } from "node:fs";
import { basename } from "node:path";
import { MIGRATIONS_DIR, VERSION } from "../paths";
import { SetupError } from "../setup-error";
import type { Database, Sql } from "./database";
import { LOCKS } from "./locks";

export function refuseNewer(migrations: string[], what: string): void {
    const known = readdirSync(MIGRATIONS_DIR).map(file => basename(file, ".sql"));
    const unknown = migrations.find(name => !known.includes(name));
    if (unknown)
        throw new SetupError(
            `This ${what} is from a newer release than ${VERSION} (it has migration ${unknown}). Upgrade first`,
        );
}

export async function appliedMigrations(sql: Sql): Promise<string[]> {
    if (!(await sql.row("SELECT WHERE to_regclass('migrations') IS NOT NULL"))) return [];
    return (await sql.rows<{ name: string }>("SELECT name FROM migrations ORDER BY id")).map(row => row.name);
}

/** `total` stops at an older schema, for a backup that was made with one. */
export function migrate(database: Database, total = Infinity): Promise<void> {
    return database.withConnection(async connection => {
        await connection.rows("SELECT pg_advisory_lock($1, 0)", [LOCKS.migration]);
        try {
            const applied = await appliedMigrations(connection);
            refuseNewer(applied, "database");
            await runner({
                dbClient: connection.client,
                dir: MIGRATIONS_DIR,
                migrationsTable: "migrations",
                direction: "up",
                count: Math.max(total - applied.length, 0),
                singleTransaction: true,
                noLock: true,
                log: () => undefined,
            });
        } finally {
            await connection.rows("SELECT pg_advisory_unlock($1, 0)", [LOCKS.migration]);
        }
    });
}
