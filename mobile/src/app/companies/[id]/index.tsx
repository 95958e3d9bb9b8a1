import { CompanyView } from "@/components/Company/CompanyView";
import { DetailScreen } from "@/components/DetailScreen";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { ReactNode } from "react";

export default function CompanyScreen(): ReactNode {
    return (
        <DetailScreen route="GET /companies/:id" title={useWords(generalWords).company}>
            {company => <CompanyView company={company} />}
        </DetailScreen>
    );
}
