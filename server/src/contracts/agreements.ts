import type { Agreement } from "@unlisted/common";
import { hash } from "node:crypto";
import type { Command } from "../database/command";
import type { Sql } from "../database/database";
import { appendOnly } from "../database/tables";
import { wordAgreement, type AgreedTerms } from "./agreement-wording";

const agreements = appendOnly<{ contractId: string; wording: string }>("agreements");

/** Stores the text that both parties will confirm, and answers its hash. */
export function freezeAgreement(command: Command, terms: AgreedTerms): string {
    const { wording } = command.insert(agreements, { contractId: terms.id, wording: JSON.stringify(wordAgreement(terms)) });
    return hash("sha256", wording);
}

export async function readAgreement(sql: Sql, contractId: string): Promise<Agreement> {
    const { wording } = await sql.one<{ wording: string }>("SELECT wording FROM agreements WHERE contract_id = $1", [
        contractId,
    ]);
    return { hash: hash("sha256", wording), ...(JSON.parse(wording) as Omit<Agreement, "hash">) };
}
