import {
    CONFIRMATION_HOURS,
    foldText,
    HOUR_MS,
    invalid,
    refuse,
    shiftInstant,
    termsOf,
    type Contract,
    type Terms,
} from "@unlisted/common";
import { newId } from "../database/ids";
import type { Desk, Person } from "../desk/desk";
import { availableShares, ensureHolding, reserveShares } from "../holdings/holdings";
import type { SignedCommand } from "../http/handlers";
import { openProposal } from "../negotiations/proposals";
import { changeThread, closeProposal, endThread, followOrder, openThreadsOn } from "../negotiations/threads";
import { enforceTradable, reviseOrder } from "../orders/orders";
import { freezeAgreement } from "./agreements";
import { contracts, contractView, type ContractRow } from "./contract-rows";
import { newPaymentRef } from "./payment-ref";
import { recordStep } from "./steps";

interface Bargain extends Terms {
    negotiationId: string;
    buyer: Person;
    seller: Person;
}

function draftContract(command: SignedCommand, { order, company }: Desk, { buyer, seller, ...bargain }: Bargain): ContractRow {
    const terms = {
        id: newId(),
        ...bargain,
        amount: bargain.price * bargain.quantity,
        companyName: company.name,
        shareClass: company.shareClass,
        buyerName: buyer.legalName!,
        sellerName: seller.legalName!,
        paymentRef: newPaymentRef(),
        deadline: shiftInstant(command.now, CONFIRMATION_HOURS * HOUR_MS),
        createdAt: command.now,
    };
    return command.insert(contracts, {
        ...terms,
        ...{ orderId: order.id, companyId: company.id, buyerId: buyer.id, sellerId: seller.id },
        state: "awaiting_confirmation",
        agreementHash: freezeAgreement(command, terms),
        securitiesAccountSealed: buyer.securitiesAccountSealed,
        searchText: foldText([terms.paymentRef, terms.buyerName, terms.sellerName, terms.companyName].join("|")),
        ...{ buyerConfirmedAt: null, sellerConfirmedAt: null, buyerConfirmedHash: null, sellerConfirmedHash: null },
        ...{ received: 0, held: 0, refundDue: 0, refundSent: 0, payoutDue: 0, payoutSent: 0 },
        ...{ paymentReport: null, sharesReport: null, cancelRequestedBy: null, failReason: null, defaulters: [] },
        ...{ paidAt: null, settledAt: null, failedAt: null, remindAt: null, sweepAt: null, urgency: 0 },
        updatedAt: command.now,
        revision: 1,
    });
}

export async function acceptProposal(command: SignedCommand, { id }: { id: string }): Promise<Contract> {
    const { desk, thread, proposal } = await openProposal(command, id, "receiver");
    enforceTradable(command, desk);
    const { order } = desk;
    const terms = termsOf(proposal);
    const [owner, initiator] = [desk.personOf(thread.row.ownerId), desk.personOf(thread.row.initiatorId)];
    const [buyer, seller] = order.side === "buy" ? [owner, initiator] : [initiator, owner];

    const available = availableShares(desk.holdingOf(seller.id));
    if (order.side === "buy" && available < terms.quantity) {
        if (command.caller.id === seller.id) throw invalid.sharesShort(available);
        throw refuse(
            409,
            "seller_short",
            "The seller cannot deliver this quantity now. Ask for a new proposal",
            "매도인이 지금은 이 수량을 넘길 수 없습니다. 새 제안을 요청해 주세요",
        );
    }

    const contract = draftContract(command, desk, { ...terms, negotiationId: thread.row.id, buyer, seller });
    closeProposal(command, thread, "accepted");
    changeThread(command, thread, { state: "agreed", contractId: contract.id });
    recordStep(
        command,
        { desk, thread, contract },
        "contract_created",
        { deadline: contract.deadline },
        { ...terms, amount: contract.amount },
    );

    const remaining = order.remaining - terms.quantity;
    reviseOrder(command, desk, { remaining, status: remaining === 0 ? "filled" : order.status });
    reserveShares(command, desk.holdingOf(seller.id)!, terms.quantity);
    if (!desk.holdingOf(buyer.id)) ensureHolding(command, buyer.id, order.companyId);
    if (remaining === 0) for (const rival of openThreadsOn(desk)) endThread(command, rival, "order_filled");
    followOrder(command, desk);
    return contractView(command.services, contract, command.caller.id);
}
