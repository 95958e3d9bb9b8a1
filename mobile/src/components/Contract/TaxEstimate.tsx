import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { formatWon, type Contract } from "@unlisted/common";
import type { ReactNode } from "react";
import { Card } from "../Card";
import { Fact } from "../Fact";
import { Note } from "../Note";

export function TaxEstimate({ contract: { tax, state } }: { contract: Contract }): ReactNode {
    const words = useWords(contractWords);
    if (!tax || state === "failed") return null;
    return (
        <Card>
            <Fact label={words.tax(tax.percent)} value={formatWon(tax.estimate)} />
            <Note text={words.taxNote} />
        </Card>
    );
}
