import { PeriodTotals } from "@/components/Account/PeriodTotals";
import { BackHeading } from "@/components/BackHeading";
import { ContractRow } from "@/components/Contract/ContractRow";
import { PagedList } from "@/components/PagedList";
import { Panel } from "@/components/Panel";
import { Type } from "@/components/Type";
import { useList } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { accountWords } from "@/words/account";
import type { ReactNode } from "react";

export default function HistoryScreen(): ReactNode {
    const words = useWords(accountWords);
    const contracts = useList("GET /contracts", { phase: "ended" });
    const header = (
        <>
            <PeriodTotals />
            <Type size="caption">{words.finishedContracts}</Type>
        </>
    );
    return (
        <Panel>
            <BackHeading title={words.history} />
            <PagedList from={contracts} header={header} empty={words.noContracts}>
                {contract => <ContractRow card contract={contract} />}
            </PagedList>
        </Panel>
    );
}
