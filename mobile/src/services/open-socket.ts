import type { Language } from "@unlisted/common";

// React Native's WebSocket takes headers as a third argument, which the DOM's types lack.
type NativeSocket = new (url: string, protocols: undefined, options: { headers: Record<string, string> }) => WebSocket;

export function openSocket(url: string, token: string, language: Language): WebSocket {
    return new (WebSocket as unknown as NativeSocket)(url, undefined, {
        headers: { Authorization: `Bearer ${token}`, "Accept-Language": language },
    });
}
