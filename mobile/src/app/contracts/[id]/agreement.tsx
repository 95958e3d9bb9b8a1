import { AgreementView } from "@/components/Contract/AgreementView";
import { DetailScreen } from "@/components/DetailScreen";
import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import type { ReactNode } from "react";

export default function AgreementScreen(): ReactNode {
    return (
        <DetailScreen route="GET /contracts/:id" title={useWords(contractWords).agreement}>
            {contract => <AgreementView contract={contract} />}
        </DetailScreen>
    );
}
