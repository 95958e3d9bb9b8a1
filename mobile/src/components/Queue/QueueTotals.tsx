import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import { statementWords } from "@/words/statement";
import { formatWon, type QueueSummary } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Note } from "../Note";
import { Type } from "../Type";

export function QueueTotals({ summary: { totals, holidaysMissingFor } }: { summary: QueueSummary }): ReactNode {
    const words = useWords(operatorWords);
    const statement = useWords(statementWords);
    const part = (name: keyof typeof totals): string => `${words.totals[name]}\u00a0${formatWon(totals[name])}`;
    return (
        <>
            {holidaysMissingFor && <Note tone="turn" text={words.holidaysMissing(holidaysMissingFor)} />}
            <Type size="caption" centred>{`${part("received")} = ${part("held")} + ${part("due")} + ${part("sent")}`}</Type>
            <Button icon="file-import" label={statement.title} onPress={() => router.navigate("/operator/statement")} />
        </>
    );
}
