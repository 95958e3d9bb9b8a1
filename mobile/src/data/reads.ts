import { call } from "@/services/api";
import { keepPreviousData, useInfiniteQuery, useQuery, type InfiniteData } from "@tanstack/react-query";
import type { Page, ReadRoute, RouteAnswer, RouteInput } from "@unlisted/common";
import { useIsFocused } from "expo-router";
import { cache } from "./cache";
import { fromSavedCopy } from "./saved-copies";

export interface Reading<Data> {
    data: Data | undefined;
    error: Error | null;
    refetch: () => unknown;
}

export interface Listing<Item> extends Reading<Item[]> {
    /** Absent on the last page. */
    loadMore?: () => void;
}

export type ItemOf<Name extends ReadRoute> = Name extends unknown
    ? RouteAnswer<Name> extends Page<infer Item>
        ? Item
        : never
    : never;

export function listingOf<Item>(items: Item[]): Listing<Item> {
    return { data: items, error: null, refetch: () => items };
}

export function revisionOf(entity: unknown): number {
    return (entity as { revision?: number } | undefined)?.revision ?? 0;
}

async function fetchNewest<Name extends ReadRoute>(name: Name, input: RouteInput<Name>): Promise<RouteAnswer<Name>> {
    const before = cache.getQueryData([name, input]);
    const fetched = await call(name, input);
    const meanwhile = cache.getQueryData<RouteAnswer<Name>>([name, input]);
    // An event may have overtaken the reply.
    return meanwhile !== before && revisionOf(meanwhile) > revisionOf(fetched) ? meanwhile! : fetched;
}

/** A screen that is covered stops listening, and fetches again when it returns. */
export function useRead<Name extends ReadRoute>(name: Name, input: RouteInput<Name>): Reading<RouteAnswer<Name>> {
    const { data, error, refetch } = useQuery<unknown>({
        ...fromSavedCopy([name, input]),
        queryFn: () => fetchNewest(name, input),
        // Operators act on what they read, so they never start from an old copy.
        ...(name.includes("/admin/") && { gcTime: 0 }),
        subscribed: useIsFocused(),
    });
    return { data: data as RouteAnswer<Name> | undefined, error, refetch };
}

const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] => pages.flatMap(page => page.items);

export function useList<Name extends ReadRoute>(name: Name, input: RouteInput<Name>): Listing<ItemOf<Name>> {
    const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
        ...fromSavedCopy<InfiniteData<Page<ItemOf<Name>>, string>>([name, input, "pages"]),
        queryFn: ({ pageParam }) => call(name, { ...input, cursor: pageParam || undefined }) as Promise<Page<ItemOf<Name>>>,
        initialPageParam: "",
        getNextPageParam: page => page.next,
        select: itemsOf<ItemOf<Name>>,
        placeholderData: (input as { q?: string }).q ? keepPreviousData : undefined,
        subscribed: useIsFocused(),
    });
    return { data, error, refetch, loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined };
}

export function useAvailableShares(companyId: string): number | undefined {
    const holdings = useRead("GET /me/holdings", { companyId }).data?.items;
    return holdings?.reduce((sum, holding) => sum + holding.quantity - holding.reserved, 0);
}
