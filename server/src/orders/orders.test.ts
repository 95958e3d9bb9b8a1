import { DAY_MS, endOfSeoulDay } from "@unlisted/common";
import { expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";

const market = useMarket();

test.each([
    [{ price: 15_050 }, "price", "Price must be a multiple of ₩100"],
    [{ quantity: 0 }, "quantity", "Enter a whole number from 1 to 10,000,000,000"],
    [{ quantity: 1.5 }, "quantity", "Enter a whole number from 1 to 10,000,000,000"],
    [{ minLot: 11 }, "minLot", "The minimum lot cannot exceed the quantity"],
    [{ side: "buy", quantity: 500_001 }, "quantity", "The total cannot exceed ₩10,000,000,000"],
    [{ expiresAt: "2027-01-04" }, "expiresAt", "Expiry must be 1 to 90 days from today"],
    [{ expiresAt: "2027-04-05" }, "expiresAt", "Expiry must be 1 to 90 days from today"],
    [{ note: "😀".repeat(201) }, "note", "Use at most 200 characters"],
])("an order with %j is refused, and changes nothing", async (terms, field, detail) => {
    const { seller, company } = await market.trade("company");
    expect(await seller.attempt("POST /orders", market.terms(company, terms))).toMatchObject({ status: 422, field, detail });
    expect(await seller.list("GET /orders")).toEqual([]);
    expect(await seller.holding(company)).toMatchObject({ reserved: 0 });
});

test("an order may reach each limit exactly", async () => {
    const terms = { side: "buy", quantity: 500_000, expiresAt: market.day(90), note: "😀".repeat(200) };
    expect((await market.trade("order", terms)).order).toMatchObject({ ...terms, status: "open", version: 1 });
});

test("a sell order reserves its shares", async () => {
    const { seller, company } = await market.trade("order", { quantity: 60 });
    const second = market.terms(company, { quantity: 50 });
    expect(await seller.attempt("POST /orders", second)).toMatchObject({ status: 422, detail: "Only 40 shares are available" });
    expect(await seller.attempt("POST /orders", second, { "accept-language": "ko-KR" })).toMatchObject({
        detail: "매도 가능 수량은 40주입니다",
    });
    expect(await seller.holding(company)).toMatchObject({ quantity: 100, reserved: 60 });
});

test("a stale version is refused, but a stranger's thread does not make one stale", async () => {
    const { seller, buyer, order, thread } = await market.trade("thread");
    expect(await seller.order(order)).toMatchObject({ status: "negotiating", version: 1 });
    expect(await seller.call("PATCH /orders/:id", { id: order.id, version: 1, price: 21_000 })).toMatchObject({
        version: 2,
        price: 21_000,
    });
    expect(await seller.attempt("PATCH /orders/:id", { id: order.id, version: 1, price: 22_000 })).toMatchObject({
        status: 409,
        detail: "Order changed, reload",
    });
    expect(await buyer.messages(thread)).toMatchObject([
        { proposalStatus: "pending" },
        { code: "order_modified", params: { price: 21_000 } },
    ]);
});

test("modifying moves remaining and the reservation by the difference, above what is committed", async () => {
    const { seller, order } = await market.trade("awaiting_confirmation", { quantity: 60, lot: 20 });
    const modify = changes => seller.attempt("PATCH /orders/:id", { id: order.id, version: 2, ...changes });
    expect(await modify({ quantity: 20 })).toMatchObject({ code: "below_committed" });
    expect(await modify({ quantity: 101 })).toMatchObject({ code: "shares_short" });
    expect(await modify({ side: "buy" })).toMatchObject({ status: 422, field: "side" });
    expect(await modify({ companyId: (await market.company()).id })).toMatchObject({ status: 422, field: "companyId" });
    expect((await modify({ quantity: 30 })).answer).toMatchObject({ quantity: 30, remaining: 10 });
    expect(await seller.holding(order)).toMatchObject({ reserved: 30 });
});

test("a new tick size applies only to prices entered afterwards", async () => {
    const { operator, seller, company, order, thread } = await market.trade("thread", { price: 20_100 });
    await operator.call("PATCH /admin/companies/:id", { id: company.id, tickSize: 500 });
    await seller.call("PATCH /orders/:id", { id: order.id, version: 1, price: 20_100, note: "still here" });
    expect(
        await seller.attempt("POST /negotiations/:id/proposals", { id: thread.id, price: 20_100, quantity: 10 }),
    ).toMatchObject({ code: "off_tick" });
    expect(await seller.accept(thread)).toMatchObject({ price: 20_100 });
});

test("cancelling releases only what remains, closes open threads and leaves contracts running", async () => {
    const { seller, buyer, order, contract } = await market.trade("awaiting_confirmation", { quantity: 60, lot: 20 });
    const second = await buyer.propose(order, 5);
    expect(await seller.call("POST /orders/:id/cancel", { id: order.id })).toMatchObject({
        status: "cancelled",
        remaining: 40,
        version: 3,
    });
    expect(await seller.holding(order)).toMatchObject({ reserved: 20 });
    expect(await buyer.thread(second)).toMatchObject({
        state: "closed",
        closeReason: "order_cancelled",
        pendingProposal: null,
    });
    expect(await buyer.contract(contract)).toMatchObject({ state: "awaiting_confirmation" });
    await market.passDeadline(contract);
    expect(await seller.order(order)).toMatchObject({ status: "cancelled", remaining: 60 });
    expect(await seller.holding(order)).toMatchObject({ reserved: 0 });
});

test("an order lasts through 23:59:59 in Seoul, and is refused after it even before the sweeper comes", async () => {
    const { seller, buyer, order } = await market.trade("order", { expiresAt: market.day(1) });
    market.setTime(endOfSeoulDay(order.expiresAt));
    await market.pass();
    const thread = await buyer.propose(order);
    market.setTime(endOfSeoulDay(order.expiresAt), 1000);
    await expect(seller.accept(thread)).rejects.toThrow("409 This order has expired");
    await market.pass();
    expect(await seller.order(order)).toMatchObject({ status: "expired", remaining: 10, version: 2 });
    expect(await seller.holding(order)).toMatchObject({ reserved: 0 });
    expect(await buyer.thread(thread)).toMatchObject({ state: "closed" });
    expect((await seller.list("GET /orders/:id/history", { id: order.id })).map(event => event.status)).toEqual([
        "expired",
        "negotiating",
        "open",
    ]);
});

test("a filled order whose contract fails after its expiry becomes expired", async () => {
    const { seller, order } = await market.trade("awaiting_settlement", { expiresAt: market.day(1) });
    await market.pass(10 * DAY_MS);
    expect(await seller.order(order)).toMatchObject({ status: "expired", remaining: 10 });
    expect(await seller.holding(order)).toMatchObject({ reserved: 0 });
});

test("suspension stops new trading, and lets talk, declining and contracts go on", async () => {
    const { operator, seller, buyer, company, order, id } = await market.trade("awaiting_confirmation", {
        quantity: 60,
        lot: 20,
    });
    const thread = await buyer.propose(order, 5);
    expect(await operator.call("POST /admin/companies/:id/suspend", { id: company.id })).toMatchObject({
        status: "suspended",
        bestAsk: null,
    });
    expect(await buyer.list("GET /companies/:id/book", { id: company.id })).toMatchObject([{ status: "suspended" }]);
    expect(await seller.holding(company)).toMatchObject({ reserved: 60 });
    for (const [route, input] of [
        ["POST /orders", market.terms(company)],
        ["PATCH /orders/:id", { id: order.id, version: 3, price: 100 }],
        ["POST /negotiations/:id/proposals", { id: thread.id, price: 100, quantity: 1 }],
        ["POST /proposals/:id/accept", { id: thread.lastProposalId }],
    ]) {
        expect(await seller.attempt(route, input)).toMatchObject({ status: 409, code: "company_suspended" });
    }
    expect(await (await buyer.connect()).say(thread.id, "Still there?")).toMatchObject({ kind: "text" });
    await seller.call("POST /proposals/:id/decline", { id: thread.lastProposalId });
    await seller.call("POST /contracts/:id/confirm", { id });
    expect(await operator.call("POST /admin/companies/:id/resume", { id: company.id })).toMatchObject({ bestAsk: 20_000 });
    expect(await seller.order(order)).toMatchObject({ status: "negotiating", version: 4 });
});

test("an order's own suspension outlasts its company's, and it still expires", async () => {
    const { operator, seller, company, order } = await market.trade("order", { expiresAt: market.day(1) });
    await operator.call("POST /admin/orders/:id/suspend", { id: order.id });
    await operator.call("POST /admin/companies/:id/suspend", { id: company.id });
    await operator.call("POST /admin/companies/:id/resume", { id: company.id });
    expect(await seller.order(order)).toMatchObject({ status: "suspended" });
    await market.pass(2 * DAY_MS);
    expect(await seller.order(order)).toMatchObject({ status: "expired" });
});

test("the book runs sells rising, then buys falling, and names nobody", async () => {
    const { seller, buyer, company } = await market.trade("company");
    const placed = [];
    for (const [side, price] of [
        ["buy", 100],
        ["sell", 400],
        ["sell", 300],
        ["buy", 200],
        ["sell", 300],
    ]) {
        placed.push((await (side === "buy" ? buyer : seller).call("POST /orders", market.terms(company, { side, price }))).id);
    }
    const book = await buyer.list("GET /companies/:id/book", { id: company.id, limit: 2 });
    expect(book.map(row => placed.indexOf(row.id))).toEqual([2, 4, 1, 3, 0]);
    expect(book[0]).toEqual({
        id: placed[2],
        side: "sell",
        price: 300,
        remaining: 10,
        minLot: 1,
        note: null,
        status: "open",
        initials: "김**",
        isMine: false,
    });
    expect(await buyer.list("GET /companies/:id/book", { id: company.id, side: "buy" })).toMatchObject([
        { isMine: true },
        { isMine: true },
    ]);
    expect(await buyer.call("GET /companies/:id", { id: company.id })).toMatchObject({ bestBid: 200, bestAsk: 300 });
});

test("the book names a thread only to the person who started it, and only while it is open", async () => {
    const { seller, buyer, company, thread } = await market.trade("thread");
    const seenBy = async person => (await person.list("GET /companies/:id/book", { id: company.id }))[0].myNegotiationId;
    expect(await Promise.all([buyer, seller, await market.investor()].map(seenBy))).toEqual([thread.id, undefined, undefined]);
    await buyer.call("POST /negotiations/:id/end", { id: thread.id });
    expect(await seenBy(buyer)).toBeUndefined();
});

test("a holding cannot go below what is reserved, or be set from a stale form", async () => {
    const { operator, seller, company } = await market.trade("settled", { quantity: 60, lot: 20 });
    const set = values =>
        operator.attempt("PUT /admin/investors/:id/holdings/:companyId", { id: seller.id, companyId: company.id, ...values });
    expect(await set({ quantity: 100, expectedQuantity: 100 })).toMatchObject({ status: 409 });
    expect(await set({ quantity: 39, expectedQuantity: 80 })).toMatchObject({ status: 422 });
    await set({ quantity: 40, expectedQuantity: 80, reason: "Register corrected" });
    expect(await market.sql("SELECT * FROM share_entries WHERE user_id = $1 ORDER BY id", [seller.id])).toMatchObject([
        { change: 100 },
        { change: -20, reason: "sold" },
        { change: -40, balance: 40, actorId: operator.id, reason: "Register corrected" },
    ]);
    await expect(market.sql("DELETE FROM share_entries")).rejects.toThrow("append-only");
});

test("rejecting an investor winds down all but their concluded contracts", async () => {
    const { operator, seller, buyer, company, contract: concluded } = await market.trade("awaiting_settlement");
    const cast = { seller, buyer, company };
    const unconfirmed = await market.trade("awaiting_confirmation", cast);
    const [theirs, others] = [await market.trade("thread", cast), await market.trade("thread", { ...cast, side: "buy" })];
    await operator.call("POST /admin/investors/:id/reject", { id: seller.id, reason: "Forged papers" });
    expect(await buyer.contract(concluded)).toMatchObject({ state: "awaiting_settlement" });
    expect(await buyer.contract(unconfirmed)).toMatchObject({ state: "failed", failReason: "party_ineligible" });
    for (const { order } of [unconfirmed, theirs])
        expect(await seller.order(order)).toMatchObject({ status: "cancelled", remaining: 10 });
    for (const { thread } of [theirs, others]) expect(await buyer.thread(thread)).toMatchObject({ state: "closed" });
    expect(await buyer.order(others.order)).toMatchObject({ status: "open" });
    expect(await seller.holding(company)).toMatchObject({ reserved: 10 });
});
