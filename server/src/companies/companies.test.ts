import { beforeAll, expect, test } from "vitest";
import { useMarket } from "../../../testing/use-market";

const market = useMarket();
const NAMES = ["100% Juice", "AI 로보틱스", "Blue Sky", "두나무"];

beforeAll(async () => {
    for (const name of NAMES.toReversed()) await market.company({ name, sector: name === "두나무" ? "Fintech" : "Other" });
});

test.each([
    [{ q: "", limit: 1 }, NAMES],
    [{ q: "ㄷㄴㅁ" }, ["두나무"]],
    [{ q: "나무".normalize("NFD") }, ["두나무"]],
    [{ q: " bluesKY " }, ["Blue Sky"]],
    [{ q: "ai로보" }, ["AI 로보틱스"]],
    [{ q: "%" }, ["100% Juice"]],
    [{ q: "_" }, []],
    [{ sector: "fintech" }, ["두나무"]],
])("searching %j finds %j", async (query, names) => {
    expect((await market.operator.list("GET /companies", query)).map(company => company.name)).toEqual(names);
});

test("watching is repeatable, and disclosures come newest first", async () => {
    const {
        operator,
        buyer,
        company: { id },
    } = await market.trade("company");
    for (const title of ["First", "Second"]) {
        await buyer.call("PUT /me/watches/:companyId", { companyId: id });
        await operator.call("POST /admin/companies/:id/disclosures", { id, title, body: "News" });
    }
    expect(await buyer.list("GET /companies/:id/disclosures", { id })).toMatchObject([{ title: "Second" }, { title: "First" }]);
    expect(await buyer.list("GET /me/watches")).toMatchObject([{ id, isWatched: true }]);
    await buyer.call("DELETE /me/watches/:companyId", { companyId: id });
    expect(await buyer.list("GET /me/watches")).toEqual([]);
});
