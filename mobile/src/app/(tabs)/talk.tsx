import { ToMarket } from "@/components/Market/ToMarket";
import { PagedList } from "@/components/PagedList";
import { Panel } from "@/components/Panel";
import { Segments } from "@/components/Segments";
import { TabHeading } from "@/components/TabHeading";
import { ThreadRow } from "@/components/Talk/ThreadRow";
import { useList, useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { talkWords } from "@/words/talk";
import { useState, type ReactNode } from "react";

export default function TalkScreen(): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(talkWords);
    const [phase, setPhase] = useState<"active" | "ended">("active");
    const threads = useList("GET /negotiations", { phase });
    const { data: active, loadMore } = useList("GET /negotiations", { phase: "active" });
    const unread = useRead("GET /me/home", {}).data?.unread;
    // Without this the tab's badge could count messages that are nowhere to be seen.
    const ended =
        unread && !loadMore
            ? active?.reduce((left, thread) => Math.max(left - Object.values(thread.unread)[0]!, 0), unread)
            : 0;
    return (
        <Panel>
            <TabHeading icon="comments" title={general.tabs.talk}>
                <Segments label={general.show} options={general.phases} counts={{ ended }} value={phase} onChange={setPhase} />
            </TabHeading>
            <PagedList from={threads} empty={words.none[phase]} emptyAction={phase === "active" && <ToMarket />}>
                {thread => <ThreadRow card thread={thread} />}
            </PagedList>
        </Panel>
    );
}
