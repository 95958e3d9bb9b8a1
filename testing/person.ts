import { routes } from "@unlisted/common/api";
import { randomBytes } from "node:crypto";
import { ApiCaller, Refused } from "../server/src/sample/api-caller";
import { Device } from "./device";

export const PASSWORD = "correct horse battery";

/** A caller with an address of its own, whose every answer is checked against the published schema. */
export class Person extends ApiCaller {
    address = `10.${randomBytes(3).join(".")}`;

    constructor(market, email = `person-${randomBytes(6).toString("hex")}@example.com`) {
        super(market.url);
        Object.assign(this, { market, email });
    }

    async send(name, input, headers) {
        this.market.tick();
        const answer = await super.send(name, input, { "x-forwarded-for": this.address, ...headers });
        routes[name].answer?.parse(answer);
        return answer;
    }

    /** Tests jump further ahead than a refresh token lasts. */
    async call(name, input, headers) {
        return this.send(name, input, headers).catch(async error => {
            if (error.problem?.code !== "unauthorized" || !this.tokens) throw error;
            await this.signIn();
            return this.send(name, input, headers);
        });
    }

    signIn() {
        return this.enter("sign-in", this.email, PASSWORD);
    }

    /** Answers the problem, or status 200 with the answer. */
    attempt(name, input, headers) {
        return this.call(name, input, headers).then(
            answer => ({ status: 200, answer }),
            error => (error instanceof Refused ? error.problem : Promise.reject(error)),
        );
    }

    async list(name, input) {
        const { items, next } = await this.call(name, { limit: 200, ...input });
        return next ? [...items, ...(await this.list(name, { ...input, cursor: next }))] : items;
    }

    async connect(url = this.url) {
        await this.call("GET /me");
        const device = new Device(url, { authorization: `Bearer ${this.tokens.accessToken}` });
        await device.event("ready");
        return device;
    }

    order = ({ id, orderId = id }) => this.call("GET /orders/:id", { id: orderId });
    thread = ({ id, negotiationId = id }) => this.call("GET /negotiations/:id", { id: negotiationId });
    contract = ({ id }) => this.call("GET /contracts/:id", { id });
    messages = ({ id, negotiationId = id }) => this.list("GET /negotiations/:id/messages", { id: negotiationId, after: 0 });
    holding = async ({ id, companyId = id }) => (await this.list("GET /me/holdings", { companyId }))[0];
    propose = (order, quantity = order.remaining, price = order.price) =>
        this.call("POST /orders/:id/negotiations", { id: order.id, price, quantity });
    accept = thread => this.call("POST /proposals/:id/accept", { id: thread.lastProposalId });
}
