import { seoulDay, shiftDay, type Company, type Order, type Side, type Terms } from "@unlisted/common";
import { randomBytes } from "node:crypto";
import { hashPassword } from "../accounts/passwords";
import { createUser } from "../accounts/users";
import type { RunningServer } from "../server";
import { ApiCaller } from "./api-caller";
import { SAMPLE_COMPANIES, SAMPLE_DISCLOSURES } from "./sample-companies";

export const HISTORY_DAYS = 60;
const TRADING_DAYS_AGO = [55, 38, 21, 6, 0];

export interface SignIn {
    role: string;
    email: string;
    password: string;
}

/** Fills an empty platform through its own API, moving the clock from the past up to today. */
export async function seedMarket({ url, services }: RunningServer, goBack: (days: number) => void): Promise<SignIn[]> {
    const signIns = ["seller", "buyer", "operator"].map(name => ({
        role: name === "operator" ? "Operator" : "Investor",
        email: `${name}@example.com`,
        password: randomBytes(8).toString("hex"),
    }));
    const [sellers, buyers, operators] = signIns as [SignIn, SignIn, SignIn];
    await services.database.rows("UPDATE platform SET is_sample = true");
    await createUser(
        services.database,
        { email: operators.email, passwordHash: await hashPassword(operators.password), role: "operator" },
        services.now(),
    );
    const operator = await new ApiCaller(url).enter("sign-in", operators.email, operators.password);

    async function admit({ email, password }: SignIn, legalName: string): Promise<ApiCaller> {
        const investor = await new ApiCaller(url).enter("sign-up", email, password);
        await investor.call("POST /me/verification", {
            legalName,
            birthDate: "1990-03-01",
            bankName: "Sample Bank",
            bankAccount: "000-000-001234",
        });
        await operator.call("POST /admin/investors/:id/verify", { id: investor.id });
        return investor;
    }

    function place(owner: ApiCaller, company: Company, side: Side, terms: Terms): Promise<Order> {
        return owner.call("POST /orders", {
            companyId: company.id,
            side,
            ...terms,
            minLot: 10,
            expiresAt: shiftDay(seoulDay(services.now()), 90),
        });
    }

    async function trade(from: ApiCaller, to: ApiCaller, company: Company, terms: Terms): Promise<void> {
        const order = await place(from, company, "sell", terms);
        const thread = await to.call("POST /orders/:id/negotiations", { id: order.id, ...terms });
        await from.call("POST /negotiations/:id/read", { id: thread.id, seq: 1 });
        const { id } = await from.call("POST /proposals/:id/accept", { id: thread.lastProposalId! });
        for (const party of [from, to]) await party.call("POST /contracts/:id/confirm", { id });
        await operator.call("POST /admin/contracts/:id/paid", { id });
        await operator.call("POST /admin/contracts/:id/delivered", { id });
    }

    const [seller, buyer] = [await admit(sellers, "Kim Sample"), await admit(buyers, "Lee Sample")];
    const listed: { company: Company; priceAt: (percent: number) => number }[] = [];
    for (const [index, [name, sector, price]] of SAMPLE_COMPANIES.entries()) {
        const tickSize = price > 100_000 ? 500 : 100;
        const company = await operator.call("POST /admin/companies", {
            name,
            sector,
            founded: 2012 + index,
            employees: 18 + index * 23,
            shareClass: "Common",
            parValue: 500,
            tickSize,
        });
        for (const disclosure of SAMPLE_DISCLOSURES)
            await operator.call("POST /admin/companies/:id/disclosures", { id: company.id, ...disclosure });
        for (const investor of [seller, buyer]) {
            await operator.call("PUT /admin/investors/:id/holdings/:companyId", {
                id: investor.id,
                companyId: company.id,
                quantity: 1000,
                expectedQuantity: 0,
            });
            if (index < 3) await investor.call("PUT /me/watches/:companyId", { companyId: company.id });
        }
        listed.push({ company, priceAt: percent => Math.round((price * (1 + percent / 100)) / tickSize) * tickSize });
    }

    for (const [round, daysAgo] of TRADING_DAYS_AGO.entries()) {
        goBack(daysAgo);
        const [from, to] = round % 2 ? [buyer, seller] : [seller, buyer];
        for (const [index, { company, priceAt }] of listed.entries()) {
            await trade(from, to, company, {
                price: priceAt(Math.sin(index + round * 2) * (2 + daysAgo / 6)),
                quantity: 10 * (1 + ((index + round) % 4)),
            });
        }
        for (const { id } of (await operator.call("GET /admin/disbursements", { state: "due" })).items)
            await operator.call("POST /admin/disbursements/:id/sent", { id });
    }
    for (const { company, priceAt } of listed.reverse()) {
        await place(seller, company, "sell", { price: priceAt(4), quantity: 60 });
        await place(buyer, company, "buy", { price: priceAt(-4), quantity: 100 });
    }
    return signIns;
}
