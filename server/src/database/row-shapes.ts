import type { Instant } from "@unlisted/common";
import pg from "pg";

function remembering(convert: (name: string) => string): (name: string) => string {
    const known = new Map<string, string>();
    return name => known.get(name) ?? known.set(name, convert(name)).get(name)!;
}

export const toCamel = remembering(name => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()));
export const toSnake = remembering(name => name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`));

function readInstant(text: string): Instant {
    return new Date(text).toISOString();
}

function readInteger(text: string): number {
    const value = Number(text);
    if (!Number.isSafeInteger(value)) throw new RangeError(`${text} is too large to hold exactly`);
    return value;
}

const INSTANT_COLUMN = /(^|_)at$|^deadline$/;

/** Gives rows that arrive nested in JSON the same shape as plain ones. */
function reshape(value: unknown, column = ""): unknown {
    if (typeof value === "string") return value.length > 10 && INSTANT_COLUMN.test(column) ? readInstant(value) : value;
    if (typeof value !== "object" || value === null) return value;
    if (Array.isArray(value)) return value.map(item => reshape(item));
    const row: Record<string, unknown> = {};
    for (const [key, item] of Object.entries(value)) row[toCamel(key)] = reshape(item, key);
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
    for (const [key, value] of Object.entries(row)) columns[toSnake(key)] = value;
    return columns;
}
