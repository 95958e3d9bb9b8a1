import fs from "node:fs";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { afterEach, expect, test, vi } from "vitest";
import { killAll, launch, startPlatform, unlisted } from "../../../testing/processes";
import { emptyDatabase, scratchFolder } from "../../../testing/use-market";
import { createLog } from "../log";
import { readSettings } from "../settings";
import { connectDatabase } from "./connect";
import { DatabaseAway } from "./database";

const KILLS = Number(process.env.KILLS ?? 4);

afterEach(killAll);

test("a commit syncs to disk, queries never mix, and a new connection starts clean", async () => {
    const database = await connectDatabase(readSettings(await emptyDatabase()), createLog("silent"));
    await database.rows("CREATE TABLE t (n int)");
    const sync = vi.spyOn(fs, "fsyncSync");
    await database.transaction(sql => sql.rows("INSERT INTO t VALUES (1)"));
    expect(sync).toHaveBeenCalled();

    const numbers = [...Array(50).keys()];
    expect(await Promise.all(numbers.map(async n => (await database.one("SELECT $1::int AS n", [n])).n))).toEqual(numbers);

    const breakOff = sql => sql.rows("INSERT INTO t VALUES (1)").then(() => Promise.reject(new DatabaseAway(new Error("cut"))));
    await expect(database.transaction(breakOff)).rejects.toThrow("cut");
    expect(await database.transaction(sql => sql.rows("SELECT * FROM t"))).toEqual([{ n: 1 }]);
    await database.close();
});

test(
    "kills during the first start and under writes lose nothing, and a second process is refused",
    { timeout: 120_000 + KILLS * 15_000 },
    async () => {
        const settings = { DATA_DIR: scratchFolder() };
        const first = launch(["serve"], settings);
        await expect
            .poll(() => fs.existsSync(join(settings.DATA_DIR, "database.new", "base")), { interval: 2, timeout: 60_000 })
            .toBe(true);
        first.kill("SIGKILL");
        await first.ended;

        const {
            servers: [server],
            market,
        } = await startPlatform(settings);
        expect(await unlisted(["audit"], settings)).toEqual({
            code: 1,
            output: expect.stringContaining("is in use by another process"),
        });
        const { buyer, company } = await market.trade("company");
        const acknowledged = [];
        const place = async () =>
            acknowledged.push((await buyer.call("POST /orders", market.terms(company, { side: "buy" }))).id);
        const keepPlacing = () => place().then(keepPlacing, () => undefined);
        for (let kill = 0; kill < KILLS; kill++) {
            await place();
            await Promise.all([
                keepPlacing(),
                keepPlacing(),
                setTimeout(50 + ((kill * 137) % 400)).then(() => server.stop("SIGKILL")),
            ]);
            await server.start();
        }
        expect((await buyer.list("GET /orders")).map(order => order.id)).toEqual(expect.arrayContaining(acknowledged));
        await server.stop();
        expect(await unlisted(["audit"], settings)).toMatchObject({ code: 0 });
        console.log(`${acknowledged.length} acknowledged orders outlasted ${KILLS} kills`);
    },
);
