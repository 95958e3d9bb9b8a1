import { usePushState } from "@/data/account-sync";
import { useWords } from "@/services/preferences";
import { accountWords } from "@/words/account";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Button } from "../Button";
import { Note } from "../Note";

export function PushHint(): ReactNode {
    const words = useWords(accountWords);
    const state = usePushState();
    if (state === "on") return null;
    return (
        <>
            <Note icon="bell-slash" text={words.pushHints[state]} />
            {state === "denied" && <Button label={words.phoneSettings} onPress={() => Linking.openSettings()} />}
        </>
    );
}
