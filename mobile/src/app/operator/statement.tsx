import { BackHeading } from "@/components/BackHeading";
import { Panel } from "@/components/Panel";
import { StatementMatcher } from "@/components/Statement/StatementMatcher";
import { useWords } from "@/services/preferences";
import { statementWords } from "@/words/statement";
import type { ReactNode } from "react";

export default function StatementScreen(): ReactNode {
    return (
        <Panel wide>
            <BackHeading title={useWords(statementWords).title} />
            <StatementMatcher />
        </Panel>
    );
}
