import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { WebSocket } from "ws";

/** A real socket that keeps every frame it gets. */
export class Device {
    frames = [];

    constructor(url, headers = {}) {
        this.socket = new WebSocket(`${url.replace("http", "ws")}/ws`, { headers }).setMaxListeners(0);
        this.socket.on("message", data => this.frames.push(JSON.parse(data))).on("error", () => undefined);
        this.closed = new Promise(resolve => this.socket.on("close", resolve));
    }

    all(type) {
        return this.frames.filter(frame => frame.type === type).map(frame => frame.data);
    }

    async until(matches, from = 0) {
        for (;;) {
            const frame = this.frames.slice(from).find(matches);
            if (frame) return frame.data;
            const code = await Promise.race([once(this.socket, "message"), this.closed]);
            if (typeof code === "number") throw new Error(`The socket closed with ${code}`);
        }
    }

    event(type, matches = () => true) {
        return this.until(frame => frame.type === type && matches(frame.data));
    }

    send(type, data) {
        this.socket.send(JSON.stringify({ type, data }));
    }

    /** Answers the acknowledgement or the refusal. */
    say(negotiationId, text, clientId = randomUUID()) {
        this.send("message.send", { negotiationId, clientId, text });
        return this.until(frame => frame.data.clientId === clientId, this.frames.length);
    }

    /** Once this answers, every earlier event has arrived. */
    drain() {
        this.send("ping");
        return this.until(frame => frame.type === "pong", this.frames.length);
    }
}
