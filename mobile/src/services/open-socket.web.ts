import type { ClientFrame, Language } from "@unlisted/common";

/** A browser cannot set a header on the handshake, so the token is the first frame. */
export function openSocket(url: string, token: string, language: Language): WebSocket {
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: "auth", data: { token, language } } satisfies ClientFrame));
    return socket;
}
