import { useWrite } from "@/data/writes";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import type { BankAccount } from "@unlisted/common";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { CopyRow } from "../CopyRow";
import { Dialog } from "../Dialog";

/** The number lives only in its dialog, and never reaches the cache. */
export function RevealButton({ id, legalName }: { id: string; legalName: string }): ReactNode {
    const words = useWords(operatorWords);
    const { write, isBusy } = useWrite();
    const onDone = ({ bankName, bankAccount }: BankAccount): void =>
        present(
            <Dialog title={legalName}>
                <CopyRow large label={bankName} value={bankAccount} />
            </Dialog>,
        );
    return (
        <Button
            writes
            icon="eye"
            label={words.reveal}
            disabled={isBusy}
            onPress={() => write("POST /admin/investors/:id/reveal-account", { id }, { onDone })}
        />
    );
}
