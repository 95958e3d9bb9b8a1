import { isLive, type Company, type Order } from "@unlisted/common";
import { lockCompany, saveCompany } from "../companies/companies";
import type { Command } from "../database/command";
import type { Desk } from "../desk/desk";
import { openDesks, openOrder } from "../desk/open-desk";
import type { Handlers } from "../http/handlers";
import { addSystemLine, openThreadsOn } from "../negotiations/threads";
import { queuePush } from "../notifications/outbox";
import { enforceLive, reviseOrder } from "../orders/orders";

function restate(command: Command, desk: Desk, changes: Partial<Order> = {}): void {
    const { order } = desk;
    const wasSuspended = order.status === "suspended";
    reviseOrder(command, desk, changes);
    if (wasSuspended === (order.status === "suspended")) return;
    for (const thread of openThreadsOn(desk))
        addSystemLine(command, thread, wasSuspended ? "order_resumed" : "order_suspended");
    if (!wasSuspended) queuePush(command, order.userId, "order_suspended", order.id);
}

async function setCompanyStatus(command: Command, id: string, status: Company["status"]): Promise<Company> {
    const company = await lockCompany(command, id);
    if (company.status === status) return company;
    saveCompany(command, { ...company, status });
    for (const desk of await openDesks(command, "company", id)) {
        desk.company.status = status;
        if (isLive(desk.order.status) && !desk.order.suspendedByOperator) restate(command, desk);
    }
    // The answer's best bid and ask come from the orders as they now stand.
    command.store(command.sql);
    return lockCompany(command, id);
}

async function setOrderSuspension(command: Command, id: string, suspendedByOperator: boolean): Promise<Order> {
    const desk = await openOrder(command, id);
    enforceLive(command, desk);
    if (desk.order.suspendedByOperator !== suspendedByOperator) restate(command, desk, { suspendedByOperator });
    return desk.order;
}

export const suspensionRoutes = {
    "POST /admin/companies/:id/suspend": (command, { id }) => setCompanyStatus(command, id, "suspended"),
    "POST /admin/companies/:id/resume": (command, { id }) => setCompanyStatus(command, id, "active"),
    "POST /admin/orders/:id/suspend": (command, { id }) => setOrderSuspension(command, id, true),
    "POST /admin/orders/:id/resume": (command, { id }) => setOrderSuspension(command, id, false),
} satisfies Partial<Handlers>;
