import type { BookRow, Instant, Order, OrderEvent, Page, RouteValues } from "@unlisted/common";
import { ofKnownCompany } from "../companies/quotes";
import { byRevision, byTime, mapPage, readPage, type Ordering } from "../database/paging";
import type { Handlers, Reading } from "../http/handlers";
import { found } from "../http/problems";
import { LIVE } from "./order-sql";
import { placeOrder } from "./place-order";

const ORDERS = "SELECT *, (SELECT name FROM companies WHERE id = company_id) AS company_name FROM orders";
const PHASES = { active: LIVE, ended: `NOT ${LIVE}` };
const BOOK_HALVES = { sell: "book_rank(side, price) < 0", buy: "book_rank(side, price) > 0" };
const newestFirst = byTime<Order>("created_at", "createdAt");

type Ranked = { id: string; rank: number; createdAt: Instant };
const asInBook: Ordering<Ranked> = {
    keys: { "book_rank(side, price)": "bigint", created_at: "timestamptz", id: "uuid" },
    direction: "ASC",
    of: row => [row.rank, row.createdAt, row.id],
};

export function listOrders({ sql, caller }: Reading, { phase, ...request }: RouteValues<"GET /orders">): Promise<Page<Order>> {
    return readPage(sql, request, {
        select: `${ORDERS} WHERE user_id = $1 AND ${phase ? PHASES[phase] : "true"}`,
        values: [caller.id],
        order: newestFirst,
    });
}

async function readOwnOrder({ sql, caller }: Reading, { id }: { id: string }): Promise<Order> {
    return found(await sql.row<Order>(`${ORDERS} WHERE id = $1 AND user_id = $2`, [id, caller.id]));
}

export const orderRoutes = {
    "POST /orders": placeOrder,
    "GET /orders": listOrders,
    "GET /orders/:id": readOwnOrder,

    async "GET /orders/:id/history"(reading, { id, ...request }) {
        await readOwnOrder(reading, { id });
        const select = "SELECT * FROM order_events WHERE order_id = $1";
        return readPage<OrderEvent & { revision: number }>(reading.sql, request, { select, values: [id], order: byRevision });
    },

    async "GET /companies/:id/book"({ sql, caller }, { id, side, ...request }) {
        const page = await readPage<BookRow & Ranked>(sql, request, {
            select: `SELECT id, side, price, remaining, min_lot, note, status, initials, user_id = $2 AS is_mine, book_rank(side, price) AS rank, created_at,
                    (SELECT id FROM negotiations WHERE o.status <> 'open' AND order_id = o.id AND initiator_id = $2 AND state = 'open') AS my_negotiation_id
                FROM orders o WHERE company_id = $1 AND ${LIVE} AND ${side ? BOOK_HALVES[side] : "true"}`,
            values: [id, caller.id],
            order: asInBook,
        });
        return ofKnownCompany(
            sql,
            id,
            mapPage(page, ({ rank: _rank, createdAt: _createdAt, ...row }) => ({
                ...row,
                myNegotiationId: row.myNegotiationId ?? undefined,
            })),
        );
    },

    "GET /admin/companies/:id/orders": ({ sql }, { id, ...request }) =>
        readPage<Order & Ranked>(sql, request, {
            select: `SELECT *, book_rank(side, price) AS rank FROM (${ORDERS}) o WHERE company_id = $1 AND ${LIVE}`,
            values: [id],
            order: asInBook,
        }),
} satisfies Partial<Handlers>;
