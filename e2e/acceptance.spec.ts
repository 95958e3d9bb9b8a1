import { HOUR_MS } from "@unlisted/common";
import { expect, test } from "./fixtures";

test("1. Empty start", async ({ market, open }) => {
    const phone = await open(await market.investor(), "/");
    await phone.sees("No orders yet", "Star a company to watch its price");
    await phone.tap("Go to Market");
    await expect(phone.role("heading", "Market")).toBeVisible();
});

test("2. Tick validation", async ({ market, open }) => {
    const { buyer, company } = await market.trade("company");
    const phone = await open(buyer, `/companies/${company.id}/order`);
    await phone.fill({ "Price per share": "15,050", Shares: "10" });
    await phone.tap("Place Order");
    await phone.sees("Price must be a multiple of ₩100");
    expect(await buyer.list("GET /orders")).toEqual([]);
});

test("3. Sell reservation", async ({ market, open }) => {
    const { seller, company } = await market.trade("company");
    const phone = await open(seller, `/companies/${company.id}`);
    for (const [Shares, outcome] of [
        ["60", "Timeline"],
        ["50", "Only 40 shares are available"],
    ]) {
        await phone.tap("Place Order");
        await phone.choose("Sell");
        await phone.fill({ "Price per share": "20000", Shares });
        await phone.tap("Place Order");
        await phone.sees(outcome);
        await phone.tap("Back");
    }
    await phone.confirm("Discard");
    await phone.tap("Back");
    await phone.tab("My");
    await phone.sees("40 available · 60 reserved");
});

test("4. Modify conflict", async ({ market, open }) => {
    const { seller, order } = await market.trade("order");
    const [a, b] = [await open(seller, `/orders/${order.id}`), await open(seller, `/orders/${order.id}`)];
    await b.tap("Modify", "Lower: Price per share");
    await a.tap("Modify", "Raise: Price per share", "Modify Order");
    await a.sees("10 × ₩20,100");
    await b.tap("Modify Order");
    await b.sees("Order changed, reload");
    await b.tap("Reload");
    await expect(b.field("Price per share")).toHaveValue("20,100");
});

test("5. Own order", async ({ market, open }) => {
    const { seller, buyer, company } = await market.trade("order");
    const [owner, other] = [await open(seller, `/companies/${company.id}`), await open(buyer, `/companies/${company.id}`)];
    await expect(other.button("Propose")).toBeEnabled();
    await owner.sees("10 × ₩20,000");
    await owner.lacks("Propose");
});

test("6. Counter", async ({ openThread }) => {
    const { sellers, buyers } = await openThread();
    await sellers.tap("Counter");
    await sellers.fill({ "Price per share": "19,500" });
    await sellers.confirm("Send counter");
    for (const phone of [sellers, buyers]) await phone.sees("Countered");
    await expect(buyers.page.getByTestId("pending-proposal")).toContainText(/Your turn10 × ₩19,500.*−₩500.*Accept/);
    await expect(sellers.button("Retract")).toBeVisible();
});

test("7. Accept", async ({ openThread }) => {
    const { sellers, buyers, order } = await openThread();
    await sellers.tap("Accept");
    await sellers.confirm("Accept and go to the contract");
    await sellers.sees("Your turn: confirm", "₩200,000");
    await buyers.sees("Agreed: 10 × ₩20,000 = ₩200,000", "Open the contract");
    await sellers.go(`/orders/${order.id}`);
    await sellers.sees("Filled");
});

test("8. Confirmation timeout", async ({ market, open }) => {
    const { seller, buyer, order, id } = await market.trade("awaiting_confirmation");
    const [buyers, sellers] = [await open(buyer, `/contracts/${id}`), await open(seller, `/orders/${order.id}`)];
    await buyers.tap("Confirm Contract", "I agree, and confirm");
    await buyers.sees("Waiting for them to confirm");
    await sellers.sees("Remaining0");
    market.offset += 24 * HOUR_MS;
    await buyers.sees("The contract failed: The deadline passed", "Missed by: Seller");
    await sellers.sees("Remaining10");
});

test("9. Settlement", async ({ market, open }) => {
    const { operator, seller, buyer, company, id } = await market.trade("awaiting_settlement");
    const [desk, buyers, sellers] = [
        await open(operator, `/operator/contracts/${id}`),
        await open(buyer, `/companies/${company.id}`),
        await open(seller, "/my"),
    ];
    await buyers.sees("No settled trades yet");
    for (const step of ["Payment received", "Shares transferred"]) {
        await desk.tap(step);
        await desk.confirm(step);
    }
    await desk.sees("The trade is settled");
    await sellers.sees("90 shares");
    await expect(buyers.role("img", "Settled prices, from ₩20,000 to ₩20,000").locator("canvas")).toBeVisible();
    expect(await buyer.holding(company)).toMatchObject({ quantity: 10 });
});

test("10. Offline", async ({ openThread }) => {
    const { buyers, sellers, company } = await openThread();
    await sellers.say("Are you there?");
    await buyers.sees("Are you there?");
    await buyers.tap("Back");
    await buyers.sees("Recent negotiations");
    await buyers.page.context().setOffline(true);
    await buyers.tab("Talk");
    await buyers.sees("You are offline");
    await buyers.row(company.name);
    await buyers.fill({ Message: "In a tunnel" });
    await expect(buyers.button("Send")).toBeDisabled();
    await expect(buyers.button("Retract")).toBeDisabled();
    await buyers.tap("Back");
    await buyers.row(company.name);
    await expect(buyers.field("Message")).toHaveValue("In a tunnel");
    await buyers.page.context().setOffline(false);
    await buyers.tap("Send");
    await sellers.sees("In a tunnel");
});

test("11. Unverified investor", async ({ market, open }) => {
    const phone = await open(await market.applicant(), `/companies/${(await market.company()).id}`);
    await phone.tap("Place Order");
    await phone.sees("Verification pending");
});

test("12. Suspension", async ({ market, open }) => {
    const { operator, seller, buyer, company } = await market.trade("order");
    const [desk, buyers, sellers] = [
        await open(operator, `/operator/companies/${company.id}`),
        await open(buyer, `/companies/${company.id}`),
        await open(seller, "/orders"),
    ];
    await expect(buyers.button("Propose")).toBeEnabled();
    await desk.role("button", "Suspend").first().click();
    await desk.confirm("Suspend");
    for (const phone of [buyers, sellers]) await phone.sees(/^Suspended/);
    await expect(buyers.button("Propose")).toBeDisabled();
    await buyers.sees("Trading in this company is suspended");
});
