import { shiftInstant, type Instant } from "@unlisted/common";
import { TooMany } from "../http/problems";
import type { Services } from "../services";

interface Count {
    attempts: number;
    expiresAt: Instant;
}

/** A count over a window, kept in the database so that every process shares it. */
export class Throttle {
    private readonly key: string;

    constructor(
        private readonly services: Services,
        subject: string[],
        private readonly most: number,
        private readonly windowMs: number,
    ) {
        this.key = services.secrets.digest(JSON.stringify(subject));
    }

    private refuseUntil({ expiresAt }: Count): never {
        throw new TooMany(Math.max(1, Math.ceil((Date.parse(expiresAt) - Date.parse(this.services.now())) / 1000)));
    }

    async refuseIfSpent(): Promise<void> {
        const count = await this.services.database.row<Count>("SELECT * FROM throttles WHERE key = $1 AND expires_at > $2", [
            this.key,
            this.services.now(),
        ]);
        if (count && count.attempts >= this.most) this.refuseUntil(count);
    }

    async spend(): Promise<void> {
        const now = this.services.now();
        const count = await this.services.database.one<Count>(
            `INSERT INTO throttles AS t VALUES ($1, 1, $3) ON CONFLICT (key) DO UPDATE SET
                attempts = CASE WHEN t.expires_at > $2 THEN t.attempts + 1 ELSE 1 END,
                expires_at = CASE WHEN t.expires_at > $2 THEN t.expires_at ELSE $3 END
             RETURNING *`,
            [this.key, now, shiftInstant(now, this.windowMs)],
        );
        if (count.attempts > this.most) this.refuseUntil(count);
    }
}
