import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

interface Overlay {
    content?: ReactElement;
    serial: number;
    hasTyping?: boolean;
    /** Asking whether to discard that typing. */
    isAsking?: boolean;
}

/** One dialog or sheet at a time, in one modal: iOS cannot present a modal while another is closing. */
export const useOverlay = create<Overlay>(() => ({ serial: 0 }));

export function present(content: ReactElement): void {
    // KeyboardAvoidingView never learns of a keyboard that was up before it mounted.
    Keyboard.dismiss();
    useOverlay.setState(({ serial }) => ({ content, serial: serial + 1 }), true);
}

export function dismiss(): void {
    useOverlay.setState({ content: undefined });
}

/** For Close and Back, which ask before they throw typing away. A second Back withdraws the question. */
export function askToDismiss(): void {
    const { hasTyping, isAsking } = useOverlay.getState();
    if (hasTyping) useOverlay.setState({ isAsking: !isAsking });
    else dismiss();
}
