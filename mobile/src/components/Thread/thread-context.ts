import { useWords } from "@/services/preferences";
import { useMe } from "@/services/session";
import { accountWords } from "@/words/account";
import { talkWords } from "@/words/talk";
import type { Negotiation } from "@unlisted/common";
import { createContext } from "react";

/** For the few rows that need the live thread, so that the others do not redraw with it. */
export const ThreadContext = createContext<Negotiation>(null!);

/** Why the person cannot propose or accept in an open thread. */
export function useTradingObstacle({ order }: Negotiation): string | undefined {
    const { verification } = useMe();
    const account = useWords(accountWords);
    const words = useWords(talkWords);
    if (order && verification !== "verified") return account.verification[verification];
    return order?.status === "suspended" ? words.suspended : undefined;
}
