import type { Tokens, User } from "@unlisted/common";
import { create } from "zustand";
import { cacheShelf, vault } from "./storage";

interface Session {
    tokens?: Tokens;
    /** Outlasts the tokens, for the screens that are still closing after a sign-out. */
    user?: User;
}

function restore(): Session {
    const [user, tokens] = [cacheShelf.getString("user"), vault.getString("tokens")];
    if (user && tokens) return { user: JSON.parse(user) as User, tokens: JSON.parse(tokens) as Tokens };
    // The iOS keychain outlives a reinstall.
    vault.set("tokens", "");
    cacheShelf.clearAll();
    return {};
}

export const useSession = create<Session>(restore);

useSession.subscribe(({ tokens, user }) => {
    vault.set("tokens", tokens ? JSON.stringify(tokens) : "");
    if (tokens) cacheShelf.set("user", JSON.stringify(user));
});

export function useMe(): User {
    return useSession(session => session.user!);
}

export function updateMe(user: User): void {
    useSession.setState(session =>
        session.user?.id === user.id && user.revision >= session.user.revision ? { user } : session,
    );
}

export function onSignOut(forget: (userId: string) => void): void {
    useSession.subscribe((session, before) => before.tokens && !session.tokens && forget(before.user!.id));
}
