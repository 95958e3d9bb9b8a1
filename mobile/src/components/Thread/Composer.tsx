import { readDraft, saveDraft, sendText } from "@/data/outbox";
import { announceTyping } from "@/data/typing";
import { useConnection } from "@/services/connection";
import { present } from "@/services/overlay";
import { useLanguage, useWords } from "@/services/preferences";
import { talkWords } from "@/words/talk";
import { fields, Refusal } from "@unlisted/common";
import { useState, type ReactNode } from "react";
import { Platform, StyleSheet, type TextInputKeyPressEvent } from "react-native";
import { IconButton } from "../IconButton";
import { Note } from "../Note";
import { TextBox } from "../TextBox";
import { CounterSheet } from "./CounterSheet";

const styles = StyleSheet.create({ text: { maxHeight: 132 }, besideIcon: { paddingLeft: 0 } });

export function Composer({ id, isOpen, canPropose }: { id: string; isOpen: boolean; canPropose: boolean }): ReactNode {
    const language = useLanguage();
    const words = useWords(talkWords);
    const status = useConnection(connection => connection.status);
    const [text, setText] = useState(() => readDraft(id));
    const checked = fields.message(text);
    const canSend = status === "ready" && !(checked instanceof Refusal);

    const change = (typed: string): void => {
        setText(typed);
        saveDraft(id, typed);
        if (typed) announceTyping(id);
        else announceTyping.cancel();
    };
    const send = (): void => {
        sendText({ negotiationId: id, text });
        change("");
    };
    const sendOnEnter = (event: TextInputKeyPressEvent): void => {
        const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
        // While an input method composes a syllable, Enter belongs to it. Safari says so only by code 229.
        if (key !== "Enter" || shiftKey || isComposing || keyCode === 229) return;
        event.preventDefault();
        if (canSend) send();
    };

    return (
        <>
            {status === "down" && <Note text={words.connecting} />}
            {checked instanceof Refusal && checked.code !== "blank" && <Note tone="danger" text={checked.detail[language]} />}
            <TextBox
                label={words.message}
                placeholder={words.message}
                multiline
                value={text}
                onChangeText={change}
                {...(Platform.OS === "web" && { onKeyPress: sendOnEnter, rows: 1 })}
                style={[styles.text, isOpen && styles.besideIcon]}
                before={
                    isOpen && (
                        <IconButton
                            icon="handshake"
                            label={words.propose}
                            disabled={!canPropose || status === "down"}
                            onPress={() => present(<CounterSheet id={id} />)}
                        />
                    )
                }
                after={<IconButton icon="paper-plane" label={words.send} tone="text" disabled={!canSend} onPress={send} />}
            />
        </>
    );
}
