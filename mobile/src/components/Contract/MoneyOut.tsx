import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import type { Contract, Party } from "@unlisted/common";
import type { ReactNode } from "react";
import { Sum } from "../Sum";

const OWED_TO = { buyer: ["refundDue", "refundSent"], seller: ["payoutDue", "payoutSent"] } as const;

export function MoneyOut({ contract, party }: { contract: Contract; party?: Party }): ReactNode {
    const words = useWords(contractWords);
    const sums = party ? OWED_TO[party] : [...OWED_TO.buyer, ...OWED_TO.seller];
    return sums.map(sum => contract[sum] > 0 && <Sum key={sum} size="strong" label={words.money[sum]} won={contract[sum]} />);
}
