import { MINUTE_MS } from "@unlisted/common";
import { expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";

const market = useMarket();

test("a counter replaces the pending proposal, whose terms can no longer be accepted", async () => {
    const { seller, buyer, thread } = await market.trade("thread");
    const counter = await seller.call("POST /negotiations/:id/proposals", { id: thread.id, price: 19_500, quantity: 10 });
    expect(await buyer.messages(thread)).toMatchObject([
        { proposalStatus: "countered" },
        { proposalStatus: "pending", proposalPrice: 19_500 },
    ]);
    expect(await buyer.thread(thread)).toMatchObject({ isMyTurn: true, lastProposalId: counter.id, unread: { [buyer.id]: 1 } });
    await expect(seller.accept(thread)).rejects.toThrow("409");
    expect(await seller.attempt("POST /proposals/:id/accept", { id: counter.id })).toMatchObject({ status: 403 });
});

test("accepting makes one contract, fills the order and closes rival threads without showing them the terms", async () => {
    const { seller, buyer, order, thread } = await market.trade("thread");
    const rival = await market.investor();
    const rivals = await rival.propose(order, 10, 18_000);
    const contract = await seller.accept(thread);
    expect(contract).toMatchObject({
        amount: 200_000,
        buyerId: buyer.id,
        sellerName: "김민수",
        state: "awaiting_confirmation",
    });
    await expect(seller.accept(thread)).rejects.toThrow("409");
    expect(await seller.order(order)).toMatchObject({ status: "filled", remaining: 0 });
    expect(await seller.holding(order)).toMatchObject({ reserved: 10 });
    expect((await rival.messages(rivals)).map(({ proposalStatus, code, params }) => [proposalStatus, code, params])).toEqual([
        ["declined", null, null],
        [null, "order_filled", {}],
    ]);
    await market.passDeadline(contract);
    expect(await rival.thread(rivals)).toMatchObject({ state: "closed" });
    expect(await buyer.thread(thread)).toMatchObject({ state: "agreed", contractState: "failed", takesText: false });
});

test("one open thread per order and person, never on one's own order, and a new one may follow", async () => {
    const { seller, buyer, order, thread } = await market.trade("thread");
    await expect(seller.propose(order)).rejects.toThrow("You cannot negotiate on your own order");
    await expect(buyer.propose(order)).rejects.toThrow("409");
    expect(await buyer.call("POST /negotiations/:id/end", { id: thread.id })).toMatchObject({ state: "withdrawn" });
    expect(await seller.order(order)).toMatchObject({ status: "open", version: 1 });
    expect(await buyer.attempt("POST /negotiations/:id/proposals", { id: thread.id, price: 100, quantity: 1 })).toMatchObject({
        status: 409,
    });
    const next = await buyer.propose(order);
    expect(await seller.call("POST /negotiations/:id/end", { id: next.id })).toMatchObject({
        state: "declined",
        pendingProposal: null,
    });
});

test.each([
    ["decline", "seller", "buyer", "proposal_declined"],
    ["retract", "buyer", "seller", "proposal_retracted"],
])("only the right party may %s, and the thread stays open", async (action, right, wrong, code) => {
    const scene = await market.trade("thread");
    const id = scene.thread.lastProposalId;
    expect(await scene[wrong].attempt(`POST /proposals/:id/${action}`, { id })).toMatchObject({ status: 403 });
    expect(await scene[right].call(`POST /proposals/:id/${action}`, { id })).toMatchObject({ proposalStatus: "declined" });
    expect(await scene.buyer.thread(scene.thread)).toMatchObject({
        state: "open",
        lastMessage: { kind: "system", code, text: null },
    });
});

test("a refused first proposal opens no thread", async () => {
    const { buyer, order } = await market.trade("order", { minLot: 5 });
    await expect(buyer.propose(order, 4)).rejects.toThrow("Propose at least 5 shares");
    await expect(buyer.propose(order, 11)).rejects.toThrow("only 10 shares left");
    await expect(buyer.propose(order, 10, 150)).rejects.toThrow("multiple of ₩100");
    await expect(buyer.propose(order, 10, 1_000_000_100)).rejects.toThrow("cannot exceed");
    expect(await buyer.list("GET /negotiations")).toEqual([]);
});

test("the tail of an order can trade, and proposals that no longer fit are declined", async () => {
    const { seller, order, thread } = await market.trade("thread", { quantity: 100, minLot: 30, lot: 80 });
    const rival = await market.investor();
    const rivals = await rival.propose(order, 30);
    const first = await seller.accept(thread);
    expect(await rival.thread(rivals)).toMatchObject({
        state: "open",
        pendingProposal: null,
        lastMessage: { code: "proposal_out_of_bounds" },
    });
    expect(await rival.call("POST /negotiations/:id/proposals", { id: rivals.id, price: 20_000, quantity: 20 })).toMatchObject({
        proposalStatus: "pending",
    });
    await market.passDeadline(first);
    expect(await rival.thread(rivals)).toMatchObject({ pendingProposal: null, order: { remaining: 100 } });
});

test("on a buy order the seller's shares are reserved at accept, and a shortage is not shown to the buyer", async () => {
    const { seller, buyer, company, order } = await market.trade("order", { side: "buy", quantity: 200 });
    await expect(seller.propose(order, 101)).rejects.toThrow("Only 100 shares are available");
    const thread = await seller.propose(order, 80);
    const other = await seller.call("POST /orders", market.terms(company, { quantity: 63 }));
    const refusal = await buyer.attempt("POST /proposals/:id/accept", { id: thread.lastProposalId });
    expect(refusal).toMatchObject({ status: 409, detail: expect.not.stringMatching(/\d/) });
    await seller.call("POST /orders/:id/cancel", { id: other.id });
    const contract = await buyer.accept(thread);
    expect(await seller.holding(company)).toMatchObject({ reserved: 80 });
    await market.passDeadline(contract);
    expect(await seller.holding(company)).toMatchObject({ reserved: 0 });
});

test("a blocked person cannot open new threads until the block is lifted", async () => {
    const {
        seller,
        buyer,
        order,
        thread: { id },
    } = await market.trade("thread");
    expect(await seller.call("PUT /negotiations/:id/block", { id })).toEqual({ settled: 0, defaulted: 0, isBlocked: true });
    await seller.call("POST /negotiations/:id/end", { id });
    await expect(buyer.propose(order)).rejects.toThrow("403");
    await seller.call("DELETE /negotiations/:id/block", { id });
    expect(await buyer.propose(order)).toMatchObject({ state: "open" });
});

test("an operator reads a thread only once it is reported, and that is logged", async () => {
    const {
        operator,
        seller,
        buyer,
        thread: { id },
    } = await market.trade("thread");
    expect(await operator.attempt("POST /admin/negotiations/:id/transcript", { id })).toMatchObject({ status: 404 });
    const report = await buyer.call("POST /negotiations/:id/reports", { id, reason: "Asks me to pay directly" });
    expect(await seller.list("GET /negotiations/:id/reports", { id })).toEqual([]);
    expect((await operator.call("GET /admin/queue")).counts.problems).toBe(1);
    expect(await operator.call("POST /admin/negotiations/:id/transcript", { id })).toMatchObject({
        items: [{ seq: 1 }],
        names: { [buyer.id]: "이서연" },
    });
    expect((await operator.call("GET /admin/audit-log")).items[0]).toMatchObject({
        action: "POST /admin/negotiations/:id/transcript",
        input: { id },
    });
    await operator.call("POST /admin/reports/:id/resolve", { id: report.id, reason: "Warned" });
    expect(await buyer.list("GET /negotiations/:id/reports", { id })).toMatchObject([{ resolution: "Warned" }]);
    expect(await operator.list("GET /admin/reports", { state: "open" })).toEqual([]);
});

test.each([0, 25, 90])(
    "paging Talk neither skips nor repeats a thread that gets a message, with threads %i minutes apart",
    async gap => {
        const { seller, buyer, company } = await market.trade("company");
        const ids = [];
        while (ids.length < 7) {
            ids.unshift((await market.trade("thread", { seller, buyer, company })).thread.id);
            await market.pass(gap * MINUTE_MS);
        }
        const first = await buyer.call("GET /negotiations", { limit: 2 });
        await seller.call("POST /negotiations/:id/proposals", { id: ids[3], price: 100, quantity: 1 });
        const rest = await buyer.list("GET /negotiations", { limit: 2, cursor: first.next });
        expect([...first.items, ...rest].map(thread => thread.id)).toEqual(ids);
        expect((await buyer.call("GET /me/home")).negotiations[0].id).toBe(ids[3]);
    },
);
