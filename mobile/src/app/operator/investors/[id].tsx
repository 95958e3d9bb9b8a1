import { InvestorFile } from "@/components/Admin/InvestorFile";
import { DetailScreen } from "@/components/DetailScreen";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import type { ReactNode } from "react";

export default function InvestorFileScreen(): ReactNode {
    return (
        <DetailScreen route="GET /admin/investors/:id" title={useWords(operatorWords).tabs.investors}>
            {investor => <InvestorFile investor={investor} />}
        </DetailScreen>
    );
}
