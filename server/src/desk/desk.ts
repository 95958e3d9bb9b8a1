import type { Day } from "@unlisted/common";
import type { UserRow } from "../accounts/users";
import type { CompanyRow } from "../companies/companies";
import type { ContractRow } from "../contracts/contract-rows";
import type { HoldingRow } from "../holdings/holdings";
import type { Thread } from "../negotiations/thread-rows";
import type { OrderRow } from "../orders/orders";

export type Person = Pick<UserRow, "id" | "legalName" | "verification" | "securitiesAccountSealed">;

/** One locked order with everything that a step on it can read or change. Steps are plain functions over it. */
export interface Desk {
    order: OrderRow;
    company: Pick<CompanyRow, "id" | "name" | "shareClass" | "tickSize" | "status">;
    /** The order's open threads, and any that the command named. */
    threads: Thread[];
    /** The contracts of the named threads. */
    contracts: ContractRow[];
    /** For the order's owner, the named threads' initiators and the caller. */
    holdingOf: (userId: string) => HoldingRow | undefined;
    personOf: (userId: string) => Person;
    /** Whether the order's owner has blocked the caller. */
    isCallerBlocked: boolean;
    holidays: Day[];
}

export interface Deal {
    desk: Desk;
    thread: Thread;
    contract: ContractRow;
}

export function dealsOn(desks: Desk[]): Deal[] {
    return desks.flatMap(desk =>
        desk.contracts.map(contract => ({
            desk,
            contract,
            thread: desk.threads.find(({ row }) => row.id === contract.negotiationId)!,
        })),
    );
}
