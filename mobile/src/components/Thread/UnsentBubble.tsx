import { discardUnsent, sendText, type Unsent } from "@/data/outbox";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { talkWords } from "@/words/talk";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { Row } from "../Row";
import { Type } from "../Type";
import { Bubble } from "./Bubble";

const styles = StyleSheet.create({ state: { alignSelf: "flex-end" }, choices: { justifyContent: "flex-end", paddingTop: 6 } });

export function UnsentBubble({ unsent }: { unsent: Unsent }): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(talkWords);
    const { text, failure } = unsent;
    return (
        <>
            <Bubble isMine copied={text}>
                <Type testID="message">{text}</Type>
                <Type size="tiny" tone={failure ? "danger" : "muted"} style={styles.state}>
                    {failure ? `${words.delivery.failed}: ${failure}` : words.delivery.sending}
                </Type>
            </Bubble>
            {failure && (
                <Row style={styles.choices}>
                    <Button label={general.discard} onPress={() => discardUnsent(unsent)} />
                    <Button writes label={general.retry} onPress={() => sendText(unsent)} />
                </Row>
            )}
        </>
    );
}
