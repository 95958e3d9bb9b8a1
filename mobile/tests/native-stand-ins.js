// Only what needs a phone is replaced. The server, its database and the socket are real.
import "react-native-gesture-handler/jestSetup";

// It takes headers as a phone's does, but throws on an error that has no listener.
globalThis.WebSocket = function (...args) {
    return new (require("ws"))(...args).on("error", () => undefined);
};

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("@shopify/react-native-skia", () => ({ Canvas: "Canvas", Points: "Points", Circle: "Circle" }));
jest.mock("react-native-material-you-colors", () => ({ isSupported: false }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    const box = height => () => ({ x: 0, y: 0, width: 390, height });
    const sizes = { measureParentSize: box(800), measureFirstChildLayout: box(800), measureItemLayout: box(40) };
    return { ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"), ...sizes };
});

jest.mock("expo-secure-store", () => {
    const keychain = new Map([["tokens", '{"accessToken":"from before a reinstall"}']]);
    return { getItem: key => keychain.get(key) ?? null, setItem: (key, value) => keychain.set(key, value) };
});

jest.mock("expo-notifications", () => ({
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getExpoPushTokenAsync: jest.fn(async () => ({ data: "ExponentPushToken[phone]" })),
}));
