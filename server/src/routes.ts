import { authRoutes } from "./accounts/auth-routes";
import { profileRoutes } from "./accounts/profile-routes";
import { companyRoutes } from "./companies/company-routes";
import { contractRoutes } from "./contracts/contract-routes";
import { holdingRoutes } from "./holdings/holding-routes";
import type { Handlers } from "./http/handlers";
import { describeApi } from "./http/openapi";
import { negotiationRoutes } from "./negotiations/negotiation-routes";
import { pushRoutes } from "./notifications/push-routes";
import { orderRoutes } from "./orders/order-routes";
import { reportRoutes } from "./reports/report-routes";
import { settlementRoutes } from "./settlement/settlement-routes";
import { statementRoutes } from "./statements/statement-routes";
import { cancelOrder, modifyOrder } from "./workflows/order-lifecycle";
import { overviewRoutes } from "./workflows/overview";
import { rejectInvestor } from "./workflows/reject-investor";
import { suspensionRoutes } from "./workflows/suspension";

export const handlers: Handlers = {
    async "GET /health"({ services }) {
        await services.database.rows("SELECT");
        return { status: "ok", sample: services.isSample };
    },
    "GET /openapi.json": describeApi,
    "PATCH /orders/:id": modifyOrder,
    "POST /orders/:id/cancel": cancelOrder,
    "POST /admin/investors/:id/reject": rejectInvestor,
    ...authRoutes,
    ...profileRoutes,
    ...companyRoutes,
    ...holdingRoutes,
    ...pushRoutes,
    ...orderRoutes,
    ...negotiationRoutes,
    ...contractRoutes,
    ...settlementRoutes,
    ...statementRoutes,
    ...reportRoutes,
    ...suspensionRoutes,
    ...overviewRoutes,
};
