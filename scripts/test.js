import { buildServer, buildWebApp } from "./builds.js";
import { chromium, initdb } from "./programs.js";
import { fail, install, run, timed } from "./steps.js";

const failures = [];

async function check(title, command, options) {
    const showTotals = output =>
        output.match(/^\W*(\d+m)?\s*(Tests\b.*|\d+ passed.*)$/gm)?.forEach(line => console.log(`${title}: ${line.trim()}`));
    await timed(title, () => run(command, options).then(showTotals)).catch(error => {
        console.error(error.message);
        failures.push(title);
    });
}

function skip(title, reason) {
    console.error(`SKIPPED: ${title}, because ${reason}`);
    if (process.env.CI === "true") failures.push(title);
}

async function checkServer() {
    await check("Server tests", "vitest run");
    await check("Lint", "eslint --max-warnings 0 . && prettier --check --log-level warn .");
    await check("Types", "tsc && tsc -p mobile");
}

async function checkApp() {
    await buildWebApp();
    await check("App tests on iOS and Android", "jest --config mobile/jest.config.js --maxWorkers 2");
    await check("iOS and Android bundles", "expo export -p ios -p android --no-bytecode --output-dir ../.cache/phones", {
        cwd: "mobile",
    });
}

await install().then(buildServer).catch(fail);
await Promise.all([checkServer(), checkApp()]).catch(fail);
if (chromium) await check("Browser tests", "playwright test");
else skip("Browser tests", "no Chromium is on PATH");
if (!initdb) skip("Server tests on PostgreSQL", "PostgreSQL's initdb was not found");

if (failures.length > 0) fail(new Error(`FAILED: ${failures.join("; ")}`));
console.log("Passed");
