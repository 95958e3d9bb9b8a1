import { DAY_MS, HOUR_MS } from "@unlisted/common";
import fc from "fast-check";
import { expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";

const STEPS = Number(process.env.MODEL_STEPS ?? 1500);
const SEED = Number(process.env.MODEL_SEED ?? 2027);
const LIVE = "status IN ('open', 'negotiating', 'suspended')";
const ACTIVE = "state IN ('awaiting_confirmation', 'awaiting_settlement', 'paid')";
const market = useMarket();

/** Each command picks a row that could plausibly take it. `model` counts shares and money apart from the server. */
function commandsFor(investors, companies, model, [a, b, c]) {
    const { operator } = market;
    const [investor, company, reason] = [investors[a % investors.length], companies[b % companies.length], "A reason"];
    const terms = { price: 100 * (1 + (b % 5)), quantity: 1 + (c % 12) };
    const either = (...ids) => investors.find(person => person.id === ids[b % ids.length]);
    const on = (rows, act) => async () => {
        const found = await market.sql(`SELECT * FROM ${rows} ORDER BY id DESC LIMIT 12`);
        return found.length > 0 ? act(found[a % found.length]) : { status: 404 };
    };
    const onOrder = (route, input) =>
        on(`orders WHERE ${LIVE}`, row => either(row.userId).attempt(route, { id: row.id, version: row.version, ...input }));
    const onThread = route =>
        on("negotiations WHERE state = 'open'", row =>
            either(row.ownerId, row.initiatorId).attempt(route, { id: row.id, ...terms }),
        );
    const onProposal = step =>
        on("negotiations WHERE state = 'open' AND turn_of <> '{}'", row =>
            either(...row.turnOf, row.ownerId, row.initiatorId).attempt(`POST /proposals/:id/${step}`, {
                id: row.lastProposalId,
            }),
        );
    const asParty = (route, state = ACTIVE) =>
        on(`contracts WHERE ${state}`, row => either(row.buyerId, row.sellerId).attempt(route, { id: row.id }));
    const asOperator = (route, rows, input, count) =>
        on(rows, async row => {
            const outcome = await operator.attempt(`POST /admin/${route}`, { id: row.id, reason, ...input });
            if (outcome.answer && count) model.received += count(row);
            return outcome;
        });
    const amount = 100 * (1 + (c % 30));

    return {
        place: [
            14,
            () =>
                investor.attempt(
                    "POST /orders",
                    market.terms(company, {
                        side: c % 2 ? "buy" : "sell",
                        price: terms.price,
                        quantity: 5 + (c % 40),
                        minLot: 1 + (a % 4),
                        expiresAt: market.day(1 + (c % 9)),
                    }),
                ),
        ],
        modify: [4, onOrder("PATCH /orders/:id", { quantity: 4 + (c % 50), minLot: 1 + (b % 6) })],
        cancel: [1, onOrder("POST /orders/:id/cancel")],
        open: [
            18,
            on(`orders WHERE ${LIVE}`, ({ id }) =>
                investors[c % investors.length].attempt("POST /orders/:id/negotiations", { id, ...terms }),
            ),
        ],
        counter: [4, onThread("POST /negotiations/:id/proposals")],
        end: [1, onThread("POST /negotiations/:id/end")],
        accept: [18, onProposal("accept")],
        decline: [1, onProposal("decline")],
        retract: [3, onProposal("retract")],
        text: [
            2,
            on("negotiations", async row => {
                const device = await either(row.ownerId, row.initiatorId).connect();
                return { status: 200, ...(await device.say(row.id, "hello").finally(() => device.socket.close())) };
            }),
        ],
        read: [
            2,
            on("negotiations", row =>
                either(row.ownerId, row.initiatorId).attempt("POST /negotiations/:id/read", { id: row.id, seq: c % 8 }),
            ),
        ],
        confirm: [22, asParty("POST /contracts/:id/confirm", "state = 'awaiting_confirmation'")],
        report: [6, asParty("POST /contracts/:id/report-sent", "state IN ('awaiting_settlement', 'paid')")],
        askToCancel: [3, asParty("POST /contracts/:id/cancel")],
        keep: [1, asParty("DELETE /contracts/:id/cancel")],
        paid: [
            3,
            asOperator("contracts/:id/paid", "contracts WHERE state = 'awaiting_settlement'", {}, row => row.amount - row.held),
        ],
        deposit: [5, asOperator("contracts/:id/deposits", "contracts", { amount, depositorName: "Someone" }, () => amount)],
        reverse: [2, asOperator("deposits/:id/reverse", "deposits", {}, row => -row.amount)],
        delivered: [3, asOperator("contracts/:id/delivered", "contracts WHERE state = 'paid'")],
        fail: [1, asOperator("contracts/:id/fail", `contracts WHERE ${ACTIVE}`)],
        extend: [1, asOperator("contracts/:id/extend", `contracts WHERE ${ACTIVE}`, { businessDays: 1 })],
        rejectReport: [2, asOperator("contracts/:id/reject-report", `contracts WHERE ${ACTIVE} AND sweep_at IS NULL`)],
        send: [3, asOperator("disbursements/:id/sent", "disbursements WHERE state = 'due'")],
        suspend: [1, asOperator("companies/:id/suspend", "companies")],
        resume: [6, asOperator("companies/:id/resume", "companies WHERE status = 'suspended'")],
        suspendOrder: [1, asOperator("orders/:id/suspend", `orders WHERE ${LIVE}`)],
        resumeOrder: [2, asOperator("orders/:id/resume", `orders WHERE ${LIVE} AND suspended_by_operator`)],
        reject: [1, asOperator("investors/:id/reject", "users WHERE role = 'investor'")],
        verify: [5, asOperator("investors/:id/verify", "users WHERE verification = 'rejected'")],
        setHolding: [
            2,
            async () => {
                const [expectedQuantity, quantity] = [(await investor.holding(company)).quantity, c % 300];
                const outcome = await operator.attempt("PUT /admin/investors/:id/holdings/:companyId", {
                    id: investor.id,
                    companyId: company.id,
                    quantity,
                    expectedQuantity,
                });
                if (outcome.answer) model.shares += quantity - expectedQuantity;
                return outcome;
            },
        ],
        jump: [1, async () => ({ status: 200, offset: (market.offset += (c % 40) * HOUR_MS) })],
        sweep: [3, () => market.pass().then(() => ({ status: 200 }))],
    };
}

test(
    "random histories keep every invariant, and leave nothing reserved or open in the end",
    { timeout: STEPS * 200 },
    async () => {
        const investors = [];
        while (investors.length < 5) investors.push(await market.investor());
        const companies = [await market.company(), await market.company()];
        for (const investor of investors) for (const company of companies) await market.give(investor, company, 200);
        const model = { shares: 2000, received: 0 };
        const names = Object.entries(commandsFor(investors, companies, model, [0, 0, 0])).flatMap(([name, [weight]]) =>
            Array(weight).fill(name),
        );
        const accepted = Object.fromEntries(names.map(name => [name, 0]));
        const history = fc.sample(fc.tuple(fc.constantFrom(...names), fc.nat(), fc.nat(), fc.nat()), {
            seed: SEED,
            numRuns: STEPS,
            unbiased: true,
        });

        for (const [step, [name, ...dice]] of history.entries()) {
            const { status } = await commandsFor(investors, companies, model, dice)[name][1]();
            expect([200, 403, 404, 409, 422], `step ${step}: ${name}`).toContain(status);
            if (status === 200) accepted[name]++;
            if (step % Math.ceil(STEPS / 100) !== 0) continue;
            expect(await market.faults(), `step ${step}`).toEqual([]);
            expect(
                await market.sql(
                    "SELECT sum(quantity)::bigint AS shares, (SELECT coalesce(sum(amount), 0)::bigint FROM deposits) AS received FROM holdings",
                ),
            ).toEqual([model]);
            if (STEPS > 10_000) await market.sql("VACUUM ANALYZE");
        }
        console.log(`Accepted of ${STEPS} steps: ${JSON.stringify(accepted)}`);
        expect(Object.keys(accepted).filter(name => accepted[name] === 0)).toEqual([]);

        await market.pass(100 * DAY_MS);
        // A reported step waits for the operator, however long that takes.
        for (const { id } of await market.sql(`SELECT id FROM contracts WHERE ${ACTIVE}`))
            await market.operator.call("POST /admin/contracts/:id/reject-report", { id, reason: "Not found" });
        for (const rows of [
            "holdings WHERE reserved > 0",
            `orders WHERE ${LIVE}`,
            "negotiations WHERE state = 'open'",
            `contracts WHERE ${ACTIVE}`,
        ]) {
            expect(await market.sql(`SELECT * FROM ${rows}`)).toEqual([]);
        }
        const { totals } = await market.operator.call("GET /admin/queue");
        expect([totals.held, totals.due + totals.sent]).toEqual([0, model.received]);
    },
);
