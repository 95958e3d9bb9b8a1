import { useLanguage } from "@/services/preferences";
import { wordStep } from "@/words/steps";
import { talkWords } from "@/words/talk";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Type } from "../Type";
import { ClosedProposal } from "./ClosedProposal";
import { DayDivider } from "./DayDivider";
import { PendingProposal } from "./PendingProposal";
import { TextBubble } from "./TextBubble";
import type { TimelineRow } from "./timeline-rows";
import { UnsentBubble } from "./UnsentBubble";

const styles = StyleSheet.create({ line: { paddingTop: 10, paddingBottom: 2, paddingHorizontal: 16 } });

/** Rows are rebuilt for each message, but their fields are not, so only a row that changed redraws. */
export const TimelineItem = memo(function TimelineItem(row: TimelineRow): ReactNode {
    const language = useLanguage();
    switch (row.kind) {
        case "day":
            return <DayDivider day={row.day} />;
        case "new":
            return (
                <Type size="caption" tone="turn" centred style={styles.line}>{`— ${talkWords[language].newMessages} —`}</Type>
            );
        case "system":
            return (
                <Type size="caption" centred style={styles.line}>
                    {wordStep(row.message.code!, row.message.params, language)}
                </Type>
            );
        case "text":
            return <TextBubble {...row} />;
        case "pending":
            return <PendingProposal {...row} />;
        case "closed":
            return <ClosedProposal {...row} />;
        case "unsent":
            return <UnsentBubble unsent={row.unsent} />;
    }
});
