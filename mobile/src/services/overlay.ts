import type { ReactElement } from "react";
import { create } from "zustand";

/** One dialog or sheet at a time, in one modal: iOS cannot present a modal while another is closing. */
export const useOverlay = create<{ content?: ReactElement; serial: number }>(() => ({ serial: 0 }));

export function present(content: ReactElement): void {
    useOverlay.setState(({ serial }) => ({ content, serial: serial + 1 }));
}

export function dismiss(): void {
    useOverlay.setState({ content: undefined });
}
