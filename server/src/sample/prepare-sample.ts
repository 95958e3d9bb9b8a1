import { DAY_MS } from "@unlisted/common";
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { renameDurably } from "../durable-files";
import { startServer } from "../server";
import type { Settings } from "../settings";
import { HISTORY_DAYS, seedMarket, type SignIn } from "./seed-market";

const SIGN_INS = "sign-ins.json";

/** Built aside and renamed, so an interrupted first start leaves no half-made market. */
async function build(settings: Settings): Promise<void> {
    console.log("Making the sample market…");
    const unfinished = `${settings.DATA_DIR}.new`;
    rmSync(unfinished, { recursive: true, force: true });
    let daysAgo = HISTORY_DAYS;
    const clock = (): number => Date.now() - daysAgo * DAY_MS;
    const server = await startServer(
        { ...settings, DATA_DIR: unfinished, HOST: "127.0.0.1", PORT: 0, METRICS_PORT: undefined },
        { clock },
    );
    const signIns = await seedMarket(server, days => (daysAgo = days)).finally(server.stop);
    writeFileSync(join(unfinished, SIGN_INS), JSON.stringify(signIns), { mode: 0o600 });
    renameDurably(unfinished, settings.DATA_DIR);
}

export async function prepareSample(settings: Settings): Promise<SignIn[]> {
    if (!existsSync(settings.DATA_DIR)) await build(settings);
    return JSON.parse(readFileSync(join(settings.DATA_DIR, SIGN_INS), "utf8")) as SignIn[];
}
