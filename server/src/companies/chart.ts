import type { PricePoint } from "@unlisted/common";
import type { Sql } from "../database/database";

const RECENT_POINTS = 60;
const STEPS = 60;

/** The latest trades, and the price at even steps across the whole history. It costs the same however long that is. */
export function readChart(sql: Sql, companyId: string): Promise<PricePoint[]> {
    const latest = (when: string): string =>
        `SELECT id, company_id, price, quantity, at FROM price_points WHERE company_id = $1 AND ${when} ORDER BY at DESC, id DESC`;
    return sql.rows(
        `SELECT company_id, price, quantity, at FROM (
            (${latest("true")} LIMIT ${RECENT_POINTS})
            UNION
            SELECT point.* FROM (SELECT min(at), max(at) FROM price_points WHERE company_id = $1) span, generate_series(0, ${STEPS - 1}) step,
                LATERAL (${latest(`at <= span.min + (span.max - span.min) * step / ${STEPS}`)} LIMIT 1) point
        ) points ORDER BY at, id`,
        [companyId],
    );
}
