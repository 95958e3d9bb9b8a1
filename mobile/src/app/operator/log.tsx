import { BackHeading } from "@/components/BackHeading";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { Panel } from "@/components/Panel";
import { useList } from "@/data/reads";
import { useLanguage, useWords } from "@/services/preferences";
import { wordAction } from "@/words/actions";
import { operatorWords } from "@/words/operator";
import { seoulTimestamp, type AuditEntry } from "@unlisted/common";
import type { ReactNode } from "react";

function describe({ operator, at, input }: AuditEntry): string {
    const values = Object.entries(input).map(
        ([name, value]) => `${name}: ${Array.isArray(value) ? value.length : String(value)}`,
    );
    return [`${operator} · ${seoulTimestamp(at)}`, ...values].join("\n");
}

export default function LogScreen(): ReactNode {
    const language = useLanguage();
    const words = useWords(operatorWords);
    return (
        <Panel>
            <BackHeading title={words.log} />
            <PagedList from={useList("GET /admin/audit-log", {})} empty={words.nothing}>
                {entry => <ListRow card title={wordAction(entry.action, language)} detail={describe(entry)} />}
            </PagedList>
        </Panel>
    );
}
