import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { marketWords } from "@/words/market";
import { operatorWords } from "@/words/operator";
import { fields, type Company, type NumberReader } from "@unlisted/common";
import type { ReactNode } from "react";
import type { FieldSpec } from "../Form/use-typed-form";
import { WriteDialog } from "../Form/WriteDialog";

export function CompanyDialog({ company }: { company?: Company }): ReactNode {
    const { save } = useWords(generalWords);
    const labels = useWords(marketWords);
    const words = useWords(operatorWords);
    const figure = (name: "founded" | "employees" | "parValue" | "tickSize", read: NumberReader): FieldSpec<number> => ({
        label: labels[name],
        read,
        kind: "number",
        initial: company?.[name].toString(),
    });
    const profile = {
        name: { label: words.name, read: fields.name, initial: company?.name },
        sector: { label: labels.sector, read: fields.name, initial: company?.sector },
        founded: figure("founded", fields.year),
        employees: figure("employees", fields.employees),
        shareClass: { label: labels.shareClass, read: fields.name, initial: company?.shareClass },
        parValue: figure("parValue", fields.parValue),
        tickSize: figure("tickSize", fields.price),
    };
    if (!company)
        return (
            <WriteDialog
                route="POST /admin/companies"
                title={words.newCompany}
                fields={profile}
                input={values => values}
                action={save}
            />
        );
    return (
        <WriteDialog
            route="PATCH /admin/companies/:id"
            title={company.name}
            fields={profile}
            input={values => ({ id: company.id, ...values })}
            action={save}
        />
    );
}
