import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { timeWords } from "@/words/time";
import { formatWon, type Deposit } from "@unlisted/common";
import type { PropsWithChildren, ReactNode } from "react";
import { ListRow } from "../ListRow";

export function DepositRow({ deposit, children }: PropsWithChildren<{ deposit: Deposit }>): ReactNode {
    const words = useWords(contractWords);
    const time = useWords(timeWords);
    return (
        <ListRow
            title={formatWon(deposit.amount)}
            detail={`${deposit.reversesId ? words.reversal : deposit.depositorName} · ${time.moment(deposit.at)}`}
        >
            {children}
        </ListRow>
    );
}
