import type { Contract } from "./api/entities";
import { hasPassed, type Instant } from "./seoul-time";
import type { ContractState, Party } from "./states";
import { foldText } from "./typed-input";

type Progress = Pick<
    Contract,
    | "state"
    | "deadline"
    | "buyerConfirmedAt"
    | "sellerConfirmedAt"
    | "paymentReport"
    | "sharesReport"
    | "amount"
    | "held"
    | "received"
>;

export function isActive(state: ContractState): boolean {
    return state !== "settled" && state !== "failed";
}

export function otherParty(party: Party): Party {
    return party === "buyer" ? "seller" : "buyer";
}

/** The "I have sent it" report that belongs to the contract's present step, and who makes it. */
export function reportableStep(state: ContractState): { party: Party; report: "paymentReport" | "sharesReport" } | undefined {
    if (state === "awaiting_settlement") return { party: "buyer", report: "paymentReport" };
    return state === "paid" ? { party: "seller", report: "sharesReport" } : undefined;
}

/** A party has reported their step done, and the operator has neither recorded the step nor rejected the report. */
export function awaitsOperator(contract: Progress): boolean {
    const step = reportableStep(contract.state);
    return step !== undefined && contract[step.report]?.rejection === null;
}

/** The parties who owe the next step. */
export function partiesToAct(contract: Progress): Party[] {
    if (contract.state === "awaiting_confirmation") {
        return (["buyer", "seller"] as const).filter(party => !contract[`${party}ConfirmedAt`]);
    }
    const step = reportableStep(contract.state);
    return step && !awaitsOperator(contract) ? [step.party] : [];
}

export function isOverdue(contract: Progress, now: Instant): boolean {
    return isActive(contract.state) && hasPassed(contract.deadline, now) && !awaitsOperator(contract);
}

/** What the buyer has still to pay. Money that arrives at any other stage is refunded. */
export function outstanding(contract: Progress): number {
    return contract.state === "awaiting_settlement" ? contract.amount - contract.held : 0;
}

export function canCancelTogether(contract: Progress): boolean {
    return isActive(contract.state) && contract.received === 0 && !awaitsOperator(contract);
}

/** Banks print the memo and the sender in one field, so the reference may stand beside the name. */
export function isBuyersName(depositorName: string, contract: Pick<Contract, "buyerName" | "paymentRef">): boolean {
    const lettersOf = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}]/gu, "");
    return lettersOf(depositorName).replace(contract.paymentRef.toLowerCase(), "") === lettersOf(contract.buyerName);
}

/** Whether any cell of a bank statement's row, or any word in one, is the buyer's name. */
export function namesBuyer(cells: string[], contract: Pick<Contract, "buyerName" | "paymentRef">): boolean {
    return cells.flatMap(cell => [cell, ...cell.split(/[ /]/)]).some(name => isBuyersName(name, contract));
}
