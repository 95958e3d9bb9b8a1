import { useWrite } from "@/data/writes";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { canCancelTogether } from "@unlisted/common";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Buttons } from "../Buttons";
import { Card } from "../Card";
import { WriteDialog } from "../Form/WriteDialog";
import { Type } from "../Type";
import type { PartyView } from "./stage";

export function Cancellation({ contract, party }: PartyView): ReactNode {
    const { id, cancelRequestedBy: asker } = contract;
    const words = useWords(contractWords);
    const { write, isBusy } = useWrite();
    if (!canCancelTogether(contract)) return null;
    const label = asker ? words.agreeToCancel : words.askToCancel;
    const cancel = (): void =>
        present(
            <WriteDialog
                route="POST /contracts/:id/cancel"
                input={() => ({ id })}
                title={label}
                explanation={words.cancelExplanation}
                action={label}
            />,
        );
    if (!asker) return <Button writes danger label={label} onPress={cancel} />;
    return (
        <Card urgent={asker !== party}>
            <Type size="strong">{asker === party ? words.youAsked : words.theyAsked}</Type>
            <Buttons>
                <Button
                    grow
                    writes
                    label={words.keep}
                    disabled={isBusy}
                    onPress={() => write("DELETE /contracts/:id/cancel", { id })}
                />
                {asker !== party && <Button grow writes danger label={label} onPress={cancel} />}
            </Buttons>
        </Card>
    );
}
