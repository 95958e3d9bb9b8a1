import { fields, type RouteName } from "@unlisted/common";
import { id, routes, typed, type RouteSpec } from "@unlisted/common/api";
import { Router, type Request, type Response } from "express";
import { pipeline } from "node:stream/promises";
import { z } from "zod";
import type { Gatekeeper } from "../accounts/gatekeeper";
import type { Services } from "../services";
import { enforceAccess } from "./access";
import type { Download, Handlers } from "./handlers";
import { found } from "./problems";
import { signedWrite } from "./signed-write";
import { validate } from "./validate";

const dateParameter = z.object({ date: typed(fields.day) });

function readInput(request: Request, spec: RouteSpec): object | Error {
    try {
        const { date, ...ids } = request.params;
        return {
            ...Object.fromEntries(Object.entries(ids).map(([name, value]) => [name, found(id.safeParse(value).data)])),
            ...(date && validate(dateParameter, { date })),
            ...(spec.query && validate(spec.query, request.query)),
            ...(spec.body && validate(spec.body, request.body ?? {})),
        };
    } catch (error) {
        return error as Error;
    }
}

function sendJson(response: Response, json: string | undefined): void {
    if (json === undefined) response.status(204).end();
    else response.setHeader("Content-Type", "application/json; charset=utf-8").end(json);
}

/** Serves the route table: who may call, what is valid, then the feature's handler. */
export function createRouter(services: Services, gatekeeper: Gatekeeper, handlers: Handlers): Router {
    async function serve(name: RouteName, request: Request, response: Response): Promise<void> {
        response.locals.route = name;
        const spec: RouteSpec = routes[name];
        const input = readInput(request, spec);
        const handle = (context: object): unknown => {
            if (input instanceof Error) throw input;
            return (handlers[name] as (context: object, input: object) => unknown)(context, input);
        };
        if (spec.access === "public")
            return sendJson(response, JSON.stringify(await handle({ services, address: request.ip })));

        const pass = await gatekeeper.readHeader(request.headers.authorization);
        response.locals.userId = pass.userId;
        services.limits.requests.spend(pass.userId);
        if (!name.startsWith("GET")) {
            return sendJson(
                response,
                await signedWrite(services, { name, spec, pass, input, key: request.get("Idempotency-Key") }, handle),
            );
        }
        const caller = await gatekeeper.admit(pass);
        enforceAccess(spec.access, caller);
        const answer = await handle({ services, sql: services.database, now: services.now(), caller });
        if (!spec.file) return sendJson(response, JSON.stringify(answer));
        const { filename, content } = answer as Download;
        await pipeline(content, response.attachment(filename).type(spec.file));
    }

    const router = Router();
    for (const name of Object.keys(routes) as RouteName[]) {
        const [method, path] = name.split(" ") as [string, string];
        router[method.toLowerCase() as "get"](path, (request, response) => serve(name, request, response));
    }
    return router;
}
