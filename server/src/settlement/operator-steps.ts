import { awaitsOperator, outstanding, refuse, reportableStep, type PricePoint, type RouteValues } from "@unlisted/common";
import { announceCompany } from "../companies/companies";
import { businessDeadline, enforceRunning, recordStep } from "../contracts/steps";
import type { Command } from "../database/command";
import { newId } from "../database/ids";
import { appendOnly } from "../database/tables";
import type { Deal } from "../desk/desk";
import { postShares, reserveShares } from "../holdings/holdings";
import { enforceReceived, recordDeposit } from "./deposits";
import { addDisbursement } from "./disbursements";
import { failContract, failIfOverdue } from "./fail-contract";

const pricePoints = appendOnly<PricePoint & { id: string; contractId: string }>("price_points");

export function markPaid(command: Command, deal: Deal, { expectedReceived }: { expectedReceived?: number }): void {
    const { contract } = deal;
    enforceRunning(command, contract);
    if (contract.state === "paid")
        throw refuse(409, "already_paid", "The payment has already been recorded", "이미 입금이 기록되었습니다");
    if (contract.state !== "awaiting_settlement")
        throw refuse(409, "not_concluded", "Both parties must confirm first", "양측이 먼저 계약을 확인해야 합니다");
    enforceReceived(deal, expectedReceived);
    recordDeposit(command, deal, {
        amount: outstanding(contract),
        depositorName: contract.buyerName,
        fromBuyer: true,
        bankRow: null,
    });
}

export function markDelivered(command: Command, deal: Deal): void {
    const { desk, contract } = deal;
    const { id: contractId, companyId, price, quantity, amount } = contract;
    enforceRunning(command, contract);
    if (contract.state !== "paid") throw refuse(409, "not_paid", "Record the payment first", "입금을 먼저 기록해 주세요");

    recordStep(command, deal, "shares_delivered", { state: "delivered" }, { quantity });
    const sellers = desk.holdingOf(contract.sellerId)!;
    reserveShares(command, sellers, -quantity);
    postShares(command, sellers, -quantity, { contractId, reason: "sold" });
    postShares(command, desk.holdingOf(contract.buyerId)!, quantity, { contractId, reason: "bought" });
    command.insert(pricePoints, { id: newId(), contractId, companyId, price, quantity, at: command.now });
    announceCompany(command, companyId, false);
    addDisbursement(command, deal, { kind: "payout", amount, depositId: null });
    recordStep(command, deal, "contract_settled", { state: "settled", settledAt: command.now, held: 0, payoutDue: amount });
}

export function failWithReason(command: Command, deal: Deal, { reason }: { reason: string }): void {
    enforceRunning(command, deal.contract);
    failContract(command, deal, reason);
}

export function rejectReport(command: Command, deal: Deal, { reason }: { reason: string }): void {
    const { contract } = deal;
    if (!awaitsOperator(contract)) throw refuse(409, "no_report", "There is no report to reject", "반려할 신고가 없습니다");
    const { party, report } = reportableStep(contract.state)!;
    recordStep(command, deal, "report_rejected", { [report]: { ...contract[report], rejection: reason } }, { party, reason });
    failIfOverdue(command, deal);
}

export function extendDeadline(
    command: Command,
    deal: Deal,
    { businessDays, reason, expectedDeadline }: RouteValues<"POST /admin/contracts/:id/extend">,
): void {
    const { contract } = deal;
    enforceRunning(command, contract);
    if (Date.parse(expectedDeadline ?? contract.deadline) !== Date.parse(contract.deadline)) {
        throw refuse(
            409,
            "deadline_changed",
            "The deadline has already changed. Check it again",
            "기한이 이미 바뀌었습니다. 다시 확인해 주세요",
        );
    }
    const deadline = businessDeadline(deal, [contract.deadline, command.now].sort()[1]!, businessDays);
    recordStep(command, deal, "deadline_extended", { deadline }, { deadline, reason });
}
