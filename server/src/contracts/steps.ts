import {
    businessDayAfter,
    endOfSeoulDay,
    isActive,
    isOverdue,
    otherParty,
    PARTIES,
    partiesToAct,
    refuse,
    seoulDay,
    type Contract,
    type ContractEvent,
    type Instant,
    type Party,
    type StepDetails,
} from "@unlisted/common";
import type { Command } from "../database/command";
import { newId } from "../database/ids";
import { appendOnly } from "../database/tables";
import type { Deal } from "../desk/desk";
import { openDeal } from "../desk/open-desk";
import type { SignedCommand } from "../http/handlers";
import { found } from "../http/problems";
import { addSystemLine, changeThread } from "../negotiations/threads";
import { queuePush } from "../notifications/outbox";
import { tell } from "../realtime/notices";
import { contracts, contractView, type ContractRow } from "./contract-rows";
import { reminderTime, scheduleOf } from "./schedule";

type StepCode = ContractEvent["code"];

const contractEvents = appendOnly<
    Omit<ContractEvent, "actor"> & { contractId: string; revision: number; actorId: string | null }
>("contract_events");
const CONCERNS_ONLY: Partial<Record<StepCode, Party>> = {
    deposit_recorded: "buyer",
    refund_due: "buyer",
    refund_sent: "buyer",
    payout_sent: "seller",
};

/** Every step of a contract comes through here, so its trail, its thread, its schedule and its parties never fall behind. */
export function recordStep(
    command: Command,
    { contract, thread }: Deal,
    code: StepCode,
    changes: Partial<ContractRow>,
    details: StepDetails = {},
): void {
    const owedBefore = code === "contract_created" || changes.state ? [] : partiesToAct(contract);
    command.update(contracts, contract, { ...changes, updatedAt: command.now });
    if (changes.deadline) contract.remindAt = reminderTime(contract);
    Object.assign(contract, scheduleOf(contract));
    const { id: contractId, revision, state } = contract;
    command.insert(contractEvents, {
        id: newId(),
        contractId,
        revision,
        code,
        state,
        details,
        actorId: command.actorId,
        at: command.now,
    });
    command.announce(contract, () => [
        ...[contract.buyerId, contract.sellerId].map(userId =>
            tell([userId], "contract.updated", contractView(command.services, contract, userId)),
        ),
        { kind: "queue" },
    ]);
    if (code === "shares_delivered" || code === "securities_account_set") return;

    const owing = partiesToAct(contract);
    const askedToCancel = contract.cancelRequestedBy && otherParty(contract.cancelRequestedBy);
    addSystemLine(command, thread, code, details);
    changeThread(command, thread, {
        contractState: state,
        takesText: isActive(state) || contract.refundDue > 0,
        turnOf: PARTIES.filter(party => owing.includes(party) || party === askedToCancel).map(party => contract[`${party}Id`]),
    });
    for (const party of PARTIES.filter(party => (CONCERNS_ONLY[code] ?? party) === party)) {
        queuePush(
            command,
            contract[`${party}Id`],
            owing.includes(party) && !owedBefore.includes(party) ? "contract_turn" : "contract_step",
            contractId,
        );
    }
}

/** Commands enforce the deadline themselves; the sweeper only records what is already so. */
export function enforceRunning(command: Command, contract: ContractRow): void {
    if (contract.state === "settled")
        throw refuse(409, "contract_settled", "This contract is already settled", "이미 결제가 끝난 계약입니다");
    if (contract.state === "failed") throw refuse(409, "contract_failed", "This contract has failed", "이미 무산된 계약입니다");
    if (isOverdue(contract, command.now))
        throw refuse(409, "deadline_passed", "This contract's deadline has passed", "기한이 지난 계약입니다");
}

export function businessDeadline({ desk }: Deal, from: Instant, businessDays: number): Instant {
    return endOfSeoulDay(businessDayAfter(seoulDay(from), businessDays, desk.holidays));
}

type Step<Input> = (command: SignedCommand, deal: Deal, input: Input) => void | Promise<void>;
type StepRoute<Input> = (command: SignedCommand, input: Input & { id: string }) => Promise<Contract>;

/** A route that locks a contract, takes one step, and answers the contract as the caller sees it. */
export function contractStep<Input>(step: Step<Input>, target: "contract" | "deposit" = "contract"): StepRoute<Input> {
    return async (command, input) => {
        const deal = await openDeal(command, target, input.id);
        await step(command, deal, input);
        return contractView(command.services, deal.contract, command.caller.id);
    };
}

export function partyStep<Input>(step: Step<Input & { party: Party }>): StepRoute<Omit<Input, "party">> {
    return contractStep((command, deal, input) => {
        const party = found(PARTIES.find(party => deal.contract[`${party}Id`] === command.caller.id));
        return step(command, deal, { ...(input as Input), party });
    });
}
