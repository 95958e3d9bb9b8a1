import { LRUCache } from "lru-cache";
import { TooMany } from "./problems";

/** A token bucket per user, in this process's memory. */
class RateLimit {
    private readonly buckets = new LRUCache<string, { tokens: number; filledAt: number }>({ max: 50_000 });

    constructor(
        private readonly perSecond: number,
        private readonly burst: number,
        private readonly clock: () => number,
    ) {}

    spend(userId: string): void {
        const now = this.clock();
        const bucket = this.buckets.get(userId) ?? { tokens: this.burst, filledAt: now };
        const tokens = Math.min(this.burst, bucket.tokens + (Math.max(now - bucket.filledAt, 0) * this.perSecond) / 1000);
        if (tokens < 1) throw new TooMany(Math.ceil((1 - tokens) / this.perSecond));
        this.buckets.set(userId, { tokens: tokens - 1, filledAt: now });
    }
}

export type RateLimits = Record<"requests" | "messages" | "passwordChanges", RateLimit>;

export function createRateLimits(clock: () => number): RateLimits {
    return {
        requests: new RateLimit(50, 500, clock),
        messages: new RateLimit(10, 100, clock),
        passwordChanges: new RateLimit(1 / 30, 10, clock),
    };
}
