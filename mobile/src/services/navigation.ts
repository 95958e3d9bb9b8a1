import { router, useLocalSearchParams } from "expo-router";
import { useSession } from "./session";

export function goHome(): void {
    const { tokens, user } = useSession.getState();
    router.replace(!tokens ? "/sign-in" : user?.role === "operator" ? "/operator" : "/");
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
    if (router.canGoBack()) router.back();
    else goHome();
}

export function useRouteId(): string {
    return useLocalSearchParams<{ id: string }>().id;
}
