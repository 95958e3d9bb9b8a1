import { plot } from "@/components/Company/plot";
import { signOut } from "@/services/sign-in";
import { act, userEvent, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { Keyboard, Modal } from "react-native";
import { PASSWORD } from "../../testing/person";
import { market, openApp, sees, tap, type } from "./app";

test("tokens that the keychain kept from before a reinstall are cleared", () => {
    expect(SecureStore.getItem("tokens")).toBe("");
});

test("a push tapped while signed out leads to sign-in, and then to its screen", async () => {
    const { buyer, id } = await market.trade("awaiting_confirmation");
    await openApp(null, "/");
    const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
    act(() => onTap({ notification: { request: { content: { data: { path: `/contracts/${id}` } } } } }));
    await type("Email", buyer.email);
    await type("Password", PASSWORD);
    await tap("Sign in");
    await sees("Your turn: confirm");
    expect(JSON.parse(SecureStore.getItem("tokens"))).toHaveProperty("refreshToken");
    await waitFor(() => expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalled());
});

test("with notifications denied, My shows a hint and badges still work; signing out unregisters the phone", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    Notifications.unregisterForNotificationsAsync.mockClear();
    const app = await openApp((await market.trade("thread")).seller, "/my");
    await sees(/Notifications are turned off/);
    await app.findByLabelText("1 unread");
    await tap("Sign out");
    await tap("Sign out");
    await sees("Unlisted");
    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(SecureStore.getItem("tokens")).toBe("");
});

test("the agreement is shared as a PDF file, which is deleted on signing out", async () => {
    const { buyer, contract } = await market.trade("awaiting_settlement");
    await openApp(buyer, `/contracts/${contract.id}/agreement`);
    await tap(/PDF/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: "application/pdf" }));
    const file = new File(shareAsync.mock.calls[0][0]);
    expect([file.name, (await file.text()).slice(0, 5)]).toEqual([`agreement-${contract.paymentRef}.pdf`, "%PDF-"]);
    act(signOut);
    expect(file.exists).toBe(false);
});

test("a dialog puts the keyboard away, and Back asks before it discards what was typed", async () => {
    const { buyer, id } = await market.trade("awaiting_settlement");
    const [app, putAway] = [await openApp(buyer, `/contracts/${id}`), jest.spyOn(Keyboard, "dismiss")];
    const pressBack = () => act(() => app.UNSAFE_getByType(Modal).props.onRequestClose());
    await tap("Problem");
    expect(putAway).toHaveBeenCalled();
    await userEvent.type(await app.findByLabelText("What happened?"), "Late");
    pressBack();
    await tap("Keep editing");
    expect(app.getByLabelText("What happened?")).toHaveDisplayValue("Late");
    pressBack();
    await tap("Discard");
    expect(app.queryByLabelText("What happened?")).toBeNull();
});

test("the chart places 0, 1 and 10,000 points within its frame", () => {
    const rising = count =>
        Array.from({ length: count }, (_, index) => ({ price: 100 + index, at: new Date(index * 1000).toISOString() }));
    expect([plot(rising(0), 300), plot(rising(1), 300)]).toEqual([[], [{ x: 150, y: 55 }]]);
    const spots = plot(rising(10_000), 300);
    expect([spots[0], spots.at(-1)]).toEqual([
        { x: 6, y: 104 },
        { x: 294, y: 6 },
    ]);
});
