import { useLiveCompanies } from "@/data/live-companies";
import { useList, useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { marketWords } from "@/words/market";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import type { IconName } from "../Icon";
import { PagedList } from "../PagedList";
import { Panel } from "../Panel";
import { SearchBox } from "../SearchBox";
import { Segments } from "../Segments";
import { TabHeading } from "../TabHeading";
import { CompanyRow } from "./CompanyRow";

/** The searchable list, for investors and operators. Rows lead to `path`. */
export function CompanyList({
    icon,
    title,
    path,
    children,
}: PropsWithChildren<{ icon: IconName; title: string; path: string }>): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(marketWords);
    const [q, setQuery] = useState("");
    const [sector, setSector] = useState("");
    const sectors = useRead("GET /sectors", {}).data?.items ?? [];
    const companies = useList("GET /companies", { q, sector });
    useLiveCompanies(companies.data);
    return (
        <Panel>
            <TabHeading icon={icon} title={title}>
                <SearchBox label={words.search} onSearch={setQuery} />
                {sectors.length > 0 && (
                    <Segments
                        label={words.sector}
                        options={Object.fromEntries(["", ...sectors].map(name => [name, name || general.all]))}
                        value={sector}
                        onChange={setSector}
                    />
                )}
            </TabHeading>
            <PagedList from={companies} header={children} empty={words.noCompanies}>
                {company => <CompanyRow company={company} href={`${path}/${company.id}`} />}
            </PagedList>
        </Panel>
    );
}
