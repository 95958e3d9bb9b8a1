import { formatCount } from "@unlisted/common";
import { audit } from "../audit/audit";
import { INVARIANTS } from "../audit/invariants";
import { backUp } from "../backup/backup";
import type { Progress } from "../backup/format";
import { restore } from "../backup/restore";
import { connectDatabase } from "../database/connect";
import { createLog } from "../log";
import { readSettings } from "../settings";
import { withStore } from "./with-store";

const showProgress: Progress = (table, rows) => console.error(`${formatCount(rows).padStart(12)}  ${table}`);

export async function runAudit(): Promise<void> {
    const breaches = await withStore(({ database }) => database.snapshot(audit));
    for (const { invariant, count, ids } of breaches) {
        console.log(
            [
                `BROKEN: ${invariant}`,
                ...ids,
                ...(count > ids.length ? [`and ${formatCount(count - ids.length)} more`] : []),
            ].join("\n  "),
        );
    }
    if (breaches.length > 0) process.exitCode = 1;
    else console.log(`All ${Object.keys(INVARIANTS).length} invariants hold`);
}

export async function runBackup(file: string): Promise<void> {
    await withStore((store, settings) => backUp(store, settings, file, showProgress));
    console.log(`Saved ${file}`);
}

export async function runRestore(file: string): Promise<void> {
    const settings = readSettings(process.env);
    const database = await connectDatabase(settings, createLog("error"));
    await restore(database, settings, file, showProgress).finally(() => database.close());
    console.log(`Restored ${file}`);
}
