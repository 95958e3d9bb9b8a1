import { foldText } from "@unlisted/common";

const HEADINGS = {
    deposit: /^(입금|입금금?액|맡기신금액|받은금액|(deposit|credit)(s|ed|amount)?|(paid|money|amount)?in|(amount)?received)$/,
    withdrawal: /^(출금|출금금?액|지급|지급금?액|찾으신금액|보낸금액|(withdrawal|debit)(s|amount)?|(paid|money|amount)?out)$/,
    amount: /^((거래|이체|입출금)?금액|입출금액|(transaction)?amount)$/,
    balance: /잔액|잔고|balance/,
    rowNumber: /^(no|번호|순번|연번|#)$/,
};

export type Heading = keyof typeof HEADINGS;

/** What a Korean or English heading means. A cell that reads as `withdrawal` also marks its row as one. */
export function meaningOf(cell: string): Heading | undefined {
    const bare = foldText(cell).replace(/[([].*[)\]]|[._-]|(krw|₩)$/g, "");
    return (Object.keys(HEADINGS) as Heading[]).find(heading => HEADINGS[heading].test(bare));
}

export function isTotalLabel(cell: string): boolean {
    return /^(총?합계|소계|총계|(입금|출금)합계|(sub|grand)?totals?|sum)([:(].*)?$/.test(foldText(cell));
}
