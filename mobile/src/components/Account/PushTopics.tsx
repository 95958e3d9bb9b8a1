import { useWrite } from "@/data/writes";
import { useIsOffline } from "@/services/connection";
import { useWords } from "@/services/preferences";
import { updateMe, useMe } from "@/services/session";
import { accountWords } from "@/words/account";
import { PUSH_TOPICS, type PushTopic } from "@unlisted/common";
import type { ReactNode } from "react";
import { CheckRow } from "../CheckRow";
import { Group } from "../Group";
import { Type } from "../Type";

export function PushTopics(): ReactNode {
    const words = useWords(accountWords);
    const muted = useMe().mutedTopics;
    const isOffline = useIsOffline();
    const { write } = useWrite();
    const set = (topic: PushTopic, isOn: boolean): void =>
        write(
            "PATCH /me",
            { mutedTopics: isOn ? muted.filter(other => other !== topic) : [...muted, topic] },
            { onDone: updateMe },
        );
    return (
        <Group title={words.notifications} from={[...PUSH_TOPICS]}>
            {topic => (
                <CheckRow isChecked={!muted.includes(topic)} disabled={isOffline} onChange={isOn => set(topic, isOn)}>
                    <Type>{words.topics[topic]}</Type>
                </CheckRow>
            )}
        </Group>
    );
}
