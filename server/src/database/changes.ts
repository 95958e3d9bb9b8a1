import type { Connection } from "./database";
import { toColumns } from "./row-shapes";
import { tallies, type Table, type Tally } from "./tables";

/** Rows changed in memory, then stored together in one statement. */
export class Changes {
    /** For each row, a copy from before its first change; null if it is new. */
    private readonly touched = new Map<Table<never>, Map<object, object | null>>();

    private rowsOf(table: Table<never>): Map<object, object | null> {
        if (!this.touched.has(table)) this.touched.set(table, new Map());
        return this.touched.get(table)!;
    }

    insert<Row extends object>(table: Table<Row>, row: NoInfer<Row>): Row {
        this.rowsOf(table).set(row, null);
        return row;
    }

    /** The row must be locked. Its revision, if it has one, rises once per command. */
    update<Row extends object>(table: Table<Row>, row: NoInfer<Row>, changes: Partial<NoInfer<Row>>): void {
        const rows = this.rowsOf(table);
        if (!rows.has(row)) {
            rows.set(row, { ...row });
            if ("revision" in row) row.revision = Number(row.revision) + 1;
        }
        Object.assign(row, changes);
    }

    private tallyDifferences(): Tally[] {
        const sums = new Map<string, Tally>();
        const add = (sign: number, counted: Tally[]): void => {
            for (const tally of counted) {
                const key = `${tally.owner} ${tally.name}`;
                sums.set(key, { ...tally, value: (sums.get(key)?.value ?? 0) + sign * tally.value });
            }
        };
        for (const [{ tallies: count }, rows] of this.touched) {
            if (!count) continue;
            for (const [row, before] of rows) {
                add(1, count(row as never));
                if (before) add(-1, count(before as never));
            }
        }
        return [...sums.keys()]
            .sort()
            .map(key => sums.get(key)!)
            .filter(tally => tally.value !== 0);
    }

    store(connection: Connection): void {
        const batches = [...this.touched].map(([table, rows]) => ({ table, rows: [...rows.keys()] }));
        const differences = this.tallyDifferences();
        if (differences.length > 0) batches.push({ table: tallies, rows: differences });
        this.touched.clear();
        if (batches.length === 0) return;

        const writes = batches.map(({ table }, index) => `w${index} AS (${table.statement(`$${index + 1}`)} RETURNING 1)`);
        // Reading each write in turn fixes their order, which keeps the tallies last in the lock order.
        const inTurn = batches.map((_, index) => `(SELECT count(*) FROM w${index})`);
        connection.sendAhead(
            `WITH ${writes.join()} SELECT ${inTurn.join()}`,
            batches.map(({ rows }) => JSON.stringify(rows.map(toColumns))),
        );
    }
}
