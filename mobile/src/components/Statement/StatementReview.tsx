import { listingOf } from "@/data/reads";
import { goBack } from "@/services/navigation";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { toast } from "@/services/toasts";
import { generalWords } from "@/words/general";
import { statementWords } from "@/words/statement";
import { formatWon, STATEMENT_VERDICTS, type RouteInput, type StatementPreview } from "@unlisted/common";
import { useState, type ReactNode } from "react";
import { Band } from "../Band";
import { Button } from "../Button";
import { Buttons } from "../Buttons";
import { WriteDialog } from "../Form/WriteDialog";
import { PagedList } from "../PagedList";
import { Segments } from "../Segments";
import { Type } from "../Type";
import { TransferCard, type Decision } from "./TransferCard";

interface Props {
    statement: RouteInput<"POST /admin/statements/preview">;
    preview: StatementPreview;
    onEdit: () => void;
}

export function StatementReview({ statement, preview, onEdit }: Props): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(statementWords);
    const [shown, setShown] = useState("all");
    // Anything doubtful starts unticked.
    const [rows, setRows] = useState<Decision[]>(() =>
        preview.rows.map(row => ({
            ...row,
            id: String(row.line),
            isChosen: ["exact", "short", "excess"].includes(row.verdict),
        })),
    );
    const chosen = rows.filter(row => row.isChosen);
    const counts = Object.fromEntries(
        STATEMENT_VERDICTS.map(verdict => [verdict, rows.filter(row => row.verdict === verdict).length]),
    );
    const label = words.record(chosen.length);
    const recording = (
        <WriteDialog
            route="POST /admin/statements"
            input={() => ({
                ...statement,
                rows: chosen.map(({ line, contract }) => ({
                    line,
                    contractId: contract!.id,
                    expectedReceived: contract!.received,
                })),
            })}
            title={label}
            facts={{ [general.total]: formatWon(chosen.reduce((sum, row) => sum + row.amount, 0)) }}
            explanation={words.recordExplanation}
            action={label}
            onDone={({ recorded, amount }) => {
                toast(words.recorded(recorded, amount));
                goBack();
            }}
        />
    );
    return (
        <>
            <Band at="top">
                <Segments
                    label={general.show}
                    options={Object.fromEntries([
                        ["all", general.all],
                        ...Object.entries(words.verdicts).filter(([verdict]) => counts[verdict]),
                    ])}
                    counts={counts}
                    value={shown}
                    onChange={setShown}
                />
                {preview.skipped > 0 && <Type size="caption">{words.skipped(preview.skipped)}</Type>}
            </Band>
            <PagedList
                grid
                from={listingOf(rows.filter(row => shown === "all" || row.verdict === shown))}
                empty={words.noDeposits}
            >
                {row => (
                    <TransferCard
                        row={row}
                        onChange={changed => setRows(all => all.map(other => (other.id === changed.id ? changed : other)))}
                    />
                )}
            </PagedList>
            <Band at="bottom">
                <Buttons>
                    <Button grow label={words.edit} onPress={onEdit} />
                    <Button
                        grow
                        primary
                        writes
                        label={label}
                        disabled={chosen.length === 0}
                        onPress={() => present(recording)}
                    />
                </Buttons>
            </Band>
        </>
    );
}
