import { Platform } from "react-native";
import { create } from "zustand";
import { useSession } from "./session";

/** The screen that a push or a link asked for, kept until someone is signed in to see it. */
export const useDestination = create<{ path?: string }>(() => ({}));

export function headFor(link: string): void {
    const path = /\/((operator\/)?(talk|contracts|orders|companies|investors)\/[\da-f-]{36}|my|verify)$/.exec(link)?.[0];
    if (path) useDestination.setState({ path });
}

/** The router follows a link itself when someone is signed in. */
export function holdLinkForSignIn(link: string): void {
    if (!useSession.getState().tokens) headFor(link);
}

if (Platform.OS === "web") holdLinkForSignIn(location.pathname);
