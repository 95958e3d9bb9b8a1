import { checkOrder, enforce, refuse, seoulDay, type Order, type RouteValues } from "@unlisted/common";
import type { Command } from "../database/command";
import type { Desk } from "../desk/desk";
import { openOrder } from "../desk/open-desk";
import { availableShares } from "../holdings/holdings";
import { notFound } from "../http/problems";
import { addSystemLine, endThread, followOrder, openThreadsOn } from "../negotiations/threads";
import { queuePush } from "../notifications/outbox";
import { enforceLive, enforceTradable, reviseOrder } from "../orders/orders";

async function openOwnOrder(command: Command, id: string): Promise<Desk> {
    const desk = await openOrder(command, id);
    if (desk.order.userId !== command.actorId) throw notFound();
    return desk;
}

export function endOrder(command: Command, desk: Desk, status: "cancelled" | "expired"): void {
    reviseOrder(command, desk, { status });
    for (const thread of openThreadsOn(desk)) endThread(command, thread, `order_${status}`);
    if (status === "expired") queuePush(command, desk.order.userId, "order_expired", desk.order.id);
}

export async function cancelOrder(command: Command, { id }: { id: string }): Promise<Order> {
    const desk = await openOwnOrder(command, id);
    enforceLive(command, desk);
    endOrder(command, desk, "cancelled");
    return desk.order;
}

export async function modifyOrder(
    command: Command,
    { id, version, side, companyId, ...changes }: RouteValues<"PATCH /orders/:id">,
): Promise<Order> {
    const desk = await openOwnOrder(command, id);
    const { order } = desk;
    if (version !== order.version)
        throw refuse(409, "order_changed", "Order changed, reload", "주문이 변경되었습니다. 새로고침해 주세요");
    enforceTradable(command, desk);
    const fixed = (side && side !== order.side && "side") || (companyId && companyId !== order.companyId && "companyId");
    if (fixed) {
        throw refuse(
            422,
            "fixed_field",
            "Side and company cannot change. Cancel this order and place another",
            "매수·매도 구분과 종목은 바꿀 수 없습니다. 취소한 뒤 새로 주문해 주세요",
            fixed,
        );
    }
    const wanted = { ...order, ...changes };
    const available = availableShares(desk.holdingOf(order.userId));
    enforce(
        checkOrder(wanted, {
            side: order.side,
            tickSize: desk.company.tickSize,
            today: seoulDay(command.now),
            available,
            current: order,
        }),
    );
    if (Object.entries(changes).every(([field, value]) => order[field as keyof Order] === value)) return order;

    reviseOrder(
        command,
        desk,
        { ...changes, remaining: order.remaining + wanted.quantity - order.quantity },
        { modified: true },
    );
    for (const thread of openThreadsOn(desk)) {
        if (thread.pending) addSystemLine(command, thread, "order_modified", { price: order.price, quantity: order.remaining });
    }
    followOrder(command, desk);
    return order;
}
