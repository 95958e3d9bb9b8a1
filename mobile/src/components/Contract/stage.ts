import type { contractWords } from "@/words/contract";
import { awaitsOperator, partiesToAct, type Contract, type Party } from "@unlisted/common";

export type Stage = keyof typeof contractWords.en.stages;

export interface PartyView {
    contract: Contract;
    party: Party;
}

export function partyOf(contract: Contract, userId: string): Party {
    return contract.buyerId === userId ? "buyer" : "seller";
}

/** Where an active contract stands for one of its parties. */
export function stageOf({ contract, party }: PartyView): Stage {
    const isMyTurn = partiesToAct(contract).includes(party);
    if (contract.state === "awaiting_confirmation") return isMyTurn ? "confirm" : "awaitConfirmation";
    if (contract.state === "awaiting_settlement") {
        if (party === "buyer") return isMyTurn ? "pay" : "paymentReported";
        return awaitsOperator(contract) ? "awaitPaymentCheck" : "awaitPayment";
    }
    if (party === "seller") return isMyTurn ? "deliver" : "sharesReported";
    return awaitsOperator(contract) ? "awaitCheck" : "awaitShares";
}
