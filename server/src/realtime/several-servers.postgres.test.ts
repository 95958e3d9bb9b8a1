import { afterAll, beforeAll, expect, test } from "vitest";
import { Person } from "../../../testing/person";
import { newDatabase, query, startCluster } from "../../../testing/postgres-cluster";
import { killAll, ServerProcess, startPlatform } from "../../../testing/processes";
import { startPushStandIn } from "../../../testing/push-stand-in";

let cluster, expo, settings, servers, market;

beforeAll(async () => {
    [cluster, expo] = [await startCluster(), await startPushStandIn()];
    settings = { ...(await newDatabase(cluster.url)), EXPO_BASE_URL: expo.url };
    ({ servers, market } = await startPlatform(settings, 3));
    return () => void expo.server.close();
});
afterAll(() => cluster.remove().finally(killAll));

test("events larger than one notification, and a sign-out, reach sockets on other processes", async () => {
    const { seller, buyer, thread } = await market.trade("thread");
    const [sellers, buyers] = [await seller.connect(servers[1].url), await buyer.connect(servers[2].url)];
    expect(await buyers.say(thread.id, "\u0001".repeat(1000))).toEqual(await sellers.event("message.new"));
    const { id } = await seller.accept(thread);
    expect(await buyers.event("contract.updated")).toEqual(await buyer.contract({ id }));
    await buyer.send("POST /auth/sign-out", buyer.tokens);
    expect(await buyers.closed).toBe(4401);
});

test("a process that has been alone tells one that has just joined", async () => {
    const own = await newDatabase(cluster.url);
    const { servers, market } = await startPlatform(own);
    const { seller, buyer, thread } = await market.trade("thread");
    const joined = await new ServerProcess(own).start();
    const device = await buyer.connect(joined.url);
    const { id } = await seller.accept(thread);
    expect(await device.event("contract.updated")).toMatchObject({ id });
    await Promise.all([...servers, joined].map(server => server.stop()));
});

test("three sweepers expire each order once, and three couriers push it once", async () => {
    const { seller, company } = await market.trade("company");
    await seller.call("PUT /me/push-token", { token: "ExponentPushToken[seller]" });
    const orders = await Promise.all(
        Array.from({ length: 40 }, () => seller.call("POST /orders", market.terms(company, { quantity: 1 }))),
    );
    await query(settings.DATABASE_URL, "UPDATE orders SET expires_at = '2020-01-01' WHERE user_id = $1", [seller.id]);
    await expect.poll(() => seller.list("GET /orders")).toMatchObject(Array(40).fill({ status: "expired", version: 2 }));
    await expect.poll(() => query(settings.DATABASE_URL, "SELECT FROM push_outbox WHERE ticket IS NULL")).toEqual([]);
    expect(expo.pushes.map(push => push.data.path).sort()).toEqual(orders.map(({ id }) => `/orders/${id}`).sort());
});

test("failed sign-ins are counted across processes", async () => {
    const [guesser, statuses] = [new Person(market), []];
    while (statuses.length < 12) {
        guesser.url = servers[statuses.length % 3].url;
        statuses.push((await guesser.attempt("POST /auth/sign-in", { email: guesser.email, password: "wrong" })).status);
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test("when a process is killed, the others' clients are told to resync", async () => {
    const device = await market.operator.connect(servers[1].url);
    await servers[2].stop("SIGKILL");
    expect(await device.closed).toBe(1012);
});

test("while the database is away requests get 503, and the servers recover without a restart", async () => {
    const { buyer, company } = await market.trade("company");
    const place = () => buyer.attempt("POST /orders", market.terms(company, { side: "buy" }));
    await cluster.crash();
    expect([await place(), await buyer.attempt("GET /me"), await buyer.attempt("GET /health")]).toMatchObject(
        Array(3).fill({ status: 503 }),
    );
    await cluster.start();
    const hearsAnOrder = async () => {
        const device = await buyer.connect(servers[1].url);
        await place();
        return device.event("order.updated");
    };
    await expect.poll(hearsAnOrder).toMatchObject({ status: "open" });
});
