import type { Logger } from "pino";
import { createLog } from "../log";
import { readSettings, type Settings } from "../settings";
import { openStore, type Store } from "../store";

export async function withStore<Result>(
    work: (store: Store, settings: Settings, log: Logger) => Promise<Result>,
): Promise<Result> {
    const [settings, log] = [readSettings(process.env), createLog("error")];
    const store = await openStore(settings, log);
    return work(store, settings, log).finally(() => store.database.close());
}
