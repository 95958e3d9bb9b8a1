import { refuse, type User } from "@unlisted/common";
import type { RouteSpec } from "@unlisted/common/api";

export function enforceAccess(access: RouteSpec["access"], caller: Pick<User, "role" | "verification">): void {
    if (access === "operator" && caller.role !== "operator") {
        throw refuse(403, "operators_only", "Only operators can do this", "운영자만 할 수 있습니다");
    }
    if ((access === "investor" || access === "trader") && caller.role !== "investor") {
        throw refuse(403, "investors_only", "Operators cannot trade", "운영자는 거래할 수 없습니다");
    }
    if (access === "trader" && caller.verification === "pending") {
        throw refuse(403, "verification_pending", "Verification pending", "본인 확인 대기 중입니다");
    }
    if (access === "trader" && caller.verification === "rejected") {
        throw refuse(
            403,
            "verification_rejected",
            "Verification was rejected. Submit your details again",
            "본인 확인이 반려되었습니다. 정보를 다시 제출해 주세요",
        );
    }
}
