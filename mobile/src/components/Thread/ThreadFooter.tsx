import { useList } from "@/data/reads";
import { useLanguage, useWords } from "@/services/preferences";
import { wordStep } from "@/words/steps";
import { talkWords } from "@/words/talk";
import type { Negotiation } from "@unlisted/common";
import type { ReactNode } from "react";
import { Band } from "../Band";
import { Card } from "../Card";
import { Note } from "../Note";
import { Composer } from "./Composer";
import { useTradingObstacle } from "./thread-context";

export function ThreadFooter({ thread }: { thread: Negotiation }): ReactNode {
    const { id, state, closeReason } = thread;
    const language = useLanguage();
    const words = useWords(talkWords);
    const obstacle = useTradingObstacle(thread);
    const answer = useList("GET /negotiations/:id/reports", { id }).data?.[0]?.resolution;
    const ending = closeReason ? `${words.ended}: ${wordStep(closeReason, null, language)}` : words.ended;
    return (
        <Band at="bottom">
            {answer && <Note icon="flag" text={words.reportAnswer(answer)} />}
            {obstacle && <Note tone="turn" text={obstacle} />}
            {thread.takesText ? (
                <Composer id={id} isOpen={state === "open"} canPropose={!obstacle} />
            ) : (
                <Card>
                    <Note icon="lock" text={state === "agreed" ? words.finished : ending} />
                </Card>
            )}
        </Band>
    );
}
