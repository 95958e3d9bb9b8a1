import * as calendars from "@hyunbinseo/holidays-kr/all";
import { seoulDay, shiftDay, type Instant } from "@unlisted/common";
import type { Sql } from "../database/database";

const WARNING_DAYS = 90;

/** Each year is seeded once, so a holiday that an operator removed stays removed. */
export async function seedHolidays(sql: Sql): Promise<void> {
    const holidays = Object.values(calendars).flatMap(year =>
        Object.entries<readonly string[]>(year).map(([date, names]) => ({ date, name: names.join(", ") })),
    );
    await sql.rows(
        `WITH known AS (SELECT *, extract(year FROM date) AS year FROM json_to_recordset($1) AS (date date, name text)),
            added AS (INSERT INTO holidays SELECT date, name FROM known, platform WHERE year > holidays_seeded_through ORDER BY date ON CONFLICT DO NOTHING RETURNING 1)
         UPDATE platform SET holidays_seeded_through = (SELECT max(year) FROM known) WHERE (SELECT count(*) FROM added) > 0`,
        [JSON.stringify(holidays)],
    );
}

/** Deadlines would silently count a year's holidays as business days, so operators are told ahead. */
export async function yearWithoutHolidays(sql: Sql, now: Instant): Promise<number | null> {
    const years = [seoulDay(now), shiftDay(seoulDay(now), WARNING_DAYS)].map(day => Number(day.slice(0, 4)));
    const missing = await sql.row<{ year: number }>(
        "SELECT year FROM unnest($1::int[]) year WHERE NOT EXISTS (SELECT FROM holidays WHERE date BETWEEN make_date(year, 1, 1) AND make_date(year, 12, 31))",
        [years],
    );
    return missing?.year ?? null;
}
