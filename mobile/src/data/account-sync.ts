import { call } from "@/services/api";
import { useConnection } from "@/services/connection";
import { useLanguage } from "@/services/preferences";
import { registerForPushes, type PushState } from "@/services/push";
import { updateMe, useSession } from "@/services/session";
import type { Language } from "@unlisted/common";
import { useEffect } from "react";
import { create } from "zustand";

export const usePushState = create<PushState>(() => "on");

async function syncProfile(language: Language): Promise<void> {
    const user = await call("GET /me");
    // The server words pushes, so it needs the language too.
    updateMe(user.language === language ? user : await call("PATCH /me", { language }));
}

/** Runs on every connection, so a failure is made good by the next. */
export function useAccountSync(): void {
    const isReady = useConnection(connection => connection.status === "ready");
    const isInvestor = useSession(session => session.user?.role === "investor");
    const language = useLanguage();
    useEffect(() => {
        if (isReady) syncProfile(language).catch(() => undefined);
    }, [isReady, language]);
    useEffect(() => {
        if (isReady && isInvestor) registerForPushes().then(usePushState.setState, () => usePushState.setState("unavailable"));
    }, [isReady, isInvestor]);
}
