import { MINUTE_MS } from "@unlisted/common";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { expect, test } from "vitest";
import { Device } from "../../../testing/device";
import { useMarket } from "../../../testing/use-market";

const market = useMarket();

test("a browser signs in with its first frame; a bad token, or none, closes with 4401", async () => {
    const person = await market.newcomer();
    const [browser, silent] = [new Device(market.url), new Device(market.url)];
    await once(browser.socket, "open");
    browser.send("auth", { token: person.tokens.accessToken });
    await browser.event("ready");
    expect(await new Device(market.url, { authorization: "Bearer nonsense" }).closed).toBe(4401);
    expect(await silent.closed).toBe(4401);
    await market.pass(15 * MINUTE_MS);
    expect(await browser.closed).toBe(4401);
});

test("a message reaches every device of both parties and nobody else, and a repeat is only acknowledged", async () => {
    const { seller, buyer, thread } = await market.trade("thread");
    const devices = [await buyer.connect(), await buyer.connect(), await seller.connect()];
    const stranger = await (await market.investor()).connect();
    const sent = await devices[0].say(thread.id, " <b>사람</b> '; -- \\ ");
    expect(sent).toMatchObject({ seq: 2, text: " <b>사람</b> '; -- \\ ", senderId: buyer.id });
    expect(await devices[0].say(thread.id, "changed", sent.clientId)).toEqual(sent);
    expect(await stranger.say(thread.id, "hello")).toMatchObject({ status: 404 });
    await Promise.all(devices.map(device => device.drain()));
    expect([...devices, stranger].map(device => device.all("message.new").length)).toEqual([2, 1, 1, 0]);
    expect((await seller.messages(thread)).slice(1)).toEqual([sent]);
});

test("a burst is stored in the order sent, without gaps, whatever is refused or repeated within it", async () => {
    const { buyer, thread } = await market.trade("thread");
    const [device, twin] = [await buyer.connect(), randomUUID()];
    const texts = Array.from({ length: 40 }, (_, index) => `m${index}`);
    const answers = await Promise.all([
        ...[" ", "a\0b", "x".repeat(1001)].map(text => device.say(thread.id, text)),
        device.say(randomUUID(), "lost"),
        ...[twin, twin].map(clientId => device.say(thread.id, "once", clientId)),
        ...texts.map(text => device.say(thread.id, text)),
    ]);
    expect(answers.slice(0, 4).map(answer => answer.status)).toEqual([422, 422, 422, 404]);
    expect((await buyer.messages(thread)).map(message => message.text)).toEqual([null, "once", ...texts]);
    const seqs = async range =>
        (await buyer.call("GET /negotiations/:id/messages", { id: thread.id, limit: 2, ...range })).items.map(
            message => message.seq,
        );
    expect([await seqs({}), await seqs({ after: 7 }), await seqs({ before: 7 }), await seqs({ after: 42 })]).toEqual([
        [41, 42],
        [8, 9],
        [5, 6],
        [],
    ]);
});

test("messages past a burst of 100 get 429, and the socket stays open", async () => {
    const { buyer, thread } = await market.trade("thread");
    const device = await buyer.connect();
    const answers = await Promise.all(Array.from({ length: 103 }, () => device.say(thread.id, "hi")));
    expect(answers.filter(answer => answer.status === 429)).toHaveLength(3);
    await market.pass(1000);
    expect(await device.say(thread.id, "again")).toMatchObject({ seq: 102 });
});

test("reading on one device clears the other's badge, and the mark never moves back", async () => {
    const {
        seller,
        buyer,
        thread: { id },
    } = await market.trade("thread");
    const [sending, tablet] = [await buyer.connect(), await seller.connect()];
    await sending.say(id, "one");
    await sending.say(id, "two");
    expect(await seller.call("GET /me/home")).toMatchObject({ unread: 3 });
    await seller.call("POST /negotiations/:id/read", { id, seq: 2 });
    expect((await tablet.event("negotiation.updated")).unread).toEqual({ [seller.id]: 1 });
    expect(await sending.event("negotiation.updated")).toMatchObject({ theirReadSeq: 2 });
    expect(await seller.call("POST /negotiations/:id/read", { id, seq: 1 })).toMatchObject({ myReadSeq: 2 });
    expect(await seller.call("POST /negotiations/:id/read", { id, seq: 99 })).toMatchObject({
        myReadSeq: 3,
        unread: { [seller.id]: 0 },
    });
});

test("an agreed thread takes text while its contract runs or a refund is due, and never proposals", async () => {
    const { operator, buyer, thread, id } = await market.trade("paid");
    const device = await buyer.connect();
    expect(await buyer.attempt("POST /negotiations/:id/proposals", { id: thread.id, price: 100, quantity: 1 })).toMatchObject({
        status: 409,
    });
    await operator.call("POST /admin/contracts/:id/fail", { id, reason: "The issuer refused the transfer" });
    expect(await device.say(thread.id, "When is my refund?")).toMatchObject({ kind: "text" });
    const [refund] = await operator.list("GET /admin/disbursements", { contractId: id });
    await operator.call("POST /admin/disbursements/:id/sent", { id: refund.id });
    expect(await device.say(thread.id, "Thanks")).toMatchObject({ status: 409 });
});

test("events are built per recipient, and equal a fresh fetch", async () => {
    const { seller, buyer, thread, order } = await market.trade("thread");
    const [sellers, buyers] = [await seller.connect(), await buyer.connect()];
    const { id } = await seller.accept(thread);
    for (const party of [seller, buyer]) await party.call("POST /contracts/:id/confirm", { id });
    for (const [person, device] of [
        [seller, sellers],
        [buyer, buyers],
    ]) {
        await device.drain();
        expect(device.all("contract.updated").at(-1)).toEqual(await person.contract({ id }));
        expect(device.all("negotiation.updated").at(-1)).toEqual(await person.thread(thread));
        expect([...device.all("proposal.updated"), ...device.all("message.new")]).toEqual(await person.messages(thread));
    }
    expect([sellers.all("order.updated"), buyers.all("order.updated")]).toEqual([[await seller.order(order)], []]);
    expect(JSON.stringify(sellers.frames)).not.toContain("100-200-300400");
});

test("prices and typing are relayed", async () => {
    const { seller, buyer, company } = await market.trade("company");
    const [sellers, buyers] = [await seller.connect(), await buyer.connect()];
    const { thread } = await market.trade("thread", { seller, buyer, company });
    expect(await buyers.event("price.updated", quote => quote.companyId === company.id && quote.bestAsk)).toEqual({
        companyId: company.id,
        lastPrice: null,
        prevClose: null,
        bestBid: null,
        bestAsk: 20_000,
    });
    sellers.send("typing", { negotiationId: thread.id });
    expect(await buyers.event("typing")).toEqual({ negotiationId: thread.id });
});

test("an oversize frame closes its socket, and so does not reading", async () => {
    const person = await market.newcomer();
    const [loud, deaf] = [await person.connect(), await person.connect()];
    loud.socket.send("x".repeat(17_000));
    expect(await loud.closed).toBe(1009);
    market.services.publish(
        Array(4000).fill({ kind: "frame", to: [person.id], frame: JSON.stringify({ type: "x".repeat(10_000) }) }),
    );
    expect(await deaf.closed).toBe(1006);
    expect(deaf.frames.length).toBeLessThan(4000);
});
