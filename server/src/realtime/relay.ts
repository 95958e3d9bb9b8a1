import { randomInt } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";
import { postgresOptions } from "../database/connect";
import { grouped } from "../database/grouped";
import { LOCKS } from "../database/locks";
import type { Notice } from "./notices";

const CHANNEL = "unlisted";
// In base64 this stays under the 8,000 bytes that NOTIFY carries.
const PIECE_BYTES = 5700;
// Pieces count down to 0.
const TELL = `
    SELECT pg_notify('${CHANNEL}', concat_ws(' ', $1::int, last - piece, encode(substr($2, 1 + piece * ${PIECE_BYTES}, ${PIECE_BYTES}), 'base64')))
    FROM (SELECT (length($2::bytea) - 1) / ${PIECE_BYTES} AS last) size, generate_series(0, last) piece`;
const ALONE_PAUSE_MS = 50;

/**
 * Carries notices between the processes that share a PostgreSQL, in batches and after commit.
 * Each holds an advisory lock while connected. If one vanishes it may have had notices untold, so all clients resync.
 */
export class Relay {
    private client?: pg.Client;
    private id = 0;
    private hasLostNotices = false;
    /** Only a hint, which saves a lone process from encoding what nobody would hear. */
    private seemsAlone = false;
    private received: Buffer[] = [];

    constructor(
        private readonly url: string,
        private readonly log: Logger,
        private readonly hear: (notice: Notice) => void,
    ) {}

    private readonly enqueue = grouped<Notice[], void>(1000, async batches => {
        // These notices are already committed, so a process that is still unlisted has no client that could miss them.
        if (this.seemsAlone && (await this.isAlone())) return setTimeout(ALONE_PAUSE_MS, []);
        const sent = await this.query({
            name: "tell",
            text: TELL,
            values: [this.id, Buffer.from(JSON.stringify(batches.flat()))],
        });
        if (!sent) this.hasLostNotices = true;
        return [];
    });

    private async query(config: pg.QueryConfig): Promise<pg.QueryResult | void> {
        const { client } = this;
        return client?.query(config).catch((error: Error) => this.drop(client, error));
    }

    private async isAlone(): Promise<boolean> {
        const others = await this.query({
            name: "others",
            text: "SELECT FROM server_processes WHERE id <> $1",
            values: [this.id],
        });
        return (this.seemsAlone = others?.rowCount === 0);
    }

    private drop(client: pg.Client, err: Error): void {
        if (this.client !== client) return;
        this.log.warn({ err }, "lost the connection that carries events");
        this.client = undefined;
        void client.end();
        this.hear({ kind: "resync" });
    }

    private receive({ payload = "" }: pg.Notification): void {
        const [sender, piecesLeft, piece = ""] = payload.split(" ");
        if (Number(sender) === this.id) return;
        this.received.push(Buffer.from(piece, "base64"));
        if (piecesLeft !== "0") return;
        (JSON.parse(Buffer.concat(this.received.splice(0)).toString()) as Notice[]).forEach(this.hear);
    }

    async connect(): Promise<void> {
        const client = new pg.Client({ ...postgresOptions(this.url), query_timeout: 10_000 });
        client.on("error", error => this.drop(client, error)).on("notification", notification => this.receive(notification));
        this.id = randomInt(2 ** 31);
        this.received = [];
        try {
            await client.connect();
            await client.query(`LISTEN ${CHANNEL}`);
            await client.query("INSERT INTO server_processes SELECT $2 FROM pg_advisory_lock($1, $2)", [
                LOCKS.process,
                this.id,
            ]);
        } catch (error) {
            void client.end();
            throw error;
        }
        this.client = client;
        this.hear({ kind: "resync" });
    }

    send(notices: Notice[]): void {
        if (notices.length > 0) void this.enqueue(notices);
    }

    /** Reconnects if need be, and looks for processes that have died. */
    async check(): Promise<void> {
        if (!this.client) await this.connect();
        const dead = await this.query({
            text: "DELETE FROM server_processes WHERE id <> $2 AND pg_try_advisory_xact_lock($1, id)",
            values: [LOCKS.process, this.id],
        });
        await this.isAlone();
        if (!dead?.rowCount && !this.hasLostNotices) return;
        this.hasLostNotices = false;
        this.hear({ kind: "resync" });
        await this.enqueue([{ kind: "resync" }]);
    }

    async stop(): Promise<void> {
        await this.enqueue([]);
        if (!this.hasLostNotices) await this.query({ text: "DELETE FROM server_processes WHERE id = $1", values: [this.id] });
        const { client } = this;
        this.client = undefined;
        await client?.end();
    }
}
