import { refuse, type Page } from "@unlisted/common";
import pg from "pg";
import { z } from "zod";
import type { Sql } from "./database";

export interface PageRequest {
    cursor?: string;
    limit: number;
}

const realYear = /^[12]\d{3}-/;
const KEY_TYPES = {
    uuid: z.guid(),
    bigint: z.int(),
    date: z.iso.date().regex(realYear),
    timestamptz: z.iso.datetime({ precision: 3 }).regex(realYear),
    text: z.string().regex(/^[^\0\p{Surrogate}]*$/u),
};
type KeyType = keyof typeof KEY_TYPES;

export function writeCursor(values: unknown[]): string {
    return Buffer.from(JSON.stringify(values)).toString("base64url");
}

export function readCursor(cursor: string, types: KeyType[]): unknown[] {
    try {
        const values = z
            .array(z.unknown())
            .length(types.length)
            .parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
        return types.map((type, index) => KEY_TYPES[type].parse(values[index]));
    } catch {
        throw refuse(
            422,
            "bad_cursor",
            "The cursor is not one that this list gave",
            "이 목록에서 받은 커서가 아닙니다",
            "cursor",
        );
    }
}

/** An order that never changes for a row, so that paging by it neither skips nor repeats as rows arrive. */
export interface Ordering<Row> {
    keys: Record<string, KeyType>;
    direction: "ASC" | "DESC";
    of: (row: Row) => unknown[];
}

export function byTime<Row extends { id: string }>(
    column: string,
    field: keyof Row,
    direction: "ASC" | "DESC" = "DESC",
): Ordering<Row> {
    return {
        keys: { [column]: "timestamptz", [column.replace(/\w+$/, "id")]: "uuid" },
        direction,
        of: row => [row[field], row.id],
    };
}

/** For histories, where several entries can share one instant. */
export const byRevision: Ordering<{ id: string; revision: number }> = {
    keys: { revision: "bigint", id: "uuid" },
    direction: "DESC",
    of: row => [row.revision, row.id],
};

interface Clauses {
    /** The filters and the cursor, to follow a WHERE clause. */
    conditions: string;
    /** ORDER BY and LIMIT. */
    sorting: string;
    size: string;
}

interface PageQuery<Row> {
    /** Ends in a WHERE clause. As a function it places the clauses in subqueries itself. */
    select: string | ((clauses: Clauses) => string);
    values?: unknown[];
    /** Conditions that apply only when their value is given; each `?` stands for it. */
    filters?: Record<string, unknown>;
    /** Columns that must equal one of a few states. Each state gets its own plan, because some are rare and some are nearly every row. */
    states?: Record<string, string | undefined>;
    order: Ordering<Row>;
}

export async function readPage<Row>(sql: Sql, { cursor, limit }: PageRequest, query: PageQuery<Row>): Promise<Page<Row>> {
    const { select, filters = {}, states = {}, order } = query;
    const values = [...(query.values ?? [])];
    const bind = (value: unknown): string => `$${values.push(value)}`;
    const [columns, types] = [Object.keys(order.keys), Object.values(order.keys)];

    const tests = Object.entries(filters).flatMap(([test, value]) => (value ? [test.split("?").join(bind(value))] : []));
    for (const [column, state] of Object.entries(states)) if (state) tests.push(`${column} = ${pg.escapeLiteral(state)}`);
    if (cursor !== undefined) {
        const last = readCursor(cursor, types).map((value, index) => `${bind(value)}::${types[index]}`);
        tests.push(`(${columns.join()}) ${order.direction === "ASC" ? ">" : "<"} (${last.join()})`);
    }
    const conditions = tests.map(test => `AND ${test}`).join(" ");
    const size = bind(limit + 1);
    const sorting = `ORDER BY ${columns.map(column => `${column} ${order.direction}`).join()} LIMIT ${size}`;
    const unsorted = typeof select === "string" ? `${select} ${conditions}` : select({ conditions, sorting, size });
    const rows = await sql.rows<Row>(`${unsorted} ${sorting}`, values);
    return { items: rows.slice(0, limit), next: rows.length > limit ? writeCursor(order.of(rows[limit - 1]!)) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, view: (row: Row) => Item): Page<Item> {
    return { items: page.items.map(row => view(row)), next: page.next };
}
