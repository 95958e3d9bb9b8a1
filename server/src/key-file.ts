import { randomBytes } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { renameDurably } from "./durable-files";

const keyFile = (dataDir: string): string => join(dataDir, "secret-key");

export function saveKey(dataDir: string, key: string): void {
    writeFileSync(`${keyFile(dataDir)}.new`, key, { mode: 0o600 });
    renameDurably(`${keyFile(dataDir)}.new`, keyFile(dataDir));
}

/** The key that stands in for SECRET_KEY beside an embedded database. */
export function generatedKey(dataDir: string): string {
    if (!existsSync(keyFile(dataDir))) saveKey(dataDir, randomBytes(32).toString("base64url"));
    return readFileSync(keyFile(dataDir), "utf8").trim();
}
