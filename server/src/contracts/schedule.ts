import { awaitsOperator, HOUR_MS, isActive, seoulDay, shiftInstant, startOfSeoulDay, type Instant } from "@unlisted/common";
import type { ContractRow } from "./contract-rows";

// Wider than any timestamp in milliseconds, so a tier and a time share one sortable number.
const TIER = 1e13;

/** Three hours before confirmation closes; for a bank step, when the banks open on the last day. */
export function reminderTime({ state, deadline }: ContractRow): Instant {
    return state === "awaiting_confirmation"
        ? shiftInstant(deadline, -3 * HOUR_MS)
        : shiftInstant(startOfSeoulDay(seoulDay(deadline)), 9 * HOUR_MS);
}

/** The queue runs: reports to check, then by deadline, then finished contracts from the latest. */
export function scheduleOf(contract: ContractRow): Pick<ContractRow, "sweepAt" | "urgency"> {
    if (!isActive(contract.state))
        return { sweepAt: null, urgency: 3 * TIER - Date.parse(contract.settledAt ?? contract.failedAt!) };
    if (awaitsOperator(contract)) return { sweepAt: null, urgency: Date.parse(contract.deadline) };
    return {
        sweepAt: contract.remindAt ?? shiftInstant(contract.deadline, 1000),
        urgency: TIER + Date.parse(contract.deadline),
    };
}
