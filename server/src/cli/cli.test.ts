import { afterEach, expect, test } from "vitest";
import { OPERATOR_EMAIL } from "../../../testing/market";
import { PASSWORD } from "../../../testing/person";
import { killAll, startPlatform, unlisted } from "../../../testing/processes";
import { freePort } from "../../../testing/scratch";
import { emptyDatabase } from "../../../testing/use-market";
import { connectDatabase } from "../database/connect";
import { createLog } from "../log";
import { readSettings } from "../settings";

afterEach(killAll);

const oneLine = text => ({ code: 1, output: expect.stringMatching(new RegExp(`^unlisted: .*${text}.*$`)) });

async function tamper(settings, statement) {
    const database = await connectDatabase(readSettings(settings), createLog("silent"));
    await database.rows(statement).finally(() => database.close());
}

test.each([
    [{ SETTLEMENT_ACCOUNT: "" }, "SETTLEMENT_ACCOUNT is required"],
    [{ PORT: "eighty" }, "PORT must be a number"],
    [{ SECRET_KEY: "short" }, "SECRET_KEY must have 32 characters"],
])("serve with %j says why it cannot start", async (settings, cause) => {
    expect(await unlisted(["serve"], settings)).toEqual(oneLine(cause));
});

test("a server keeps its metrics private, holds its port, and stops cleanly; its data refuses a wrong key or an older release", async () => {
    const [settings, METRICS_PORT] = [await emptyDatabase(), await freePort()];
    const {
        servers: [server],
        market,
    } = await startPlatform({ ...settings, METRICS_PORT });
    const { buyer, order } = await market.trade("order");
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
    expect(await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text()).toContain('route="POST /orders"');
    expect(await unlisted(["serve"], { ...(await emptyDatabase()), PORT: server.settings.PORT })).toEqual(
        oneLine("already in use"),
    );
    const device = await buyer.connect();
    expect([(await server.stop()).code, await device.closed]).toEqual([0, 1012]);

    expect(await unlisted(["serve"], { ...settings, SECRET_KEY: "x".repeat(32) })).toEqual(
        oneLine("SECRET_KEY is not the key"),
    );
    await tamper(settings, "UPDATE orders SET quantity = 11");
    expect(await unlisted(["audit"], settings)).toEqual({ code: 1, output: expect.stringContaining(order.id) });
    await tamper(settings, "INSERT INTO migrations (name, run_on) VALUES ('9999_future', now())");
    expect(await unlisted(["serve"], settings)).toEqual(oneLine("from a newer release"));
});

test("the command line resets a password and removes an operator, ending their sign-ins", async () => {
    const settings = await emptyDatabase();
    const {
        servers: [server],
        market,
    } = await startPlatform(settings);
    const person = await market.newcomer();
    const device = await market.operator.connect();
    if (settings.DATA_DIR) await server.stop();
    expect(await unlisted(["operator", "add", person.email], settings, PASSWORD)).toEqual(oneLine("already exists"));
    expect(await unlisted(["password", "reset", person.email.toUpperCase()], settings, "a new password\r\n")).toMatchObject({
        code: 0,
    });
    expect(await unlisted(["operator", "remove", OPERATOR_EMAIL], settings)).toMatchObject({ code: 0 });
    if (settings.DATA_DIR) await server.start();
    else expect(await device.closed).toBe(4401);
    for (const account of [person, market.operator])
        await expect(account.call("GET /me")).rejects.toThrow("The email or the password is wrong");
    await person.enter("sign-in", person.email, "a new password");
});
