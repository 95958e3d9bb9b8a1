import { spawn } from "node:child_process";
import { once } from "node:events";
import { Market, OPERATOR_EMAIL, TEST_SETTINGS } from "./market";
import { PASSWORD } from "./person";

const running = new Set();
const killAll = () => running.forEach(child => child.kill("SIGKILL"));
process.on("exit", killAll);

export { killAll };

/** Runs a script with only the given settings, so that nothing in the caller's environment can point it elsewhere. */
export function launch(args, settings, script = "bin/unlisted.js") {
    const child = spawn(process.execPath, [script, ...args], {
        env: { EXPO_BASE_URL: "no-push-service", ...TEST_SETTINGS, ...settings },
    });
    running.add(child);
    child.output = "";
    for (const stream of [child.stdout, child.stderr])
        stream.on("data", chunk => (child.output = child.output.slice(-100_000) + chunk));
    child.stdin.on("error", () => undefined);
    child.ended = once(child, "close").then(([code]) => running.delete(child) && { code, output: child.output.trim() });
    return child;
}

export function unlisted(args, settings, input = "") {
    const child = launch(args, settings);
    child.stdin.end(input);
    return child.ended;
}

/** A server in a process of its own, which comes back on the same port. */
export class ServerProcess {
    constructor(settings, args = ["serve"], script) {
        Object.assign(this, { settings: { LOG_LEVEL: "error", ...settings }, args, script });
    }

    async start() {
        const child = (this.child = launch(this.args, this.settings, this.script));
        let address;
        while (!(address = /http:\/\/127\.0\.0\.1:(\d+)/.exec(child.output))) {
            const outcome = await Promise.race([once(child.stdout, "data"), child.ended]);
            if ("code" in outcome) throw new Error(`The server did not start: ${outcome.output}`);
        }
        [this.url, this.settings.PORT] = address;
        return this;
    }

    stop(signal = "SIGTERM") {
        this.child.kill(signal);
        return this.child.ended;
    }
}

/** An operator and `count` servers, started together. The market talks to the first. */
export async function startPlatform(settings, count = 1) {
    const adding = unlisted(["operator", "add", OPERATOR_EMAIL], settings, `${PASSWORD}\n`);
    if (!settings.DATABASE_URL) await adding;
    const servers = await Promise.all(Array.from({ length: count }, () => new ServerProcess(settings).start()));
    await adding;
    return { servers, market: await new Market(servers[0].url).open() };
}
