import type { Bilingual, PushTopic } from "@unlisted/common";

interface PushWording extends Bilingual {
    /** Absent for what cannot be muted. */
    topic?: PushTopic;
    /** The screen that a tap opens. */
    path: (subjectId: string) => string;
}

const thread = (id: string): string => `/talk/${id}`;
const contract = { topic: "contracts", path: (id: string) => `/contracts/${id}` } as const;
const order = { topic: "orders", path: (id: string) => `/orders/${id}` } as const;

/** A push passes through other companies' servers and shows on a locked screen, so it never carries terms, names or chat text. */
export const PUSH_KINDS = {
    message: { topic: "messages", path: thread, en: "You have a new message", ko: "새 메시지가 도착했습니다" },
    proposal: { topic: "proposals", path: thread, en: "You have a new proposal", ko: "새 제안이 도착했습니다" },
    proposal_closed: { topic: "proposals", path: thread, en: "A proposal is no longer open", ko: "제안이 종료되었습니다" },
    negotiation_ended: { topic: "proposals", path: thread, en: "A negotiation has ended", ko: "협상이 종료되었습니다" },
    contract_turn: { ...contract, en: "A contract is waiting for you", ko: "계약이 회원님의 처리를 기다립니다" },
    contract_step: { ...contract, en: "There is news on your contract", ko: "계약에 새 소식이 있습니다" },
    reminder: { ...contract, en: "A contract's deadline is near", ko: "계약 기한이 얼마 남지 않았습니다" },
    order_expired: { ...order, en: "Your order has expired", ko: "주문이 만료되었습니다" },
    order_suspended: { ...order, en: "Your order has been suspended", ko: "주문이 정지되었습니다" },
    report_resolved: { path: thread, en: "The operator has answered your report", ko: "운영자가 신고에 답변했습니다" },
    verified: { path: () => "/my", en: "You are verified and can trade", ko: "본인 확인이 끝나 거래할 수 있습니다" },
    rejected: { path: () => "/verify", en: "Your verification was rejected", ko: "본인 확인이 반려되었습니다" },
} satisfies Record<string, PushWording>;

export type PushKind = keyof typeof PUSH_KINDS;

export function wordingOf(kind: PushKind): PushWording {
    return PUSH_KINDS[kind];
}
