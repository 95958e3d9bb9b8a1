import { CLOSE_UNAUTHORIZED, type ClientFrame, type ServerEvents, type ServerFrame } from "@unlisted/common";
import { refreshTokens, SERVER_URL } from "./api";
import { useConnection } from "./connection";
import { openSocket } from "./open-socket";
import { usePreferences } from "./preferences";
import { useSession } from "./session";

const QUIET_MS = 20_000;
const ANSWER_MS = 8000;
const MAX_BACKOFF_MS = 15_000;

const listeners = new Set<(frame: ServerFrame) => void>();
let socket: WebSocket | undefined;
/** Whatever comes next: a ping, giving up on an answer, or another attempt. */
let timer: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

function schedule(step: () => void, delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
}

export function onEvent<Type extends keyof ServerEvents>(type: Type, handle: (data: ServerEvents[Type]) => void): () => void {
    const listener = (frame: ServerFrame): void => void (frame.type === type && handle(frame.data as ServerEvents[Type]));
    listeners.add(listener);
    return () => void listeners.delete(listener);
}

export function sendFrame(frame: ClientFrame): void {
    if (useConnection.getState().status === "ready") socket?.send(JSON.stringify(frame));
}

export function disconnect(status: "connecting" | "down"): void {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onmessage: null, onclose: null }).close();
    socket = undefined;
    useConnection.setState({ status });
}

/** A dead connection can look open for ever, so silence after a ping counts as a loss. */
function ping(): void {
    sendFrame({ type: "ping" });
    schedule(retry, ANSWER_MS);
}

function retry(): void {
    disconnect(failures > 0 ? "down" : "connecting");
    schedule(connect, Math.min(300 * 2 ** failures++, MAX_BACKOFF_MS) * (0.25 + 0.75 * Math.random()));
}

function receive(frame: ServerFrame): void {
    schedule(ping, QUIET_MS);
    if (frame.type === "ready" || frame.type === "pong") {
        failures = 0;
        useConnection.setState({
            status: "ready",
            clockOffset: Math.round((Date.parse(frame.data.now) - Date.now()) / 1000) * 1000,
        });
    }
    for (const listener of listeners) listener(frame);
}

/** Opens a new socket in place of any old one. Its `ready` event makes everything resync. */
export function connect(): void {
    const { tokens } = useSession.getState();
    disconnect(tokens && useConnection.getState().status === "down" ? "down" : "connecting");
    if (!tokens) return;
    socket = openSocket(`${SERVER_URL.replace(/^http/, "ws")}/ws`, tokens.accessToken, usePreferences.getState().language);
    socket.onmessage = ({ data }) => receive(JSON.parse(data as string) as ServerFrame);
    socket.onclose = ({ code }) => {
        if (code !== CLOSE_UNAUTHORIZED) return retry();
        disconnect("connecting");
        refreshTokens().then(retry, retry);
    };
    schedule(retry, ANSWER_MS);
}
