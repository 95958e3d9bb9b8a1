import { call } from "@/services/api";
import { useQuery, type QueryKey } from "@tanstack/react-query";
import { MAX_PAGE_SIZE, type Message } from "@unlisted/common";
import { cache, refresh } from "./cache";
import type { Reading } from "./reads";
import { fromSavedCopy } from "./saved-copies";

const ROUTE = "GET /negotiations/:id/messages";
/** Few enough to draw in one go. */
const EARLIER_PAGE_SIZE = 20;
const keyOf = (id: string): QueryKey => [ROUTE, { id }];
const cached = (id: string): Message[] => cache.getQueryData<Message[]>(keyOf(id)) ?? [];

/** A message changes only by leaving `pending`, so copies can arrive in any order. */
function merge(known: Message[], arrived: Message[]): Message[] {
    const bySeq = new Map(known.map(message => [message.seq, message]));
    const news = arrived.filter(
        ({ seq, proposalStatus }) =>
            !bySeq.has(seq) || (bySeq.get(seq)!.proposalStatus === "pending" && proposalStatus !== "pending"),
    );
    for (const message of news) bySeq.set(message.seq, message);
    return news.length > 0 ? [...bySeq.values()].sort((a, b) => a.seq - b.seq) : known;
}

/** The highest seq with no gap below it. */
export function contiguousSeq(messages: Message[]): number {
    return messages.find((message, index) => messages[index + 1]?.seq !== message.seq + 1)?.seq ?? 0;
}

async function catchUp(id: string): Promise<Message[]> {
    const known = cached(id);
    const missed = known.length > 0 ? await call(ROUTE, { id, after: contiguousSeq(known), limit: MAX_PAGE_SIZE }) : undefined;
    if (!missed || missed.next) {
        // Too far behind to walk forward: start again from the latest page.
        const { items } = await call(ROUTE, { id });
        return merge(
            items,
            cached(id).filter(message => message.seq >= items[0]!.seq),
        );
    }
    // `after` does not cover a proposal that closed meanwhile.
    const pending = known.filter(message => message.proposalStatus === "pending");
    const rechecked = await Promise.all(pending.map(({ seq }) => call(ROUTE, { id, after: seq - 1, limit: 1 })));
    return merge(
        cached(id),
        [missed, ...rechecked].flatMap(page => page.items),
    );
}

export function useMessages(id: string): Reading<Message[]> {
    const { data, error, refetch } = useQuery({
        ...fromSavedCopy<Message[]>(keyOf(id)),
        queryFn: () => catchUp(id),
        structuralSharing: false,
    });
    return { data, error, refetch };
}

export async function loadEarlier(id: string, limit = EARLIER_PAGE_SIZE): Promise<void> {
    const before = cached(id)[0]?.seq ?? 1;
    if (before === 1) return;
    const { items } = await call(ROUTE, { id, before, limit });
    if (cached(id)[0]?.seq === before) cache.setQueryData(keyOf(id), merge(cached(id), items));
}

async function loadBackTo(id: string, seq: number): Promise<void> {
    while ((cached(id)[0]?.seq ?? 0) > seq) await loadEarlier(id, MAX_PAGE_SIZE);
}

/** Loads back to a message, and the page before it if it can: the message shows without that page. */
export async function loadAround({ negotiationId: id, seq }: Message): Promise<void> {
    await loadBackTo(id, seq);
    await loadBackTo(id, Math.max(seq - EARLIER_PAGE_SIZE, 1)).catch(() => undefined);
}

export function receiveMessage(message: Message): void {
    const id = message.negotiationId;
    if (!cache.getQueryState(keyOf(id)) || message.seq < (cached(id)[0]?.seq ?? 0)) return;
    const messages = merge(cached(id), [message]);
    cache.setQueryData(keyOf(id), messages);
    if (contiguousSeq(messages) < message.seq) refresh(ROUTE, { id });
}
