import { Type } from "@/components/Type";
import NetInfo from "@react-native-community/netinfo";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";
import { button, market, openApp, sees, tap, type } from "./app";

async function openThread() {
    const scene = await market.trade("thread");
    await openApp(scene.seller, `/talk/${scene.thread.id}`);
    await sees("이** offers to buy");
    return scene;
}

test("text goes both ways over a socket that signs in by its header", async () => {
    const { buyer, thread } = await openThread();
    const device = await buyer.connect();
    await type("Message", "안녕하세요");
    await tap("Send");
    await sees(/· Sent/);
    expect(await device.event("message.new")).toMatchObject({ text: "안녕하세요" });
    await device.say(thread.id, "Pay to 110-234-567890");
    await sees(/Pay only to the account on the contract/);
    device.socket.close();
});

test("the sheet applies the server's rules, steps by the tick, and sends a counter", async () => {
    const { buyer, thread } = await openThread();
    await tap("Counter");
    await type("Price per share", "１９，５５０원");
    await tap("Send counter");
    await sees("Price must be a multiple of ₩100");
    await tap("Lower: Price per share");
    await sees("₩195,000");
    await tap("Send counter");
    await sees("Countered");
    expect((await buyer.thread(thread)).pendingProposal).toMatchObject({ proposalPrice: 19_500 });
});

test("Back closes the accept dialog, and accepting leads to the contract", async () => {
    const { buyer, thread } = await openThread();
    await tap("Accept");
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    expect(screen.queryByText("Accept these terms?")).toBeNull();
    await tap("Accept");
    await tap("Accept and go to the contract");
    await sees("Your turn: confirm");
    expect(await buyer.thread(thread)).toMatchObject({ state: "agreed" });
});

test("offline, sending is disabled and the draft is kept", async () => {
    await openThread();
    const [[reportNetwork]] = NetInfo.addEventListener.mock.calls;
    await type("Message", "In a tunnel");
    act(() => reportNetwork({ isConnected: null }));
    expect(await button("Send")).toBeEnabled();
    act(() => reportNetwork({ isConnected: false }));
    for (const name of ["Send", "Accept"]) expect(await button(name)).toBeDisabled();
    act(() => reportNetwork({ isConnected: true }));
    await tap("Send");
    await sees("In a tunnel");
});

test("a keystroke redraws only the composer, and a message only its own row", async () => {
    const { seller, buyer, thread } = await openThread();
    const device = await buyer.connect();
    await device.say(thread.id, "first");
    await waitFor(async () => expect(await seller.thread(thread)).toMatchObject({ myReadSeq: 2 }));
    await sees(/0 settled/);
    // A component that redraws gives its text new props.
    const drawn = () => screen.UNSAFE_getAllByType(Type).map(text => text.props);
    const before = new Set(drawn());
    const redrawn = () =>
        drawn()
            .filter(props => !before.has(props))
            .map(props => props.children);
    await type("Message", "a");
    expect(redrawn()).toEqual([]);
    await device.say(thread.id, "second");
    await sees("second");
    expect(redrawn()).toEqual(["second", expect.stringMatching(/^\d\d:\d\d$/)]);
    device.socket.close();
});
