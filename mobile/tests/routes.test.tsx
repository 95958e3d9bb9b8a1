import { readdirSync } from "node:fs";
import { market, openApp, sees } from "./app";

/** Each route's file, and a text that shows once its data has come. */
const ROUTES = {
    "sign-in": "Unlisted",
    "(tabs)/index": "Pay ₩200,000",
    "(tabs)/market": /Test Robotics/,
    "(tabs)/orders": "Active contracts",
    "(tabs)/talk": /Both confirmed/,
    "(tabs)/my": "10 shares",
    verify: "Legal name",
    history: "1 trade",
    settings: "Contracts and deadlines",
    "companies/[id]/index": /Low ₩20,000/,
    "companies/[id]/order": "Minimum lot",
    "orders/[id]/index": "Timeline",
    "orders/[id]/modify": "Minimum lot",
    "talk/[id]": /Agreed: 10 × ₩20,000/,
    "contracts/[id]/index": "Your turn: send the payment",
    "contracts/[id]/agreement": "Share Transfer Agreement",
    "operator/(tabs)/index": "Payment received",
    "operator/(tabs)/companies": /Test Robotics/,
    "operator/(tabs)/investors": "이서연",
    "operator/(tabs)/more": "Operator log",
    "operator/statement": "Preview",
    "operator/holidays": "Add a holiday",
    "operator/log": /^Verify · /,
    "operator/companies/[id]": "Live orders",
    "operator/contracts/[id]": "Trail",
    "operator/investors/[id]": "10 shares",
    "operator/threads/[id]": /Proposal 10/,
};

let scene;

beforeAll(async () => {
    const { seller, buyer, company } = await market.trade("settled");
    scene = await market.trade("awaiting_settlement", { seller, buyer, company, side: "buy" });
    await buyer.call("POST /negotiations/:id/reports", { id: scene.thread.id, reason: "A problem" });
});

test("no route is missing from the table", () => {
    const files = readdirSync("mobile/src/app", { recursive: true }).filter(file => /(^|\/)[^_+/][^/]*\.tsx$/.test(file));
    expect(files.map(file => file.replace(".tsx", "")).sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.entries(ROUTES))("%s renders", async (route, text) => {
    const { company, order, thread, contract, buyer, operator } = scene;
    const subjects = {
        companies: company,
        orders: order,
        talk: thread,
        threads: thread,
        contracts: contract,
        investors: buyer,
    };
    const path = route
        .replace(/\(tabs\)\/|\/?index/g, "")
        .replace(/(\w+)\/\[id\]/, (_, kind) => `${kind}/${subjects[kind].id}`);
    await openApp(route === "sign-in" ? null : route.startsWith("operator") ? operator : buyer, `/${path}`);
    expect(await sees(text)).not.toHaveLength(0);
});
