import { DAY_MS, MINUTE_MS, shiftInstant, type Instant, type Tokens } from "@unlisted/common";
import { randomBytes } from "node:crypto";
import { runCommand, type Command } from "../database/command";
import type { Sql } from "../database/database";
import { newId } from "../database/ids";
import { signedOut } from "../http/problems";
import type { Notice } from "../realtime/notices";
import type { Services } from "../services";
import { signAccessToken } from "./access-tokens";
import type { UserRow } from "./users";

const LIFETIME_MS = 30 * DAY_MS;
const REPEAT_GRACE_MS = MINUTE_MS;

interface Session {
    id: string;
    userId: string;
}

async function issueTokens({ services, sql, now }: Command, session: Session, refreshToken: string): Promise<Tokens> {
    await sql.rows(
        `WITH extended AS (UPDATE sessions SET expires_at = $3 WHERE id = $2)
         INSERT INTO refresh_tokens (digest, session_id, expires_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
        [services.secrets.digest(refreshToken), session.id, shiftInstant(now, LIFETIME_MS)],
    );
    return { accessToken: await signAccessToken(services, session.userId, session.id), refreshToken };
}

export function startSession(services: Services, user: UserRow): Promise<Tokens> {
    return runCommand(services, async command => {
        // The password may have been changed while it was being checked.
        const session = await command.sql.row<Session>(
            "INSERT INTO sessions SELECT $1, id, $2 FROM users WHERE id = $3 AND password_hash = $4 FOR SHARE RETURNING *",
            [newId(), command.now, user.id, user.passwordHash],
        );
        if (!session) throw signedOut();
        return issueTokens(command, session, randomBytes(32).toString("base64url"));
    });
}

export async function endSessionsOf(sql: Sql, userId: string, keptSessionId?: string): Promise<Notice[]> {
    const ended = await sql.rows<Session>("DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id", [
        userId,
        keptSessionId,
    ]);
    return ended.map(({ id }) => ({ kind: "signed-out", sessionId: id }));
}

export async function endSession(command: Command, refreshToken: string): Promise<void> {
    const session = await command.sql.row<Session>(
        "DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE digest = $1) RETURNING id",
        [command.services.secrets.digest(refreshToken)],
    );
    if (session) command.announce(session, () => [{ kind: "signed-out", sessionId: session.id }]);
}

export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens> {
    const tokens = await runCommand(services, async command => {
        const session = await command.sql.row<Session & { usedAt: Instant }>(
            `WITH session AS (
                SELECT * FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE digest = $1 AND expires_at > $2)
                FOR NO KEY UPDATE)
             UPDATE refresh_tokens SET used_at = coalesce(used_at, $2) FROM session WHERE digest = $1
             RETURNING session.id, session.user_id, used_at`,
            [services.secrets.digest(refreshToken), command.now],
        );
        if (!session) return undefined;
        if (command.now > shiftInstant(session.usedAt, REPEAT_GRACE_MS)) return endSession(command, refreshToken);
        // The successor is derived, so a repeat gets the same one and the chain never forks.
        return issueTokens(command, session, services.secrets.digest(`successor of ${refreshToken}`));
    });
    if (!tokens) throw signedOut();
    return tokens;
}
