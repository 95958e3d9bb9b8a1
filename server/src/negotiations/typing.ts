import { LRUCache } from "lru-cache";
import { tell } from "../realtime/notices";
import type { Services } from "../services";
import { findOwnRow } from "./thread-queries";
import { counterpartyOf } from "./thread-rows";

export function createTypingRelay(services: Services): (userId: string, negotiationId: string) => Promise<void> {
    // A thread's parties never change, so typing costs one query per thread.
    const counterparties = new LRUCache<string, string>({ max: 10_000 });
    return async (userId, negotiationId) => {
        const key = userId + negotiationId;
        const other =
            counterparties.get(key) ??
            counterpartyOf(await findOwnRow({ sql: services.database, caller: { id: userId } }, negotiationId), userId);
        counterparties.set(key, other);
        services.publish([tell([other], "typing", { negotiationId })]);
    };
}
