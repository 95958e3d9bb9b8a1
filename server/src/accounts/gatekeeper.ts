import type { User } from "@unlisted/common";
import { LRUCache } from "lru-cache";
import { grouped } from "../database/grouped";
import { signedOut } from "../http/problems";
import type { Services } from "../services";
import { readAccessToken, type Pass } from "./access-tokens";

type Caller = Pick<User, "id" | "role" | "verification">;

/** Tells who is calling. A token's signature is checked once; that its sign-in still stands is checked every time. */
export class Gatekeeper {
    private readonly passes = new LRUCache<string, Pass>({ max: 5000 });

    constructor(private readonly services: Services) {}

    private readonly findCaller = grouped<string, Caller | undefined>(500, async sessionIds => {
        const callers = await this.services.database.rows<Caller & { sessionId: string }>(
            "SELECT s.id AS session_id, u.id, u.role, u.verification FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.id = ANY($1)",
            [sessionIds],
        );
        const bySession = new Map(callers.map(caller => [caller.sessionId, caller]));
        return sessionIds.map(id => bySession.get(id));
    });

    async readToken(token: string): Promise<Pass> {
        const pass = this.passes.get(token) ?? (await readAccessToken(this.services, token).catch(() => undefined));
        if (!pass || pass.expiresAt <= Date.parse(this.services.now())) throw signedOut();
        this.passes.set(token, pass);
        return pass;
    }

    readHeader(authorization = ""): Promise<Pass> {
        return this.readToken(/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? "");
    }

    async admit(pass: Pass): Promise<Caller> {
        const caller = await this.findCaller(pass.sessionId);
        if (!caller) throw signedOut();
        return caller;
    }
}
