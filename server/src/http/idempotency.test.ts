import { expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";

const market = useMarket();
const key = { "idempotency-key": "one key" };

test("repeats of a write, even at once, get the first answer and make one order", async () => {
    const { seller, company } = await market.trade("company");
    const answers = await Promise.all([1, 2, 3, 4].map(() => seller.call("POST /orders", market.terms(company), key)));
    expect(answers).toEqual(Array(4).fill(answers[0]));
    expect(await seller.list("GET /orders")).toEqual([answers[0]]);
});

test("a repeat is answered before the version check, and the key fits no other request", async () => {
    const { seller, order } = await market.trade("order");
    const modify = price => seller.attempt("PATCH /orders/:id", { id: order.id, version: 1, price }, key);
    expect([await modify(100), await modify(100), await modify(200)]).toMatchObject([
        { answer: { version: 2 } },
        { answer: { version: 2 } },
        { status: 422 },
    ]);
});

test("keys are per user, and a refusal does not use one up", async () => {
    const { seller, buyer, company } = await market.trade("company");
    await seller.call("POST /orders", market.terms(company), key);
    expect(await buyer.attempt("POST /orders", market.terms(company), key)).toMatchObject({ code: "shares_short" });
    await market.give(buyer, company, 10);
    expect(await buyer.call("POST /orders", market.terms(company), key)).toMatchObject({ userId: buyer.id });
});
