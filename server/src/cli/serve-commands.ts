import { join } from "node:path";
import { prepareSample } from "../sample/prepare-sample";
import { startServer } from "../server";
import { readSettings, type Settings } from "../settings";

async function serveUntilSignalled(settings: Settings): Promise<string> {
    const { url, stop } = await startServer(settings);
    let stopping: Promise<void> | undefined;
    // npm passes on the terminal's Ctrl-C, so one stop can arrive as two signals.
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void (stopping ??= stop().then(() => process.exit())));
    return url;
}

export async function serve(): Promise<void> {
    console.log(`Listening on ${await serveUntilSignalled(readSettings(process.env))}`);
}

export async function serveSample(): Promise<void> {
    // Sample accounts must never reach a real platform's database, whatever the environment says.
    const { DATABASE_URL: _url, SECRET_KEY: _key, ...environment } = process.env;
    const given = readSettings({
        LOG_LEVEL: "warn",
        ...environment,
        SETTLEMENT_ACCOUNT: "Sample Bank 000-000-000000 (not a real account)",
    });
    const settings = { ...given, DATA_DIR: join(given.DATA_DIR, "sample") };
    const signIns = await prepareSample(settings);
    console.log(
        `\nSample market: ${await serveUntilSignalled(settings)}/app\nIts companies, people and money are fictional. Open a tab for each person.\n`,
    );
    for (const { role, email, password } of signIns) console.log(`  ${role.padEnd(10)}${email.padEnd(24)}${password}`);
    console.log("\nPress Ctrl-C to stop. The data is kept.");
}
