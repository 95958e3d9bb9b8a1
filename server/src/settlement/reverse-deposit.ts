import { refuse } from "@unlisted/common";
import { recordStep } from "../contracts/steps";
import { newId } from "../database/ids";
import type { Deal } from "../desk/desk";
import type { SignedCommand } from "../http/handlers";
import { deposits, type DepositRow } from "./deposits";
import { addDisbursement, disbursements, enforceNotTaken, type DisbursementRow } from "./disbursements";
import { failIfOverdue } from "./fail-contract";

/** Takes up to `wanted` out of refunds that are still due, and answers how much that was. */
function shrinkRefunds(command: SignedCommand, deal: Deal, refunds: DisbursementRow[], wanted: number): number {
    let taken = 0;
    for (const refund of refunds.filter(refund => refund.state === "due")) {
        const part = Math.min(refund.amount, wanted - taken);
        if (part === 0) break;
        enforceNotTaken(command, refund);
        command.update(disbursements, refund, { state: "void", closedAt: command.now });
        if (part < refund.amount)
            addDisbursement(command, deal, { kind: "refund", amount: refund.amount - part, depositId: refund.depositId });
        taken += part;
    }
    return taken;
}

/** Takes back money that never arrived: first from the refund that it caused, then from other refunds, then from what is held. */
export async function reverseDeposit(
    command: SignedCommand,
    deal: Deal,
    { id, reason }: { id: string; reason: string },
): Promise<void> {
    const { contract } = deal;
    const { isReversed, refunds, ...deposit } = await command.sql.one<
        DepositRow & { isReversed: boolean; refunds: DisbursementRow[] }
    >(
        `SELECT *, EXISTS (SELECT FROM deposits WHERE reverses_id = $1) AS is_reversed,
            to_json(ARRAY(SELECT r FROM disbursements r WHERE contract_id = d.contract_id AND kind = 'refund' ORDER BY id DESC)) AS refunds
         FROM deposits d WHERE id = $1`,
        [id],
    );
    if (isReversed || deposit.reversesId)
        throw refuse(409, "already_reversed", "This deposit has already been reversed", "이미 취소된 입금입니다");

    const sellerHasActed =
        contract.state === "settled" || (contract.state === "paid" && contract.sharesReport?.rejection === null);
    const own = refunds.filter(refund => refund.depositId === id);
    const others =
        sellerHasActed || contract.state === "awaiting_settlement" ? [] : refunds.filter(refund => refund.depositId !== id);
    const fromRefunds = shrinkRefunds(command, deal, [...own, ...others], deposit.amount);
    const fromHeld = deposit.amount - fromRefunds;
    if (sellerHasActed && fromHeld > 0) {
        throw refuse(
            409,
            "shares_on_their_way",
            "The seller has already reported or delivered the shares",
            "매도인이 이미 주식을 이전했거나 이전을 신고했습니다",
        );
    }
    if (fromHeld > contract.held || own.some(refund => refund.state === "sent")) {
        throw refuse(409, "already_refunded", "This money has already been sent back", "이미 환불된 금액입니다");
    }

    command.insert(deposits, {
        ...deposit,
        id: newId(),
        amount: -deposit.amount,
        bankRow: null,
        reversesId: id,
        operatorId: command.actorId,
        at: command.now,
    });
    const money = {
        received: contract.received - deposit.amount,
        held: contract.held - fromHeld,
        refundDue: contract.refundDue - fromRefunds,
    };
    const unpaid = contract.state === "paid" && fromHeld > 0 ? ({ state: "awaiting_settlement", paidAt: null } as const) : {};
    recordStep(command, deal, "deposit_reversed", { ...money, ...unpaid }, { amount: deposit.amount, reason });
    failIfOverdue(command, deal);
}
