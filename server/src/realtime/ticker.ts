import { seoulDay, type Day } from "@unlisted/common";
import { readQuotes } from "../companies/quotes";
import type { Services } from "../services";
import { frameOf } from "./notices";
import type { Peer } from "./peer";

/** Changes that many people watch are gathered and sent at a fixed pace, however busy the market is. */
export class Ticker {
    /** For each changed company, whether its profile changed too. */
    private changed = new Map<string, boolean>();
    private hasQueueChanged = false;
    private day: Day;

    constructor(
        private readonly services: Services,
        private readonly peers: () => Peer[],
    ) {
        this.day = seoulDay(services.now());
    }

    companyChanged(companyId: string, profile: boolean): void {
        if (!this.changed.get(companyId)) this.changed.set(companyId, profile);
    }

    queueChanged(): void {
        this.hasQueueChanged = true;
    }

    /** Every company's prevClose can move at midnight. */
    private async noticeNewDay(): Promise<void> {
        const today = seoulDay(this.services.now());
        if (today === this.day) return;
        for (const { id } of await this.services.database.rows<{ id: string }>("SELECT id FROM companies"))
            this.companyChanged(id, false);
        this.day = today;
    }

    async flush(): Promise<void> {
        if (this.hasQueueChanged)
            for (const peer of this.peers()) if (peer.isOperator) peer.deliver(frameOf("queue.updated", {}));
        this.hasQueueChanged = false;
        await this.noticeNewDay();

        const { changed } = this;
        if (changed.size === 0) return;
        this.changed = new Map();
        const quotes = await readQuotes(this.services.database, [...changed.keys()], this.services.now()).catch(error => {
            changed.forEach((profile, companyId) => this.companyChanged(companyId, profile));
            throw error;
        });
        const frames = new Map(
            quotes.map(quote => [
                quote.companyId,
                [
                    frameOf("price.updated", quote),
                    frameOf("company.updated", { companyId: quote.companyId, profile: changed.get(quote.companyId)! }),
                ],
            ]),
        );
        for (const peer of this.peers()) {
            for (const companyId of peer.companyIds ?? frames.keys())
                frames.get(companyId)?.forEach(frame => peer.deliver(frame));
        }
    }
}
