import { DAY_MS, MINUTE_MS, weekdayOf } from "@unlisted/common";
import { readFileSync } from "node:fs";
import { expect, test } from "./fixtures";

async function findInQueue(open, operator, { paymentRef }) {
    const desk = await open(operator, "/operator");
    await desk.fill({ "Reference, name or company": paymentRef.toLowerCase() });
    return [desk, desk.page.getByTestId(paymentRef)];
}

test("a payment reported minutes before the deadline stays tracked while no operator is at work", async ({ market, open }) => {
    const { operator, buyer, contract, id } = await market.trade("awaiting_settlement");
    market.setTime(contract.deadline, -5 * MINUTE_MS);
    const phone = await open(buyer, "/");
    await phone.row("Pay ₩200,000");
    // The browser's own clock is days behind the server's.
    await expect(phone.page.getByRole("timer")).toHaveText(/^00:0[1-4]:/);
    await phone.tap("Copy: Still to pay");
    expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe("200000");
    await phone.tap("I have sent the payment");
    await phone.confirm("Yes, tell the operator");
    await market.pass(DAY_MS);
    await phone.sees("The operator is checking");
    const [desk, card] = await findInQueue(open, operator, contract);
    await expect(card).toContainText("Buyer reports paid");
    await card.getByRole("button", { name: "Payment received" }).click();
    await desk.confirm("Payment received");
    await phone.sees("Waiting for the shares");
    expect(await buyer.contract({ id })).toMatchObject({ held: 200_000 });
});

test("when the server is down across a deadline, reports still count and refunds are listed", async ({ market, open }) => {
    const { operator, seller, buyer, company, contract, id } = await market.trade("paid");
    const reported = await market.trade("paid", { seller, buyer, company });
    await seller.call("POST /contracts/:id/report-sent", { id: reported.id });
    const phone = await open(buyer, `/contracts/${id}`);
    await phone.sees("Waiting for the shares");
    await market.restart(() => market.setTime(reported.contract.deadline, DAY_MS));
    await phone.sees("The deadline passed", "No shares changed hands", "Refund due to the buyer");
    expect(await seller.contract(reported)).toMatchObject({ state: "paid" });
    const [desk, card] = await findInQueue(open, operator, contract);
    await desk.choose("Pay out");
    await card.getByRole("button", { name: "Make this transfer" }).click();
    await desk.sees("110234567890");
    await desk.confirm("Mark as sent");
    await phone.sees("Refund sent");
});

test("a transfer that one operator has begun shows to the other, who must take it over", async ({ market, open }) => {
    const { operator, contract } = await market.trade("settled");
    const [first] = await findInQueue(open, operator, contract);
    const [second, card] = await findInQueue(open, await market.addOperator("colleague@example.com"), contract);
    for (const desk of [first, second]) await desk.choose("Pay out");
    await first.page.getByTestId(contract.paymentRef).getByRole("button", { name: "Make this transfer" }).click();
    await expect(card).toContainText(`${operator.email} is making this transfer`);
    await card.getByRole("button", { name: "Take over" }).click();
    await second.tap("Take over");
    await second.sees("110234567890");
    await second.confirm("Mark as sent");
    await first.tap("Mark as sent");
    await first.sees("This has already been marked sent");
    await second.go("/operator/log");
    await second.sees(`Mark as sent · ${contract.paymentRef}`, `Take over: ${operator.email}`);
});

test("a window that spans a holiday counts only business days", async ({ market, open }) => {
    await market.pass((8 - weekdayOf(market.day())) * DAY_MS);
    for (const ahead of [1, 2, 3, 4]) await market.operator.call("DELETE /admin/holidays/:date", { date: market.day(ahead) });
    const desk = await open(market.operator, "/operator/holidays");
    await desk.tap("Add a holiday");
    await desk.fill({ Date: market.day(1).replaceAll("-", "."), Name: "Election day" });
    await desk.confirm("Add a holiday");
    const { buyer, id } = await market.trade("awaiting_settlement");
    await (await open(buyer, `/contracts/${id}`)).sees(/Deadline: Fri \d+ \w+, 23:59 KST/);
});

test("short, excess and unreferenced deposits are sorted, and every won is accounted for", async ({ market, open }) => {
    const { operator, seller, buyer, company, contract: short } = await market.trade("awaiting_settlement");
    const { contract: excess } = await market.trade("awaiting_settlement", { seller, buyer, company });
    const desk = await open(operator, "/operator");
    const paste = async () => {
        await desk.tap("Match a bank statement");
        await desk.fill({
            "Rows from the bank": `내용\t가\t나\n이서연 ${short.paymentRef}\t150,000원\t1\n이서연${excess.paymentRef.toLowerCase()}\t230,000원\t2\n이서연\t20,000원\t3`,
        });
        await desk.tap("Preview");
        await desk.sees("Which column holds the money paid in?");
        await desk.row("가: 150,000원");
    };
    await paste();
    await desk.sees("Short 1", "Excess 1", "Unmatched 1");
    await desk.tap("Assign to a contract");
    await desk.fill({ "Reference, name or company": short.paymentRef });
    await expect(desk.page.getByRole("dialog").getByText("owes")).toHaveCount(1);
    await desk.row(short.paymentRef);
    await desk.tap("Record 3 deposits");
    await desk.confirm("Record 3 deposits");
    await paste();
    await desk.sees("Already recorded 3");
    const phone = await open(buyer, `/contracts/${short.id}`);
    await phone.sees("Still to pay₩30,000");
    await phone.go(`/contracts/${excess.id}`);
    await phone.sees("Refund due to the buyer₩30,000");
});

test("a depositor who is not the buyer is flagged before the deposit is recorded, and it can be reversed", async ({
    market,
    open,
}) => {
    const { operator, buyer, id } = await market.trade("awaiting_settlement");
    const desk = await open(operator, `/operator/contracts/${id}`);
    await desk.tap("Record a deposit");
    await desk.fill({ Amount: "50,000원", "Depositor, as the bank shows": "최다른" });
    await desk.sees("The depositor is not the buyer, 이서연", "₩150,000 is still to come");
    await desk.confirm("Record a deposit");
    await desk.sees("Other depositor");
    for (const step of ["Reverse", "Extend", "Fail the contract"]) {
        await desk.tap(step);
        await desk.fill({ Reason: `Why: ${step}` });
        await desk.confirm(step);
        await desk.sees(`Why: ${step}`);
    }
    expect(await buyer.contract({ id })).toMatchObject({ state: "failed", received: 0 });
});

test("the parties save the agreement, name an account for the shares, and cancel together", async ({ market, open }) => {
    const { seller, buyer, id } = await market.trade("awaiting_settlement");
    const [buyers, sellers] = [await open(buyer, `/contracts/${id}`), await open(seller, `/contracts/${id}`)];
    const [download] = await Promise.all([
        sellers.page.waitForEvent("download"),
        sellers.tap("Agreement", "Save as PDF", "Back"),
    ]);
    expect(readFileSync(await download.path(), "latin1")).toMatch(/^%PDF/);
    await buyers.tap("Set the account");
    await buyers.fill({ "Securities firm": "Test Securities", "Account number": "123-45-678901" });
    await buyers.confirm("Save");
    await buyers.sees("Test Securities 12345678901");
    await buyers.tap("Ask to cancel");
    await buyers.confirm("Ask to cancel");
    await sellers.tap("Agree to cancel");
    await sellers.confirm("Agree to cancel");
    await buyers.sees("Both parties cancelled", "nothing to refund");
});
