// Korea has no daylight saving, so a fixed offset is exact and needs no time-zone data on the phone.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

/** ISO 8601 in UTC with milliseconds, so two instants compare as strings. */
export type Instant = string;
/** YYYY-MM-DD. */
export type Day = string;

export function toInstant(milliseconds: number): Instant {
    return new Date(milliseconds).toISOString();
}

export function shiftInstant(instant: Instant, milliseconds: number): Instant {
    return toInstant(Date.parse(instant) + milliseconds);
}

export function seoulDay(instant: Instant): Day {
    return shiftInstant(instant, SEOUL_OFFSET_MS).slice(0, 10);
}

/** HH:mm on Seoul's wall clock. */
export function seoulTime(instant: Instant): string {
    return shiftInstant(instant, SEOUL_OFFSET_MS).slice(11, 16);
}

/** YYYY-MM-DD HH:mm:ss on Seoul's wall clock. */
export function seoulTimestamp(instant: Instant): string {
    return shiftInstant(instant, SEOUL_OFFSET_MS).slice(0, 19).replace("T", " ");
}

export function shiftDay(day: Day, days: number): Day {
    return shiftInstant(day, days * DAY_MS).slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
    return new Date(day).getUTCDay();
}

export function startOfSeoulDay(day: Day): Instant {
    return shiftInstant(day, -SEOUL_OFFSET_MS);
}

/** 23:59:59 in Seoul. */
export function endOfSeoulDay(day: Day): Instant {
    return shiftInstant(startOfSeoulDay(day), DAY_MS - 1000);
}

/** A deadline includes the whole of its last second. */
export function hasPassed(deadline: Instant, now: Instant): boolean {
    return Date.parse(now) >= Date.parse(deadline) + 1000;
}

export function businessDayAfter(day: Day, count: number, holidays: readonly Day[]): Day {
    let reached = day;
    for (let left = count; left > 0;) {
        reached = shiftDay(reached, 1);
        if (weekdayOf(reached) % 6 !== 0 && !holidays.includes(reached)) left--;
    }
    return reached;
}
