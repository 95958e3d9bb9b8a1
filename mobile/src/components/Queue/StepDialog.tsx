import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { operatorWords } from "@/words/operator";
import { timeWords } from "@/words/time";
import { fields, formatCount, formatWon, isBuyersName, outstanding, parseWholeNumber, type Contract } from "@unlisted/common";
import type { ReactNode } from "react";
import { WriteDialog } from "../Form/WriteDialog";

export type Step = keyof typeof operatorWords.en.steps;

/** `contract` is as the operator saw it, so the server refuses a step that a colleague has taken meanwhile. */
export function StepDialog({ contract, step }: { contract: Contract; step: Step }): ReactNode {
    const { id, received: expectedReceived, deadline: expectedDeadline } = contract;
    const general = useWords(generalWords);
    const words = useWords(operatorWords);
    const time = useWords(timeWords);
    const owed = outstanding(contract);
    const reason = { label: general.reason, read: fields.reason };
    const wording = { title: words.steps[step], action: words.steps[step], explanation: words.explanations[step] };
    const who = {
        [words.reference]: contract.paymentRef,
        [general.company]: contract.companyName,
        [general.parties.buyer]: contract.buyerName,
    };
    const trade = {
        ...who,
        [general.parties.seller]: contract.sellerName,
        [general.quantity]: formatCount(contract.quantity),
        [words.amount]: formatWon(contract.amount),
    };
    const timed = { ...who, [words.deadline]: time.deadline(contract.deadline) };

    const checkDeposit = (typed: { amount: string; depositorName: string }): string | undefined => {
        const gap = (parseWholeNumber(typed.amount) ?? owed) - owed;
        const isStranger = typed.depositorName.trim() !== "" && !isBuyersName(typed.depositorName, contract);
        return (
            [gap < 0 && words.short(-gap), gap > 0 && words.excess(gap), isStranger && words.notTheBuyer(contract.buyerName)]
                .filter(Boolean)
                .join(" ") || undefined
        );
    };

    switch (step) {
        case "paid":
            return (
                <WriteDialog
                    {...wording}
                    route="POST /admin/contracts/:id/paid"
                    facts={{ ...who, [words.amount]: formatWon(owed) }}
                    input={() => ({ id, expectedReceived })}
                />
            );
        case "delivered":
            return (
                <WriteDialog {...wording} route="POST /admin/contracts/:id/delivered" facts={trade} input={() => ({ id })} />
            );
        case "deposits":
            return (
                <WriteDialog
                    {...wording}
                    route="POST /admin/contracts/:id/deposits"
                    facts={{ ...who, [words.outstanding]: formatWon(owed) }}
                    fields={{
                        amount: { label: words.amount, read: fields.deposit, kind: "number" },
                        depositorName: { label: words.depositor, read: fields.name },
                    }}
                    warn={checkDeposit}
                    input={values => ({ id, expectedReceived, ...values })}
                />
            );
        case "extend":
            return (
                <WriteDialog
                    {...wording}
                    route="POST /admin/contracts/:id/extend"
                    facts={timed}
                    fields={{
                        businessDays: { label: words.businessDays, read: fields.businessDays, kind: "number", initial: "1" },
                        reason,
                    }}
                    input={values => ({ id, expectedDeadline, ...values })}
                />
            );
        default:
            return (
                <WriteDialog
                    {...wording}
                    route={`POST /admin/contracts/:id/${step}`}
                    facts={{ ...trade, ...timed }}
                    fields={{ reason }}
                    input={values => ({ id, ...values })}
                />
            );
    }
}
