import { BackHeading } from "@/components/BackHeading";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { Panel } from "@/components/Panel";
import { useList } from "@/data/reads";
import { useLanguage, useWords } from "@/services/preferences";
import { wordAction, wordInput } from "@/words/actions";
import { operatorWords } from "@/words/operator";
import { seoulTimestamp } from "@unlisted/common";
import type { ReactNode } from "react";

export default function LogScreen(): ReactNode {
    const language = useLanguage();
    const words = useWords(operatorWords);
    return (
        <Panel>
            <BackHeading title={words.log} />
            <PagedList from={useList("GET /admin/audit-log", {})} empty={words.nothing}>
                {({ action, subject, operator, at, input }) => (
                    <ListRow
                        card
                        title={[wordAction(action, language), subject].filter(Boolean).join(" · ")}
                        detail={[`${operator} · ${seoulTimestamp(at)}`, ...wordInput(input, language)].join("\n")}
                    />
                )}
            </PagedList>
        </Panel>
    );
}
