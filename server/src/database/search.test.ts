import { beforeAll, expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";

const market = useMarket();

beforeAll(async () => {
    await market.sql(`INSERT INTO users (id, email, role, search_text, created_at)
        SELECT gen_random_uuid(), n || '@crowd.test', 'investor', n || '@crowd.test', '2026-01-01' FROM generate_series(1000, 1399) n`);
    const renamed = await market.applicant("옛이름");
    await renamed.call("POST /me/verification", {
        legalName: "남궁 가나가",
        birthDate: "1990-03-01",
        bankName: "Bank",
        bankAccount: "1234567890",
    });
});

test.each([
    ["궁", 1],
    ["남궁", 1],
    ["궁가 나", 1],
    ["남궁".normalize("NFD"), 1],
    ["가나가나", 0],
    ["옛이름", 0],
    ["1111@", 1],
    ["11111", 0],
    ["7@CROWD", 40],
    ["@crowd.test", 400],
    ["%", 0],
    ['{\\"', 0],
])("a search of investors for %s finds %i", async (q, count) => {
    expect(await market.operator.list("GET /admin/investors", { q })).toHaveLength(count);
});
