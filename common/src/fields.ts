import * as limits from "./limits";
import { invalid, type Refusal } from "./refusals";
import type { Day } from "./seoul-time";
import { countCharacters, parseAccountNumber, parseDay, parseWholeNumber } from "./typed-input";

/** Turns what was typed into a value, or says why it cannot. Forms and request schemas are both built on these. */
export type FieldReader<T> = (typed: string) => T | Refusal;
export type TextReader = FieldReader<string> & { maxLength: number };
export type NumberReader = FieldReader<number> & { least: number; most: number };

// PostgreSQL cannot store NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function text(maxLength: number): TextReader {
    const read: FieldReader<string> = typed => {
        if (typed.length > maxLength && (typed.length > maxLength * 2 || countCharacters(typed) > maxLength)) {
            return invalid.tooLong(maxLength);
        }
        if (UNSTORABLE.test(typed)) return invalid.character();
        return typed.trim() === "" ? invalid.blank() : typed;
    };
    return Object.assign(read, { maxLength });
}

function wholeNumber(least: number, most: number): NumberReader {
    const read: FieldReader<number> = typed => {
        const value = parseWholeNumber(typed);
        return value !== undefined && value >= least && value <= most ? value : invalid.wholeNumber(least, most);
    };
    return Object.assign(read, { least, most });
}

const name = text(limits.MAX_NAME_LENGTH);
const password = text(limits.MAX_PASSWORD_LENGTH);

export const fields = {
    name,
    password,
    title: text(limits.MAX_TITLE_LENGTH),
    note: text(limits.MAX_NOTE_LENGTH),
    reason: text(limits.MAX_REASON_LENGTH),
    message: text(limits.MAX_MESSAGE_LENGTH),
    disclosure: text(limits.MAX_DISCLOSURE_LENGTH),
    price: wholeNumber(1, limits.MAX_AMOUNT),
    parValue: wholeNumber(0, limits.MAX_AMOUNT),
    quantity: wholeNumber(1, limits.MAX_AMOUNT),
    holding: wholeNumber(0, limits.MAX_HOLDING),
    deposit: wholeNumber(1, limits.MAX_DEPOSIT),
    year: wholeNumber(1800, 2200),
    employees: wholeNumber(0, 10_000_000),
    businessDays: wholeNumber(1, limits.MAX_EXTENSION_DAYS),
    search: (typed: string): string | Refusal => (typed.trim() === "" ? "" : name(typed)),
    day: (typed: string): Day | Refusal => parseDay(typed) ?? invalid.day(),
    accountNumber: (typed: string): string | Refusal => parseAccountNumber(typed) ?? invalid.accountNumber(),
    newPassword: (typed: string): string | Refusal =>
        countCharacters(typed.slice(0, limits.MAX_PASSWORD_LENGTH)) < limits.MIN_PASSWORD_LENGTH
            ? invalid.password()
            : password(typed),
    email: (typed: string): string | Refusal => {
        const email = typed.trim().toLowerCase();
        return email.length <= 254 && !UNSTORABLE.test(email) && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)
            ? email
            : invalid.email();
    },
};
