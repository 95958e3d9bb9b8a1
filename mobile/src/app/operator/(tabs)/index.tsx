import { Panel } from "@/components/Panel";
import { QueueList, type Lane } from "@/components/Queue/QueueList";
import { QueueTotals } from "@/components/Queue/QueueTotals";
import { SearchBox } from "@/components/SearchBox";
import { Segments } from "@/components/Segments";
import { TabHeading } from "@/components/TabHeading";
import { useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import { useState, type ReactNode } from "react";

export default function QueueScreen(): ReactNode {
    const words = useWords(operatorWords);
    const [lane, setLane] = useState<Lane>("payment");
    const [q, setQuery] = useState("");
    const summary = useRead("GET /admin/queue", {}).data;
    return (
        <Panel wide>
            <TabHeading icon="scale-balanced" title={words.tabs.settlement}>
                <Segments
                    label={words.tabs.settlement}
                    options={words.lanes}
                    counts={summary?.counts}
                    value={lane}
                    onChange={setLane}
                />
                <SearchBox label={words.search} onSearch={setQuery} />
            </TabHeading>
            <QueueList key={lane} lane={lane} q={q} header={summary && <QueueTotals summary={summary} />} />
        </Panel>
    );
}
