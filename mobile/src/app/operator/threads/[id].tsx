import { BackHeading } from "@/components/BackHeading";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { Panel } from "@/components/Panel";
import { useTranscript } from "@/data/transcript";
import { useRouteId } from "@/services/navigation";
import { useLanguage } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import { wordMessage } from "@/words/steps";
import { timeWords } from "@/words/time";
import type { ReactNode } from "react";

export default function TranscriptScreen(): ReactNode {
    const language = useLanguage();
    const words = operatorWords[language];
    return (
        <Panel>
            <BackHeading title={words.readThread} subtitle={words.readingIsLogged} />
            <PagedList from={useTranscript(useRouteId())} empty={words.nothing}>
                {message => (
                    <ListRow
                        card={message.kind !== "system"}
                        title={wordMessage(message, language)}
                        detail={[message.senderName, timeWords[language].moment(message.sentAt)].filter(Boolean).join(" · ")}
                    />
                )}
            </PagedList>
        </Panel>
    );
}
