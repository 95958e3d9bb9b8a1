import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import { formatWon, type BankAccount, type Disbursement } from "@unlisted/common";
import type { ReactNode } from "react";
import { CopyRow } from "../CopyRow";
import { WriteDialog } from "../Form/WriteDialog";
import { Note } from "../Note";

/** The account number lives only in this dialog, and never reaches the cache. */
export function TransferDialog({ disbursement, account }: { disbursement: Disbursement; account: BankAccount }): ReactNode {
    const { id, kind, amount, payeeName, paymentRef } = disbursement;
    const words = useWords(operatorWords);
    return (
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
    );
}
