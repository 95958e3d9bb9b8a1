import { seoulDay, startOfSeoulDay, type Company, type Instant, type Page, type ServerEvents } from "@unlisted/common";
import type { Sql } from "../database/database";
import { readPage, type PageRequest } from "../database/paging";
import type { Reading } from "../http/handlers";
import { found } from "../http/problems";

type Viewer = Omit<Reading, "services">;

const lastPrice = (when: string): string =>
    `(SELECT price FROM price_points WHERE company_id = c.id AND ${when} ORDER BY at DESC, id DESC LIMIT 1)`;
const bestPrice = (half: string): string => `(
    SELECT price FROM orders WHERE company_id = c.id AND status IN ('open', 'negotiating') AND book_rank(side, price) ${half}
    ORDER BY book_rank(side, price) LIMIT 1)`;

// Prices are read from their sources and never copied to the company's row, which every trade would then queue for.
const QUOTE = `${lastPrice("true")} AS last_price, ${lastPrice("at < $1")} AS prev_close,
    ${bestPrice("> 0")} AS best_bid, ${bestPrice("< 0")} AS best_ask`;

/** The columns of a Company from `companies c`, given `companyValues`. */
export const COMPANY = `c.id, c.name, c.sector, c.founded, c.employees, c.share_class, c.par_value, c.tick_size, c.status, c.updated_at,
    ${QUOTE}, EXISTS (SELECT FROM watches WHERE user_id = $2 AND company_id = c.id) AS is_watched`;

export function companyValues({ now, caller }: Viewer): unknown[] {
    return [startOfSeoulDay(seoulDay(now)), caller.id];
}

export function readQuotes(sql: Sql, companyIds: string[], now: Instant): Promise<ServerEvents["price.updated"][]> {
    return sql.rows(`SELECT c.id AS company_id, ${QUOTE} FROM unnest($2::uuid[]) c (id)`, [
        startOfSeoulDay(seoulDay(now)),
        companyIds,
    ]);
}

export async function readCompany(viewer: Viewer, id: string): Promise<Company> {
    return found(
        await viewer.sql.row<Company>(`SELECT ${COMPANY} FROM companies c WHERE c.id = $3`, [...companyValues(viewer), id]),
    );
}

export function listWatches(viewer: Viewer, request: PageRequest): Promise<Page<Company>> {
    return readPage<Company & { addedAt: Instant }>(viewer.sql, request, {
        select: `SELECT ${COMPANY}, w.added_at FROM watches w JOIN companies c ON c.id = w.company_id WHERE w.user_id = $2`,
        values: companyValues(viewer),
        order: {
            keys: { "w.added_at": "timestamptz", "w.company_id": "uuid" },
            direction: "DESC",
            of: row => [row.addedAt, row.id],
        },
    });
}

/** An empty list of an unknown company is 404. */
export async function ofKnownCompany<Item>(sql: Sql, id: string, page: Page<Item>): Promise<Page<Item>> {
    if (page.items.length === 0) found(await sql.row("SELECT FROM companies WHERE id = $1", [id]));
    return page;
}
