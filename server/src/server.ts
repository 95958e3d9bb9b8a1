import { HOUR_MS, toInstant } from "@unlisted/common";
import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { Logger } from "pino";
import { Gatekeeper } from "./accounts/gatekeeper";
import { createApp, routeApp } from "./http/app";
import { createHttpServer } from "./http/http-server";
import { createRateLimits } from "./http/rate-limits";
import { Jobs } from "./jobs";
import { createLog } from "./log";
import { Metrics } from "./metrics";
import { createCourier } from "./notifications/courier";
import { Hub } from "./realtime/hub";
import { Relay } from "./realtime/relay";
import { serveSockets } from "./realtime/socket-server";
import { handlers } from "./routes";
import type { Services } from "./services";
import type { Settings } from "./settings";
import { SetupError } from "./setup-error";
import { openStore } from "./store";
import { keepHouse } from "./workflows/housekeeping";
import { sweep } from "./workflows/sweeper";

const DRAIN_MS = 10_000;

interface ServerOptions {
    clock?: () => number;
    log?: Logger;
    sweepPauseMs?: number;
}

export interface RunningServer {
    url: string;
    services: Services;
    stop: () => Promise<void>;
}

async function listen(server: Server, host: string, port: number, setting: string): Promise<string> {
    await once(server.listen({ host, port, backlog: 4096 }), "listening").catch((error: NodeJS.ErrnoException) => {
        throw new SetupError(
            error.code === "EADDRINUSE"
                ? `Port ${port} is already in use. Set ${setting} to another`
                : `Cannot listen on ${host}:${port} (${error.code})`,
        );
    });
    return `http://${host.includes(":") ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

/** Lets requests in progress finish, within a bound. */
async function drain(server: Server): Promise<void> {
    const closingIdle = setInterval(() => server.closeIdleConnections(), 20);
    const givingUp = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    server.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
    await new Promise(closed => server.close(closed));
    clearInterval(closingIdle);
    clearTimeout(givingUp);
}

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
    if (!settings.SETTLEMENT_ACCOUNT)
        throw new SetupError("SETTLEMENT_ACCOUNT is required: the bank, number and holder that buyers pay");
    const { clock = Date.now, log = createLog(settings.LOG_LEVEL), sweepPauseMs = 1000 } = options;
    const app = createApp(settings);
    const services: Services = {
        ...(await openStore(settings, log)),
        settings,
        log,
        limits: createRateLimits(clock),
        metrics: new Metrics(),
        now: () => toInstant(clock()),
        publish(notices) {
            for (const notice of notices) hub.hear(notice);
            relay?.send(notices);
        },
    };
    const hub = new Hub(services);
    const relay = settings.DATABASE_URL ? new Relay(settings.DATABASE_URL, log, notice => hub.hear(notice)) : undefined;
    const gatekeeper = new Gatekeeper(services);
    const jobs = new Jobs(services);
    const server = createHttpServer(routeApp(app, services, gatekeeper, handlers));
    const metricsServer = settings.METRICS_PORT ? services.metrics.createServer() : undefined;
    const sockets = serveSockets(server, services, gatekeeper, hub);

    async function stop(): Promise<void> {
        sockets.close();
        await Promise.all([drain(server), metricsServer && drain(metricsServer), jobs.stop()]);
        await services.database.close();
        await relay?.stop();
    }

    try {
        await relay?.connect();
        await sweep(services);
        if (metricsServer) await listen(metricsServer, settings.METRICS_HOST, settings.METRICS_PORT!, "METRICS_PORT");
        const url = await listen(server, settings.HOST, settings.PORT, "PORT");

        jobs.repeat("sweep", sweepPauseMs, stopping => sweep(services, stopping));
        jobs.repeat("ticker", 500, () => hub.ticker.flush());
        jobs.repeat("token expiry", 1000, () => hub.closeExpired());
        jobs.repeat("roll call", 30_000, sockets.callRoll);
        jobs.repeat("push", 1000, createCourier(services));
        jobs.repeat("housekeeping", HOUR_MS / 12, () => keepHouse(services));
        if (relay) jobs.repeat("relay", 1000, () => relay.check());
        return { url, services, stop };
    } catch (error) {
        await stop();
        throw error;
    }
}
