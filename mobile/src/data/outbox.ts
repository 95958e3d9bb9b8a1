import { useSession } from "@/services/session";
import { onEvent, sendFrame } from "@/services/socket";
import { deviceShelf } from "@/services/storage";
import { v7 as newClientId } from "uuid";
import { create } from "zustand";

export interface Unsent {
    clientId: string;
    negotiationId: string;
    text: string;
    /** The server's reason, once it has refused. */
    failure?: string;
}

// One key per message, so that two tabs of one person never overwrite each other's. Version 7 ids sort by time.
const keyOf = (kind: "unsent" | "draft", id = ""): string => `${useSession.getState().user?.id}:${kind}:${id}`;

function readUnsent(): Unsent[] {
    const keys = deviceShelf.getAllKeys().filter(key => key.startsWith(keyOf("unsent")));
    return keys.sort().map(key => JSON.parse(deviceShelf.getString(key)!) as Unsent);
}

export const useOutbox = create<Unsent[]>(readUnsent);
const reload = (): void => useOutbox.setState(readUnsent(), true);
const find = (clientId?: string | null): Unsent | undefined =>
    useOutbox.getState().find(unsent => unsent.clientId === clientId);

function store(unsent: Unsent): void {
    deviceShelf.set(keyOf("unsent", unsent.clientId), JSON.stringify(unsent));
    reload();
}

/** Stored before it is sent, and kept until acknowledged. The server knows a repeat by its id. */
export function sendText({ negotiationId, text, clientId = newClientId() }: Omit<Unsent, "clientId"> & Partial<Unsent>): void {
    store({ negotiationId, clientId, text });
    sendFrame({ type: "message.send", data: { negotiationId, clientId, text } });
}

export function discardUnsent({ clientId }: Unsent): void {
    deviceShelf.remove(keyOf("unsent", clientId));
    reload();
}

export function readDraft(negotiationId: string): string {
    return deviceShelf.getString(keyOf("draft", negotiationId)) ?? "";
}

export function saveDraft(negotiationId: string, text: string): void {
    if (text) deviceShelf.set(keyOf("draft", negotiationId), text);
    else deviceShelf.remove(keyOf("draft", negotiationId));
}

export function forgetWritingOf(userId: string): void {
    for (const key of deviceShelf.getAllKeys()) if (key.startsWith(userId)) deviceShelf.remove(key);
    reload();
}

export function runOutbox(): void {
    onEvent("ready", () => {
        reload();
        useOutbox
            .getState()
            .filter(unsent => !unsent.failure)
            .forEach(sendText);
    });
    onEvent("message.new", ({ clientId }) => {
        const acknowledged = find(clientId);
        // The cache tells its listeners on the next tick; leaving sooner would blink the bubble.
        if (acknowledged) setTimeout(() => discardUnsent(acknowledged));
    });
    onEvent("error", ({ clientId, detail }) => {
        const refused = find(clientId);
        if (refused) store({ ...refused, failure: detail });
    });
}
