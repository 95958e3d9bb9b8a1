import type { RouteName } from "./api/routes";

interface RouteRequest {
    method: string;
    /** The path, with its query. */
    url: string;
    data?: Record<string, unknown>;
}

/** Lays a route's input out as a request: named parameters go in the path, the rest in the query or the body. */
export function routeRequest(name: RouteName, input: object = {}): RouteRequest {
    const [method, template] = name.split(" ") as [string, string];
    const values = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined));
    const path = template.replace(/:(\w+)/g, (_, parameter: string) => {
        const value = encodeURIComponent(String(values.get(parameter)));
        values.delete(parameter);
        return value;
    });
    if (values.size === 0) return { method, url: path };
    if (method !== "GET") return { method, url: path, data: Object.fromEntries(values) };
    return {
        method,
        url: `${path}?${new URLSearchParams([...values].map(([key, value]): [string, string] => [key, String(value)])).toString()}`,
    };
}
