import { useWords } from "@/services/preferences";
import { talkWords } from "@/words/talk";
import { mentionsBankAccount, seoulTime, type Message } from "@unlisted/common";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Note } from "../Note";
import { Type } from "../Type";
import { Bubble } from "./Bubble";

const styles = StyleSheet.create({ time: { alignSelf: "flex-end" }, warning: { maxWidth: "85%", padding: 6 } });

export function TextBubble({
    message,
    isMine,
    isRead,
    followsOwn,
}: { message: Message } & Record<"isMine" | "isRead" | "followsOwn", boolean>): ReactNode {
    const words = useWords(talkWords);
    const text = message.text!;
    const time = seoulTime(message.sentAt);
    return (
        <>
            <Bubble isMine={isMine} followsOwn={followsOwn} copied={text}>
                <Type testID="message">{text}</Type>
                <Type size="tiny" style={styles.time}>
                    {isMine ? `${time} · ${words.delivery[isRead ? "read" : "sent"]}` : time}
                </Type>
            </Bubble>
            {!isMine && mentionsBankAccount(text) && (
                <View style={styles.warning}>
                    <Note tone="turn" text={words.accountWarning} />
                </View>
            )}
        </>
    );
}
