import { DetailScreen } from "@/components/DetailScreen";
import { Thread } from "@/components/Thread/Thread";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { ReactNode } from "react";

export default function ThreadScreen(): ReactNode {
    return (
        <DetailScreen route="GET /negotiations/:id" title={useWords(generalWords).tabs.talk}>
            {thread => <Thread key={thread.id} thread={thread} />}
        </DetailScreen>
    );
}
