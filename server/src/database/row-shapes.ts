import type { Instant } from "@unlisted/common";
import pg from "pg";

function remembering<Value>(convert: (name: string) => Value): (name: string) => Value {
    const known = new Map<string, Value>();
    return name => known.get(name) ?? known.set(name, convert(name)).get(name)!;
}

const toCamel = (name: string): string => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
export const toSnake = (name: string): string => name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/** From "2027-01-04 01:00:00.02+00". Every connection is in UTC, and this is far cheaper than a Date. */
function readInstant(text: string): Instant {
    return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, "0").slice(0, 3)}Z`;
}

function readInteger(text: string): number {
    const value = Number(text);
    if (!Number.isSafeInteger(value)) throw new RangeError(`${text} is too large to hold exactly`);
    return value;
}

type Copier = (from: object) => object;
const quoted = JSON.stringify;

/**
 * For each list of column or field names, compiles one object literal. `entry` writes a name's part of it.
 * V8 keeps a wide object that is filled key by key as a hash table, which is slow to build, read and stringify.
 */
function copiers(entry: (name: string, index: number) => string): (names: string[]) => Copier {
    const compile = remembering(list => {
        const source = `return from => ({ ${list.split(",").filter(Boolean).map(entry).join()} })`;
        return new Function("fromJson", "instantFromJson", source)(fromJson, instantFromJson) as Copier;
    });
    return names => compile(names.join());
}

const holdsInstants = (column: string): boolean => /(^|_)at$|^deadline$/.test(column);
const plainCopier = copiers((column, index) => `${quoted(toCamel(column))}: from[${index}]`);
const storedCopier = copiers(field => `${quoted(toSnake(field))}: from[${quoted(field)}]`);
const nestedCopier = copiers(
    column => `${quoted(toCamel(column))}: ${holdsInstants(column) ? "instantFromJson" : "fromJson"}(from[${quoted(column)}])`,
);

/** Copies the named fields of a row, and no others. */
export const fieldCopier = copiers(field => `${quoted(field)}: from[${quoted(field)}]`);

function instantFromJson(value: string | null): string | null {
    return value?.endsWith("+00:00") ? readInstant(value.slice(0, -3)) : value;
}

/** Gives rows that arrive nested in JSON the same shape as plain ones. */
function fromJson(value: unknown): unknown {
    if (typeof value !== "object" || value === null) return value;
    return Array.isArray(value) ? value.map(fromJson) : nestedCopier(Object.keys(value))(value);
}

export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(pg.types.builtins.INT8, readInteger);
columnTypes.setTypeParser(pg.types.builtins.DATE, text => text);
columnTypes.setTypeParser(pg.types.builtins.TIMESTAMPTZ, readInstant);
columnTypes.setTypeParser(pg.types.builtins.JSON, text => fromJson(JSON.parse(text)));

export function toRows<Row>({ fields, rows }: pg.QueryArrayResult<unknown[]>): Row[] {
    return rows.map(plainCopier(fields.map(field => field.name))) as Row[];
}

export function toColumns(row: object): object {
    return storedCopier(Object.keys(row))(row);
}
