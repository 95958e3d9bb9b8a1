import { DAY_MS, MINUTE_MS } from "@unlisted/common";
import { expect, test } from "vitest";
import { PASSWORD, Person } from "../../../testing/person";
import { useMarket } from "../../../testing/use-market";
import { keepHouse } from "../workflows/housekeeping";

const market = useMarket();
const details = { legalName: "박지원", birthDate: "1990-03-01", bankName: "Test Bank", bankAccount: "110-234-567890" };

test("sign-up makes a pending investor whatever it asks for, and email ignores case", async () => {
    const person = new Person(market, "mixed@example.com");
    await person.send("POST /auth/sign-up", {
        email: " Mixed@Example.COM",
        password: PASSWORD,
        role: "operator",
        verification: "verified",
    });
    expect(await (await person.signIn()).call("GET /me")).toMatchObject({ role: "investor", verification: "pending" });
    expect(await person.attempt("POST /auth/sign-up", { email: "MIXED@example.com", password: PASSWORD })).toMatchObject({
        status: 409,
    });
    expect(await person.attempt("POST /orders", market.terms(await market.company()))).toMatchObject({
        status: 403,
        detail: "Verification pending",
    });
});

test("a wrong email and a wrong password get one answer, and ten failures are throttled for five minutes", async () => {
    const person = await market.newcomer();
    const signIn = (password, email = person.email) => person.attempt("POST /auth/sign-in", { email, password });
    expect(await signIn("wrong")).toEqual(await signIn(PASSWORD, "nobody@example.com"));
    for (let failures = 2; failures <= 10; failures++) expect(await signIn("wrong")).toMatchObject({ status: 401 });
    expect(await signIn(PASSWORD)).toMatchObject({ status: 429 });
    await new Person(market, person.email).signIn();
    await market.pass(5 * MINUTE_MS);
    expect(await signIn(PASSWORD)).toMatchObject({ status: 200 });
});

test("verification needs an adult's details, can be resubmitted after rejection, and then freezes", async () => {
    const [{ operator }, person] = [market, await market.newcomer()];
    const submit = changes => person.attempt("POST /me/verification", { ...details, ...changes });
    expect(await operator.attempt("POST /admin/investors/:id/verify", { id: person.id })).toMatchObject({ status: 409 });
    expect(await submit({ birthDate: "2008-01-05" })).toMatchObject({ code: "underage" });
    expect((await submit({ birthDate: "2008.1.4" })).answer).toMatchObject({
        birthDate: "2008-01-04",
        bankAccountMasked: "********7890",
    });
    await operator.call("POST /admin/investors/:id/reject", { id: person.id, reason: "The name differs" });
    const seen = await person.call("GET /me");
    expect(seen).toMatchObject({ verification: "rejected", rejectionReason: "The name differs" });
    expect((await submit()).answer).toMatchObject({ verification: "pending", rejectionReason: null });
    expect(
        await operator.attempt("POST /admin/investors/:id/verify", { id: person.id, expectedRevision: seen.revision }),
    ).toMatchObject({ status: 409 });
    await operator.call("POST /admin/investors/:id/verify", { id: person.id });
    expect(await submit()).toMatchObject({ code: "details_frozen" });
});

test("an account number is revealed only to an operator, is logged as revealed, and is never stored or logged plainly", async () => {
    const [{ operator }, person] = [market, await market.investor()];
    expect(
        await operator.call("POST /admin/investors/:id/reveal-account", { id: person.id }, { "idempotency-key": "reveal" }),
    ).toMatchObject({ bankAccount: "110234567890" });
    expect((await operator.call("GET /admin/audit-log")).items[0]).toMatchObject({
        action: "POST /admin/investors/:id/reveal-account",
        input: { id: person.id },
    });
    expect(await market.sql("SELECT FROM idempotency_keys")).toEqual([]);
    expect(JSON.stringify(await market.sql("SELECT * FROM users"))).not.toContain("234567890");
    expect(market.logLines.length).toBeGreaterThan(5);
    for (const secret of ["110234567890", "234-567890", "1990-03-01", PASSWORD, ...Object.values(person.tokens)])
        expect(market.logLines.join()).not.toContain(secret);
});

test("a refresh token can be repeated for a minute; a later reuse ends that sign-in", async () => {
    const person = await market.newcomer();
    const first = await person.send("POST /auth/refresh", person.tokens);
    expect(first.refreshToken).not.toBe(person.tokens.refreshToken);
    await market.pass(MINUTE_MS - 1000);
    await person.send("POST /auth/refresh", person.tokens);
    await market.pass(2000);
    for (const tokens of [person.tokens, first]) await expect(person.send("POST /auth/refresh", tokens)).rejects.toThrow("401");
    await expect(person.send("GET /me")).rejects.toThrow("401");
});

test("sign-out ends that sign-in's tokens and sockets, and no other's", async () => {
    const phone = await market.newcomer();
    const [tablet, socket] = [await new Person(market, phone.email).signIn(), await phone.connect()];
    await phone.send("POST /auth/sign-out", phone.tokens);
    expect(await socket.closed).toBe(4401);
    await expect(phone.send("PATCH /me", { language: "ko" })).rejects.toThrow("401");
    expect(await tablet.send("GET /me")).toMatchObject({ id: phone.id });
});

test("changing the password ends every other sign-in", async () => {
    const phone = await market.newcomer();
    const tablet = await new Person(market, phone.email).signIn();
    expect(await phone.attempt("POST /me/password", { currentPassword: "wrong", newPassword: "a new password" })).toMatchObject(
        { field: "currentPassword" },
    );
    await phone.send("POST /me/password", { currentPassword: PASSWORD, newPassword: "a new password" });
    await phone.send("GET /me");
    await expect(tablet.send("GET /me")).rejects.toThrow("401");
    await expect(tablet.signIn()).rejects.toThrow("401");
    await tablet.enter("sign-in", phone.email, "a new password");
});

test("old keys, tokens and throttles are pruned", async () => {
    await (await market.newcomer()).call("PATCH /me", { language: "ko" }, { "idempotency-key": "old" });
    const areEmpty = async () => {
        await keepHouse(market.services);
        const tables = ["idempotency_keys", "refresh_tokens", "sessions", "throttles"];
        return Promise.all(tables.map(async table => (await market.sql(`SELECT FROM ${table}`)).length === 0));
    };
    expect(await areEmpty()).not.toContain(true);
    await market.pass(31 * DAY_MS);
    expect(await areEmpty()).not.toContain(false);
});
