import { CLOSE_RESYNC, CLOSE_UNAUTHORIZED } from "@unlisted/common";
import type { IncomingMessage, Server } from "node:http";
import { WebSocketServer, type ServerOptions, type WebSocket } from "ws";
import type { Pass } from "../accounts/access-tokens";
import type { Gatekeeper } from "../accounts/gatekeeper";
import { languageOf, signedOut, toRefusal } from "../http/problems";
import type { Services } from "../services";
import { createFrameHandler, readFrame } from "./frame-handler";
import type { Hub } from "./hub";
import { frameOf } from "./notices";
import { Peer } from "./peer";

const SIGN_IN_WAIT_MS = 5000;
const MAX_FRAME_BYTES = 16 * 1024;

interface SocketServer {
    /** Drops the sockets that did not answer the last call, and calls again. */
    callRoll: () => void;
    close: () => void;
}

export function serveSockets(server: Server, services: Services, gatekeeper: Gatekeeper, hub: Hub): SocketServer {
    const options = { noServer: true, path: "/ws", maxPayload: MAX_FRAME_BYTES, closeTimeout: 2000, WebSocket: Peer };
    const sockets = new WebSocketServer(options as ServerOptions);
    const peers = sockets.clients as Set<Peer>;
    const handleFrame = createFrameHandler(services);

    async function admit(peer: Peer, reading: Promise<Pass>): Promise<void> {
        peer.backlog = [];
        peer.pause();
        try {
            const pass = await reading;
            const caller = await gatekeeper.admit(pass);
            if (peer.readyState !== peer.OPEN) return;
            hub.join(Object.assign(peer, { pass, isOperator: caller.role === "operator" }));
            peer.deliver(frameOf("ready", { now: services.now() }));
            for (const data of peer.backlog) void handleFrame(peer, data);
        } catch (error) {
            peer.close(toRefusal(error, services.log).status < 500 ? CLOSE_UNAUTHORIZED : CLOSE_RESYNC);
        } finally {
            peer.backlog = undefined;
            peer.resume();
        }
    }

    async function readAuthFrame(peer: Peer, data: Buffer): Promise<Pass> {
        const frame = readFrame(data);
        if (frame.type !== "auth") throw signedOut();
        peer.language = frame.data.language ?? peer.language;
        return gatekeeper.readToken(frame.data.token);
    }

    // These listeners are shared by all sockets, so an idle one holds no closures.
    function onMessage(this: WebSocket, data: Buffer): void {
        const peer = this as Peer;
        if (peer.readyState !== peer.OPEN) return;
        if (peer.backlog) peer.backlog.push(data);
        else void (peer.pass ? handleFrame(peer, data) : admit(peer, readAuthFrame(peer, data)));
    }
    function onPong(this: WebSocket): void {
        (this as Peer).isAnswering = true;
    }
    function onClose(this: WebSocket): void {
        hub.leave(this as Peer);
    }
    const onError = (err: Error): void => services.log.debug({ err }, "a socket broke the protocol");
    const closeIfSilent = (peer: Peer): void => void (peer.pass ?? peer.backlog ?? peer.close(CLOSE_UNAUTHORIZED));

    function greet(socket: WebSocket, request: IncomingMessage): void {
        const peer = socket.on("message", onMessage).on("pong", onPong).on("close", onClose).on("error", onError) as Peer;
        peer.language = languageOf(request);
        if (request.headers.authorization) void admit(peer, gatekeeper.readHeader(request.headers.authorization));
        else setTimeout(closeIfSilent, SIGN_IN_WAIT_MS, peer).unref();
    }
    server.on("upgrade", (request, socket, head) => sockets.handleUpgrade(request, socket, head, greet));

    return {
        callRoll() {
            for (const peer of peers) {
                if (peer.isAnswering) peer.ping();
                else peer.terminate();
                peer.isAnswering = false;
            }
        },
        close() {
            sockets.close();
            for (const peer of peers) peer.close(CLOSE_RESYNC);
        },
    };
}
