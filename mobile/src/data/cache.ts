import type { CallFailed } from "@/services/api";
import { QueryClient, type Query } from "@tanstack/react-query";
import type { ReadRoute } from "@unlisted/common";

const GATHER_MS = 80;

export const cache = new QueryClient({
    defaultOptions: {
        queries: {
            // The socket's `ready` event is the one signal to fetch everything again.
            networkMode: "always",
            refetchOnWindowFocus: false,
            retry: (failures, error) => failures < 1 && !(error as CallFailed).isRefusal,
        },
    },
});

const waiting = new Set<Query>();

async function refetchSoon(query: Query): Promise<void> {
    if (waiting.has(query)) return;
    waiting.add(query);
    // A fetch already under way may have read the old state, so the new one follows it.
    await Promise.allSettled([query.promise, new Promise(resolve => setTimeout(resolve, GATHER_MS))]);
    waiting.delete(query);
    await cache.invalidateQueries({ queryKey: query.queryKey, exact: true });
}

/** Fetches a route's copies again if they are on screen; with no route, everything. A burst of calls makes one fetch. */
export function refresh(...key: [name?: ReadRoute, input?: object]): void {
    for (const query of cache.getQueryCache().findAll({ queryKey: key })) void refetchSoon(query);
}
