import fc from "fast-check";
import { expect, test } from "./fixtures";

test("tapping Accept twice, while another device accepts a rival, makes one contract", async ({ market, openThread }) => {
    const { seller, sellers, order } = await openThread();
    const rival = await (await market.investor()).propose(order);
    await sellers.tap("Accept");
    await sellers.page.route("**/accept", route =>
        Promise.all([route.continue(), seller.attempt("POST /proposals/:id/accept", { id: rival.lastProposalId })]),
    );
    await sellers.button("Accept and go to the contract").dblclick();
    await sellers.sees(/Your turn: confirm|no longer on offer/);
    expect(await seller.list("GET /contracts")).toHaveLength(1);
});

test("a counter that arrives while the accept dialog is open is not accepted, and nor are the old terms", async ({
    openThread,
}) => {
    const { seller, sellers, buyers } = await openThread();
    await sellers.tap("Accept");
    await buyers.tap("Propose");
    await buyers.fill({ "Price per share": "2,000" });
    await buyers.tap("Send proposal");
    await buyers.sees("This price is −90.00% from the order's");
    await buyers.confirm("Send at this price");
    await sellers.sees("These terms are no longer on offer");
    await expect(sellers.button("Accept and go to the contract")).toBeDisabled();
    expect(await seller.list("GET /contracts")).toEqual([]);
});

test("a missed message and the one after it both show, in order, once", async ({ openThread }) => {
    const { sellers, buyers } = await openThread();
    sellers.line.loses = (_way, frame) => frame.includes("message A");
    await buyers.say("message A");
    await buyers.say("message B");
    await expect.poll(() => sellers.transcript()).toEqual(["message A", "message B"]);
});

test("a proposal that closed while the socket was down shows as closed", async ({ openThread }) => {
    const { sellers, buyers } = await openThread();
    sellers.line.isDown = true;
    await sellers.line.cut();
    await buyers.tap("Retract");
    await buyers.sees("was retracted");
    sellers.line.isDown = false;
    await sellers.sees("10 × ₩20,000 was retracted");
    await sellers.lacks("Accept");
});

test("reading on one device clears the other's badge, and the sender sees typing and Read", async ({ market, open }) => {
    const { seller, buyer, thread } = await market.trade("thread");
    const [buyers, tablet] = [await open(buyer, `/talk/${thread.id}`), await open(seller, "/talk")];
    await buyers.say("Hello");
    await buyers.sees("· Sent");
    await expect(tablet.role("img", "2 unread")).toHaveCount(2);
    const phone = await open(seller, `/talk/${thread.id}`);
    await expect(tablet.role("img", "2 unread")).toHaveCount(0);
    await buyers.sees("· Read");
    await phone.fill({ Message: "H" });
    await buyers.sees("typing…");
});

for (const way of ["out", "in"]) {
    test(`a message lost on the way ${way} outlasts a restart with no server, and is stored once`, async ({ openThread }) => {
        const { buyer, buyers, sellers, thread } = await openThread();
        buyers.line.loses = (direction, frame) => direction === way && frame.includes("Do not lose me");
        await buyers.say("Do not lose me");
        await buyers.fill({ Message: "Nor this draft" });
        buyers.line.isDown = true;
        await buyers.page.route(
            url => !url.pathname.startsWith("/app"),
            route => route.abort(),
        );
        await buyers.page.reload();
        await buyers.sees("You are offline", "10 × ₩20,000", "Do not lose me", "Sending");
        await expect(buyers.field("Message")).toHaveValue("Nor this draft");
        await buyers.page.route("**", route => route.continue());
        Object.assign(buyers.line, { isDown: false, loses: () => false });
        await buyers.lacks("Sending");
        for (const phone of [buyers, sellers]) await expect(phone.messages()).toHaveText(["Do not lose me"]);
        expect(await buyer.messages(thread)).toHaveLength(2);
    });
}

test("a refused message stays, with the reason, after a restart", async ({ openThread }) => {
    const { seller, buyers, thread } = await openThread();
    buyers.line.loses = (way, frame) => way === "in" && !/"type":"(error|ready)"/.test(frame);
    await buyers.page.route("**/negotiations/*", route => route.abort());
    await seller.call("POST /negotiations/:id/end", { id: thread.id });
    await buyers.say("One more thing");
    await buyers.sees("Not sent:");
    await buyers.page.reload();
    await buyers.sees("One more thing", "Not sent:", "Retry");
    await buyers.tap("Discard");
    await buyers.lacks("One more thing");
});

test("Hangul composes cleanly while messages arrive, and Enter does not send mid-syllable", async ({ openThread }) => {
    const { seller, buyers, sellers, thread } = await openThread();
    const [keyboard, device] = [await buyers.page.context().newCDPSession(buyers.page), await seller.connect()];
    await buyers.field("Message").focus();
    for (const strokes of [
        ["ㅅ", "사", "살", "사"],
        ["라", "람"],
    ]) {
        for (const text of strokes) {
            await keyboard.send("Input.imeSetComposition", { text, selectionStart: 1, selectionEnd: 1 });
            await buyers.sees((await device.say(thread.id, `noise ${device.frames.length}`)).text);
        }
        await keyboard.send("Input.dispatchKeyEvent", { type: "rawKeyDown", key: "Enter", windowsVirtualKeyCode: 229 });
        await keyboard.send("Input.insertText", { text: strokes.at(-1) });
    }
    await buyers.page.keyboard.press("Enter");
    await expect.poll(async () => (await sellers.transcript()).filter(text => !text.startsWith("noise"))).toEqual(["사람"]);
});

test("a bank account from the other side gets a warning, and a long press copies a message", async ({ openThread }) => {
    const { sellers, buyers } = await openThread();
    await sellers.say("<b>국민</b> 123456-04-123456");
    await buyers.sees("Pay only to the account on the contract");
    await sellers.lacks("Pay only");
    await buyers.messages().click({ delay: 900 });
    await buyers.sees("Copied");
    expect(await buyers.page.evaluate(() => navigator.clipboard.readText())).toBe("<b>국민</b> 123456-04-123456");
});

test("older pages load without a jump, and a new message does not pull the reader away", async ({ market, open }) => {
    const { seller, buyer, thread } = await market.trade("thread");
    const device = await buyer.connect();
    for (let count = 1; count <= 90; count++) await device.say(thread.id, `line ${count}.`);
    const phone = await open(seller, `/talk/${thread.id}`);
    await expect(phone.text("line 90.")).toBeInViewport();
    const olderPage = new Promise(resolve => phone.page.route("**/messages?before=*", resolve, { times: 1 }));
    await phone.page.getByTestId("timeline").hover();
    await expect(async () => {
        await phone.page.mouse.wheel(0, -600);
        await expect(phone.text("line 42.")).toBeInViewport({ timeout: 500 });
    }).toPass();
    await phone.text("line 43.").hover();
    const place = async () => Math.round((await phone.text("line 43.").boundingBox()).y);
    const before = await place();
    await (await olderPage).continue();
    await phone.sees("line 40.");
    await device.say(thread.id, "the newest");
    await expect(phone.button("Go to the latest").getByRole("img")).toBeVisible();
    await expect.poll(place).toBe(before);
    await phone.tap("Pending: 10 × ₩20,000");
    await expect(phone.button("Accept")).toBeInViewport();
});

for (const [place, before, after, isCutOff] of [
    ["at the start of a long thread", 0, 90],
    ["in the middle of a long thread", 90, 90],
    ["a screen back", 10, 20],
    ["just below a page that cannot load", 30, 40, true],
    ["a page back, just below one that cannot load", 30, 240, true],
])
    test(`a pending proposal ${place} is announced, and one tap away`, async ({ market, open }) => {
        const { seller, buyer, thread } = await market.trade("thread");
        const [sellers, buyers] = [await seller.connect(), await buyer.connect()];
        for (let count = 1; count <= before; count++) await buyers.say(thread.id, `before ${count}.`);
        await seller.call("POST /negotiations/:id/proposals", { id: thread.id, price: 21_000, quantity: 10 });
        // Past a burst, the rate limit refuses a message until it is sent again.
        for (let count = 1; count <= after; count++)
            await expect.poll(() => sellers.say(thread.id, `after ${count}.`)).toHaveProperty("seq");
        const phone = await open(buyer, `/talk/${thread.id}`);
        const isAboveProposal = ({ searchParams }) => Number(searchParams.get("before") ?? Infinity) <= before;
        if (isCutOff) await phone.page.route(isAboveProposal, route => route.abort());
        await phone.tap("Pending: 10 × ₩21,000");
        await phone.lacks("Pending: 10");
        await sellers.say(thread.id, "the newest");
        await expect(phone.button("Go to the latest").getByRole("img")).toBeVisible();
        await expect(phone.button("Accept")).toBeInViewport();
    });

test("after 50 cuts at random points, both screens equal the database", async ({ openThread }) => {
    const { buyer, sellers, buyers, thread } = await openThread({ viewport: { width: 390, height: 4200 } });
    const cuts = fc.sample(fc.tuple(fc.nat(1), fc.nat(1), fc.constantFrom("in", "out", "neither")), { seed: 50, numRuns: 50 });
    for (const [count, [sender, victim, lostWay]] of cuts.entries()) {
        const [phone, { line }] = [[sellers, buyers][sender], [sellers, buyers][victim]];
        line.loses = (way, frame) => way === lostWay && frame.includes(`"m${count}"`);
        await phone.say(`m${count}`);
        await line.cut();
        line.loses = () => false;
    }
    await expect.poll(() => buyer.messages(thread)).toHaveLength(51);
    const stored = (await buyer.messages(thread)).slice(1).map(message => message.text);
    expect(new Set(stored).size).toBe(50);
    for (const phone of [sellers, buyers]) await expect.poll(() => phone.transcript()).toEqual(stored);
});

test("a thread says why it is paused, and can be reported, blocked and ended", async ({ open, openThread }) => {
    const { operator, sellers, buyers, order } = await openThread();
    await operator.call("POST /admin/orders/:id/suspend", { id: order.id });
    await sellers.sees("Proposals are paused while trading is suspended");
    await expect(sellers.button("Accept")).toBeDisabled();
    await buyers.say("Something rude");
    await sellers.tap("More", "Report a problem");
    await sellers.fill({ "What happened?": "They are rude" });
    await sellers.confirm("Send to the operator");
    const desk = await open(operator, "/operator");
    await desk.choose("Problems");
    await desk.fill({ "Reference, name or company": order.companyName });
    await expect(desk.role("button", "Resolve")).toHaveCount(1);
    await desk.tap("Read the thread");
    await desk.sees("Something rude");
    await desk.tap("Back", "Resolve");
    await desk.fill({ "Answer to the reporter": "We have warned them" });
    await desk.confirm("Resolve");
    await sellers.sees("Operator: We have warned them");
    await sellers.tap("More", "Block this person");
    await sellers.sees("They cannot open new negotiations with you");
    await sellers.tap("More", "End the negotiation", "End the negotiation");
    await buyers.sees("This negotiation has ended");
    await expect(buyers.field("Message")).toHaveCount(0);
});
