import { isLive, refuse, seoulDay, type Order, type OrderEvent, type OrderStatus, type Refusal } from "@unlisted/common";
import { announceCompany } from "../companies/companies";
import type { Command } from "../database/command";
import { newId } from "../database/ids";
import { appendOnly, changeable, type Table } from "../database/tables";
import type { Desk } from "../desk/desk";
import { reserveShares, type HoldingRow } from "../holdings/holdings";
import { tell } from "../realtime/notices";

export type OrderRow = Order & { initials: string };

const orders: Table<OrderRow> = {
    ...changeable<OrderRow>("orders", [
        "quantity",
        "remaining",
        "price",
        "minLot",
        "note",
        "expiresAt",
        "status",
        "suspendedByOperator",
        "version",
        "updatedAt",
        "revision",
    ]),
    tallies: order => [{ owner: order.userId, name: `orders:${order.status}`, value: 1 }],
};
const orderEvents = appendOnly<OrderEvent & { revision: number }>("order_events");

function reservedBy(order: OrderRow): number {
    return order.side === "sell" && isLive(order.status) ? order.remaining : 0;
}

function liveStatus({ order, company, threads }: Desk): OrderStatus {
    if (company.status === "suspended" || order.suspendedByOperator) return "suspended";
    return threads.some(thread => thread.row.state === "open") ? "negotiating" : "open";
}

function record(command: Command, order: OrderRow, modified: boolean): void {
    const { id: orderId, revision, status, price, remaining } = order;
    command.insert(orderEvents, { id: newId(), orderId, revision, status, modified, price, remaining, at: command.now });
    command.announce(order, () => [tell([order.userId], "order.updated", order)]);
    announceCompany(command, order.companyId, false);
}

export function addOrder(command: Command, order: OrderRow, holding: HoldingRow | null): OrderRow {
    record(command, command.insert(orders, order), false);
    reserveShares(command, holding!, reservedBy(order));
    return order;
}

/** Every change of an order comes through here, which derives a live status and moves the reservation to match. */
function changeOrder(command: Command, desk: Desk, changes: Partial<OrderRow>, modified: boolean): void {
    const { order } = desk;
    const reservedBefore = reservedBy(order);
    command.update(orders, order, { ...changes, updatedAt: command.now });
    if (isLive(order.status)) order.status = liveStatus(desk);
    record(command, order, modified);
    reserveShares(command, desk.holdingOf(order.userId)!, reservedBy(order) - reservedBefore);
}

/** A change that the owner must see before modifying the order. */
export function reviseOrder(command: Command, desk: Desk, changes: Partial<OrderRow>, { modified = false } = {}): void {
    changeOrder(command, desk, { ...changes, version: desk.order.version + 1 }, modified);
}

/** Keeps the version, or any stranger could force "Order changed, reload" by opening a thread. */
export function followThreads(command: Command, desk: Desk): void {
    if (isLive(desk.order.status) && desk.order.status !== liveStatus(desk)) changeOrder(command, desk, {}, false);
}

export function isPastExpiry(command: Command, order: OrderRow): boolean {
    return order.expiresAt < seoulDay(command.now);
}

export const companySuspended = (): Refusal =>
    refuse(409, "company_suspended", "Trading in this company is suspended", "거래가 정지된 종목입니다");

export function enforceLive(command: Command, { order }: Desk): void {
    if (order.status === "filled") throw refuse(409, "order_filled", "This order has been filled", "이미 체결된 주문입니다");
    if (order.status === "cancelled")
        throw refuse(409, "order_cancelled", "This order has been cancelled", "취소된 주문입니다");
    if (order.status === "expired" || isPastExpiry(command, order))
        throw refuse(409, "order_expired", "This order has expired", "만료된 주문입니다");
}

export function enforceTradable(command: Command, desk: Desk): void {
    enforceLive(command, desk);
    if (desk.company.status === "suspended") throw companySuspended();
    if (desk.order.status === "suspended")
        throw refuse(409, "order_suspended", "An operator has suspended this order", "운영자가 정지한 주문입니다");
}
