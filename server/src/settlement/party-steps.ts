import { canCancelTogether, refuse, reportableStep, type Party } from "@unlisted/common";
import { enforceRunning, recordStep } from "../contracts/steps";
import type { Command } from "../database/command";
import type { Deal } from "../desk/desk";
import { failContract } from "./fail-contract";

export function reportSent(command: Command, deal: Deal, { party }: { party: Party }): void {
    enforceRunning(command, deal.contract);
    const step = reportableStep(deal.contract.state);
    if (step?.party !== party)
        throw refuse(409, "not_your_step", "There is nothing for you to send at this stage", "지금은 보낼 단계가 아닙니다");
    if (deal.contract[step.report])
        throw refuse(409, "already_reported", "You have already reported this step", "이미 신고한 단계입니다");
    const changes = { [step.report]: { at: command.now, rejection: null }, cancelRequestedBy: null };
    recordStep(command, deal, party === "buyer" ? "payment_reported" : "shares_reported", changes);
}

export function askToCancel(command: Command, deal: Deal, { party }: { party: Party }): void {
    const { contract } = deal;
    enforceRunning(command, contract);
    if (!canCancelTogether(contract)) {
        throw refuse(
            409,
            "money_moved",
            "Money has been sent, so only an operator can end this contract",
            "송금이 시작되어 운영자만 계약을 끝낼 수 있습니다",
        );
    }
    if (!contract.cancelRequestedBy) recordStep(command, deal, "cancel_requested", { cancelRequestedBy: party }, { party });
    else if (contract.cancelRequestedBy !== party) failContract(command, deal, "mutual_cancel");
}

export function keepContract(command: Command, deal: Deal, { party }: { party: Party }): void {
    enforceRunning(command, deal.contract);
    if (deal.contract.cancelRequestedBy) recordStep(command, deal, "cancel_withdrawn", { cancelRequestedBy: null }, { party });
}
