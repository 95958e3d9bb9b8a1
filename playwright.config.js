import { defineConfig } from "@playwright/test";
import { BROWSER, PHONE } from "./e2e/browser.js";

export default defineConfig({
    testDir: "e2e",
    fullyParallel: true,
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: "list",
    use: { ...PHONE, launchOptions: BROWSER, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
