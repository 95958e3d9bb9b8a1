import type { Instant } from "@unlisted/common";
import type { Notice } from "../realtime/notices";
import type { Services } from "../services";
import { Changes } from "./changes";
import { DatabaseAway, type Connection } from "./database";

/** One write: lock, check, change rows in memory, store them, commit, and only then tell anyone. */
export class Command extends Changes {
    now: Instant;
    /** Null when a deadline acts. */
    actorId: string | null = null;
    private readonly announcements = new Map<object, () => Notice[]>();

    constructor(
        readonly services: Services,
        readonly sql: Connection,
    ) {
        super();
        this.now = services.now();
    }

    /** Waiting for a lock takes time, and a deadline may pass meanwhile. */
    readClock(): void {
        this.now = this.services.now();
    }

    /** Each subject is announced once, as it stands after the commit. */
    announce(subject: object, notices: () => Notice[]): void {
        if (!this.announcements.has(subject)) this.announcements.set(subject, notices);
    }

    notices(): Notice[] {
        return [...this.announcements.values()].flatMap(build => build());
    }
}

/** If a write may have been committed unannounced, every client must look again. */
export function resyncIfInDoubt(services: Services, error: unknown): never {
    if (error instanceof DatabaseAway && error.inDoubt) services.publish([{ kind: "resync" }]);
    throw error;
}

export async function runCommand<Result>(services: Services, work: (command: Command) => Promise<Result>): Promise<Result> {
    const { command, result } = await services.database
        .transaction(async sql => {
            const command = new Command(services, sql);
            const result = await work(command);
            command.store(sql);
            return { command, result };
        })
        .catch(error => resyncIfInDoubt(services, error));
    services.publish(command.notices());
    return result;
}
