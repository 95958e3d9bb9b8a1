import { resolve } from "node:path";
import { z } from "zod";
import { SetupError } from "./setup-error";

function between(least: number, most: number): z.ZodCoercedNumber {
    return z.coerce.number(`must be a number from ${least} to ${most}`).min(least).max(most);
}

const Environment = z.object({
    HOST: z.string().default("127.0.0.1"),
    PORT: between(0, 65_535).int().default(4000),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
        .optional(),
    DATABASE_POOL_SIZE: between(1, 500).int().default(16),
    DATA_DIR: z
        .string()
        .default("data")
        .transform(path => resolve(path)),
    SECRET_KEY: z.string().min(32, "must have 32 characters or more").optional(),
    SETTLEMENT_ACCOUNT: z.string().optional(),
    TRANSACTION_TAX_PERCENT: between(0, 100).default(0.35),
    TRUST_PROXY: z.string().default("false"),
    METRICS_HOST: z.string().default("127.0.0.1"),
    METRICS_PORT: between(0, 65_535).int().optional(),
    LOG_LEVEL: z
        .enum(["debug", "info", "warn", "error", "silent"], "must be debug, info, warn, error or silent")
        .default("info"),
    EXPO_ACCESS_TOKEN: z.string().optional(),
});
export type Settings = z.infer<typeof Environment>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
    const given = Object.entries(environment).filter(([, value]) => value?.trim());
    const { data, error } = Environment.safeParse(Object.fromEntries(given));
    if (error) throw new SetupError(error.issues.map(issue => `${issue.path.join()} ${issue.message}`).join("; "));
    if (data.DATABASE_URL && !data.SECRET_KEY) {
        throw new SetupError("SECRET_KEY is required with DATABASE_URL: 32 characters or more, the same on every process");
    }
    return data;
}
