import { DAY_MS } from "@unlisted/common";
import { expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";

const market = useMarket();
const preview = (text, amountColumn) => market.operator.call("POST /admin/statements/preview", { text, amountColumn });
const record = (text, rows) =>
    market.operator.call("POST /admin/statements", {
        text,
        rows: rows.map(row => ({ line: row.line, contractId: row.contract.id })),
    });
const fullWidth = text => text.replace(/\w/g, sign => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));

test.each([
    [
        "tabs, a title and totals",
        ref =>
            `입금 내역\n\n거래일시\t적요\t출금액\t입금액(원)\t잔액\n2027.01.04 14:02\t이서연${ref}\t0\t1,200,000원\t9,000,000\n2027.01.04 15:00\t수수료\t500\t0\t8,999,500\n합계\t\t500\t1,200,000\t`,
    ],
    [
        "commas and quotes",
        ref => `\ufeffDate,Name,Memo,Credit\r\n2027-01-04 2:02 PM,이서연,${ref.toLowerCase()},"1,200,000"\r\n,,,\r\n`,
    ],
    [
        "semicolons and signs",
        ref => `DATE;TIME;DESCRIPTION;AMOUNT\n20270104;14:02;${fullWidth(ref)} 이서연;+1,200,000\n20270104;14:03;Fee;-500`,
    ],
    [
        "a column of directions",
        ref =>
            `일자\t구분\t금액\t내용\n2027년 1월 4일 오후 2:02\t입금\t₩1,200,000\t${"이서연".normalize("NFD")}/${ref}\n2027-01-04\t출금\t700\t${ref}`,
    ],
    ["no headings", ref => `2027/1/4 14:02\t이서연 ${ref}\t1200000`],
])("a statement with %s reads the same", async (_name, write) => {
    const { contract, id } = await market.trade("awaiting_settlement", { price: 120_000 });
    expect((await preview(write(contract.paymentRef))).rows).toMatchObject([
        { amount: 1_200_000, when: "2027-01-04 14:02", verdict: "exact", contract: { id } },
    ]);
});

test("unclear columns get a question, and unreadable rows a message", async () => {
    const text = "Who\tA\tB\n이서연\t1,000\t5,000";
    expect(await preview(text)).toMatchObject({
        rows: [],
        amountChoices: [{ column: 1, heading: "A", samples: ["1,000"] }, { column: 2 }],
    });
    expect((await preview(text, 2)).rows).toMatchObject([{ amount: 5000, verdict: "unmatched" }]);
    await expect(preview("Name,Amount\n이서연,1,200,000원")).rejects.toThrow("commas separate both columns and digits");
    await expect(preview("Name;Amount\n이서연;1.200")).rejects.toThrow(
        "Row 2 (이서연 1.200): the amount is not a whole number of won",
    );
    await expect(preview(`Name,Amount\n${"이서연,5\n".repeat(5001)}`)).rejects.toThrow("at most 5,000 rows");
    expect((await preview(`Name,Amount\n${"이서연,5\n".repeat(5000)}`)).rows).toHaveLength(5000);
});

test("rows are sorted before anything is recorded, and pasting twice records nothing twice", async () => {
    const { buyer, contract, id } = await market.trade("awaiting_settlement");
    const ref = contract.paymentRef;
    const lines = [
        `이서연 ${ref};50,000`,
        `이서연 ${ref};50,000`,
        `최다른 ${ref};7,000`,
        `이서연 ${ref};120,000`,
        "이서연;3,000",
    ];
    const text = `Name;Deposit\n${lines.join("\n")}`;
    const { rows } = await preview(text);
    expect(rows.map(row => row.verdict)).toEqual(["short", "short", "other_depositor", "excess", "unmatched"]);
    expect(await buyer.contract({ id })).toMatchObject({ received: 0 });
    const assigned = rows.map(row => ({ ...row, contract }));
    expect((await Promise.all([record(text, assigned), record(text, assigned)])).map(result => result.amount).sort()).toEqual([
        0, 230_000,
    ]);
    expect(await buyer.contract({ id })).toMatchObject({ state: "paid", received: 230_000, refundDue: 30_000 });
    expect((await preview(`${text}\n${lines[0]}`)).rows.map(row => row.verdict)).toEqual([
        ...Array(5).fill("already_recorded"),
        "excess",
    ]);
});

test("a payment that an operator entered by hand is recognised in a statement", async () => {
    const { contract } = await market.trade("paid");
    expect((await preview(`이서연 ${contract.paymentRef}\t200,000`)).rows).toMatchObject([
        { verdict: "already_recorded", recordedByHand: true },
    ]);
});

test("a day of 200 contracts with part payments, excesses, timeouts, reversals and refunds balances", async () => {
    await market.pass(30 * DAY_MS);
    const { operator, ...cast } = await market.trade("company", { shares: 2000 });
    const before = (await operator.call("GET /admin/queue")).totals;
    const PAYMENTS = [[200_000], [80_000, 120_000], [230_000], [60_000], [], [200_000], [200_000], [200_000]];
    const contracts = [];
    while (contracts.length < 200) contracts.push((await market.trade("awaiting_settlement", cast)).contract);
    const text = contracts
        .flatMap(({ paymentRef }, index) => PAYMENTS[index % 8].map(amount => `이서연 ${paymentRef}\t${amount}`))
        .join("\n");
    expect(await record(text, (await preview(text)).rows)).toEqual({ recorded: 200, amount: 25 * 1_290_000 });

    for (const [index, { id }] of contracts.entries()) {
        if (index % 8 < 3) await operator.call("POST /admin/contracts/:id/delivered", { id });
        if (index % 8 === 5) await operator.call("POST /admin/contracts/:id/fail", { id, reason: "The issuer refused" });
        if (index % 8 !== 6) continue;
        const [deposit] = await operator.list("GET /admin/contracts/:id/deposits", { id });
        await operator.call("POST /admin/deposits/:id/reverse", { id: deposit.id, reason: "The bank recalled it" });
    }
    await market.passDeadline(contracts.at(-1));
    for (const { id } of await operator.list("GET /admin/disbursements", { state: "due" }))
        await operator.call("POST /admin/disbursements/:id/sent", { id });
    const received = before.received + 25 * 1_090_000;
    expect(await operator.call("GET /admin/queue")).toMatchObject({
        totals: { received, held: 0, due: 0, sent: received },
        counts: { payment: 0, delivery: 0, disbursements: 0 },
    });
    expect(await cast.buyer.holding(cast.company)).toMatchObject({ quantity: 750 });
});
