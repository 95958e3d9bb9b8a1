import { DetailScreen } from "@/components/DetailScreen";
import { ContractFile } from "@/components/Queue/ContractFile";
import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import type { ReactNode } from "react";

export default function ContractFileScreen(): ReactNode {
    return (
        <DetailScreen route="GET /admin/contracts/:id" title={useWords(contractWords).contract}>
            {contract => <ContractFile contract={contract} />}
        </DetailScreen>
    );
}
