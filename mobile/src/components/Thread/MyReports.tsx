import { useList } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { talkWords } from "@/words/talk";
import type { ReactNode } from "react";
import { Group } from "../Group";
import { ListRow } from "../ListRow";

export function MyReports({ id }: { id: string }): ReactNode {
    const words = useWords(talkWords);
    return (
        <Group title={words.myReports} from={useList("GET /negotiations/:id/reports", { id })}>
            {({ reason, resolution }) => (
                <ListRow title={reason} detail={resolution ? words.reportAnswer(resolution) : words.reportWaiting} />
            )}
        </Group>
    );
}
