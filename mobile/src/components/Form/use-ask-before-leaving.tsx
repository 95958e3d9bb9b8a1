import { dismiss, present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { Dialog } from "../Dialog";
import { DiscardButtons } from "../DiscardButtons";

/** The Back buttons, and the swipe on iOS. Any other move is the app's own, such as after a save. */
const GOING_BACK = ["GO_BACK", "POP"];

/** For a form that fills a screen. A form in a dialog is guarded by the dialog. */
export function useAskBeforeLeaving(hasTyping: boolean): void {
    const navigation = useNavigation();
    const words = useWords(generalWords);
    usePreventRemove(hasTyping, ({ data: { action } }) => {
        const leave = (): void => navigation.dispatch(action);
        if (!GOING_BACK.includes(action.type)) return leave();
        present(
            <Dialog title={words.discardTyping}>
                <DiscardButtons onDiscard={leave} onKeep={dismiss} />
            </Dialog>,
        );
    });
}
