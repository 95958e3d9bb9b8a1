import {
    bilingual,
    formatShares,
    formatTerms,
    formatWon,
    termsOf,
    type ContractEvent,
    type Language,
    type Message,
    type StepDetails,
} from "@unlisted/common";
import { generalWords } from "./general";
import { talkWords } from "./talk";
import { timeWords } from "./time";

const FAIL_REASONS = bilingual(
    new Map([
        ["timeout", "The deadline passed"],
        ["mutual_cancel", "Both parties cancelled"],
        ["party_ineligible", "A party can no longer trade"],
    ]),
    new Map([
        ["timeout", "기한이 지났습니다"],
        ["mutual_cancel", "양측이 합의하여 취소했습니다"],
        ["party_ineligible", "당사자가 더는 거래할 수 없습니다"],
    ]),
);

/** Any other reason is an operator's own words. */
function wordFailure(reason: string, language: Language): string {
    return FAIL_REASONS[language].get(reason) ?? reason;
}

const inKorean = generalWords.ko.parties;

const STEPS = bilingual<Record<ContractEvent["code"], (details: Required<StepDetails>) => string>>(
    {
        order_filled: () => "The order has been filled",
        order_cancelled: () => "The order was cancelled",
        order_expired: () => "The order expired",
        party_unavailable: () => "A party can no longer trade",
        order_modified: terms => `The order changed to ${formatTerms(terms)}`,
        order_suspended: () => "Trading on this order is suspended",
        order_resumed: () => "Trading on this order has resumed",
        proposal_declined: terms => `${formatTerms(terms)} was declined`,
        proposal_retracted: terms => `${formatTerms(terms)} was retracted`,
        proposal_out_of_bounds: terms => `${formatTerms(terms)} no longer fits the order`,
        negotiation_ended: () => "The negotiation was ended",
        contract_created: terms => `Agreed: ${formatTerms(terms)} = ${formatWon(terms.amount)}`,
        contract_confirmed: ({ party }) => `The ${party} confirmed the contract`,
        contract_concluded: ({ deadline }) => `Both confirmed. Settle by ${timeWords.en.deadline(deadline)}`,
        cancel_requested: ({ party }) => `The ${party} asked to cancel the contract`,
        cancel_withdrawn: ({ party }) => `The ${party} is keeping the contract`,
        payment_reported: () => "The buyer reported the payment sent",
        shares_reported: () => "The seller reported the shares sent",
        report_rejected: ({ party, reason }) => `The operator rejected the ${party}'s report: ${reason}`,
        deposit_recorded: ({ amount }) => `A deposit of ${formatWon(amount)} was recorded`,
        deposit_reversed: ({ amount, reason }) => `A deposit of ${formatWon(amount)} was reversed: ${reason}`,
        payment_received: ({ deadline }) => `The payment is held. Shares are due by ${timeWords.en.deadline(deadline)}`,
        deadline_extended: ({ deadline, reason }) => `The deadline moved to ${timeWords.en.deadline(deadline)}: ${reason}`,
        securities_account_set: () => "The buyer gave a securities account",
        shares_delivered: ({ quantity }) => `${formatShares.en(quantity)} transferred`,
        contract_settled: () => "The trade is settled",
        contract_failed: ({ reason }) => `The contract failed: ${wordFailure(reason, "en")}`,
        refund_due: ({ amount }) => `A refund of ${formatWon(amount)} is due to the buyer`,
        refund_sent: ({ amount }) => `A refund of ${formatWon(amount)} was sent to the buyer`,
        payout_sent: ({ amount }) => `${formatWon(amount)} was paid out to the seller`,
    },
    {
        order_filled: () => "주문이 모두 체결되었습니다",
        order_cancelled: () => "주문이 취소되었습니다",
        order_expired: () => "주문이 만료되었습니다",
        party_unavailable: () => "당사자가 더는 거래할 수 없습니다",
        order_modified: terms => `주문 정정: ${formatTerms(terms)}`,
        order_suspended: () => "이 주문의 거래가 정지되었습니다",
        order_resumed: () => "이 주문의 거래가 재개되었습니다",
        proposal_declined: terms => `${formatTerms(terms)} 제안이 거절되었습니다`,
        proposal_retracted: terms => `${formatTerms(terms)} 제안이 철회되었습니다`,
        proposal_out_of_bounds: terms => `${formatTerms(terms)} 제안이 주문 조건을 벗어났습니다`,
        negotiation_ended: () => "협상이 종료되었습니다",
        contract_created: terms => `합의: ${formatTerms(terms)} = ${formatWon(terms.amount)}`,
        contract_confirmed: ({ party }) => `${inKorean[party]}이 계약을 확인했습니다`,
        contract_concluded: ({ deadline }) => `계약이 체결되었습니다. 결제 기한: ${timeWords.ko.deadline(deadline)}`,
        cancel_requested: ({ party }) => `${inKorean[party]}이 계약 취소를 요청했습니다`,
        cancel_withdrawn: ({ party }) => `${inKorean[party]}이 계약을 유지하기로 했습니다`,
        payment_reported: () => "매수인이 송금했다고 알렸습니다",
        shares_reported: () => "매도인이 주식을 이전했다고 알렸습니다",
        report_rejected: ({ party, reason }) => `운영자가 ${inKorean[party]}의 완료 알림을 반려했습니다: ${reason}`,
        deposit_recorded: ({ amount }) => `${formatWon(amount)} 입금이 기록되었습니다`,
        deposit_reversed: ({ amount, reason }) => `${formatWon(amount)} 입금 기록이 취소되었습니다: ${reason}`,
        payment_received: ({ deadline }) => `대금을 보관 중입니다. 주식 이전 기한: ${timeWords.ko.deadline(deadline)}`,
        deadline_extended: ({ deadline, reason }) => `기한이 ${timeWords.ko.deadline(deadline)}까지 연장되었습니다: ${reason}`,
        securities_account_set: () => "매수인이 증권 계좌를 입력했습니다",
        shares_delivered: ({ quantity }) => `${formatShares.ko(quantity)}가 이전되었습니다`,
        contract_settled: () => "결제가 완료되었습니다",
        contract_failed: ({ reason }) => `계약이 무산되었습니다: ${wordFailure(reason, "ko")}`,
        refund_due: ({ amount }) => `매수인에게 ${formatWon(amount)} 환불 예정입니다`,
        refund_sent: ({ amount }) => `매수인에게 ${formatWon(amount)} 환불을 마쳤습니다`,
        payout_sent: ({ amount }) => `매도인에게 ${formatWon(amount)} 지급을 마쳤습니다`,
    },
);

/** A system message or a trail entry, in the reader's language. A newer server may know steps that this app does not. */
export function wordStep(code: ContractEvent["code"], details: StepDetails | null, language: Language): string {
    return code in STEPS[language] ? STEPS[language][code](details as Required<StepDetails>) : code;
}

/** Any message as one line. */
export function wordMessage(message: Message, language: Language): string {
    if (message.code) return wordStep(message.code, message.params, language);
    return message.text ?? `${talkWords[language].proposal} ${formatTerms(termsOf(message))}`;
}
