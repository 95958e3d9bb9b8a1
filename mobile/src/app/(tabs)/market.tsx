import { CompanyList } from "@/components/Market/CompanyList";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { ReactNode } from "react";

export default function MarketScreen(): ReactNode {
    return <CompanyList icon="chart-line" title={useWords(generalWords).tabs.market} path="/companies" />;
}
