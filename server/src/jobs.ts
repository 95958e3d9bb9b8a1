import { setTimeout } from "node:timers/promises";
import type { Services } from "./services";

/** Background work that repeats until stopped. Runs of one job never overlap, and a failed run never ends it. */
export class Jobs {
    private readonly stopping = new AbortController();
    private readonly loops: Promise<void>[] = [];

    constructor(private readonly services: Services) {}

    repeat(task: string, pauseMs: number, work: (stopping: AbortSignal) => Promise<void> | void): void {
        const { signal } = this.stopping;
        const loop = async (): Promise<void> => {
            while (await setTimeout(pauseMs, true, { signal }).catch(() => false)) {
                try {
                    await work(signal);
                } catch (err) {
                    this.services.metrics.jobFailures.inc({ task });
                    this.services.log.error({ err, task }, "background job failed");
                }
            }
        };
        this.loops.push(loop());
    }

    async stop(): Promise<void> {
        this.stopping.abort();
        await Promise.all(this.loops);
    }
}
