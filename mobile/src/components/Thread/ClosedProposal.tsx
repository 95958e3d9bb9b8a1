import { useWords } from "@/services/preferences";
import { talkWords } from "@/words/talk";
import { formatTerms, termsOf, type Message } from "@unlisted/common";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../Chip";
import { Row } from "../Row";
import { Type } from "../Type";
import { Bubble } from "./Bubble";

const styles = StyleSheet.create({ struck: { textDecorationLine: "line-through" } });

export function ClosedProposal({ message, isMine }: { message: Message; isMine: boolean }): ReactNode {
    const words = useWords(talkWords);
    const terms = formatTerms(termsOf(message));
    const isAccepted = message.proposalStatus === "accepted";
    return (
        <Bubble isMine={isMine} copied={terms}>
            <Row wrap>
                {isAccepted ? (
                    <Type size="strong">{terms}</Type>
                ) : (
                    <Type size="caption" style={styles.struck}>
                        {terms}
                    </Type>
                )}
                <Chip label={words.statuses[message.proposalStatus!]} tone={isAccepted ? "done" : "text"} />
            </Row>
        </Bubble>
    );
}
