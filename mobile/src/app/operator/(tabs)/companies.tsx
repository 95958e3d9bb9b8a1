import { CompanyDialog } from "@/components/Admin/CompanyDialog";
import { Button } from "@/components/Button";
import { CompanyList } from "@/components/Market/CompanyList";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import type { ReactNode } from "react";

export default function CompaniesScreen(): ReactNode {
    const words = useWords(operatorWords);
    return (
        <CompanyList icon="building" title={words.tabs.companies} path="/operator/companies">
            <Button writes icon="plus" label={words.newCompany} onPress={() => present(<CompanyDialog />)} />
        </CompanyList>
    );
}
