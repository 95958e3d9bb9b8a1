import { CLOSE_RESYNC, CLOSE_UNAUTHORIZED, MINUTE_MS } from "@unlisted/common";
import { LRUCache } from "lru-cache";
import type { Services } from "../services";
import type { Notice } from "./notices";
import type { Peer } from "./peer";
import { Ticker } from "./ticker";

/** This process's signed-in sockets, and what each notice means for them. */
export class Hub {
    readonly ticker: Ticker;
    private readonly byUser = new Map<string, Peer[]>();
    // A sign-out can land between a socket's check and its joining.
    private readonly justSignedOut = new LRUCache<string, true>({ max: 10_000, ttl: MINUTE_MS });

    constructor(private readonly services: Services) {
        this.ticker = new Ticker(services, () => this.peers());
    }

    private peers(): Peer[] {
        return [...this.byUser.values()].flat();
    }

    join(peer: Peer): void {
        const { userId, sessionId } = peer.pass!;
        this.byUser.set(userId, [peer].concat(this.byUser.get(userId) ?? []));
        this.services.metrics.sockets.inc();
        if (this.justSignedOut.has(sessionId)) peer.close(CLOSE_UNAUTHORIZED);
    }

    leave(peer: Peer): void {
        if (!peer.pass) return;
        const others = this.byUser.get(peer.pass.userId)!.filter(other => other !== peer);
        if (others.length > 0) this.byUser.set(peer.pass.userId, others);
        else this.byUser.delete(peer.pass.userId);
        this.services.metrics.sockets.dec();
    }

    closeExpired(): void {
        const now = Date.parse(this.services.now());
        for (const peer of this.peers()) if (peer.pass!.expiresAt <= now) peer.close(CLOSE_UNAUTHORIZED);
    }

    hear(notice: Notice): void {
        switch (notice.kind) {
            case "frame":
                return notice.to.forEach(userId => this.byUser.get(userId)?.forEach(peer => peer.deliver(notice.frame)));
            case "company":
                return this.ticker.companyChanged(notice.companyId, notice.profile);
            case "queue":
                return this.ticker.queueChanged();
            case "signed-out":
                this.justSignedOut.set(notice.sessionId, true);
                return this.peers()
                    .filter(peer => peer.pass!.sessionId === notice.sessionId)
                    .forEach(peer => peer.close(CLOSE_UNAUTHORIZED));
            case "resync":
                return this.peers().forEach(peer => peer.close(CLOSE_RESYNC));
        }
    }
}
