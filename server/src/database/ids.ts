import { randomUUID } from "node:crypto";

const PER_MILLISECOND = 0x1000;
let [millisecond, count] = [0, 0];

/**
 * A version 7 UUID: indexes grow at one end, and rows made in one command sort as they were made.
 * Built on randomUUID's pooled entropy, because the uuid package asks the system for each id's.
 */
export function newId(): string {
    if (Date.now() > millisecond || ++count === PER_MILLISECOND)
        [millisecond, count] = [Math.max(Date.now(), millisecond + 1), 0];
    const time = millisecond.toString(16).padStart(12, "0");
    return `${time.slice(0, 8)}-${time.slice(8)}-${(0x7000 + count).toString(16)}${randomUUID().slice(18)}`;
}
