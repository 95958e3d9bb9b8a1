import type { Language } from "@unlisted/common";
import { WebSocket } from "ws";
import type { Pass } from "../accounts/access-tokens";

const MAX_UNSENT_BYTES = 1024 * 1024;

/** A client's socket, with the little that is kept about it. */
export class Peer extends WebSocket {
    pass?: Pass;
    isOperator = false;
    language: Language = "en";
    /** The companies whose prices it wants. Until it says, it gets them all. */
    companyIds?: Set<string>;
    /** Frames that arrived while its token was being checked. */
    backlog?: Buffer[];
    isAnswering = true;

    /** A client that does not read is dropped; it catches up when it reconnects. */
    deliver(frame: string): void {
        if (this.bufferedAmount > MAX_UNSENT_BYTES) this.terminate();
        else if (this.readyState === this.OPEN) this.send(frame);
    }
}
