// The schemas are exported as types only, which keeps zod out of the app's bundle.
export type * from "./api/entities";
export type * from "./api/frames";
export type * from "./api/operator-entities";
export type * from "./api/routes";
export * from "./contract-rules";
export * from "./fields";
export * from "./language";
export * from "./limits";
export * from "./money";
export * from "./refusals";
export * from "./route-request";
export * from "./seoul-time";
export * from "./states";
export * from "./trading-rules";
export * from "./typed-input";
