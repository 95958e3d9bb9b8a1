import { LIVE_STATUSES } from "@unlisted/common";

/** Spelled out, not a parameter, so that the indexes of live orders apply. */
export const LIVE = `status IN ('${LIVE_STATUSES.join("', '")}')`;
