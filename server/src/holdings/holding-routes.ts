import { formatShares, refuse, type Holding, type Page } from "@unlisted/common";
import type { Sql } from "../database/database";
import { readPage, type PageRequest } from "../database/paging";
import type { Handlers } from "../http/handlers";
import { found } from "../http/problems";
import { postShares, type HoldingRow } from "./holdings";

const COMPANY_NAME = "(SELECT name FROM companies WHERE id = company_id) AS company_name";

function listHoldings(
    sql: Sql,
    userId: string,
    { companyId, ...request }: PageRequest & { companyId?: string },
): Promise<Page<Holding>> {
    return readPage<HoldingRow>(sql, request, {
        // Revision 0 is a buyer's row that no share has reached yet.
        select: `SELECT *, ${COMPANY_NAME} FROM holdings WHERE user_id = $1 AND revision > 0`,
        values: [userId],
        filters: { "company_id = ?": companyId },
        order: {
            keys: { created_at: "timestamptz", company_id: "uuid" },
            direction: "DESC",
            of: row => [row.createdAt, row.companyId],
        },
    });
}

export const holdingRoutes = {
    "GET /me/holdings": ({ sql, caller }, request) => listHoldings(sql, caller.id, request),
    "GET /admin/investors/:id/holdings": ({ sql }, { id, ...request }) => listHoldings(sql, id, request),

    async "PUT /admin/investors/:id/holdings/:companyId"(command, { id, companyId, quantity, expectedQuantity, reason }) {
        // The idle update locks a row that is already there.
        const holding = found(
            await command.sql.row<HoldingRow>(
                `INSERT INTO holdings SELECT u.id, c.id, 0, 0, $3, 0 FROM users u, companies c WHERE u.id = $1 AND u.role = 'investor' AND c.id = $2
                 ON CONFLICT (user_id, company_id) DO UPDATE SET revision = holdings.revision RETURNING *, ${COMPANY_NAME}`,
                [id, companyId, command.now],
            ),
        );
        const { en, ko } = formatShares;
        if (holding.quantity !== expectedQuantity) {
            throw refuse(
                409,
                "holding_changed",
                `The holding is now ${en(holding.quantity)}. Check it again`,
                `보유 수량이 ${ko(holding.quantity)}로 바뀌었습니다. 다시 확인해 주세요`,
            );
        }
        if (quantity < holding.reserved) {
            throw refuse(
                422,
                "below_reserved",
                `Orders and contracts reserve ${en(holding.reserved)}, so the holding cannot be less`,
                `주문과 계약에 ${ko(holding.reserved)}가 묶여 있어 그보다 줄일 수 없습니다`,
                "quantity",
            );
        }
        postShares(command, holding, quantity - holding.quantity, {
            contractId: null,
            reason: reason ?? "operator_adjustment",
        });
        return holding;
    },
} satisfies Partial<Handlers>;
