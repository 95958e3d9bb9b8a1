import { updateMe } from "@/services/session";
import { onEvent } from "@/services/socket";
import type { InfiniteData } from "@tanstack/react-query";
import type { Company, Home, Page, ReadRoute, ServerEvents } from "@unlisted/common";
import { cache, refresh } from "./cache";
import { receiveMessage } from "./messages";
import { revisionOf } from "./reads";

/** The lists that each event may reorder. The server sorts and filters them, so they are fetched again. */
const OUTDATES: Partial<Record<keyof ServerEvents, ReadRoute[]>> = {
    "message.new": ["GET /me/home", "GET /negotiations"],
    "proposal.updated": ["GET /negotiations/:id/proposals"],
    "negotiation.updated": ["GET /me/home", "GET /negotiations"],
    "order.updated": ["GET /me/home", "GET /orders", "GET /orders/:id/history", "GET /me/summary"],
    "contract.updated": ["GET /me/home", "GET /contracts", "GET /contracts/:id/deposits", "GET /me/summary"],
    "holding.updated": ["GET /me/holdings"],
    "report.updated": ["GET /negotiations/:id/reports"],
};

function replace(name: ReadRoute, entity: { id: string; revision: number }): void {
    cache.setQueryData([name, { id: entity.id }], (known: unknown) => (revisionOf(known) > entity.revision ? known : entity));
}

function applyQuote({ companyId, ...quote }: ServerEvents["price.updated"]): void {
    const requote = (company: Company): Company => (company.id === companyId ? { ...company, ...quote } : company);
    cache.setQueryData<Company>(["GET /companies/:id", { id: companyId }], company => company && requote(company));
    cache.setQueryData<Home>(["GET /me/home", {}], home => home && { ...home, watches: home.watches.map(requote) });
    cache.setQueriesData<InfiniteData<Page<Company>>>(
        { queryKey: ["GET /companies"] },
        list => list && { ...list, pages: list.pages.map(page => ({ ...page, items: page.items.map(requote) })) },
    );
}

function followCompany({ companyId: id, profile }: ServerEvents["company.updated"]): void {
    for (const name of ["GET /companies/:id/book", "GET /companies/:id/chart", "GET /admin/companies/:id/orders"] as const)
        refresh(name, { id });
    if (profile) refresh();
}

/** The one place where socket events reach the cache. */
export function applyEvents(): void {
    onEvent("ready", () => refresh());
    onEvent("queue.updated", () => refresh());
    onEvent("message.new", receiveMessage);
    onEvent("proposal.updated", receiveMessage);
    onEvent("negotiation.updated", thread => replace("GET /negotiations/:id", thread));
    onEvent("order.updated", order => replace("GET /orders/:id", order));
    onEvent("contract.updated", contract => replace("GET /contracts/:id", contract));
    onEvent("user.updated", updateMe);
    onEvent("price.updated", applyQuote);
    onEvent("company.updated", followCompany);
    for (const [type, names] of Object.entries(OUTDATES))
        onEvent(type as keyof ServerEvents, () => names.forEach(name => refresh(name)));
}
