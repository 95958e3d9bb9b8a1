import { chromium } from "@playwright/test";
import { ApiCaller } from "../server/src/sample/api-caller";
import { Device } from "../testing/device";
import { ServerProcess } from "../testing/processes";
import { newFolder, removeFolder } from "../testing/scratch";
import { BROWSER, PHONE } from "./browser.js";
import { Phone } from "./phone";

const DATA_DIR = newFolder();
const [server, browser] = [await new ServerProcess({ DATA_DIR }, ["sample"]).start(), await chromium.launch(BROWSER)];
const pictures = [];

async function signIn(name) {
    const phone = new Phone(await browser.newPage({ ...PHONE, reducedMotion: "reduce" }), server.url);
    const [, email, password] = new RegExp(`(${name}@\\S+) +(\\S+)`).exec(server.child.output);
    await phone.go("/");
    await phone.signIn({ email, password });
    return Object.assign(phone, { api: await new ApiCaller(server.url).enter("sign-in", email, password) });
}

async function shoot(phone, text) {
    await phone.sees(text);
    await phone.page.waitForTimeout(1000);
    pictures.push(`<img src="data:image/png;base64,${(await phone.page.screenshot()).toString("base64")}">`);
}

const [seller, buyer, operator] = [await signIn("seller"), await signIn("buyer"), await signIn("operator")];
const [order] = (await seller.api.call("GET /orders")).items;
const { id } = await buyer.api.call("POST /orders/:id/negotiations", { id: order.id, price: 19_000, quantity: 10 });
async function answer({ api }, text, terms) {
    const device = new Device(server.url, { authorization: `Bearer ${api.tokens.accessToken}` });
    await device.event("ready").then(() => device.say(id, text));
    return api.call("POST /negotiations/:id/proposals", { id, ...terms });
}
await answer(seller, "The last trade was higher than that.", { price: 20_200, quantity: 10 });
const proposal = await answer(buyer, "I can take twice as many at a slightly lower price.", { price: 19_700, quantity: 20 });

await seller.go(`/talk/${id}`);
await shoot(seller, "20 × ₩19,700");
await seller.tap("Counter");
await shoot(seller, "Middle");
const contract = await seller.api.call("POST /proposals/:id/accept", { id: proposal.id });
for (const { api } of [seller, buyer]) await api.call("POST /contracts/:id/confirm", { id: contract.id });
await shoot(buyer, "Pay ₩394,000");
const home = pictures.pop();
await buyer.row("Pay ₩394,000");
await shoot(buyer, "Still to pay");
await buyer.api.call("POST /contracts/:id/report-sent", { id: contract.id });
await shoot(operator, "Buyer reports paid");

const sheet = await browser.newPage({ viewport: { width: 5 * PHONE.viewport.width, height: PHONE.viewport.height } });
await sheet.setContent(`<body style="margin: 0; display: flex">${pictures.join("")}${home}`);
await sheet.screenshot({ path: "docs/screens.png" });
await Promise.all([browser.close(), server.stop()]);
removeFolder(DATA_DIR);
