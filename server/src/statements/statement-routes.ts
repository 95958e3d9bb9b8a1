import { MAX_NAME_LENGTH, namesBuyer, refuse } from "@unlisted/common";
import { LOCKS } from "../database/locks";
import { dealsOn } from "../desk/desk";
import { openDesks } from "../desk/open-desk";
import type { Handlers } from "../http/handlers";
import { found } from "../http/problems";
import { enforceReceived, recordDeposit } from "../settlement/deposits";
import { matchStatement } from "./match-statement";
import { readStatement } from "./read-statement";

export const statementRoutes = {
    async "POST /admin/statements/preview"({ sql, now }, { text, amountColumn }) {
        const { transfers, ...rest } = readStatement(text, amountColumn);
        return { ...rest, rows: await matchStatement(sql, transfers, now) };
    },

    async "POST /admin/statements"(command, { text, amountColumn, rows }) {
        const { transfers } = readStatement(text, amountColumn);
        // One statement at a time, or two operators could assign one row to two contracts.
        await command.sql.rows("SELECT pg_advisory_xact_lock($1, 0)", [LOCKS.statement]);
        const desks = await openDesks(
            command,
            "contracts",
            rows.map(row => row.contractId),
        );
        const deals = new Map(dealsOn(desks).map(deal => [deal.contract.id, deal]));
        const matched = await matchStatement(command.sql, transfers, command.now);
        const isNew = (index: number): boolean =>
            matched[index]!.verdict !== "already_recorded" || matched[index]!.recordedByHand;
        const unrecorded = new Map(transfers.filter((_, index) => isNew(index)).map(transfer => [transfer.line, transfer]));
        const lines = new Set(transfers.map(transfer => transfer.line));

        const chosen = rows.flatMap(({ line, contractId, expectedReceived }) => {
            if (!lines.delete(line))
                throw refuse(
                    422,
                    "bad_row",
                    `Row ${line} is not a deposit, or is chosen twice`,
                    `${line}행은 입금 내역이 아니거나 두 번 선택되었습니다`,
                    "rows",
                );
            const [deal, transfer] = [found(deals.get(contractId)), unrecorded.get(line)];
            if (transfer) enforceReceived(deal, expectedReceived);
            return transfer ? [{ deal, ...transfer }] : [];
        });
        for (const { deal, amount, bankRow } of chosen) {
            const depositorName = [...bankRow.words.join(" ")].slice(0, MAX_NAME_LENGTH).join("");
            recordDeposit(command, deal, {
                amount,
                depositorName,
                fromBuyer: namesBuyer(bankRow.words, deal.contract),
                bankRow,
            });
        }
        return { recorded: chosen.length, amount: chosen.reduce((sum, row) => sum + row.amount, 0) };
    },
} satisfies Partial<Handlers>;
