import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import { statementWords } from "@/words/statement";
import { formatWon, namesBuyer, outstanding, type Contract, type StatementRow } from "@unlisted/common";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { CheckRow } from "../CheckRow";
import { Chip } from "../Chip";
import { ListRow } from "../ListRow";
import { Note } from "../Note";
import { Picker } from "../Picker";
import { Type } from "../Type";

export type Decision = StatementRow & { id: string; isChosen: boolean };

const TONES = {
    exact: "done",
    short: "turn",
    excess: "turn",
    other_depositor: "danger",
    already_recorded: undefined,
    unmatched: "danger",
} as const;

export function TransferCard({ row, onChange }: { row: Decision; onChange: (row: Decision) => void }): ReactNode {
    const { contract, verdict } = row;
    const operator = useWords(operatorWords);
    const words = useWords(statementWords);
    const assign = (to: Contract): void =>
        onChange({ ...row, isChosen: true, contract: { ...to, outstanding: outstanding(to) } });
    const picking = (
        <Picker
            route="GET /admin/contracts"
            title={words.assign}
            searchLabel={operator.search}
            labelOf={to => `${to.paymentRef} · ${words.owes(to.buyerName, outstanding(to))}`}
            onPick={assign}
        />
    );
    return (
        <Card>
            <CheckRow
                isChecked={row.isChosen}
                disabled={!contract || (verdict === "already_recorded" && !row.recordedByHand)}
                onChange={isChosen => onChange({ ...row, isChosen })}
            >
                <Type size="figure" fill>
                    {formatWon(row.amount)}
                </Type>
            </CheckRow>
            <ListRow title={row.description} detail={row.when || undefined}>
                <Chip label={words.verdicts[verdict]} tone={TONES[verdict]} />
            </ListRow>
            {contract && (
                <Type size="caption">{`${contract.paymentRef} · ${words.owes(contract.buyerName, contract.outstanding)}`}</Type>
            )}
            {contract && !namesBuyer(row.description.split(" · "), contract) && (
                <Note tone="turn" text={operator.notTheBuyer(contract.buyerName)} />
            )}
            {row.recordedByHand && <Note text={words.byHand} />}
            {verdict === "unmatched" && <Button label={words.assign} onPress={() => present(picking)} />}
        </Card>
    );
}
