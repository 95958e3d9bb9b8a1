import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { call } from "./api";
import { headFor } from "./destination";
import { onSignOut } from "./session";

export type PushState = "on" | "denied" | "unavailable";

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
    const { granted } = before.status === "undetermined" ? await Notifications.requestPermissionsAsync() : before;
    if (!granted) return "denied";
    await call("PUT /me/push-token", { token: (await Notifications.getExpoPushTokenAsync()).data });
    return "on";
}
