import type { Tokens } from "@unlisted/common";
import { call } from "./api";
import { useSession } from "./session";
import { vault } from "./storage";

const unrevoked = (): string[] => (vault.getString("unrevoked") ?? "").split(" ").filter(Boolean);

export async function beginSession(tokens: Tokens): Promise<void> {
    const user = await call("GET /me", {}, { headers: { Authorization: `Bearer ${tokens.accessToken}` } });
    useSession.setState({ tokens, user });
}

/** Tells the server of sign-outs, including those made offline, which stops their pushes. */
export async function revokeOldSessions(): Promise<void> {
    for (const refreshToken of unrevoked()) {
        const forget = (): void =>
            vault.set(
                "unrevoked",
                unrevoked()
                    .filter(other => other !== refreshToken)
                    .join(" "),
            );
        await call("POST /auth/sign-out", { refreshToken }).then(forget, () => undefined);
    }
}

export function signOut(): void {
    vault.set("unrevoked", [...unrevoked(), useSession.getState().tokens?.refreshToken].join(" "));
    useSession.setState({ tokens: undefined });
    void revokeOldSessions();
}
