import { useWrite } from "@/data/writes";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { useMe } from "@/services/session";
import { operatorWords } from "@/words/operator";
import type { BankAccount, Disbursement } from "@unlisted/common";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { WriteDialog } from "../Form/WriteDialog";
import { Note } from "../Note";
import { QueueLink } from "./QueueLink";
import { TransferDialog } from "./TransferDialog";

const TAKE = "POST /admin/disbursements/:id/take";

export function DisbursementCard({ disbursement }: { disbursement: Disbursement }): ReactNode {
    const { id, kind, payeeName, companyName, paymentRef, takenBy } = disbursement;
    const words = useWords(operatorWords);
    const { write, isBusy } = useWrite();
    const colleague = takenBy === useMe().email ? null : takenBy;
    const onDone = (account: BankAccount): void => present(<TransferDialog disbursement={disbursement} account={account} />);
    const takeOver = (takeOverFrom: string): void =>
        present(
            <WriteDialog
                route={TAKE}
                input={() => ({ id, takeOverFrom })}
                title={words.takeOver}
                explanation={words.takeOverExplanation}
                action={words.takeOver}
                onDone={onDone}
            >
                <Note tone="turn" text={words.takenBy(takeOverFrom)} />
            </WriteDialog>,
        );
    return (
        <Card testID={paymentRef}>
            <QueueLink {...disbursement} chip={<Chip label={words.kinds[kind]} />} about={`${payeeName} · ${companyName}`} />
            {takenBy && <Note tone="turn" text={colleague ? words.takenBy(colleague) : words.takenByMe} />}
            <Button
                writes
                label={colleague ? words.takeOver : words.take}
                disabled={isBusy}
                onPress={() => (colleague ? takeOver(colleague) : write(TAKE, { id }, { onDone }))}
            />
        </Card>
    );
}
