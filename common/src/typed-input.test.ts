import fc from "fast-check";
import { expect, test } from "vitest";
import { estimateTax, formatChange, formatWon, formatWonInKorean } from "./money";
import { mentionsBankAccount, parseDay, parseWholeNumber } from "./typed-input";

test.each(["19500", "19,500", "19500원", "１９，５００", " ₩19 500 ", "19,500.00"])("%j is 19500", typed =>
    expect(parseWholeNumber(typed)).toBe(19_500),
);
test.each(["", "19.500", "1,95", "-5", "1e3", "2만"])("%j is not guessed at", typed =>
    expect(parseWholeNumber(typed)).toBeUndefined(),
);
test.each(["1990-03-01", "1990.3.1", "19900301", "1990. 3. 1.", "1990년 3월 1일"])("%j is 1 March 1990", typed =>
    expect(parseDay(typed)).toBe("1990-03-01"),
);
test.each(["03/01/1990", "900301", "1990-02-30"])("%j is no date", typed => expect(parseDay(typed)).toBeUndefined());

test.each([
    ["국민 123456-04-123456 으로 보내세요", true],
    ["send it to １１０ ２３４ ５６７８９０", true],
    ["기업은행 010-1234-5678", true],
    ["Call 010-1234-5678", false],
    ["₩10,000,000,000 or 10000000000원", false],
    ["By 2027-01-06 14:00", false],
])("%j looks like a bank account: %s", (text, expected) => expect(mentionsBankAccount(text)).toBe(expected));

test("any printed sum reads back the same", () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 1e12 }), won => void expect(parseWholeNumber(formatWon(won))).toBe(won)),
        { seed: 1 },
    );
});

test("sums, changes and tax are worded exactly", () => {
    expect([123_450_000, 10_000_000_000, 394_000].map(formatWonInKorean)).toEqual([
        "1억 2,345만 원",
        "100억 원",
        "39만 4,000 원",
    ]);
    expect([formatChange(19_800, 19_400), formatChange(55_000, 56_000), formatChange(5, 5), formatChange(5, null)]).toEqual([
        "+2.06%",
        "−1.79%",
        "0.00%",
        "—",
    ]);
    expect(estimateTax(200_000, 0.35)).toBe(700);
});
