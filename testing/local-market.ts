import { Writable } from "node:stream";
import { hashPassword } from "../server/src/accounts/passwords";
import { createUser } from "../server/src/accounts/users";
import { audit } from "../server/src/audit/audit";
import { createLog } from "../server/src/log";
import { startServer } from "../server/src/server";
import { readSettings } from "../server/src/settings";
import { sweep } from "../server/src/workflows/sweeper";
import { Market, OPERATOR_EMAIL, TEST_SETTINGS } from "./market";
import { PASSWORD, Person } from "./person";

const NEVER_MS = 2 ** 30;
const ONE_REQUEST_MS = 20;

/** A market on a server in this process, with a clock that tests move. Given a start time, nothing else moves it. */
export class LocalMarket extends Market {
    logLines = [];
    offset = 0;

    async start(environment, startTime) {
        Object.assign(this, { environment: { ...TEST_SETTINGS, ...environment }, startTime });
        await this.listen();
        this.operator = await this.addOperator(OPERATOR_EMAIL);
        return this;
    }

    async listen() {
        const lines = new Writable({ write: (line, _encoding, done) => done(void this.logLines.push(String(line))) });
        const options = {
            clock: () => this.clock(),
            log: createLog("info", lines),
            sweepPauseMs: this.startTime ? NEVER_MS : undefined,
        };
        Object.assign(this, await startServer(readSettings(this.environment), options));
        this.environment.PORT = new URL(this.url).port;
    }

    async restart(whileDown) {
        await this.stop();
        await whileDown?.();
        await this.listen();
    }

    async addOperator(email) {
        await createUser(
            this.services.database,
            { email, passwordHash: await hashPassword(PASSWORD), role: "operator" },
            this.services.now(),
        );
        return new Person(this, email).signIn();
    }

    clock() {
        return (this.startTime ? Date.parse(this.startTime) : Date.now()) + this.offset;
    }

    /** Keeps callers within the rate limit, however fast they are. */
    tick() {
        this.offset += ONE_REQUEST_MS;
    }

    setTime(instant, plusMs = 0) {
        this.offset += Date.parse(instant) + plusMs - this.clock();
    }

    async pass(milliseconds = 0) {
        this.offset += milliseconds;
        await sweep(this.services);
    }

    passDeadline({ deadline }) {
        this.setTime(deadline, 1000);
        return this.pass();
    }

    sql(text, values) {
        return this.services.database.rows(text, values);
    }

    /** Broken invariants, and errors in the log, which include deadlocks that were retried. */
    async faults() {
        return [
            ...(await this.services.database.snapshot(audit)),
            ...this.logLines.splice(0).filter(line => line.includes('"level":50')),
        ];
    }
}
