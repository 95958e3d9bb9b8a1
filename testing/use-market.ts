import { cpSync } from "node:fs";
import { join } from "node:path";
import { afterAll, afterEach, beforeAll, expect, inject } from "vitest";
import { LocalMarket } from "./local-market";
import { newDatabase } from "./postgres-cluster";
import { newFolder } from "./scratch";

const MONDAY_MORNING = "2027-01-04T10:00:00+09:00";

export const scratchFolder = () => newFolder(inject("scratch"));

/** The settings for an empty database of the kind that this run is on. */
export async function emptyDatabase() {
    if (inject("clusterUrl")) return newDatabase(inject("clusterUrl"));
    const DATA_DIR = scratchFolder();
    cpSync(join(inject("scratch"), "template"), DATA_DIR, { recursive: true });
    return { DATA_DIR };
}

/** One server for a file of tests. Every test ends with the audit. */
export function useMarket(environment) {
    const market = new LocalMarket();
    beforeAll(async () => void (await market.start({ ...(await emptyDatabase()), ...environment }, MONDAY_MORNING)));
    afterEach(async () => expect(await market.faults()).toEqual([]));
    afterAll(() => market.stop());
    return market;
}
