import type { Day } from "./seoul-time";

/** Reads "19,500", "19500원", "₩ 19 500", "19,500.00" and full-width digits. "19.500" and "1,95" are ambiguous, so not read. */
export function parseWholeNumber(typed: string): number | undefined {
    const match = /^(?:[₩\\]|KRW)?\s?(\d{1,3}(?:[, ]\d{3}){1,4}|\d{1,15})(?:\.00?)?\s?(?:원|주|명|won|KRW|shares?)?$/i.exec(
        typed.normalize("NFKC").trim(),
    );
    return match?.[1] === undefined ? undefined : Number(match[1].replace(/\D/g, ""));
}

/** Reads year-first dates: 1990-03-01, 1990.3.1, 1990. 3. 1., 1990/3/1, 19900301 and 1990년 3월 1일. */
export function parseDay(typed: string): Day | undefined {
    const text = typed.normalize("NFKC").trim();
    const match = /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? /^(\d{4}) ?[-./년 ] ?(\d\d?) ?[-./월 ] ?(\d\d?) ?[.일]?$/.exec(text);
    if (!match) return undefined;
    const day = match
        .slice(1)
        .map(part => part.padStart(2, "0"))
        .join("-");
    const parsed = new Date(day);
    return day >= "1900" && !Number.isNaN(parsed.getTime()) && parsed.toISOString().startsWith(day) ? day : undefined;
}

/** The digits of an account number, typed with or without hyphens and spaces. */
export function parseAccountNumber(typed: string): string | undefined {
    const digits = typed.normalize("NFKC").replace(/[\s.\-‐-―−]/g, "");
    return /^\d{8,20}$/.test(digits) ? digits : undefined;
}

/** What is left of a text once letter case, spaces and Unicode form are ignored. */
export function foldText(text: string): string {
    return text.normalize("NFKC").toLowerCase().replace(/\s/g, "");
}

export function countCharacters(text: string): number {
    return [...text].length;
}

/** Whether a chat message seems to give a bank account number. Sums of money, dates and mobile numbers do not. */
export function mentionsBankAccount(text: string): boolean {
    const plain = text.normalize("NFKC").replace(/\b20\d\d[-.] ?\d\d?[-.] ?\d\d?\b(?!-\d)/g, "#");
    const namesBank = /은행|뱅크|계좌|입금|송금|농협|bank|account/i.test(plain);
    const runs = plain.match(/₩?\d(?:[ .\-‐-―]{0,3}\d){9,}(?: ?(?:원|주|won|shares))?/gi) ?? [];
    // Some banks use the holder's mobile number as the account number.
    return runs.some(run => /^\d.*\d$/.test(run) && (namesBank || !/^010\d{8}$/.test(run.replace(/\D/g, ""))));
}
