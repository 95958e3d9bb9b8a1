import { DAY_MS, MINUTE_MS } from "@unlisted/common";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { SETTLEMENT_ACCOUNT } from "../../../testing/market";
import { useMarket } from "../../../testing/use-market";

const market = useMarket();
const admin = (step, id, body) => market.operator.attempt(`POST /admin/contracts/:id/${step}`, { id, ...body });
const deposit = async (id, amount, depositorName = "이서연") => (await admin("deposits", id, { amount, depositorName })).answer;
const owed = contractId => market.operator.list("GET /admin/disbursements", { contractId, state: "due" });

async function reverse(id, amount) {
    const mistaken = (await market.operator.list("GET /admin/contracts/:id/deposits", { id })).find(
        row => row.amount === amount,
    );
    return market.operator.attempt("POST /admin/deposits/:id/reverse", { id: mistaken.id, reason: "Wrong contract" });
}

test("paid, then delivered, moves the shares, the price and the money once", async () => {
    const { seller, buyer, company, thread, id } = await market.trade("awaiting_settlement");
    expect(await buyer.contract({ id })).toMatchObject({
        settlementAccount: SETTLEMENT_ACCOUNT,
        paymentRef: expect.stringMatching(/^[3-9A-HJ-NP-Y]{6}$/),
    });
    expect(await seller.contract({ id })).toMatchObject({ tax: { percent: 0.35, estimate: 700 } });
    expect(await seller.contract({ id })).not.toHaveProperty("settlementAccount");
    const statuses = [];
    for (const step of ["delivered", "paid", "paid", "delivered", "delivered"]) statuses.push((await admin(step, id)).status);
    expect(statuses).toEqual([409, 200, 409, 200, 409]);
    expect(await buyer.contract({ id })).not.toHaveProperty("settlementAccount");
    expect([await seller.holding(company), await buyer.holding(company)]).toMatchObject([
        { quantity: 90, reserved: 0 },
        { quantity: 10 },
    ]);
    expect(await owed(id)).toMatchObject([{ kind: "payout", userId: seller.id, amount: 200_000 }]);
    expect(JSON.stringify(await buyer.list("GET /companies/:id/prices", { id: company.id }))).not.toContain(id);
    expect(await buyer.call("GET /negotiations/:id/counterparty", { id: thread.id })).toMatchObject({
        settled: 1,
        defaulted: 0,
    });
    expect((await buyer.call("GET /me/summary")).months).toEqual([{ month: "2027-01", trades: 1, bought: 200_000, sold: 0 }]);
});

test("prevClose is the last settled price before today in Seoul", async () => {
    const { seller, buyer, company } = await market.trade("settled");
    expect(await buyer.call("GET /companies/:id", { id: company.id })).toMatchObject({ lastPrice: 20_000, prevClose: null });
    market.setTime(`${market.day(1)}T00:00:00+09:00`);
    await market.trade("settled", { seller, buyer, company, price: 21_000 });
    expect(await buyer.call("GET /companies/:id", { id: company.id })).toMatchObject({ lastPrice: 21_000, prevClose: 20_000 });
    expect(await buyer.list("GET /companies/:id/chart", { id: company.id })).toMatchObject([
        { price: 20_000 },
        { price: 21_000 },
    ]);
});

test("part deposits add up to paid, and an excess becomes a refund", async () => {
    const { buyer, id } = await market.trade("awaiting_settlement");
    expect(await deposit(id, 150_000)).toMatchObject({ state: "awaiting_settlement", received: 150_000 });
    expect(await admin("deposits", id, { amount: 150_000, depositorName: "이서연", expectedReceived: 0 })).toMatchObject({
        code: "received_changed",
    });
    expect(await deposit(id, 70_000, "최다른")).toMatchObject({ state: "paid", received: 220_000, held: 200_000 });
    expect(await owed(id)).toMatchObject([{ kind: "refund", userId: buyer.id, amount: 20_000 }]);
    expect(await buyer.list("GET /contracts/:id/deposits", { id })).toMatchObject([{ fromBuyer: false }, { fromBuyer: true }]);
});

test.each(["awaiting_confirmation", "paid", "settled"])("a deposit on a contract that is %s is refunded whole", async state => {
    const { id } = await market.trade(state);
    expect(await deposit(id, 200_000)).toMatchObject({ state, refundDue: 200_000 });
});

test("a deposit after the deadline revives nothing", async () => {
    const { contract, id } = await market.trade("awaiting_settlement");
    market.setTime(contract.deadline, 1000);
    expect(await admin("paid", id)).toMatchObject({ status: 409 });
    expect(await deposit(id, 200_000)).toMatchObject({
        state: "failed",
        failReason: "timeout",
        refundDue: 200_000,
        defaulters: ["buyer"],
    });
});

test("a seller who does not deliver defaults, and the buyer is refunded", async () => {
    const { seller, buyer, contract, thread } = await market.trade("paid");
    await market.passDeadline(contract);
    expect(await buyer.contract(contract)).toMatchObject({
        state: "failed",
        failReason: "timeout",
        defaulters: ["seller"],
        refundDue: 200_000,
    });
    expect(await seller.order(contract)).toMatchObject({ status: "open", remaining: 10 });
    expect(await buyer.call("GET /negotiations/:id/counterparty", { id: thread.id })).toMatchObject({ defaulted: 1 });
});

test("a report made in time holds off the timeout, also while the server is down, and the seller then gets a day", async () => {
    const [{ seller, buyer, contract, id }, unreported] = [
        await market.trade("awaiting_settlement"),
        await market.trade("paid"),
    ];
    market.setTime(contract.deadline, -MINUTE_MS);
    expect(await seller.attempt("POST /contracts/:id/report-sent", { id })).toMatchObject({ status: 409 });
    await buyer.call("POST /contracts/:id/report-sent", { id });
    expect(await buyer.attempt("POST /contracts/:id/report-sent", { id })).toMatchObject({ status: 409 });
    await market.restart(() => market.setTime(contract.deadline, 2 * DAY_MS));
    expect(await owed(unreported.id)).toMatchObject([{ kind: "refund", amount: 200_000 }]);
    expect((await market.operator.call("GET /admin/contracts")).items[0].id).toBe(id);
    const { answer } = await admin("paid", id);
    expect(Date.parse(answer.deadline) - market.clock()).toBeGreaterThan(DAY_MS - MINUTE_MS);
});

test("rejecting a report after the deadline times the contract out", async () => {
    const { seller, contract, id } = await market.trade("paid");
    expect(await admin("reject-report", id, { reason: "Nothing" })).toMatchObject({ status: 409 });
    await seller.call("POST /contracts/:id/report-sent", { id });
    await market.passDeadline(contract);
    expect((await admin("reject-report", id, { reason: "Not on the register" })).answer).toMatchObject({
        failReason: "timeout",
        defaulters: ["seller"],
    });
});

test("both parties together can cancel, but not once money is reported or recorded", async () => {
    const { seller, buyer, company, id } = await market.trade("awaiting_settlement");
    for (let asked = 0; asked < 2; asked++)
        expect(await buyer.call("POST /contracts/:id/cancel", { id })).toMatchObject({
            state: "awaiting_settlement",
            cancelRequestedBy: "buyer",
        });
    expect(await seller.call("GET /me/home")).toMatchObject({ waiting: [{ id }], negotiations: [{ isMyTurn: true }] });
    await buyer.call("DELETE /contracts/:id/cancel", { id });
    expect(await seller.call("GET /me/home")).toMatchObject({ waiting: [], negotiations: [{ isMyTurn: false }] });
    await buyer.call("POST /contracts/:id/cancel", { id });
    expect(await seller.call("POST /contracts/:id/cancel", { id })).toMatchObject({
        state: "failed",
        failReason: "mutual_cancel",
        defaulters: [],
    });
    for (const moveMoney of [id => buyer.call("POST /contracts/:id/report-sent", { id }), id => deposit(id, 1)]) {
        const next = await market.trade("awaiting_settlement", { seller, buyer, company });
        await buyer.call("POST /contracts/:id/cancel", { id: next.id });
        await moveMoney(next.id);
        expect(await seller.attempt("POST /contracts/:id/cancel", { id: next.id })).toMatchObject({ code: "money_moved" });
    }
});

test("a mistaken deposit is reversed by a counter-entry, with the refund that it caused", async () => {
    const { id } = await market.trade("awaiting_settlement");
    await deposit(id, 50_000);
    await deposit(id, 170_000);
    expect((await reverse(id, 170_000)).answer).toMatchObject({
        state: "awaiting_settlement",
        received: 50_000,
        held: 50_000,
        refundDue: 0,
    });
    expect(await reverse(id, 170_000)).toMatchObject({ code: "already_reversed" });
    expect(await owed(id)).toEqual([]);
});

test("a deposit cannot be reversed once the seller has acted on it, or it has been refunded", async () => {
    const { operator, seller, id } = await market.trade("paid");
    await seller.call("POST /contracts/:id/report-sent", { id });
    expect(await reverse(id, 200_000)).toMatchObject({ code: "shares_on_their_way" });
    await admin("fail", id, { reason: "The issuer refused" });
    const [refund] = await owed(id);
    expect(await operator.call("POST /admin/disbursements/:id/sent", { id: refund.id })).toMatchObject({ state: "sent" });
    expect(await operator.attempt("POST /admin/disbursements/:id/sent", { id: refund.id })).toMatchObject({ status: 409 });
    expect(await reverse(id, 200_000)).toMatchObject({ code: "already_refunded" });
});

test("one operator at a time gets the account for a transfer, and taking over names the other", async () => {
    const { operator, id: contractId, contract } = await market.trade("settled");
    const [colleague, [{ id }]] = [await market.addOperator("colleague@example.com"), await owed(contractId)];
    const take = (person, takeOverFrom) => person.attempt("POST /admin/disbursements/:id/take", { id, takeOverFrom });
    const outcomes = await Promise.all([take(operator), take(colleague)]);
    expect(outcomes.map(({ answer, code }) => answer?.bankAccount ?? code).sort()).toEqual(["110234567890", "taken"]);
    const [first, second] = outcomes[0].answer ? [operator, colleague] : [colleague, operator];
    expect([await take(first), await take(second, "other@example.com")]).toMatchObject([{ status: 200 }, { code: "taken" }]);
    expect([await take(second, first.email), await take(first)]).toMatchObject([{ status: 200 }, { code: "taken" }]);
    expect((await operator.list("GET /admin/audit-log"))[0]).toMatchObject({
        operator: second.email,
        subject: contract.paymentRef,
        input: { takeOverFrom: first.email },
    });
    await second.call("POST /admin/disbursements/:id/sent", { id });
    expect(await take(second)).toMatchObject({ code: "already_sent" });
});

test("a deposit is not reversed while a colleague is sending it back", async () => {
    const { id } = await market.trade("paid");
    await deposit(id, 777);
    const [colleague, [refund]] = [await market.addOperator("sender@example.com"), await owed(id)];
    await colleague.call("POST /admin/disbursements/:id/take", { id: refund.id });
    expect(await reverse(id, 777)).toMatchObject({ code: "taken" });
    await market.operator.call("POST /admin/disbursements/:id/take", { id: refund.id, takeOverFrom: colleague.email });
    expect(await reverse(id, 777)).toMatchObject({ answer: { refundDue: 0 } });
});

test("the trail says who did what", async () => {
    const { operator, id } = await market.trade("settled");
    const trail = (await operator.list("GET /admin/contracts/:id/trail", { id, limit: 3 })).reverse();
    expect(trail.map(event => `${event.code} ${event.actor}`)).toEqual([
        ...["contract_created 김민수", "contract_confirmed 김민수", "contract_confirmed 이서연", "contract_concluded 이서연"],
        ...["deposit_recorded", "payment_received", "shares_delivered", "contract_settled"].map(
            code => `${code} ${operator.email}`,
        ),
    ]);
});

test("the queue is searched by reference, name or company, and exported with Hangul intact and no live formula", async () => {
    const { operator, contract } = await market.trade("paid", {
        company: await market.company({ name: '=HYPERLINK("x") 가나' }),
        buyer: await market.investor("홍 길동"),
    });
    for (const q of [contract.paymentRef.toLowerCase(), "홍길동", "hyperlink"])
        expect(await operator.list("GET /admin/contracts", { q })).toMatchObject([{ id: contract.id }]);
    const csv = await operator.call("GET /admin/contracts.csv");
    expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(parse(csv, { bom: true, columns: true }).at(-1)).toMatchObject({
        Company: `'=HYPERLINK("x") 가나`,
        Buyer: "홍 길동",
        Held: "200000",
    });
});
