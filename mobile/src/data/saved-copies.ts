import { onSignOut, useSession } from "@/services/session";
import { cacheShelf } from "@/services/storage";
import { hashKey, type InfiniteData, type Query, type QueryKey } from "@tanstack/react-query";
import { DEFAULT_PAGE_SIZE } from "@unlisted/common";
import debounce from "lodash.debounce";
import { AppState } from "react-native";
import { cache } from "./cache";

const MAX_CHARACTERS = 2_000_000;
const changed = new Set<Query>();

/** One page is enough to open on, however far the person scrolled. */
function firstPageOf(data: unknown): unknown {
    if (Array.isArray(data)) return data.slice(-DEFAULT_PAGE_SIZE);
    const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
    return pages ? { pages: pages.slice(0, 1), pageParams: pageParams?.slice(0, 1) } : data;
}

function save(): void {
    // The size of each copy, least recently saved first.
    const sizes = new Map(JSON.parse(cacheShelf.getString("sizes") ?? "[]") as [string, number][]);
    for (const { queryHash, state } of changed) {
        const json = JSON.stringify(firstPageOf(state.data));
        cacheShelf.set(queryHash, json);
        sizes.delete(queryHash);
        sizes.set(queryHash, json.length + queryHash.length);
    }
    changed.clear();
    let excess = [...sizes.values()].reduce((sum, size) => sum + size, -MAX_CHARACTERS);
    for (const [key, size] of sizes) {
        if (excess <= 0) break;
        excess -= size;
        sizes.delete(key);
        cacheShelf.remove(key);
    }
    cacheShelf.set("sizes", JSON.stringify([...sizes]));
}

/** Query options that show the saved copy at once, and still fetch. */
export function fromSavedCopy<Data>(queryKey: QueryKey): {
    queryKey: QueryKey;
    initialData: () => Data | undefined;
    initialDataUpdatedAt: number;
} {
    return {
        queryKey,
        initialData: () => (JSON.parse(cacheShelf.getString(hashKey(queryKey)) ?? "null") as Data | null) ?? undefined,
        initialDataUpdatedAt: 0,
    };
}

export function keepSavedCopies(): void {
    const saveSoon = debounce(save, 300, { maxWait: 1000 });
    cache.getQueryCache().subscribe(event => {
        const [name, input] = event.query.queryKey as [string, { q?: string }?];
        const isWorthSaving = name.startsWith("GET") && !name.includes("/admin/") && !input?.q && useSession.getState().tokens;
        if (event.type !== "updated" || event.action.type !== "success" || !isWorthSaving) return;
        changed.add(event.query);
        saveSoon();
    });
    AppState.addEventListener("change", saveSoon.flush);
    onSignOut(() => {
        changed.clear();
        cache.clear();
        cacheShelf.clearAll();
    });
}
