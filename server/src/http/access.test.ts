import { routes } from "@unlisted/common/api";
import { beforeAll, expect, test } from "vitest";
import { sceneForEveryRoute } from "../../../testing/every-route";
import { Person } from "../../../testing/person";
import { useMarket } from "../../../testing/use-market";

// What nobody, a pending investor, a stranger, a party and an operator get. "in" is any answer but 401, 403 and 404.
const ACCESS = {
    "in in in in in": "GET /health, GET /openapi.json, POST /auth/{sign-up|sign-in|sign-out}",
    "401 401 401 401 401": "POST /auth/refresh",
    "401 in in in in": `{GET|PATCH} /me, POST /me/password, PUT /me/push-token, GET /me/{home|summary|holdings|watches},
        {PUT|DELETE} /me/watches/:companyId, GET /{companies|sectors|orders|negotiations|contracts},
        GET /companies/:id{|/book|/prices|/chart|/disclosures}`,
    "401 in in in 403": "POST /me/verification",
    "401 403 in in 403": "POST /orders{|/:id/negotiations}",
    "401 404 404 in 404": `GET /orders/:id{|/history}, GET /negotiations/:id{|/messages|/proposals|/counterparty|/reports},
        GET /contracts/:id{|/agreement|/agreement.pdf|/deposits}`,
    "401 403 404 in 403":
        "PATCH /orders/:id, POST /negotiations/:id/proposals, POST /proposals/:id/accept, POST /contracts/:id/confirm",
    "401 404 404 in 403": `POST /orders/:id/cancel, POST /negotiations/:id/{read|end|reports}, {PUT|DELETE} /negotiations/:id/block,
        POST /proposals/:id/{decline|retract}, POST /contracts/:id/report-sent, {POST|DELETE} /contracts/:id/cancel`,
    "401 404 404 403 403": "PUT /contracts/:id/securities-account",
    "401 403 403 403 in": `POST /admin/companies{|/:id/disclosures|/:id/suspend|/:id/resume}, PATCH /admin/companies/:id,
        GET /admin/companies/:id/orders, POST /admin/orders/:id/{suspend|resume}, GET /admin/investors{|/:id|/:id/holdings},
        POST /admin/investors/:id/{verify|reject|reveal-account}, PUT /admin/investors/:id/holdings/:companyId,
        GET /admin/{holidays|queue|disbursements|reports|audit-log}, {PUT|DELETE} /admin/holidays/:date,
        GET /admin/contracts{|.csv|/:id|/:id/trail|/:id/deposits}, POST /admin/contracts/:id/{paid|deposits|delivered|fail|reject-report|extend},
        POST /admin/disbursements/:id/{take|sent},
        POST /admin/{deposits/:id/reverse|statements|statements/preview|reports/:id/resolve|negotiations/:id/transcript}`,
};

const expand = pattern =>
    /\{(.*)\}/
        .exec(pattern)?.[1]
        .split("|")
        .map(choice => pattern.replace(/\{.*\}/, choice)) ?? [pattern];
const table = Object.entries(ACCESS).flatMap(([outcomes, patterns]) =>
    patterns
        .split(/,\s+/)
        .flatMap(expand)
        .map(name => [name, outcomes]),
);

const market = useMarket();
let scene, callers;

beforeAll(async () => {
    scene = await sceneForEveryRoute(market);
    callers = [new Person(market), await market.applicant(), await market.investor(), scene.seller, market.operator];
});

test("the table, the server and /openapi.json list the same routes", async () => {
    const { paths } = await market.operator.call("GET /openapi.json");
    const published = Object.entries(paths).flatMap(([path, item]) =>
        Object.keys(item).map(method => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`),
    );
    expect(table.map(([name]) => name).sort()).toEqual(Object.keys(routes).sort());
    expect(published.sort()).toEqual(Object.keys(routes).sort());
    expect(paths["/orders"].post.requestBody.content["application/json"].schema.properties.price).toMatchObject({
        type: "integer",
        minimum: 1,
    });
});

test.each(table)("%s answers %s", async (name, expected) => {
    const outcomes = [];
    for (const caller of callers) {
        const status = await caller.send(name, scene.inputFor(name)).then(
            () => 200,
            error => error.problem.status,
        );
        outcomes.push([200, 409, 422].includes(status) ? "in" : status);
    }
    expect(outcomes.join(" ")).toBe(expected);
});
