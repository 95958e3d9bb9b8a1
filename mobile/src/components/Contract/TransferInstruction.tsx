import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { generalWords } from "@/words/general";
import { formatCount, formatWon, outstanding } from "@unlisted/common";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { CopyRow } from "../CopyRow";
import { WriteDialog } from "../Form/WriteDialog";
import { Note } from "../Note";
import { Rule } from "../Rule";
import type { PartyView } from "./stage";

/** What to send and where, for the party whose step it is. */
export function TransferInstruction({ contract, party }: PartyView): ReactNode {
    const { id, quantity, paymentRef, buyerName, securitiesAccount: account } = contract;
    const general = useWords(generalWords);
    const words = useWords(contractWords);
    const report = party === "buyer" ? contract.paymentReport : contract.sharesReport;
    const owed = outstanding(contract);
    const facts =
        party === "buyer"
            ? { [general.total]: formatWon(contract.amount), [words.reference]: paymentRef }
            : { [general.quantity]: formatCount(quantity), [words.recipient]: buyerName };
    const reporting = (
        <WriteDialog
            route="POST /contracts/:id/report-sent"
            input={() => ({ id })}
            title={words.sent[party]}
            facts={facts}
            explanation={words.sentExplanation}
            action={words.sentAction}
        />
    );
    return (
        <>
            <Rule />
            {party === "buyer" ? (
                <>
                    <CopyRow label={words.settlementAccount} value={contract.settlementAccount!} />
                    <CopyRow
                        label={report?.rejection === null ? words.notYetSeen : words.stillToPay}
                        value={[formatWon(owed), general.spoken(owed)].filter(Boolean).join("\n")}
                        copied={String(owed)}
                    />
                    <CopyRow large label={words.reference} value={paymentRef} />
                </>
            ) : (
                <>
                    <CopyRow label={words.recipient} value={buyerName} />
                    {account ? (
                        <CopyRow
                            label={words.securitiesAccount}
                            value={`${account.broker} ${account.number}`}
                            copied={account.number}
                        />
                    ) : (
                        <Note text={words.noSecuritiesAccount.seller} />
                    )}
                    <CopyRow large label={general.quantity} value={formatCount(quantity)} copied={String(quantity)} />
                </>
            )}
            {report?.rejection && <Note tone="danger" text={words.reportRejected(report.rejection)} />}
            {!report && <Button primary writes label={words.sent[party]} onPress={() => present(reporting)} />}
        </>
    );
}
