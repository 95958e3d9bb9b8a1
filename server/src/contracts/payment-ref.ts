import { randomInt } from "node:crypto";

// Nothing that can be mistaken for another sign: no 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V.
const ALPHABET = "34679ACDFGHJKMNPQRTWXY";
const LENGTH = 6;
const CANDIDATES = new RegExp(`(?=([${ALPHABET}]{${LENGTH}}))`, "g");

/** With both a letter and a digit, a reference is never a word or a number. */
function isMixed(ref: string): boolean {
    return /\d/.test(ref) && /\D/.test(ref);
}

export function newPaymentRef(): string {
    const ref = Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
    return isMixed(ref) ? ref : newPaymentRef();
}

/** Whatever in a bank's text could be a reference, even one run together with a name or split by a space. */
export function possibleRefs(text: string): string[] {
    const plain = text.normalize("NFKC").toUpperCase().replace(/[ -]/g, "");
    return [...new Set([...plain.matchAll(CANDIDATES)].map(match => match[1]!))].filter(isMixed);
}
