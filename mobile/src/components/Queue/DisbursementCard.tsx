import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import { formatWon, type Disbursement } from "@unlisted/common";
import type { ReactNode } from "react";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { CopyRow } from "../CopyRow";
import { WriteDialog } from "../Form/WriteDialog";
import { Note } from "../Note";
import { QueueLink } from "./QueueLink";
import { RevealButton } from "./RevealButton";

export function DisbursementCard({ disbursement }: { disbursement: Disbursement }): ReactNode {
    const { id, kind, amount, payeeName, paymentRef } = disbursement;
    const words = useWords(operatorWords);
    return (
        <Card testID={paymentRef}>
            <QueueLink
                {...disbursement}
                chip={<Chip label={words.kinds[kind]} />}
                about={`${payeeName} · ${disbursement.companyName}`}
            />
            <RevealButton userId={disbursement.userId}>
                {account => (
                    <WriteDialog
                        route="POST /admin/disbursements/:id/sent"
                        input={() => ({ id })}
                        title={words.kinds[kind]}
                        facts={{ [words.reference]: paymentRef, [words.payee]: payeeName }}
                        explanation={words.markSentExplanation}
                        action={words.markSent}
                    >
                        <CopyRow large label={account.bankName} value={account.bankAccount} />
                        <CopyRow large label={words.amount} value={formatWon(amount)} copied={String(amount)} />
                        {account.verification !== "verified" && <Note tone="danger" text={words.unverifiedAccount} />}
                    </WriteDialog>
                )}
            </RevealButton>
        </Card>
    );
}
