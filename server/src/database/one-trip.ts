import { Sql } from "./database";
import { grouped } from "./grouped";

/** Reads that are started together travel as one statement, and so also see one moment. */
export class OneTrip extends Sql {
    constructor(private readonly sql: Sql) {
        super();
    }

    private readonly enqueue = grouped<{ text: string; values: unknown[] }, unknown[]>(Infinity, async reads => {
        const all: unknown[] = [];
        const columns = reads.map(({ text, values }, index) => {
            const offset = all.push(...values) - values.length;
            const renumbered = text.replace(/\$(\d+)/g, (_, number) => `$${Number(number) + offset}`);
            return `(SELECT coalesce(json_agg(part), '[]') FROM (${renumbered}) part) AS read${index}`;
        });
        return Object.values(await this.sql.one<Record<string, unknown[]>>(`SELECT ${columns.join()}`, all));
    });

    rows<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
        return this.enqueue({ text, values }) as Promise<Row[]>;
    }
}
