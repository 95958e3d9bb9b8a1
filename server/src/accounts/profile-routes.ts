import { checkAge, enforce, refuse, seoulDay } from "@unlisted/common";
import { byTime, mapPage, readPage } from "../database/paging";
import { lookUp } from "../database/search";
import type { Handlers } from "../http/handlers";
import { queuePush } from "../notifications/outbox";
import { listOperatorActions } from "./operator-log";
import { changeUser, findInvestor, noDetails, revealAccount, userView, type UserRow } from "./users";

export const profileRoutes = {
    "GET /me": async ({ sql, caller }) => userView(await sql.one<UserRow>("SELECT * FROM users WHERE id = $1", [caller.id])),
    "PATCH /me": (command, preferences) => changeUser(command, command.caller, preferences),

    "POST /me/verification"(command, { bankAccount, ...details }) {
        if (command.caller.verification === "verified") {
            throw refuse(409, "details_frozen", "Verified details cannot be changed", "확인이 끝난 정보는 바꿀 수 없습니다");
        }
        enforce(checkAge(details.birthDate, seoulDay(command.now)));
        return changeUser(command, command.caller, {
            ...details,
            bankAccountMasked: bankAccount.slice(-4).padStart(bankAccount.length, "*"),
            bankAccountSealed: command.services.secrets.seal(bankAccount),
            verification: "pending",
            rejectionReason: null,
        });
    },

    async "GET /admin/investors"({ sql }, { q, verification, ...request }) {
        const page = await readPage<UserRow>(sql, request, {
            select: "SELECT * FROM users WHERE role = 'investor'",
            filters: await lookUp(sql, "users", q),
            states: { verification },
            order: byTime("created_at", "createdAt"),
        });
        return mapPage(page, userView);
    },

    "GET /admin/investors/:id": async ({ sql }, { id }) => userView(await findInvestor(sql, id)),

    async "POST /admin/investors/:id/verify"(command, { id, expectedRevision }) {
        const investor = await findInvestor(command.sql, id, "FOR NO KEY UPDATE");
        if (investor.verification === "verified") return userView(investor);
        if (!investor.bankAccountSealed) throw noDetails();
        if ((expectedRevision ?? investor.revision) !== investor.revision) {
            throw refuse(
                409,
                "details_changed",
                "The details have changed. Check them again",
                "정보가 바뀌었습니다. 다시 확인해 주세요",
            );
        }
        const verified = changeUser(command, investor, { verification: "verified", rejectionReason: null });
        queuePush(command, id, "verified", id);
        return verified;
    },

    "POST /admin/investors/:id/reveal-account": (command, { id }) => revealAccount(command, id),
    "GET /admin/audit-log": ({ sql }, request) => listOperatorActions(sql, request),
} satisfies Partial<Handlers>;
