import { v7 } from "uuid";

/** Time-ordered: indexes grow at one end, and rows made in one command sort as they were made. */
export function newId(): string {
    return v7();
}
