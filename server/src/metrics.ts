import { createServer, type Server } from "node:http";
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from "prom-client";

export class Metrics {
    private readonly registry = new Registry();
    private readonly registers = [this.registry];

    readonly requests = new Histogram({
        name: "unlisted_request_seconds",
        help: "Time to answer",
        labelNames: ["route", "status"],
        registers: this.registers,
    });
    readonly sockets = new Gauge({ name: "unlisted_sockets", help: "Signed-in sockets", registers: this.registers });
    readonly messages = new Counter({
        name: "unlisted_messages_total",
        help: "Text messages stored",
        registers: this.registers,
    });
    readonly jobFailures = new Counter({
        name: "unlisted_job_failures_total",
        help: "Failed background runs",
        labelNames: ["task"],
        registers: this.registers,
    });

    /** A listener of its own, so that no proxy rule can expose it by mistake. */
    createServer(): Server {
        collectDefaultMetrics({ register: this.registry });
        return createServer((_request, response) => {
            void this.registry.metrics().then(text => response.setHeader("Content-Type", this.registry.contentType).end(text));
        });
    }
}
