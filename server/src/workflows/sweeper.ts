import { isLive, partiesToAct, seoulDay } from "@unlisted/common";
import { contracts } from "../contracts/contract-rows";
import { scheduleOf } from "../contracts/schedule";
import { runCommand, type Command } from "../database/command";
import { DatabaseAway } from "../database/database";
import { openDeal, openOrder } from "../desk/open-desk";
import { queuePush } from "../notifications/outbox";
import { LIVE } from "../orders/order-sql";
import { isPastExpiry } from "../orders/orders";
import type { Services } from "../services";
import { failIfOverdue } from "../settlement/fail-contract";
import { endOrder } from "./order-lifecycle";

const AT_ONCE = 4;

// Each step looks again under its lock, so any number of processes may sweep together.
const STEPS = {
    async order(command: Command, id: string): Promise<void> {
        const desk = await openOrder(command, id);
        if (isLive(desk.order.status) && isPastExpiry(command, desk.order)) endOrder(command, desk, "expired");
    },

    async contract(command: Command, id: string): Promise<void> {
        const deal = await openDeal(command, "contract", id);
        const { contract } = deal;
        failIfOverdue(command, deal);
        if (!contract.sweepAt || contract.sweepAt > command.now) return;
        command.update(contracts, contract, {
            remindAt: null,
            ...scheduleOf({ ...contract, remindAt: null }),
            revision: contract.revision,
        });
        for (const party of partiesToAct(contract)) queuePush(command, contract[`${party}Id`], "reminder", id);
    },
};

/** Applies expiry, deadlines and reminders, one entity per transaction. */
export async function sweep(services: Services, stopping?: AbortSignal): Promise<void> {
    const now = services.now();
    // Shuffled, so that several processes share the work and do not queue behind each other.
    const due = await services.database.rows<{ kind: keyof typeof STEPS; id: string }>(
        `SELECT * FROM (
            SELECT 'order' AS kind, id FROM orders WHERE ${LIVE} AND expires_at < $1
            UNION ALL SELECT 'contract', id FROM contracts WHERE sweep_at <= $2) due ORDER BY random()`,
        [seoulDay(now), now],
    );
    const work = async (): Promise<void> => {
        while (due.length > 0 && !stopping?.aborted) {
            const { kind, id } = due.pop()!;
            await runCommand(services, command => STEPS[kind](command, id)).catch((err: unknown) => {
                if (err instanceof DatabaseAway) throw err;
                services.log.error({ err, kind, id }, "could not apply a deadline");
            });
        }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, work));
}
