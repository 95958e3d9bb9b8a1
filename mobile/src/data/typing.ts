import { onEvent, sendFrame } from "@/services/socket";
import debounce from "lodash.debounce";
import { useEffect, useState } from "react";

const ANNOUNCE_EVERY_MS = 2500;

export const announceTyping = debounce(
    (negotiationId: string) => sendFrame({ type: "typing", data: { negotiationId } }),
    ANNOUNCE_EVERY_MS,
    {
        leading: true,
        trailing: false,
        maxWait: ANNOUNCE_EVERY_MS,
    },
);

export function useIsTyping(id: string): boolean {
    const [isTyping, setTyping] = useState(false);
    useEffect(() => {
        const stopSoon = debounce(() => setTyping(false), ANNOUNCE_EVERY_MS * 1.6);
        const start = (): void => {
            setTyping(true);
            stopSoon();
        };
        const stops = [
            stopSoon.cancel,
            onEvent("typing", ({ negotiationId }) => negotiationId === id && start()),
            onEvent("message.new", ({ negotiationId }) => negotiationId === id && stopSoon.flush()),
        ];
        return () => stops.forEach(stop => stop());
    }, [id]);
    return isTyping;
}
