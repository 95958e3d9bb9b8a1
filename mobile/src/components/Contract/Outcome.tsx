import { useLanguage, useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { generalWords } from "@/words/general";
import { wordStep } from "@/words/steps";
import type { Contract, Party } from "@unlisted/common";
import type { ReactNode } from "react";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Type } from "../Type";
import { MoneyOut } from "./MoneyOut";

/** How a contract ended, and what became of its shares and money. */
export function Outcome({ contract, party }: { contract: Contract; party?: Party }): ReactNode {
    const { failReason: reason, defaulters } = contract;
    const language = useLanguage();
    const general = useWords(generalWords);
    const words = useWords(contractWords);
    const lines = reason
        ? [
              defaulters.length > 0 && words.missedBy(defaulters.map(role => general.parties[role]).join(", ")),
              words.sharesReturned,
              contract.received === 0 && words.nothingPaid,
          ]
        : [party && words.settled[party](contract.quantity)];
    return (
        <Card>
            <Row>
                {reason ? <Icon name="circle-xmark" tone="danger" /> : <Icon name="circle-check" tone="done" />}
                <Type size="strong">
                    {reason ? wordStep("contract_failed", { reason }, language) : wordStep("contract_settled", null, language)}
                </Type>
            </Row>
            {lines.map(
                line =>
                    line && (
                        <Type key={line} size="caption">
                            {line}
                        </Type>
                    ),
            )}
            <MoneyOut contract={contract} party={reason ? undefined : party} />
        </Card>
    );
}
