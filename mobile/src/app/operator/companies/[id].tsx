import { CompanyFile } from "@/components/Admin/CompanyFile";
import { DetailScreen } from "@/components/DetailScreen";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import type { ReactNode } from "react";

export default function CompanyFileScreen(): ReactNode {
    return (
        <DetailScreen route="GET /companies/:id" title={useWords(operatorWords).tabs.companies}>
            {company => <CompanyFile company={company} />}
        </DetailScreen>
    );
}
