import NetInfo from "@react-native-community/netinfo";
import { AppState, Platform } from "react-native";
import { useConnection } from "./connection";
import { useSession } from "./session";
import { revokeOldSessions } from "./sign-in";
import { connect, disconnect } from "./socket";

function resume(): void {
    connect();
    void revokeOldSessions();
}

/** Null means not yet known, which is not offline. */
function followNetwork(isConnected: boolean | null): void {
    if (isConnected === false) disconnect("down");
    else if (useConnection.getState().status === "down") resume();
}

/** Ties the socket to the sign-in, the network and the app coming to the front. */
export function stayConnected(): void {
    // Its reachability probe would call a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    resume();
    NetInfo.addEventListener(({ isConnected }) => followNetwork(isConnected));
    // Where navigator.connection exists NetInfo listens only to that, which misses these.
    if (Platform.OS === "web")
        for (const event of ["online", "offline"]) addEventListener(event, () => followNetwork(navigator.onLine));
    AppState.addEventListener("change", state => state === "active" && resume());
    useSession.subscribe((session, before) => !session.tokens !== !before.tokens && connect());
}
