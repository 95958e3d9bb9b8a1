import type { ServerEvents } from "@unlisted/common";

/** Something that every process must hear once a write has been committed. */
export type Notice =
    | { kind: "frame"; to: string[]; frame: string }
    | { kind: "company"; companyId: string; profile: boolean }
    | { kind: "queue" }
    | { kind: "signed-out"; sessionId: string }
    | { kind: "resync" };

export function frameOf<Type extends keyof ServerEvents>(type: Type, data: ServerEvents[Type]): string {
    return JSON.stringify({ type, data });
}

export function tell<Type extends keyof ServerEvents>(to: string[], type: Type, data: ServerEvents[Type]): Notice {
    return { kind: "frame", to, frame: frameOf(type, data) };
}
