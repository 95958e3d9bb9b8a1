import { readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterEach, expect, test } from "vitest";
import { sceneForEveryRoute } from "../../../testing/every-route";
import { query } from "../../../testing/postgres-cluster";
import { killAll, ServerProcess, startPlatform, unlisted } from "../../../testing/processes";
import { emptyDatabase, scratchFolder } from "../../../testing/use-market";

afterEach(killAll);

const GUARDS = `SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint WHERE connamespace = 'public'::regnamespace ORDER BY 1`;
const refused = cause => ({ code: 1, output: expect.stringContaining(cause) });

test("data moves whole from the embedded database to PostgreSQL under a new key, and back", { timeout: 240_000 }, async () => {
    const [embedded, postgres] = [{ DATA_DIR: scratchFolder() }, await emptyDatabase()];
    const embeddedAgain = { DATA_DIR: scratchFolder(), SECRET_KEY: postgres.SECRET_KEY };
    const {
        servers: [first],
        market,
    } = await startPlatform(embedded);
    const { operator, buyer, thread, id } = await sceneForEveryRoute(market);
    await buyer.call("PUT /contracts/:id/securities-account", { id, broker: "Broker", number: "1234567890" });
    await (await buyer.connect()).say(thread.id, 'two\r\nlines\u2028, "quoted" \\ 한글 😀');
    const everything = async () => [
        await buyer.contract({ id }),
        await buyer.messages(thread),
        await buyer.call("GET /contracts/:id/agreement", { id }),
        await operator.call("GET /admin/queue"),
        await operator.list("GET /admin/contracts", { q: "이서연" }),
        await operator.call("POST /admin/investors/:id/reveal-account", { id: buyer.id }),
    ];
    const before = await everything();
    await first.stop();

    for (const [from, to] of [
        [embedded, postgres],
        [postgres, embeddedAgain],
    ]) {
        const file = join(scratchFolder(), "backup");
        expect(await unlisted(["backup", file], from)).toEqual({ code: 0, output: expect.stringContaining("1  contracts") });
        expect(statSync(file).mode & 0o077).toBe(0);
        writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -5));
        expect(await unlisted(["restore", `${file}.cut`], to)).toEqual(refused("not a whole backup"));
        if (from === postgres)
            expect(await unlisted(["restore", file], { ...to, SECRET_KEY: "" })).toEqual(refused("Set SECRET_KEY"));
        expect(await unlisted(["restore", file], to)).toEqual({ code: 0, output: expect.stringContaining("Restored") });
        expect(await unlisted(["restore", file], to)).toEqual(refused("already has data"));
        const server = await new ServerProcess({ ...to, PORT: first.settings.PORT }).start();
        expect(await everything()).toEqual(before);
        await server.stop();
        expect(await unlisted(["audit"], to)).toMatchObject({ code: 0 });
    }

    const untouched = await emptyDatabase();
    await unlisted(["audit"], untouched);
    expect(await query(postgres.DATABASE_URL, GUARDS)).toEqual(await query(untouched.DATABASE_URL, GUARDS));
});

test("data larger than the process's memory is saved and restored", { timeout: 120_000 }, async () => {
    const [from, to, file] = [await emptyDatabase(), await emptyDatabase(), join(scratchFolder(), "backup")];
    await (await startPlatform(from)).servers[0].stop();
    await query(
        from.DATABASE_URL,
        `INSERT INTO operator_actions (id, operator_id, action, input, at)
         SELECT gen_random_uuid(), id, repeat('x', 2500), '{}', now() FROM users, generate_series(1, 60000)`,
    );
    const smallHeap = { NODE_OPTIONS: "--max-old-space-size=80" };
    expect(await unlisted(["backup", file], { ...from, ...smallHeap })).toMatchObject({ code: 0 });
    expect(await unlisted(["restore", file], { ...to, ...smallHeap })).toMatchObject({ code: 0 });
    const saved = "SELECT count(*)::int FROM operator_actions WHERE length(action) = 2500";
    expect(await query(to.DATABASE_URL, saved)).toEqual([{ count: 60_000 }]);
});
