import { DAY_MS, refuse, shiftInstant, type RouteName } from "@unlisted/common";
import type { RouteSpec } from "@unlisted/common/api";
import type { Pass } from "../accounts/access-tokens";
import { logOperatorAction } from "../accounts/operator-log";
import type { UserRow } from "../accounts/users";
import { runCommand } from "../database/command";
import { changeable } from "../database/tables";
import type { Services } from "../services";
import { enforceAccess } from "./access";
import type { SignedCommand } from "./handlers";
import { signedOut } from "./problems";

const KEY_LIFETIME_MS = 7 * DAY_MS;
const MAX_KEY_LENGTH = 255;
// These change the caller's own row, and upgrading a shared lock invites deadlock.
const SELF_CHANGING: RouteName[] = [
    "PATCH /me",
    "POST /me/password",
    "POST /me/verification",
    "PUT /me/push-token",
    "PUT /contracts/:id/securities-account",
];

interface KeyRow {
    userId: string;
    key: string;
    fingerprint: string;
    answerSealed: string | null;
    expiresAt: string;
}
const idempotencyKeys = changeable<KeyRow>("idempotency_keys", ["answerSealed"], "user_id, key");

// A repeat waits at the INSERT for the first request's transaction; the idle update then returns what that stored.
const claimKeyAndCaller = (lock: string): string => `
    WITH claim AS (
        INSERT INTO idempotency_keys (user_id, key, fingerprint, expires_at) SELECT $1, $3, $4, $5 WHERE $3::text IS NOT NULL
        ON CONFLICT (user_id, key) DO UPDATE SET fingerprint = idempotency_keys.fingerprint
        RETURNING fingerprint, answer_sealed)
    SELECT u.*, claim.* FROM users u JOIN sessions s ON s.user_id = u.id LEFT JOIN claim ON true
    WHERE u.id = $1 AND s.id = $2 FOR ${lock} OF u`;

interface WriteRequest {
    name: RouteName;
    spec: RouteSpec;
    pass: Pass;
    key: string | undefined;
    /** Validated values, or the refusal to give once the caller is known to have access. */
    input: object | Error;
}

/** What every signed-in write shares: one transaction, the Idempotency-Key, access, and the operators' audit log. */
export function signedWrite(
    services: Services,
    request: WriteRequest,
    handle: (command: SignedCommand) => unknown,
): Promise<string | undefined> {
    const { name, spec, pass, input } = request;
    const { secrets } = services;
    if (request.key && request.key.length > MAX_KEY_LENGTH) {
        throw refuse(
            422,
            "bad_idempotency_key",
            `Idempotency-Key is longer than ${MAX_KEY_LENGTH} characters`,
            `Idempotency-Key가 ${MAX_KEY_LENGTH}자를 넘습니다`,
        );
    }
    const key = (!spec.unstored && request.key) || null;
    const fingerprint = key ? secrets.digest(JSON.stringify([name, input])) : "";

    return runCommand(services, async command => {
        const expiresAt = shiftInstant(command.now, KEY_LIFETIME_MS);
        const claimed = await command.sql.row<UserRow & Pick<KeyRow, "fingerprint" | "answerSealed">>(
            claimKeyAndCaller(SELF_CHANGING.includes(name) ? "NO KEY UPDATE" : "SHARE"),
            [pass.userId, pass.sessionId, key, fingerprint, expiresAt],
        );
        if (!claimed) throw signedOut();
        const { fingerprint: firstFingerprint, answerSealed, ...caller } = claimed;
        if (answerSealed !== null) {
            if (firstFingerprint === fingerprint) return secrets.unseal(answerSealed) || undefined;
            throw refuse(
                422,
                "idempotency_key_reused",
                "This Idempotency-Key was used for a different request",
                "이 Idempotency-Key는 다른 요청에 이미 쓰였습니다",
            );
        }
        enforceAccess(spec.access, caller);
        if (input instanceof Error) throw input;

        const result = await handle(Object.assign(command, { caller, actorId: caller.id, sessionId: pass.sessionId }));
        const answer = JSON.stringify(result) as string | undefined;
        if (spec.access === "operator")
            logOperatorAction(command, name, { id: (result as { id?: string } | undefined)?.id, ...input });
        if (key)
            command.insert(idempotencyKeys, {
                userId: caller.id,
                key,
                fingerprint,
                answerSealed: secrets.seal(answer ?? ""),
                expiresAt,
            });
        return answer;
    });
}
