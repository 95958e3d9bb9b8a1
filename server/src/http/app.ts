import express, { type ErrorRequestHandler, type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { randomUUID } from "node:crypto";
import type { Gatekeeper } from "../accounts/gatekeeper";
import type { Services } from "../services";
import type { Settings } from "../settings";
import { SetupError } from "../setup-error";
import type { Handlers } from "./handlers";
import { languageOf, notFound, TooMany, toRefusal } from "./problems";
import { createRouter } from "./router";
import { createWebApp } from "./web-app";

export function createApp({ TRUST_PROXY: trusted }: Settings): Express {
    const app = express().disable("etag").disable("x-powered-by");
    try {
        return app.set("trust proxy", /^(true|false|\d+)$/.test(trusted) ? JSON.parse(trusted) : trusted);
    } catch {
        throw new SetupError("TRUST_PROXY must be a number of hops, a list of addresses, or a name such as loopback");
    }
}

/** Logs the route's name and never the URL, headers or body, which can hold names, tokens and account numbers. */
function observe({ log, metrics }: Services): RequestHandler {
    return (_request, response, next) => {
        const startedAt = performance.now();
        const requestId = (response.locals.requestId = randomUUID());
        response.setHeader("X-Request-Id", requestId).setHeader("Cache-Control", "no-store");
        response.on("close", () => {
            const { route = "other", userId } = response.locals as { route?: string; userId?: string };
            const elapsed = performance.now() - startedAt;
            metrics.requests.observe({ route, status: response.statusCode }, elapsed / 1000);
            log.info({ requestId, route, userId, status: response.statusCode, ms: Math.round(elapsed) }, "request");
        });
        next();
    };
}

function answerProblem({ log }: Services): ErrorRequestHandler {
    return (error, request, response, _next) => {
        if (response.headersSent || response.destroyed) return void response.destroy();
        const refusal = toRefusal(error, log, response.locals.requestId as string);
        if (refusal instanceof TooMany) response.setHeader("Retry-After", refusal.retryAfterSeconds);
        if (refusal.status === 401) response.setHeader("WWW-Authenticate", "Bearer");
        response
            .status(refusal.status)
            .type("application/problem+json")
            .json(refusal.toProblem(languageOf(request)));
    };
}

export function routeApp(app: Express, services: Services, gatekeeper: Gatekeeper, handlers: Handlers): Express {
    // All that an answer which is not a page needs. The web app adds the rest.
    const nothingRuns = helmet.contentSecurityPolicy({
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    });
    app.use(observe(services), nothingRuns, helmet.xContentTypeOptions(), helmet.strictTransportSecurity());
    app.use(express.json({ limit: "1mb", strict: false }));
    app.use(createRouter(services, gatekeeper, handlers));
    app.get("/", (_request, response) => response.redirect("/app"));
    app.use("/app", createWebApp());
    app.use((_request, _response, next) => next(notFound()));
    app.use(answerProblem(services));
    return app;
}
