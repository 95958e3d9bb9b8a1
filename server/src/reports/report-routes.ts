import { foldText, MAX_PAGE_SIZE, refuse, type Report } from "@unlisted/common";
import type { Command } from "../database/command";
import { newId } from "../database/ids";
import { byTime, mapPage, readPage } from "../database/paging";
import { containing } from "../database/search";
import { changeable, platformShard, type Table } from "../database/tables";
import { openThread } from "../desk/open-desk";
import type { Handlers } from "../http/handlers";
import { found } from "../http/problems";
import { findOwnRow, listMessages } from "../negotiations/thread-queries";
import type { NegotiationRow } from "../negotiations/thread-rows";
import { queuePush } from "../notifications/outbox";
import { tell } from "../realtime/notices";

const MAX_OPEN_REPORTS = 5;

type ReportRow = Report & { searchText: string };

const reports: Table<ReportRow> = {
    ...changeable<ReportRow>("reports", ["resolution", "resolvedAt"]),
    tallies: report => [{ owner: platformShard(report.id), name: "problems", value: Number(report.resolvedAt === null) }],
};

const reportView = ({ searchText: _searchText, ...report }: ReportRow): Report => report;

function announced(command: Command, row: ReportRow): Report {
    command.announce(row, () => [tell([row.reporterId], "report.updated", reportView(row)), { kind: "queue" }]);
    return reportView(row);
}

export const reportRoutes = {
    async "POST /negotiations/:id/reports"(command, { id, reason }) {
        const { caller, sql } = command;
        const { desk } = await openThread(command, "thread", id);
        const open = await sql.rows(
            "SELECT FROM reports WHERE negotiation_id = $1 AND reporter_id = $2 AND resolved_at IS NULL",
            [id, caller.id],
        );
        if (open.length >= MAX_OPEN_REPORTS) {
            throw refuse(
                409,
                "reports_waiting",
                "Your earlier reports are still waiting for the operator",
                "앞서 보낸 신고가 아직 처리 중입니다",
            );
        }
        const [contract] = desk.contracts;
        const names = { companyName: desk.company.name, reporterName: caller.legalName! };
        const row = command.insert(reports, {
            id: newId(),
            negotiationId: id,
            contractId: contract?.id ?? null,
            reporterId: caller.id,
            ...names,
            reason,
            resolution: null,
            searchText: contract?.searchText ?? foldText(Object.values(names).join("|")),
            createdAt: command.now,
            resolvedAt: null,
        });
        return announced(command, row);
    },

    async "GET /negotiations/:id/reports"(reading, { id, ...request }) {
        await findOwnRow(reading, id);
        const select = "SELECT * FROM reports WHERE negotiation_id = $1 AND reporter_id = $2";
        const order = byTime<ReportRow>("created_at", "createdAt");
        return mapPage(await readPage(reading.sql, request, { select, values: [id, reading.caller.id], order }), reportView);
    },

    async "GET /admin/reports"({ sql }, { state, q, ...request }) {
        const page = await readPage<ReportRow>(sql, request, {
            select: `SELECT * FROM reports WHERE ${state ? `resolved_at IS ${state === "open" ? "" : "NOT"} NULL` : "true"}`,
            filters: containing(q),
            order: byTime("created_at", "createdAt", state === "open" ? "ASC" : "DESC"),
        });
        return mapPage(page, reportView);
    },

    async "POST /admin/reports/:id/resolve"(command, { id, reason }) {
        const row = found(await command.sql.row<ReportRow>("SELECT * FROM reports WHERE id = $1 FOR NO KEY UPDATE", [id]));
        if (row.resolvedAt)
            throw refuse(409, "already_resolved", "This report has already been resolved", "이미 처리된 신고입니다");
        command.update(reports, row, { resolution: reason, resolvedAt: command.now });
        queuePush(command, row.reporterId, "report_resolved", row.negotiationId);
        return announced(command, row);
    },

    async "POST /admin/negotiations/:id/transcript"({ sql }, { id, after }) {
        const thread = found(
            await sql.row<NegotiationRow & { names: Record<string, string> }>(
                `SELECT *, (SELECT jsonb_object_agg(id, legal_name) FROM users WHERE id IN (initiator_id, owner_id)) AS names
                 FROM negotiations WHERE id = $1 AND EXISTS (SELECT FROM reports WHERE negotiation_id = $1)`,
                [id],
            ),
        );
        return { ...(await listMessages(sql, thread, { after, limit: MAX_PAGE_SIZE })), names: thread.names };
    },
} satisfies Partial<Handlers>;
