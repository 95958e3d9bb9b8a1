import { toInstant, type Instant } from "@unlisted/common";
import { useEffect, useState } from "react";
import { create } from "zustand";

interface Connection {
    /** `down` only once an attempt has failed, so that a routine reconnection shows no banner. */
    status: "connecting" | "ready" | "down";
    /** The server's clock less the phone's. */
    clockOffset: number;
}

export const useConnection = create<Connection>(() => ({ status: "connecting", clockOffset: 0 }));

export function useIsOffline(): boolean {
    return useConnection(connection => connection.status === "down");
}

export function useServerNow(everyMs = 60_000): Instant {
    const [phoneTime, setPhoneTime] = useState(Date.now);
    useEffect(() => {
        const ticking = setInterval(() => setPhoneTime(Date.now()), everyMs);
        return () => clearInterval(ticking);
    }, [everyMs]);
    return toInstant(phoneTime + useConnection(connection => connection.clockOffset));
}
