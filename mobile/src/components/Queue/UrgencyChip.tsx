import { useServerNow } from "@/services/connection";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import { timeWords } from "@/words/time";
import { awaitsOperator, reportableStep, seoulDay, type Contract } from "@unlisted/common";
import type { ReactNode } from "react";
import { Chip } from "../Chip";
import { ContractChip } from "../Contract/ContractChip";

export function UrgencyChip({ contract }: { contract: Contract }): ReactNode {
    const words = useWords(operatorWords);
    const time = useWords(timeWords);
    const today = seoulDay(useServerNow());
    const step = reportableStep(contract.state);
    const lastDay = seoulDay(contract.deadline);
    if (!step) return <ContractChip state={contract.state} />;
    if (awaitsOperator(contract)) return <Chip tone="turn" label={words.reports[step.party]} />;
    return lastDay === today ? (
        <Chip tone="turn" label={words.dueToday} />
    ) : (
        <Chip label={words.due(time.shortDate(lastDay))} />
    );
}
