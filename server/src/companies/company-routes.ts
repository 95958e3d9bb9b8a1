import { foldText, type Company, type Disclosure, type PricePoint } from "@unlisted/common";
import { newId } from "../database/ids";
import { byTime, mapPage, readPage } from "../database/paging";
import { appendOnly } from "../database/tables";
import type { Handlers } from "../http/handlers";
import { readChart } from "./chart";
import { announceCompany, lockCompany, registerCompany, saveCompany } from "./companies";
import { COMPANY, companyValues, listWatches, ofKnownCompany, readCompany } from "./quotes";

const disclosures = appendOnly<Disclosure>("disclosures");

export const companyRoutes = {
    "GET /companies": (reading, { q = "", sector = "", ...request }) =>
        readPage<Company>(reading.sql, request, {
            select: `SELECT ${COMPANY} FROM companies c WHERE true`,
            values: companyValues(reading),
            filters: {
                "strpos(folded_name, ?) + strpos(name_initials, ?) > 0": foldText(q),
                "folded_sector = ?": foldText(sector),
            },
            order: {
                keys: { folded_name: "text", "c.id": "uuid" },
                direction: "ASC",
                of: company => [foldText(company.name), company.id],
            },
        }),

    async "GET /sectors"({ sql }) {
        const rows = await sql.rows<{ sector: string }>(
            // One index probe for each sector, however many companies there are.
            `WITH RECURSIVE found AS (
                SELECT '' AS folded_sector, NULL AS sector
                UNION ALL SELECT next.* FROM found, LATERAL (
                    SELECT folded_sector, sector FROM companies WHERE folded_sector > found.folded_sector ORDER BY 1 LIMIT 1) next)
             SELECT sector FROM found OFFSET 1`,
        );
        return { items: rows.map(row => row.sector), next: null };
    },

    "GET /companies/:id": (reading, { id }) => readCompany(reading, id),
    "GET /companies/:id/chart": async ({ sql }, { id }) =>
        ofKnownCompany(sql, id, { items: await readChart(sql, id), next: null }),

    async "GET /companies/:id/prices"({ sql }, { id, ...request }) {
        const page = await readPage<PricePoint & { id: string }>(sql, request, {
            select: "SELECT id, company_id, price, quantity, at FROM price_points WHERE company_id = $1",
            values: [id],
            order: byTime("at", "at"),
        });
        return ofKnownCompany(
            sql,
            id,
            mapPage(page, ({ id: _id, ...point }) => point),
        );
    },

    async "GET /companies/:id/disclosures"({ sql }, { id, ...request }) {
        const order = byTime<Disclosure>("published_at", "publishedAt");
        return ofKnownCompany(
            sql,
            id,
            await readPage(sql, request, { select: "SELECT * FROM disclosures WHERE company_id = $1", values: [id], order }),
        );
    },

    "GET /me/watches": listWatches,

    async "PUT /me/watches/:companyId"(command, { companyId }) {
        await readCompany(command, companyId);
        await command.sql.rows("INSERT INTO watches VALUES ($1, $2, $3) ON CONFLICT DO NOTHING", [
            command.caller.id,
            companyId,
            command.now,
        ]);
    },

    async "DELETE /me/watches/:companyId"({ sql, caller }, { companyId }) {
        await sql.rows("DELETE FROM watches WHERE user_id = $1 AND company_id = $2", [caller.id, companyId]);
    },

    "POST /admin/companies": registerCompany,
    "PATCH /admin/companies/:id": async (command, { id, ...changes }) =>
        saveCompany(command, { ...(await lockCompany(command, id)), ...changes }),

    async "POST /admin/companies/:id/disclosures"(command, { id, title, body }) {
        await readCompany(command, id);
        announceCompany(command, id, true);
        return command.insert(disclosures, { id: newId(), companyId: id, title, body, publishedAt: command.now });
    },
} satisfies Partial<Handlers>;
