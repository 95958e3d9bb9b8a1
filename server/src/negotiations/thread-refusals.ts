import { refuse, type NegotiationState, type Refusal } from "@unlisted/common";

export function threadEnded(state?: NegotiationState): Refusal {
    return state === "agreed"
        ? refuse(409, "already_agreed", "The terms are agreed and cannot be negotiated further", "이미 합의된 협상입니다")
        : refuse(409, "negotiation_ended", "This negotiation has ended", "종료된 협상입니다");
}
