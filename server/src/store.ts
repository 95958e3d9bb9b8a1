import type { Logger } from "pino";
import { connectDatabase } from "./database/connect";
import type { Database } from "./database/database";
import { migrate } from "./database/migrate";
import { generatedKey } from "./key-file";
import { Secrets } from "./secrets";
import type { Settings } from "./settings";
import { seedHolidays } from "./settlement/holidays";
import { SetupError } from "./setup-error";

export interface Store {
    database: Database;
    secrets: Secrets;
    isSample: boolean;
}

/** Opens the platform's data, creating and migrating it as needed. */
export async function openStore(settings: Settings, log: Logger): Promise<Store> {
    const database = await connectDatabase(settings, log);
    try {
        await migrate(database);
        const secrets = new Secrets(settings.SECRET_KEY ?? generatedKey(settings.DATA_DIR));
        await database.rows("INSERT INTO platform (key_check) VALUES ($1) ON CONFLICT DO NOTHING", [secrets.keyCheck]);
        const { keyCheck, isSample } = await database.one<{ keyCheck: string; isSample: boolean }>("SELECT * FROM platform");
        if (keyCheck !== secrets.keyCheck) {
            throw new SetupError(
                "SECRET_KEY is not the key that this database was created with, so its account numbers cannot be read",
            );
        }
        await seedHolidays(database);
        return { database, secrets, isSample };
    } catch (error) {
        await database.close();
        throw error;
    }
}
