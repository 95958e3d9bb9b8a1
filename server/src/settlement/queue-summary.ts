import type { QueueSummary } from "@unlisted/common";
import type { Reading } from "../http/handlers";
import { yearWithoutHolidays } from "./holidays";

const FIGURES = `
    SELECT name, sum(value)::bigint AS value FROM tallies WHERE owner LIKE 'platform:%' GROUP BY name
    UNION ALL SELECT 'applicants', count(*) FROM (SELECT FROM users WHERE verification = 'pending' AND legal_name IS NOT NULL LIMIT 100) u`;

export async function summariseQueue({ sql, now }: Reading): Promise<QueueSummary> {
    const figures = await sql.rows<{ name: string; value: number }>(FIGURES);
    const of = (name: string): number => figures.find(figure => figure.name === name)?.value ?? 0;
    return {
        counts: {
            payment: of("payment"),
            delivery: of("delivery"),
            disbursements: of("disbursements"),
            problems: of("problems"),
        },
        applicants: of("applicants"),
        totals: { received: of("received"), held: of("held"), due: of("due"), sent: of("sent") },
        holidaysMissingFor: await yearWithoutHolidays(sql, now),
    };
}
