import { HOUR_MS, seoulTimestamp } from "@unlisted/common";
import { extractText } from "unpdf";
import { expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";

const market = useMarket();

test("an unconfirmed contract fails after 24 hours, and its quantity is restored", async () => {
    const { seller, buyer, order, id } = await market.trade("awaiting_confirmation");
    expect(await buyer.call("POST /contracts/:id/confirm", { id })).toMatchObject({
        buyerConfirmed: true,
        sellerConfirmed: false,
    });
    await market.pass(23.9 * HOUR_MS);
    expect([(await buyer.call("GET /me/home")).waiting, (await seller.call("GET /me/home")).waiting]).toMatchObject([
        [],
        [{ id }],
    ]);
    market.offset += 0.11 * HOUR_MS;
    expect(await seller.attempt("POST /contracts/:id/confirm", { id })).toMatchObject({ code: "deadline_passed" });
    await market.pass();
    expect(await buyer.contract({ id })).toMatchObject({ state: "failed", failReason: "timeout", defaulters: ["seller"] });
    expect(await seller.order(order)).toMatchObject({ status: "open", remaining: 10, version: 3 });
    expect(await seller.holding(order)).toMatchObject({ reserved: 10 });
});

test.each([
    ["2027-01-11T00:10:00+09:00", "2027-01-14"],
    ["2027-01-16T12:00:00+09:00", "2027-01-20"],
    ["2027-02-05T23:50:00+09:00", "2027-02-12"],
    ["2027-09-13T10:00:00+09:00", "2027-09-21"],
])("confirmed at %s, settlement is due at the end of %s", async (confirmedAt, day) => {
    market.setTime(confirmedAt);
    expect(seoulTimestamp((await market.trade("awaiting_settlement")).contract.deadline)).toBe(`${day} 23:59:59`);
});

test("operators' holidays count for new deadlines and extensions, never for one already set", async () => {
    market.setTime("2027-11-01T10:00:00+09:00");
    await market.operator.call("PUT /admin/holidays/:date", { date: "2027-11-02", name: "Election" });
    const { operator, buyer, contract, id } = await market.trade("awaiting_settlement");
    await operator.call("DELETE /admin/holidays/:date", { date: "2027-11-02" });
    expect(seoulTimestamp((await buyer.contract({ id })).deadline)).toBe("2027-11-05 23:59:59");
    const extend = () =>
        operator.attempt("POST /admin/contracts/:id/extend", {
            id,
            businessDays: 2,
            reason: "Bank outage",
            expectedDeadline: contract.deadline,
        });
    expect(seoulTimestamp((await extend()).answer.deadline)).toBe("2027-11-09 23:59:59");
    expect(await extend()).toMatchObject({ code: "deadline_changed" });
    expect(await operator.call("GET /admin/queue")).toMatchObject({ holidaysMissingFor: 2028 });
});

test("the agreement is fixed when terms are agreed, and its PDF is real text in both languages", async () => {
    const { operator, seller, buyer, company, id } = await market.trade("awaiting_confirmation", { price: 1_234_500 });
    const agreement = await buyer.call("GET /contracts/:id/agreement", { id });
    expect(await buyer.attempt("GET /contracts/:id/agreement.pdf", { id })).toMatchObject({ status: 409 });
    expect(await buyer.attempt("POST /contracts/:id/confirm", { id, agreementHash: "other" })).toMatchObject({ status: 409 });
    for (const party of [seller, buyer]) await party.call("POST /contracts/:id/confirm", { id, agreementHash: agreement.hash });
    await operator.call("PATCH /admin/companies/:id", { id: company.id, name: "Renamed" });
    expect(await seller.call("GET /contracts/:id/agreement", { id })).toEqual(agreement);
    const { text } = await extractText(new Uint8Array(await buyer.call("GET /contracts/:id/agreement.pdf", { id })), {
        mergePages: true,
    });
    for (const part of ["김민수", "이서연", "12,345,000", company.name, agreement.ko.title, agreement.en.title, agreement.hash])
        expect(text).toContain(part);
    expect(text).not.toContain("Renamed");
});

test.each(["李瑞姸", "Nguyễn Thị Hồng", "山田 さくら", "Łukasz Dvořák"])("the PDF prints the name %s", async name => {
    const { buyer, id } = await market.trade("awaiting_settlement", { buyer: await market.investor(name) });
    const { text } = await extractText(new Uint8Array(await buyer.call("GET /contracts/:id/agreement.pdf", { id })));
    expect(text).toEqual([expect.stringContaining(name), expect.stringContaining(name)]);
});

test("the buyer's securities account is remembered, and shown to the seller only while the payment is held", async () => {
    const { operator, seller, buyer, company, id } = await market.trade("awaiting_settlement");
    const set = person =>
        person.attempt("PUT /contracts/:id/securities-account", { id, broker: "Test Securities", number: "123-45-678901" });
    const securitiesAccount = { broker: "Test Securities", number: "12345678901" };
    expect([await set(seller), await set(buyer)]).toMatchObject([{ status: 403 }, { answer: { securitiesAccount } }]);
    expect(await seller.contract({ id })).not.toHaveProperty("securitiesAccount");
    await operator.call("POST /admin/contracts/:id/paid", { id });
    expect(await seller.contract({ id })).toMatchObject({ securitiesAccount });
    expect(await set(buyer)).toMatchObject({ code: "account_in_use" });
    expect(await buyer.contract(await market.trade("awaiting_confirmation", { seller, buyer, company }))).toMatchObject({
        securitiesAccount,
    });
});
