import { formatWon, outstanding, refuse, type Deposit } from "@unlisted/common";
import { businessDeadline, recordStep } from "../contracts/steps";
import type { Command } from "../database/command";
import { newId } from "../database/ids";
import { appendOnly } from "../database/tables";
import type { Deal } from "../desk/desk";
import { oweRefund } from "./disbursements";
import { failIfOverdue } from "./fail-contract";

/** What tells one row of a bank statement from another of the same amount. Banks differ in which of these they print. */
export interface BankRow {
    words: string[];
    day?: string;
    time?: string;
    balance?: number;
}

export type DepositRow = Deposit & { bankRow: BankRow | null; operatorId: string | null };

export const deposits = appendOnly<DepositRow>("deposits");

/** Two operators looking at the same transfer must not both record it. */
export function enforceReceived({ contract }: Deal, expected = contract.received): void {
    if (expected === contract.received) return;
    const [ref, received] = [contract.paymentRef, formatWon(contract.received)];
    throw refuse(
        409,
        "received_changed",
        `${ref} now has ${received} recorded. Check it again`,
        `${ref}의 입금액이 ${received}(으)로 바뀌었습니다. 다시 확인해 주세요`,
    );
}

/** Money that has arrived is never refused: what the contract cannot use becomes a refund. */
export function recordDeposit(
    command: Command,
    deal: Deal,
    arrived: Pick<DepositRow, "amount" | "depositorName" | "fromBuyer" | "bankRow">,
): void {
    const { contract } = deal;
    const { amount } = arrived;
    failIfOverdue(command, deal);
    const applied = Math.min(amount, outstanding(contract));
    const deposit = command.insert(deposits, {
        id: newId(),
        contractId: contract.id,
        ...arrived,
        reversesId: null,
        operatorId: command.actorId,
        at: command.now,
    });
    recordStep(
        command,
        deal,
        "deposit_recorded",
        { received: contract.received + amount, held: contract.held + applied, cancelRequestedBy: null },
        { amount },
    );
    if (applied > 0 && contract.held === contract.amount) {
        const deadline = [contract.deadline, businessDeadline(deal, command.now, 1)].sort()[1]!;
        recordStep(command, deal, "payment_received", { state: "paid", paidAt: command.now, deadline }, { deadline });
    }
    oweRefund(command, deal, amount - applied, deposit.id);
}
