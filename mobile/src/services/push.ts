import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { call } from "./api";
import { headFor } from "./destination";
import { onSignOut } from "./session";

export type PushState = "on" | "denied" | "unavailable";

/** Each happens once per launch and sign-in. */
let done: { asking?: true; registering?: true } = {};

function follow(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    headFor(String(response.notification.request.content.data?.path));
    Notifications.clearLastNotificationResponse();
}

export function listenForPushes(): void {
    // In the foreground the screens and badges are already live.
    Notifications.setNotificationHandler(null);
    follow(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(follow);
    onSignOut(() => {
        done = {};
        // Stops pushes even if the server cannot be told of the sign-out yet.
        void Promise.allSettled([
            Notifications.unregisterForNotificationsAsync(),
            Notifications.dismissAllNotificationsAsync(),
        ]);
    });
}

export async function registerForPushes(): Promise<PushState> {
    // Android shows its permission prompt only once a channel exists.
    if (Platform.OS === "android")
        await Notifications.setNotificationChannelAsync("default", {
            name: "Unlisted",
            importance: Notifications.AndroidImportance.HIGH,
        });
    const before = await Notifications.getPermissionsAsync();
    // Android reports "denied" even before the first prompt, so only canAskAgain tells.
    const shouldAsk = !before.granted && before.canAskAgain && !done.asking;
    done.asking = true;
    const { granted } = shouldAsk ? await Notifications.requestPermissionsAsync() : before;
    if (!granted) return "denied";
    if (!done.registering) await call("PUT /me/push-token", { token: (await Notifications.getExpoPushTokenAsync()).data });
    done.registering = true;
    return "on";
}
