import { MAX_PAGE_SIZE, ORDER_STATUSES } from "@unlisted/common";
import { listWatches } from "../companies/quotes";
import { listWaitingOn } from "../contracts/contract-queries";
import { OneTrip } from "../database/one-trip";
import type { Tally } from "../database/tables";
import type { Handlers } from "../http/handlers";
import { countUnread, listThreads } from "../negotiations/thread-queries";
import { listOrders } from "../orders/order-routes";

const RECENT = { limit: 5 };

export const overviewRoutes = {
    async "GET /me/home"({ sql, ...viewer }) {
        const reading = { ...viewer, sql: new OneTrip(sql) };
        const [waiting, orders, negotiations, watches, unread] = await Promise.all([
            listWaitingOn(reading),
            listOrders(reading, RECENT),
            listThreads(reading, RECENT),
            listWatches(reading, { limit: MAX_PAGE_SIZE }),
            countUnread(reading),
        ]);
        return { waiting, orders: orders.items, negotiations: negotiations.items, watches: watches.items, unread };
    },

    async "GET /me/summary"({ sql, caller }) {
        const tallies = await sql.rows<Tally>("SELECT name, value FROM tallies WHERE owner = $1 ORDER BY name DESC", [
            caller.id,
        ]);
        const values = new Map(tallies.map(({ name, value }) => [name, value]));
        const tally = (name: string): number => values.get(name) ?? 0;
        const months = tallies.filter(({ name }) => name.endsWith(":trades")).map(({ name }) => name.slice(0, 7));
        return {
            months: months.map(month => ({
                month,
                trades: tally(`${month}:trades`),
                bought: tally(`${month}:bought`),
                sold: tally(`${month}:sold`),
            })),
            orders: ORDER_STATUSES.map(status => ({ status, count: tally(`orders:${status}`) })),
        };
    },
} satisfies Partial<Handlers>;
