import { cache } from "@/data/cache";
import { useConnection } from "@/services/connection";
import { useSession } from "@/services/session";
import { beginSession } from "@/services/sign-in";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Market } from "../../testing/market";

export const market = new Market(process.env.EXPO_PUBLIC_SERVER_URL);

configure({ asyncUtilTimeout: 20_000 });

const complaints = [];
// Answers from a real server arrive outside act().
jest.spyOn(console, "error").mockImplementation((...parts) => /act\(/.test(parts[0]) || complaints.push(parts.join(" ")));

beforeAll(() => market.open());
afterEach(async () => {
    await act(async () => useSession.setState({ tokens: undefined }));
    expect(complaints.splice(0)).toEqual([]);
});
afterAll(() => cache.clear());

export async function openApp(person, initialUrl) {
    if (person) await beginSession(person.tokens);
    // Not renderRouter, whose fake timers would stall a real connection.
    const app = render(<ExpoRoot context={getMockContext("mobile/src/app")} location={initialUrl} />);
    if (person) await waitFor(() => expect(useConnection.getState().status).toBe("ready"));
    return app;
}

export const sees = text => screen.findAllByText(text);
export const button = async name => (await screen.findAllByRole("button", { name })).at(-1);
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export async function tap(name) {
    fireEvent.press((await screen.findAllByRole("button", { name, disabled: false })).at(-1));
}
