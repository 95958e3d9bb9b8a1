import { call } from "@/services/api";
import { useConnection } from "@/services/connection";
import type { Negotiation } from "@unlisted/common";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

const LINGER_MS = 300;

/** Marks messages read once they have been in front of the person. A failed try is repeated on the next connection. */
export function useReadMark({ id, myReadSeq }: Negotiation, seenSeq: number): void {
    const isReady = useConnection(connection => connection.status === "ready");
    const isDue = useIsFocused() && isReady && seenSeq > myReadSeq;
    useEffect(() => {
        if (!isDue || AppState.currentState === "background") return;
        const waiting = setTimeout(
            () => call("POST /negotiations/:id/read", { id, seq: seenSeq }).catch(() => undefined),
            LINGER_MS,
        );
        return () => clearTimeout(waiting);
    }, [id, isDue, seenSeq]);
}
