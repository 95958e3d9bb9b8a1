import { toSnake } from "./row-shapes";

export interface Tally {
    owner: string;
    name: string;
    value: number;
}

/** How a command's rows of one kind are stored. */
export interface Table<Row> {
    /** An INSERT of the JSON array of rows in the given parameter. */
    statement: (rows: string) => string;
    /** What one row adds to the running totals. Commands store the difference that they make. */
    tallies?: (row: Row) => Tally[];
}

export function appendOnly<Row>(name: string, onConflict = ""): Table<Row> {
    return {
        statement: rows => `INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, ${rows}) ${onConflict}`,
    };
}

/** Only the fields listed here can change once a row is stored. */
export function changeable<Row>(name: string, fields: (keyof Row & string)[], key = "id"): Table<Row> {
    const assignments = fields.map(toSnake).map(column => `${column} = excluded.${column}`);
    return appendOnly(name, `ON CONFLICT (${key}) DO UPDATE SET ${assignments.join()}`);
}

export const tallies = appendOnly<Tally>(
    "tallies",
    "ON CONFLICT (owner, name) DO UPDATE SET value = tallies.value + excluded.value",
);

/** The platform's own totals are spread over sixteen rows each, so that trades do not queue for one. */
export function platformShard(id: string): string {
    return `platform:${id.slice(-1)}`;
}
