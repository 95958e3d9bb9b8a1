import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { ReactNode } from "react";
import { Button } from "./Button";
import { Buttons } from "./Buttons";

export function DiscardButtons({ onDiscard, onKeep }: Record<"onDiscard" | "onKeep", () => void>): ReactNode {
    const words = useWords(generalWords);
    return (
        <Buttons>
            <Button grow danger label={words.discard} onPress={onDiscard} />
            <Button grow label={words.keepTyping} onPress={onKeep} />
        </Buttons>
    );
}
