import { ContractView } from "@/components/Contract/ContractView";
import { DetailScreen } from "@/components/DetailScreen";
import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import type { ReactNode } from "react";

export default function ContractScreen(): ReactNode {
    return (
        <DetailScreen route="GET /contracts/:id" title={useWords(contractWords).contract}>
            {contract => <ContractView contract={contract} />}
        </DetailScreen>
    );
}
