import { useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { operatorWords } from "@/words/operator";
import { fields, formatCount, type Company, type User } from "@unlisted/common";
import { useState, type ReactNode } from "react";
import { Dialog } from "../Dialog";
import { optional } from "../Form/use-typed-form";
import { WriteDialog } from "../Form/WriteDialog";
import { Loaded } from "../Loaded";

const readReason = optional(fields.reason);

export function HoldingDialog({ investor, company }: { investor: User; company: Company }): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(operatorWords);
    const whose = { id: investor.id, companyId: company.id };
    const holdings = useRead("GET /admin/investors/:id/holdings", whose);
    // The first quantity shown is the one named to the server, so a settlement meanwhile is never overwritten.
    const [expectedQuantity, setExpectedQuantity] = useState<number>();
    if (expectedQuantity === undefined) {
        if (holdings.data) setExpectedQuantity(holdings.data.items[0]?.quantity ?? 0);
        return (
            <Dialog title={words.setHolding}>
                <Loaded from={holdings}>{() => null}</Loaded>
            </Dialog>
        );
    }
    return (
        <WriteDialog
            route="PUT /admin/investors/:id/holdings/:companyId"
            title={words.setHolding}
            facts={{
                [words.name]: investor.legalName ?? investor.email,
                [general.company]: company.name,
                [words.recordedBefore]: formatCount(expectedQuantity),
            }}
            fields={{
                quantity: { label: general.quantity, read: fields.holding, kind: "number" },
                reason: { label: general.reason, hint: words.optional, read: readReason },
            }}
            input={values => ({ ...whose, ...values, expectedQuantity })}
            action={general.save}
        />
    );
}
