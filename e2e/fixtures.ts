import { test as base, expect } from "@playwright/test";
import { LocalMarket } from "../testing/local-market";
import { newFolder, removeFolder } from "../testing/scratch";
import { carrySignIn } from "./browser.js";
import { Phone } from "./phone";

export { expect };

export const test = base.extend({
    market: [
        async ({ browserName: _any }, use) => {
            const DATA_DIR = newFolder();
            const market = await new LocalMarket().start({ DATA_DIR });
            await use(market);
            await market.stop();
            removeFolder(DATA_DIR);
        },
        { scope: "worker" },
    ],

    /** Opens the app for a person. Every test ends with the audit, no error in any page, and no call to another host. */
    open: async ({ browser, market }, use) => {
        const [contexts, faults] = [[], []];
        await use(async (person, path, { preferences, context, ...device } = {}) => {
            contexts.push(
                (context ??= await browser.newContext({ permissions: ["clipboard-read", "clipboard-write"], ...device })),
            );
            const phone = new Phone(await context.newPage(), market.url);
            phone.page.on("pageerror", error => faults.push(error.stack));
            phone.page.on(
                "console",
                line =>
                    line.type() === "error" &&
                    !/Failed to load resource|WebSocket/.test(line.text()) &&
                    faults.push(line.text()),
            );
            phone.page.on("request", request => request.url().includes(market.url) || faults.push(request.url()));
            if (person) await carrySignIn(phone.page, person, preferences);
            if (path) await phone.go(path);
            return phone;
        });
        expect.soft([...faults, ...(await market.faults())]).toEqual([]);
        for (const context of contexts) await context.close();
    },

    /** Both parties in a thread with a pending proposal, each with a `line` that can be cut. */
    openThread: ({ market, open }, use) =>
        use(async device => {
            const scene = await market.trade("thread");
            const join = async person => {
                const phone = await open(person, null, device);
                phone.line = await phone.tapLine();
                await Promise.all([phone.page.waitForResponse("**/read"), phone.go(`/talk/${scene.thread.id}`)]);
                return phone;
            };
            return { ...scene, sellers: await join(scene.seller), buyers: await join(scene.buyer) };
        }),
});
