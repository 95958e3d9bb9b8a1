import type { Holding, Instant } from "@unlisted/common";
import type { Command } from "../database/command";
import { newId } from "../database/ids";
import { appendOnly, changeable } from "../database/tables";
import { tell } from "../realtime/notices";

export type HoldingRow = Holding & { createdAt: Instant };

interface ShareEntry {
    id: string;
    userId: string;
    companyId: string;
    change: number;
    balance: number;
    contractId: string | null;
    actorId: string | null;
    reason: string;
    at: Instant;
}

const holdings = changeable<HoldingRow>("holdings", ["quantity", "reserved", "revision"], "user_id, company_id");
const missingHoldings = appendOnly<Omit<HoldingRow, "companyName">>("holdings", "ON CONFLICT DO NOTHING");
const shareEntries = appendOnly<ShareEntry>("share_entries");

export function availableShares(holding: HoldingRow | null | undefined): number {
    return holding ? holding.quantity - holding.reserved : 0;
}

/** Gives a later command a row to lock. */
export function ensureHolding(command: Command, userId: string, companyId: string): void {
    command.insert(missingHoldings, { userId, companyId, quantity: 0, reserved: 0, createdAt: command.now, revision: 0 });
}

function changeHolding(command: Command, holding: HoldingRow, changes: Partial<HoldingRow>): void {
    command.update(holdings, holding, changes);
    command.announce(holding, () => [tell([holding.userId], "holding.updated", holding)]);
}

/** A negative count releases. */
export function reserveShares(command: Command, holding: HoldingRow, count: number): void {
    if (count !== 0) changeHolding(command, holding, { reserved: holding.reserved + count });
}

/** The only way that a holding's quantity changes, so the ledger always explains it. */
export function postShares(
    command: Command,
    holding: HoldingRow,
    change: number,
    why: Pick<ShareEntry, "contractId" | "reason">,
): void {
    if (change === 0) return;
    changeHolding(command, holding, { quantity: holding.quantity + change });
    const { userId, companyId, quantity: balance } = holding;
    command.insert(shareEntries, {
        id: newId(),
        userId,
        companyId,
        change,
        balance,
        ...why,
        actorId: command.actorId,
        at: command.now,
    });
}
