import { foldText, type Company, type Quote } from "@unlisted/common";
import { getChoseong } from "es-hangul";
import type { Command } from "../database/command";
import { newId } from "../database/ids";
import { companyLock } from "../database/locks";
import { changeable } from "../database/tables";
import { readCompany } from "./quotes";

type Profile = Pick<Company, "name" | "sector" | "founded" | "employees" | "shareClass" | "parValue" | "tickSize">;
type SearchKeys = Record<"foldedName" | "nameInitials" | "foldedSector", string>;
export type CompanyRow = Omit<Company, keyof Quote | "isWatched">;

const companies = changeable<CompanyRow & SearchKeys>("companies", [
    "name",
    "foldedName",
    "nameInitials",
    "sector",
    "foldedSector",
    "founded",
    "employees",
    "shareClass",
    "parValue",
    "tickSize",
    "status",
    "updatedAt",
]);

export function announceCompany(command: Command, companyId: string, profile: boolean): void {
    command.announce({}, () => [{ kind: "company", companyId, profile }]);
}

export function saveCompany(command: Command, company: Company): Company {
    const saved = { ...company, updatedAt: command.now };
    // Syllable by syllable, because getChoseong drops Latin letters.
    const initials = company.name.normalize().replace(/[가-힣]/g, syllable => getChoseong(syllable));
    command.insert(companies, {
        ...saved,
        foldedName: foldText(company.name),
        nameInitials: foldText(initials),
        foldedSector: foldText(company.sector),
    });
    announceCompany(command, company.id, true);
    return saved;
}

export function registerCompany(command: Command, profile: Profile): Company {
    const quote = { lastPrice: null, prevClose: null, bestBid: null, bestAsk: null };
    return saveCompany(command, {
        id: newId(),
        ...profile,
        ...quote,
        status: "active",
        isWatched: false,
        updatedAt: command.now,
    });
}

/** Waits for the company's trades in progress, and holds off new ones. */
export async function lockCompany(command: Command, id: string): Promise<Company> {
    await command.sql.rows(`SELECT ${companyLock("$1", "exclusive")}`, [id]);
    command.readClock();
    return readCompany({ sql: command.sql, now: command.now, caller: { id: command.actorId! } }, id);
}
