import { DAY_MS, HOUR_MS, MINUTE_MS } from "@unlisted/common";
import { afterAll, expect, test, vi } from "vitest";
import { useMarket } from "../../../testing/use-market";

// The SDK reads its address when it is imported, so the stand-in starts first.
const expo = await vi.hoisted(async () => {
    const expo = await (await import("../../../testing/push-stand-in")).startPushStandIn();
    process.env.EXPO_BASE_URL = expo.url;
    return expo;
});
afterAll(() => void expo.server.close());

const market = useMarket();

async function register(person, name = person.id) {
    const token = `ExponentPushToken[${name}]`;
    await person.call("PUT /me/push-token", { token });
    return async () => {
        await expect
            .poll(() => market.sql("SELECT FROM push_outbox WHERE due_at <= $1 OR ticket IS NULL", [market.services.now()]))
            .toEqual([]);
        return expo.pushes.filter(push => push.to === token).map(push => `${push.body} ${push.data.path}`);
    };
}

test("pushes open the right screen, carry no terms or text, and obey language and muted topics", async () => {
    const { seller, buyer, order } = await market.trade("order");
    const received = await register(seller);
    const [thread, device] = [await buyer.propose(order), await buyer.connect()];
    await device.say(thread.id, "a secret");
    expect(await received()).toEqual([
        `You have a new proposal /talk/${thread.id}`,
        `You have a new message /talk/${thread.id}`,
    ]);
    await seller.call("PATCH /me", { language: "ko", mutedTopics: ["messages"] });
    await device.say(thread.id, "muted");
    await buyer.call("POST /negotiations/:id/end", { id: thread.id });
    expect((await received()).slice(2)).toEqual([`협상이 종료되었습니다 /talk/${thread.id}`]);
});

test("a deadline gets one reminder, and an order's owner is told of its expiry", async () => {
    const { seller, order, id } = await market.trade("awaiting_confirmation", { expiresAt: market.day(2) });
    const received = await register(seller);
    for (const wait of [22 * HOUR_MS, HOUR_MS, 2 * HOUR_MS, 2 * DAY_MS]) await market.pass(wait);
    expect(await received()).toEqual([
        `A contract's deadline is near /contracts/${id}`,
        `There is news on your contract /contracts/${id}`,
        `Your order has expired /orders/${order.id}`,
    ]);
});

test("an outage stops no trade, and its pushes go out afterwards", async () => {
    const { seller, buyer, order } = await market.trade("order");
    const received = await register(seller);
    expo.isDown = true;
    expect(await seller.accept(await buyer.propose(order))).toMatchObject({ amount: 200_000 });
    await expect.poll(() => expo.refused).toBeGreaterThan(0);
    expo.isDown = false;
    await market.pass(2 * MINUTE_MS);
    expect(await received()).toEqual([expect.stringContaining("You have a new proposal")]);
});

test.each(["dead-ticket", "dead-receipt"])("a token is dropped on a %s", async name => {
    const person = await market.applicant();
    const received = await register(person, name);
    await market.operator.call("POST /admin/investors/:id/verify", { id: person.id });
    expect(await received()).toEqual(["You are verified and can trade /my"]);
    await market.pass(16 * MINUTE_MS);
    await expect.poll(() => market.sql("SELECT FROM push_tokens WHERE user_id = $1", [person.id])).toEqual([]);
});

test("a phone gets none of the pushes of whoever used it before, even if they signed out offline", async () => {
    const [first, second, third] = [await market.applicant(), await market.applicant(), await market.applicant()];
    await register(first, "shared");
    const received = await register(second, "shared");
    const afterSignOut = await register(third);
    await third.send("POST /auth/sign-out", third.tokens);
    for (const { id } of [first, third]) await market.operator.call("POST /admin/investors/:id/verify", { id });
    expect([await received(), await afterSignOut()]).toEqual([[], []]);
});
