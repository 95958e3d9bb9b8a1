import NetInfo from "@react-native-community/netinfo";
import { AppState, Platform } from "react-native";
import { useConnection } from "./connection";
import { useSession } from "./session";
import { revokeOldSessions } from "./sign-in";
import { connect, disconnect, onEvent } from "./socket";

/** Null means not yet known, which is not offline. */
function followNetwork(isConnected: boolean | null): void {
    if (isConnected === false) return disconnect("down");
    if (useConnection.getState().status === "down") connect();
    void revokeOldSessions();
}

/** Ties the socket to the sign-in, the network and the app coming to the front. */
export function stayConnected(): void {
    // Its reachability probe would call a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    connect();
    onEvent("ready", () => void revokeOldSessions());
    NetInfo.addEventListener(({ isConnected }) => followNetwork(isConnected));
    // Where navigator.connection exists NetInfo listens only to that, which misses these.
    if (Platform.OS === "web")
        for (const event of ["online", "offline"]) addEventListener(event, () => followNetwork(navigator.onLine));
    AppState.addEventListener("change", state => state === "active" && connect());
    useSession.subscribe((session, before) => !session.tokens !== !before.tokens && connect());
}
