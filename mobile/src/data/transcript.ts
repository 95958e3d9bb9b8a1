import { call } from "@/services/api";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { Message } from "@unlisted/common";
import type { Listing } from "./reads";

/** Each page read is an entry in the operators' log, so it is never refreshed unasked, and never kept. */
export function useTranscript(id: string): Listing<Message & { senderName?: string }> {
    const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
        queryKey: ["transcript", id],
        queryFn: ({ pageParam }) => call("POST /admin/negotiations/:id/transcript", { id, after: Number(pageParam) }),
        initialPageParam: "0",
        getNextPageParam: page => page.next,
        staleTime: "static",
        gcTime: 0,
    });
    const messages = data?.pages.flatMap(({ items, names }) =>
        items.map(message => ({ ...message, senderName: names[message.senderId ?? ""] })),
    );
    return { data: messages, error, refetch, loadMore: hasNextPage ? () => void fetchNextPage() : undefined };
}
