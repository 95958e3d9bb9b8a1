import { expect, test } from "./fixtures";

test("three people in three tabs take a trade from order to settled, and it outlasts a restart", async ({ market, open }) => {
    const { company, ...people } = await market.trade("company");
    const seller = await open(null, "/");
    const context = seller.page.context();
    const [buyer, operator] = [await open(null, "/", { context }), await open(null, "/", { context })];
    for (const [role, phone] of Object.entries({ seller, buyer, operator })) await phone.signIn(people[role]);

    for (const phone of [seller, buyer]) {
        await phone.tab("Market");
        await phone.fill({ "Search companies": company.name });
        await phone.row(company.name);
    }
    await seller.tap("Place Order");
    await seller.choose("Sell");
    await seller.fill({ "Price per share": "20,000", Shares: "60", "Minimum lot": "10" });
    await seller.sees("₩1,200,000");
    await seller.tap("Place Order");

    await buyer.tap("Propose");
    await buyer.fill({ "Price per share": "19000원", Shares: "２０" });
    await buyer.confirm("Send proposal");
    await buyer.say("Would you take 19,000?");
    await seller.row("Would you take 19,000?");
    await seller.say("Meet me at 19,700.");
    await seller.tap("Counter");
    await seller.fill({ "Price per share": "19,700" });
    await seller.confirm("Send counter");

    await buyer.sees("Meet me at 19,700.", "20 × ₩19,700", "+₩700");
    await buyer.tap("Accept");
    await buyer.confirm("Accept and go to the contract");
    await seller.row("Open the contract");
    for (const phone of [buyer, seller]) await phone.tap("Confirm Contract", "I agree, and confirm");
    const [{ paymentRef }] = await people.buyer.list("GET /contracts");
    await buyer.sees("Test Bank 100-200-300400 Unlisted", "₩394,000", paymentRef);
    await seller.sees("Do not transfer the shares yet");

    await operator.fill({ "Reference, name or company": paymentRef });
    await operator.page.getByTestId(paymentRef).getByRole("button", { name: "Payment received" }).click();
    await operator.confirm("Payment received");
    await seller.sees("Your turn: send the shares");
    await operator.choose("Delivery");
    await operator.page.getByTestId(paymentRef).getByRole("button", { name: "Shares transferred" }).click();
    await operator.confirm("Shares transferred");
    await buyer.sees("20 shares joined your holdings");
    await seller.sees("Payout due to the seller");
    await buyer.tap("Back");
    await buyer.sees("This trade is over");
    await buyer.tap("Back");
    await expect(buyer.role("img", "Settled prices, from ₩19,700 to ₩19,700").locator("canvas")).toBeVisible();

    await market.restart();
    await seller.go("/my");
    await seller.sees("80 shares", "40 available · 40 reserved");
    await buyer.go("/my");
    await buyer.row("20 shares");
    await buyer.sees("₩19,700");
});
