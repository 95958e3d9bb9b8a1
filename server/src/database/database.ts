import pg from "pg";
import type { Logger } from "pino";
import { toRows } from "./row-shapes";

const MAX_ATTEMPTS = 4;
const DEADLOCK = "40P01";
// Connection faults, shutdowns, exhausted resources, a read-only standby, and our own timeouts.
const UNAVAILABLE = /^(08|53|57|25P03|25006|55P03)/;

/** The database could not be reached. `inDoubt` means that a write may have been committed all the same. */
export class DatabaseAway extends Error {
    inDoubt = false;

    constructor(cause: NodeJS.ErrnoException) {
        super(cause.message || cause.code, { cause });
    }
}

const statementNames = new Map<string, string>();

export abstract class Sql {
    /** Each distinct text is prepared once per connection, so values must never be written into it. */
    abstract rows<Row>(text: string, values?: unknown[]): Promise<Row[]>;

    async row<Row>(text: string, values?: unknown[]): Promise<Row | undefined> {
        return (await this.rows<Row>(text, values))[0];
    }

    /** For statements that always answer a row. */
    async one<Row>(text: string, values?: unknown[]): Promise<Row> {
        return (await this.rows<Row>(text, values))[0]!;
    }
}

export class Connection extends Sql {
    /** Statements sent ahead, whose answers have not been looked at yet. */
    private readonly unanswered: Promise<unknown>[] = [];

    constructor(readonly client: pg.PoolClient) {
        super();
    }

    private async send<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
        if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
        // Whatever is sent within one turn leaves in one packet.
        const { stream } = this.client.connection;
        stream.cork();
        process.nextTick(() => stream.uncork());
        try {
            return toRows(await this.client.query({ name: statementNames.get(text), text, values, rowMode: "array" }));
        } catch (error) {
            const isOurs =
                error instanceof pg.DatabaseError ? !UNAVAILABLE.test(error.code ?? "") : error instanceof RangeError;
            throw isOurs ? error : new DatabaseAway(error as Error);
        }
    }

    /** Saves a round trip within a transaction: the statement travels with the next one, which fails if it does. */
    sendAhead(text: string, values?: unknown[]): void {
        const answer = this.send(text, values);
        answer.catch(() => undefined);
        this.unanswered.push(answer);
    }

    async rows<Row>(text: string, values?: unknown[]): Promise<Row[]> {
        return (await Promise.all([this.send<Row>(text, values), ...this.unanswered.splice(0)]))[0];
    }

    /** Runs the statement that makes a write permanent. */
    async commit<Row>(text: string, values?: unknown[]): Promise<Row[]> {
        try {
            return await this.rows<Row>(text, values);
        } catch (error) {
            if (error instanceof DatabaseAway) error.inDoubt = true;
            throw error;
        }
    }
}

export class Database extends Sql {
    constructor(
        private readonly pool: pg.Pool,
        private readonly log: Logger,
        private readonly afterClose?: () => Promise<void>,
    ) {
        super();
    }

    /** The embedded pool has one connection, so `work` must use the one that it is given and never ask for another. */
    async withConnection<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result> {
        const client = await this.pool.connect().catch((error: Error) => Promise.reject(new DatabaseAway(error)));
        let isBroken = false;
        try {
            return await work(new Connection(client));
        } catch (error) {
            isBroken = error instanceof DatabaseAway;
            throw error;
        } finally {
            client.release(isBroken);
        }
    }

    rows<Row>(text: string, values?: unknown[]): Promise<Row[]> {
        return this.withConnection(connection => connection.rows<Row>(text, values));
    }

    transaction<Result>(work: (connection: Connection) => Promise<Result>, begin = "BEGIN"): Promise<Result> {
        return this.withConnection(async connection => {
            for (let attempt = 1; ; attempt++) {
                try {
                    connection.sendAhead(begin);
                    const result = await work(connection);
                    await connection.commit("COMMIT");
                    return result;
                } catch (err) {
                    if (err instanceof DatabaseAway) throw err;
                    await connection.rows("ROLLBACK");
                    const isChance =
                        err instanceof pg.DatabaseError && (err.code === DEADLOCK || err.constraint === "unique_payment_ref");
                    if (!isChance || attempt === MAX_ATTEMPTS) throw err;
                    this.log[err.code === DEADLOCK ? "error" : "info"]({ err }, "retrying a transaction");
                }
            }
        });
    }

    /** Reads that must all see one moment. */
    snapshot<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result> {
        return this.transaction(work, "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY");
    }

    async close(): Promise<void> {
        await this.pool.end();
        await this.afterClose?.();
    }
}
