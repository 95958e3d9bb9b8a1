import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { Problem, routes, type RouteSpec } from "@unlisted/common/api";
import { z } from "zod";
import { VERSION } from "../paths";

function describeRoute(name: string, spec: RouteSpec): RouteConfig {
    const [method, path] = name.split(" ") as [string, string];
    const parameters = [...path.matchAll(/:(\w+)/g)].map(
        ([, parameter]) => [parameter!, parameter === "date" ? z.iso.date() : z.uuid()] as const,
    );
    const isSigned = spec.access !== "public";
    const schema = spec.file ? z.string() : spec.answer;
    return {
        method: method.toLowerCase() as RouteConfig["method"],
        path: path.replace(/:(\w+)/g, "{$1}"),
        summary: spec.summary,
        tags: [spec.access],
        security: isSigned ? [{ bearer: [] }] : [],
        request: {
            params: z.object(Object.fromEntries(parameters)),
            query: spec.query,
            headers: isSigned && method !== "GET" ? z.object({ "Idempotency-Key": z.string().max(255).optional() }) : undefined,
            body: spec.body && { content: { "application/json": { schema: spec.body } } },
        },
        responses: {
            ...(schema
                ? { 200: { description: "Done", content: { [spec.file ?? "application/json"]: { schema } } } }
                : { 204: { description: "Done" } }),
            default: { description: "Refused", content: { "application/problem+json": { schema: Problem } } },
        },
    };
}

function generate(): object {
    const registry = new OpenAPIRegistry();
    registry.registerComponent("securitySchemes", "bearer", { type: "http", scheme: "bearer" });
    for (const [name, spec] of Object.entries(routes)) registry.registerPath(describeRoute(name, spec));
    return new OpenApiGeneratorV31(registry.definitions).generateDocument({
        openapi: "3.1.0",
        info: { title: "Unlisted Stock Trading", version: VERSION },
    });
}

let document: object | undefined;

export function describeApi(): object {
    return (document ??= generate());
}
