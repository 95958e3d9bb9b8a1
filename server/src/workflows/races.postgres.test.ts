import { endOfSeoulDay } from "@unlisted/common";
import { setTimeout } from "node:timers/promises";
import { beforeAll, expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";

const ROUNDS = 12;
const market = useMarket();
let seller, buyer, rival, colleague;

beforeAll(async () => {
    [seller, buyer, rival, colleague] = await Promise.all([
        market.investor(),
        market.investor(),
        market.investor(),
        market.addOperator("colleague@example.com"),
    ]);
});

/** Starts the sides together, in either order and a few milliseconds apart, and answers their statuses for each round. */
async function race(stage, sidesOf, terms = () => ({})) {
    const outcomes = new Set();
    for (let round = 0; round < ROUNDS; round++) {
        const sides = await sidesOf(await market.trade(stage, { seller, buyer, ...(await terms()) }));
        const results = await Promise.all(
            sides.map((side, index) => setTimeout((index + round) % 2 ? round >> 1 : 0).then(side)),
        );
        outcomes.add(results.map(result => result?.status ?? 200).join(" "));
    }
    return [...outcomes];
}

const accept =
    (thread, owner = seller) =>
    () =>
        owner.attempt("POST /proposals/:id/accept", { id: thread.lastProposalId });
const admin =
    (route, input, operator = market.operator) =>
    () =>
        operator.attempt(`POST /admin/${route}`, input);
const within = (outcomes, ...allowed) => expect(allowed).toEqual(expect.arrayContaining(outcomes));

test.each([
    ["the same accept", ({ thread }) => accept(thread)],
    ["a rival's accept", async ({ order }) => accept(await rival.propose(order))],
    [
        "a counter",
        ({ thread }) =>
            () =>
                buyer.attempt("POST /negotiations/:id/proposals", { id: thread.id, price: 100, quantity: 1 }),
    ],
    [
        "a modify",
        ({ order }) =>
            () =>
                seller.attempt("PATCH /orders/:id", { id: order.id, version: 1, quantity: 5 }),
    ],
    [
        "a cancel",
        ({ order }) =>
            () =>
                seller.attempt("POST /orders/:id/cancel", { id: order.id }),
    ],
    ["the order's suspension", ({ order }) => admin("orders/:id/suspend", { id: order.id })],
])("accept against %s has one winner", async (_name, otherSide) => {
    within(await race("thread", async scene => [accept(scene.thread), await otherSide(scene)]), "200 409", "409 200");
});

test("accept against the company's suspension comes first or is refused", async () => {
    within(
        await race("thread", ({ thread, company }) => [accept(thread), admin("companies/:id/suspend", { id: company.id })]),
        "200 200",
        "409 200",
    );
});

test("accept against the buyer's rejection leaves them no running contract", async () => {
    const sides = ({ thread, buyer }) => [accept(thread), admin("investors/:id/reject", { id: buyer.id, reason: "Fraud" })];
    within(await race("thread", sides, async () => ({ buyer: await market.investor() })), "200 200", "409 200");
    expect(
        await market.sql(
            "SELECT c.id FROM contracts c JOIN users u ON u.id = buyer_id WHERE verification = 'rejected' AND state <> 'failed'",
        ),
    ).toEqual([]);
});

test("accept against expiry leaves the order filled or expired", async () => {
    const sides = async ({ order, thread }) => {
        market.setTime(endOfSeoulDay(order.expiresAt));
        await seller.signIn();
        return [
            accept(thread),
            () =>
                market
                    .pass(1000)
                    .then(() => setTimeout(30))
                    .then(() => seller.order(order)),
        ];
    };
    within(await race("thread", sides, () => ({ expiresAt: market.day(1) })), "200 filled", "409 expired");
});

test("paid against the timeout either holds the money or records none", async () => {
    const sides = async ({ contract, id }) => {
        market.setTime(contract.deadline, -5000);
        await Promise.all([market.pass(), market.operator.signIn()]);
        return [
            admin("contracts/:id/paid", { id }),
            () => market.pass(6000).then(async () => ({ status: (await buyer.contract({ id })).state })),
        ];
    };
    within(await race("awaiting_settlement", sides), "200 paid", "409 failed");
});

test.each([
    ["paid", "awaiting_settlement"],
    ["deposits", "awaiting_settlement"],
    ["delivered", "paid"],
])("two operators cannot both record %s", async (step, stage) => {
    const input = { amount: 100, depositorName: "박지원", expectedReceived: 0 };
    within(
        await race(stage, ({ id }) =>
            [market.operator, colleague].map(operator => admin(`contracts/:id/${step}`, { id, ...input }, operator)),
        ),
        "200 409",
        "409 200",
    );
});

test.each(["thread", "paid"])(
    "two people selling to each other at once, from %s, both succeed while they chat",
    async stage => {
        const device = await buyer.connect();
        const sides = async there => {
            await market.operator.call("PUT /admin/investors/:id/holdings/:companyId", {
                id: buyer.id,
                companyId: there.company.id,
                quantity: 100,
                expectedQuantity: 0,
            });
            const back = await market.trade(stage, { company: there.company, seller: buyer, buyer: seller });
            const steps = [there, back].map(({ thread, seller, id }) =>
                id ? admin("contracts/:id/delivered", { id }) : accept(thread, seller),
            );
            return [
                ...steps,
                ...[back, there].map(
                    ({ thread }) =>
                        () =>
                            device.say(thread.id, "hello").then(() => undefined),
                ),
            ];
        };
        expect(await race(stage, sides)).toEqual(["200 200 200 200"]);
    },
);
