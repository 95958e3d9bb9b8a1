import { PersonRow } from "@/components/Account/PersonRow";
import { PagedList } from "@/components/PagedList";
import { Panel } from "@/components/Panel";
import { SearchBox } from "@/components/SearchBox";
import { Segments } from "@/components/Segments";
import { TabHeading } from "@/components/TabHeading";
import { useList } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import type { Verification } from "@unlisted/common";
import { useState, type ReactNode } from "react";

export default function InvestorsScreen(): ReactNode {
    const words = useWords(operatorWords);
    const [standing, setStanding] = useState<Verification | "all">("all");
    const [q, setQuery] = useState("");
    const investors = useList("GET /admin/investors", { q, verification: standing === "all" ? undefined : standing });
    return (
        <Panel wide>
            <TabHeading icon="users" title={words.tabs.investors}>
                <Segments label={words.tabs.investors} options={words.standings} value={standing} onChange={setStanding} />
                <SearchBox label={words.searchInvestors} onSearch={setQuery} />
            </TabHeading>
            <PagedList grid from={investors} empty={words.nothing}>
                {user => <PersonRow user={user} href={`/operator/investors/${user.id}`} />}
            </PagedList>
        </Panel>
    );
}
