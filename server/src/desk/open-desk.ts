import { seoulDay } from "@unlisted/common";
import type { ContractRow } from "../contracts/contract-rows";
import type { Command } from "../database/command";
import type { HoldingRow } from "../holdings/holdings";
import { found } from "../http/problems";
import type { Thread } from "../negotiations/thread-rows";
import type { OrderRow } from "../orders/orders";
import { dealsOn, type Deal, type Desk, type Person } from "./desk";
import { LOAD_DESKS, lockOrdersSql, type Target } from "./desk-sql";

type LockedOrder = Omit<OrderRow, "companyName"> & { threadIds: string[] };

interface Loaded {
    threads: (Omit<Thread, "order"> & { contract: ContractRow | null })[] | null;
    holdings: Omit<HoldingRow, "companyName">[] | null;
    people: Person[];
    companies: Desk["company"][];
    blockers: string[];
    holidays: string[];
}

async function load(command: Command, orders: LockedOrder[]): Promise<Loaded> {
    const loaded = await command.sql.one<Loaded>(LOAD_DESKS, [
        orders.map(order => order.id),
        orders.flatMap(order => order.threadIds),
        orders.map(order => order.userId),
        orders.map(order => order.companyId),
        command.actorId,
        seoulDay(command.now),
    ]);
    // A text that committed while we waited for its thread is outside the snapshot. The thread is ours now, so look again.
    return loaded.threads?.some(thread => !thread.lastMessage) ? load(command, orders) : loaded;
}

function assemble(orders: LockedOrder[], loaded: Loaded): Desk[] {
    const companies = new Map(loaded.companies.map(company => [company.id, company]));
    const people = new Map(loaded.people.map(person => [person.id, person]));
    const holdings = new Map(
        loaded.holdings?.map(row => [row.userId + row.companyId, { ...row, companyName: companies.get(row.companyId)!.name }]),
    );
    const desks = new Map<string, Desk>();
    for (const { threadIds: _named, ...order } of orders) {
        const company = companies.get(order.companyId)!;
        desks.set(order.id, {
            order: { ...order, companyName: company.name },
            company,
            threads: [],
            contracts: [],
            holdingOf: userId => holdings.get(userId + company.id),
            personOf: userId => people.get(userId)!,
            isCallerBlocked: loaded.blockers.includes(order.userId),
            holidays: loaded.holidays,
        });
    }
    for (const { contract, ...thread } of loaded.threads ?? []) {
        const desk = desks.get(thread.row.orderId)!;
        desk.threads.push({ ...thread, order: desk.order });
        if (contract) desk.contracts.push(contract);
    }
    return [...desks.values()];
}

async function open(command: Command, target: Target, id: string | string[]): Promise<{ desks: Desk[]; threadId?: string }> {
    const orders = await command.sql.rows<LockedOrder>(lockOrdersSql(target), [id]);
    const desks = orders.length > 0 ? assemble(orders, await load(command, orders)) : [];
    command.readClock();
    return { desks, threadId: orders[0]?.threadIds[0] };
}

export async function openDesks(
    command: Command,
    target: "company" | "investor" | "contracts",
    id: string | string[],
): Promise<Desk[]> {
    return (await open(command, target, id)).desks;
}

export async function openOrder(command: Command, id: string): Promise<Desk> {
    return found((await open(command, "order", id)).desks[0]);
}

/** A thread of the caller's own. */
export async function openThread(
    command: Command,
    target: "thread" | "proposal",
    id: string,
): Promise<{ desk: Desk; thread: Thread }> {
    const { desks, threadId } = await open(command, target, id);
    const desk = found(desks[0]);
    const isNamedAndMine = ({ row }: Thread): boolean =>
        row.id === threadId && [row.initiatorId, row.ownerId].includes(command.actorId!);
    return { desk, thread: found(desk.threads.find(isNamedAndMine)) };
}

export async function openDeal(command: Command, target: "contract" | "deposit" | "disbursement", id: string): Promise<Deal> {
    return found(dealsOn((await open(command, target, id)).desks)[0]);
}
