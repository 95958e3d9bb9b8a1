import { PagedList } from "@/components/PagedList";
import { Panel } from "@/components/Panel";
import { Segments } from "@/components/Segments";
import { TabHeading } from "@/components/TabHeading";
import { ThreadRow } from "@/components/Talk/ThreadRow";
import { useList } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { talkWords } from "@/words/talk";
import { useState, type ReactNode } from "react";

export default function TalkScreen(): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(talkWords);
    const [phase, setPhase] = useState<"active" | "ended">("active");
    const threads = useList("GET /negotiations", { phase });
    return (
        <Panel>
            <TabHeading icon="comments" title={general.tabs.talk}>
                <Segments label={general.show} options={general.phases} value={phase} onChange={setPhase} />
            </TabHeading>
            <PagedList from={threads} empty={words.none[phase]}>
                {thread => <ThreadRow card thread={thread} />}
            </PagedList>
        </Panel>
    );
}
