import { expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";
import { runCommand } from "./command";
import { appendOnly } from "./tables";

const market = useMarket();

test("a write that fails on its way with COMMIT is reported, undone and never announced", async () => {
    const published = [];
    const failing = runCommand({ ...market.services, publish: notices => published.push(notices) }, async command => {
        await command.sql.rows("INSERT INTO holidays VALUES ('2099-01-02', 'First')");
        command.insert(appendOnly("holidays"), { date: "2099-01-02", name: "Second" });
    });
    await expect(failing).rejects.toMatchObject({ constraint: "holidays_pkey" });
    expect([published, await market.sql("SELECT * FROM holidays WHERE date = '2099-01-02'")]).toEqual([[], []]);
});

test("a row has the same shape whether it comes plain or nested in JSON", async () => {
    const row = `SELECT 10000000000 AS par_value, '2027-01-04 10:00:00.02+09'::timestamptz AS sent_at, NULL::timestamptz AS paid_at,
        '2027-01-04'::date AS expires_at, '2027-01-04T01:00:00+00:00' AS text, ARRAY['buyer'] AS defaulters`;
    const expected = {
        parValue: 10_000_000_000,
        sentAt: "2027-01-04T01:00:00.020Z",
        paidAt: null,
        expiresAt: "2027-01-04",
        text: "2027-01-04T01:00:00+00:00",
        defaulters: ["buyer"],
    };
    expect(await market.sql(row)).toEqual([expected]);
    expect(await market.sql(`SELECT json_agg(r) AS all_rows FROM (${row}) r`)).toEqual([{ allRows: [expected] }]);
});
