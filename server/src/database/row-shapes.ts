import type { Instant } from "@unlisted/common";
import pg from "pg";

function remembering<Value>(convert: (name: string) => Value): (name: string) => Value {
    const known = new Map<string, Value>();
    return name => known.get(name) ?? known.set(name, convert(name)).get(name)!;
}

export const toCamel = remembering(name => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()));
export const toSnake = remembering(name => name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`));

/** From "2027-01-04 01:00:00.02+00". Every connection is in UTC, and this is far cheaper than a Date. */
function readInstant(text: string): Instant {
    return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, "0").slice(0, 3)}Z`;
}

function readInteger(text: string): number {
    const value = Number(text);
    if (!Number.isSafeInteger(value)) throw new RangeError(`${text} is too large to hold exactly`);
    return value;
}

const holdsInstants = remembering(column => /(^|_)at$|^deadline$/.test(column));

/** Gives rows that arrive nested in JSON the same shape as plain ones. */
function reshape(value: unknown, column = ""): unknown {
    if (typeof value === "string")
        return holdsInstants(column) && value.endsWith("+00:00") ? readInstant(value.slice(0, -3)) : value;
    if (typeof value !== "object" || value === null) return value;
    if (Array.isArray(value)) return value.map(item => reshape(item));
    const row: Record<string, unknown> = {};
    for (const key in value) row[toCamel(key)] = reshape(value[key as keyof object], key);
    return row;
}

export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(pg.types.builtins.INT8, readInteger);
columnTypes.setTypeParser(pg.types.builtins.DATE, text => text);
columnTypes.setTypeParser(pg.types.builtins.TIMESTAMPTZ, readInstant);
columnTypes.setTypeParser(pg.types.builtins.JSON, text => reshape(JSON.parse(text)));

export function toRows<Row>({ fields, rows }: pg.QueryArrayResult<unknown[]>): Row[] {
    const names = fields.map(field => toCamel(field.name));
    return rows.map(values => {
        const row: Record<string, unknown> = {};
        names.forEach((name, index) => (row[name] = values[index]));
        return row as Row;
    });
}

export function toColumns(row: object): Record<string, unknown> {
    const columns: Record<string, unknown> = {};
    for (const key in row) columns[toSnake(key)] = row[key as keyof object];
    return columns;
}
