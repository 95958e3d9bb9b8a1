import { refuse, type BankAccount, type Disbursement, type RouteValues } from "@unlisted/common";
import { revealAccount } from "../accounts/users";
import { recordStep } from "../contracts/steps";
import type { Command } from "../database/command";
import { newId } from "../database/ids";
import { changeable, platformShard, type Table } from "../database/tables";
import type { Deal } from "../desk/desk";
import { openDeal } from "../desk/open-desk";
import type { SignedCommand } from "../http/handlers";

export type DisbursementRow = Omit<Disbursement, "payeeName" | "companyName" | "paymentRef"> & { depositId: string | null };

export const disbursements: Table<DisbursementRow> = {
    ...changeable<DisbursementRow>("disbursements", ["state", "closedAt", "takenBy"]),
    tallies: row => [{ owner: platformShard(row.contractId), name: "disbursements", value: Number(row.state === "due") }],
};

export const DISBURSEMENTS = `
    SELECT d.*, c.company_name, c.payment_ref, CASE d.kind WHEN 'payout' THEN c.seller_name ELSE c.buyer_name END AS payee_name
    FROM disbursements d, contracts c WHERE c.id = d.contract_id`;

export function addDisbursement(
    command: Command,
    { contract }: Deal,
    owed: Pick<DisbursementRow, "kind" | "amount" | "depositId">,
): void {
    const userId = owed.kind === "payout" ? contract.sellerId : contract.buyerId;
    command.insert(disbursements, {
        id: newId(),
        contractId: contract.id,
        userId,
        ...owed,
        state: "due",
        takenBy: null,
        createdAt: command.now,
        closedAt: null,
    });
}

/** The money must already have left `held`, or never have entered it. */
export function oweRefund(command: Command, deal: Deal, amount: number, depositId: string | null = null): void {
    if (amount === 0) return;
    addDisbursement(command, deal, { kind: "refund", amount, depositId });
    recordStep(command, deal, "refund_due", { refundDue: deal.contract.refundDue + amount }, { amount });
}

async function openDue(command: Command, id: string): Promise<{ deal: Deal; row: Disbursement & DisbursementRow }> {
    const deal = await openDeal(command, "disbursement", id);
    const row = await command.sql.one<Disbursement & DisbursementRow>(`${DISBURSEMENTS} AND d.id = $1`, [id]);
    if (row.state === "sent")
        throw refuse(409, "already_sent", "This has already been marked sent", "이미 송금 완료로 기록되었습니다");
    if (row.state === "void")
        throw refuse(
            409,
            "refund_void",
            "This refund is void: its deposit was reversed",
            "입금이 취소되어 무효가 된 환불입니다",
        );
    return { deal, row };
}

export function enforceNotTaken({ caller }: SignedCommand, { takenBy }: DisbursementRow, takeOverFrom?: string): void {
    if (takenBy && takenBy !== caller.email && takenBy !== takeOverFrom)
        throw refuse(
            409,
            "taken",
            `${takenBy} is sending this money. Ask them first`,
            `${takenBy} 운영자가 송금하고 있습니다. 먼저 확인해 주세요`,
        );
}

/** A second mark can be refused, but a second bank transfer cannot, so one operator at a time gets the account. */
export async function takeTransfer(
    command: SignedCommand,
    { id, takeOverFrom }: RouteValues<"POST /admin/disbursements/:id/take">,
): Promise<BankAccount> {
    const { row } = await openDue(command, id);
    enforceNotTaken(command, row, takeOverFrom);
    command.update(disbursements, row, { takenBy: command.caller.email });
    command.announce(row, () => [{ kind: "queue" }]);
    return revealAccount(command, row.userId);
}

export async function markSent(command: Command, { id }: { id: string }): Promise<Disbursement> {
    const { deal, row } = await openDue(command, id);
    const { kind, amount } = row;
    const { contract } = deal;
    command.update(disbursements, row, { state: "sent", closedAt: command.now });
    recordStep(
        command,
        deal,
        `${kind}_sent`,
        { [`${kind}Due`]: contract[`${kind}Due`] - amount, [`${kind}Sent`]: contract[`${kind}Sent`] + amount },
        { amount },
    );
    return row;
}
