import { routeRequest, type Problem, type RouteAnswer, type RouteInput, type RouteName, type Tokens } from "@unlisted/common";
import { request } from "undici";

export class Refused extends Error {
    constructor(
        route: string,
        readonly problem: Problem,
    ) {
        super(`${route}: ${problem.status} ${problem.detail}`);
    }
}

/** One person calling the HTTP API, as any outside client would. */
export class ApiCaller {
    id = "";
    tokens?: Tokens;

    constructor(public url: string) {}

    /** Sends one request, whatever becomes of it. */
    async send<Name extends RouteName>(
        name: Name,
        input?: RouteInput<Name>,
        headers: Record<string, string> = {},
    ): Promise<RouteAnswer<Name>> {
        const { method, url, data } = routeRequest(name, input);
        const authorization = this.tokens && `Bearer ${this.tokens.accessToken}`;
        const response = await request(this.url + url, {
            method,
            body: JSON.stringify(data),
            headers: { authorization, "content-type": "application/json", ...headers },
        });
        const isJson = String(response.headers["content-type"]).includes("json");
        const answer = isJson ? await response.body.json() : Buffer.from(await response.body.arrayBuffer());
        if (response.statusCode >= 400) throw new Refused(name, answer as Problem);
        return answer as RouteAnswer<Name>;
    }

    /** Refreshes an expired token once. */
    async call<Name extends RouteName>(
        name: Name,
        input?: RouteInput<Name>,
        headers?: Record<string, string>,
    ): Promise<RouteAnswer<Name>> {
        try {
            return await this.send(name, input, headers);
        } catch (error) {
            if (!this.tokens || !(error instanceof Refused) || error.problem.status !== 401) throw error;
            this.tokens = await this.send("POST /auth/refresh", this.tokens);
            return this.send(name, input, headers);
        }
    }

    async enter(door: "sign-in" | "sign-up", email: string, password: string): Promise<this> {
        this.tokens = await this.send(`POST /auth/${door}`, { email, password });
        this.id = (await this.send("GET /me")).id;
        return this;
    }
}
