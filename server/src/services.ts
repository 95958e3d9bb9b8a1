import type { Instant } from "@unlisted/common";
import type { Logger } from "pino";
import type { Database } from "./database/database";
import type { RateLimits } from "./http/rate-limits";
import type { Metrics } from "./metrics";
import type { Notice } from "./realtime/notices";
import type { Secrets } from "./secrets";
import type { Settings } from "./settings";

/** What a running server gives to every route, frame and background job. */
export interface Services {
    settings: Settings;
    database: Database;
    secrets: Secrets;
    isSample: boolean;
    limits: RateLimits;
    metrics: Metrics;
    log: Logger;
    now: () => Instant;
    publish: (notices: Notice[]) => void;
}
