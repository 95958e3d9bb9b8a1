import { defineConfig } from "vitest/config";
import { initdb } from "./scripts/programs.js";

const server = {
    include: ["server/**/*.test.ts"],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
};
const embedded = { ...server, name: "embedded", exclude: ["**/*.postgres.test.ts"], globalSetup: "testing/embedded-setup.ts" };
const postgres = { ...server, name: "postgres", exclude: ["**/*.embedded.test.ts"], globalSetup: "testing/postgres-setup.ts" };
const rules = { name: "rules", include: ["common/**/*.test.ts"] };

// Neither Seoul nor UTC, so that a rule which leans on the machine's zone fails. A push has nowhere to go but a test's stand-in.
const env = { TZ: "America/Los_Angeles", EXPO_BASE_URL: "no-push-service" };

export default defineConfig({
    test: { env, projects: [rules, embedded, ...(initdb ? [postgres] : [])].map(test => ({ extends: true, test })) },
});
