import { readdirSync } from "node:fs";
import { afterEach, expect, test } from "vitest";
import { Market } from "../../../testing/market";
import { killAll, ServerProcess, unlisted } from "../../../testing/processes";
import { emptyDatabase } from "../../../testing/use-market";

afterEach(killAll);

test.each(readdirSync("testing/releases"))("the data stored in %s opens whole", async file => {
    const settings = await emptyDatabase();
    expect(await unlisted(["restore", `testing/releases/${file}`], settings)).toMatchObject({ code: 0 });
    expect(await unlisted(["audit"], settings)).toMatchObject({ code: 0 });
    const { operator } = await new Market((await new ServerProcess(settings).start()).url).open();
    const [settled] = await operator.list("GET /admin/contracts", { state: "settled" });
    expect(settled).toMatchObject({ buyerName: "이서연", amount: 200_000 });
    expect(await operator.list("GET /admin/contracts")).toHaveLength(5);
    expect(await operator.list("GET /admin/contracts", { q: settled.paymentRef })).toEqual([settled]);
    expect((await operator.call("GET /admin/queue")).totals.received).toBe(600_001);
    expect(await operator.call("POST /admin/investors/:id/reveal-account", { id: settled.sellerId })).toMatchObject({
        bankAccount: "110234567890",
    });
});
