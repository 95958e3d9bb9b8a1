import { routeRequest } from "@unlisted/common";
import { Problem, routes } from "@unlisted/common/api";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { request } from "undici";
import { expect, test } from "vitest";
import { sceneForEveryRoute } from "../../../testing/every-route";
import { useMarket } from "../../../testing/use-market";
import { TABLES } from "../backup/format";

const CASES = Number(process.env.FUZZ_CASES ?? 1500);
const market = useMarket();

const NASTY = [
    ...[
        "1e999",
        "-0",
        "9007199254740993",
        "2147483648",
        "10000000000",
        "0.5",
        "null",
        '{"__proto__":{"role":"operator"}}',
        '{"toString":1}',
    ],
    ...[
        '""',
        '" "',
        '"\\u0000"',
        '"\\ud800"',
        '"0000-00-00"',
        '"9999-12-31"',
        '"2027-02-30"',
        `"'; DROP TABLE users; --"`,
        '"%"',
        '"WyJ4Il0"',
    ],
    "[".repeat(3000) + "]".repeat(3000),
    `"${"x".repeat(6000)}"`,
];
const jsonText = fc.oneof(fc.constantFrom(...NASTY), fc.json({ maxDepth: 2, stringUnit: "binary" }), fc.integer().map(String));
const cases = (count, targets) =>
    fc.sample(fc.tuple(fc.constantFrom(...targets), fc.nat(), jsonText), { seed: 7, numRuns: count, unbiased: true });
const HOLE = "HOLE";

async function snapshot() {
    const sums = TABLES.filter(table => table !== "throttles").map(
        table => `(SELECT sum(hashtext(t::text)) FROM ${table} t) AS ${table}`,
    );
    return market.sql(`SELECT ${sums.join()}`);
}

async function send(caller, method, path, body) {
    market.tick();
    const headers = { authorization: `Bearer ${caller.tokens.accessToken}`, "content-type": "application/json" };
    const response = await request(market.url + path, { method, body, headers });
    return { status: response.statusCode, headers: response.headers, text: await response.body.text() };
}

test("generated input never gets a 5xx, and a refusal changes nothing", { timeout: CASES * 100 }, async () => {
    const scene = await sceneForEveryRoute(market);
    let [before, refused] = [await snapshot(), 0];
    for (const [name, pick, json] of cases(CASES, Object.keys(routes))) {
        const { body, query, access } = routes[name];
        const fields = [...Object.keys((body ?? query)?.shape ?? {}), ...(name.match(/(?<=:)\w+/g) ?? [])];
        if (fields.length === 0) continue;
        const { method, url, data } = routeRequest(name, {
            ...scene.inputFor(name),
            token: "none",
            [fields[pick % fields.length]]: HOLE,
        });
        const path = url.replace(
            HOLE,
            encodeURIComponent(json.slice(0, 3000).replaceAll('"', "").replace("\\u0000", "\0").toWellFormed()) || "x",
        );
        const text = data && (pick % 20 ? JSON.stringify(data).replace(`"${HOLE}"`, () => json) : json);
        const answer = await send(access === "operator" ? scene.operator : scene.seller, method, path, text);
        expect(answer.status, `${name} ${json.slice(0, 80)}`).toBeLessThan(500);
        const after = method === "GET" ? before : await snapshot();
        if (answer.status >= 400) {
            refused++;
            expect(Problem.parse(JSON.parse(answer.text)).detail).not.toBe("");
            expect(after, name).toEqual(before);
        }
        before = after;
    }
    expect(refused).toBeGreaterThan(CASES / 2);
});

test("generated frames are answered or refused, and leave the socket open", { timeout: CASES * 100 }, async () => {
    const { buyer, thread } = await market.trade("thread");
    const device = await buyer.connect();
    for (const [type, pick, json] of cases(CASES / 5, ["auth", "message.send", "typing", "companies.view", "unknown"])) {
        const data = { negotiationId: thread.id, clientId: randomUUID(), text: "hello", companyIds: [], token: "x" };
        const frame = JSON.stringify({ type, data: { ...data, [Object.keys(data)[pick % 5]]: HOLE } }).replace(
            `"${HOLE}"`,
            () => json,
        );
        market.offset += 100;
        device.socket.send([frame, frame, json, frame.slice(1)][pick % 4]);
        await device.drain();
    }
    expect(new Set(device.all("error").map(error => error.status))).toEqual(new Set([400, 422]));
});

test.each([
    ["POST", "/admin/companies", "{", 400],
    ["POST", "/admin/companies", JSON.stringify({ name: "x".repeat(1_100_000) }), 413],
    ["GET", "/companies?cursor=nonsense", undefined, 422],
    ["GET", "/companies?limit=201", undefined, 422],
    ["GET", "/companies/%E0%A4%A", undefined, 404],
])("%s %s is refused as problem JSON, with the security headers", async (method, path, body, status) => {
    const answer = await send(market.operator, method, path, body);
    expect(JSON.parse(answer.text)).toMatchObject({ status });
    expect(answer.headers).toMatchObject({
        "content-type": expect.stringContaining("application/problem+json"),
        "content-security-policy": expect.stringContaining("default-src 'none'"),
        "x-request-id": expect.any(String),
    });
});
