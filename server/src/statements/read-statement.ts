import {
    MAX_DEPOSIT,
    MAX_STATEMENT_ROWS,
    parseDay,
    parseWholeNumber,
    refuse,
    type Refusal,
    type StatementPreview,
} from "@unlisted/common";
import type { BankRow } from "../settlement/deposits";
import { isTotalLabel, meaningOf, type Heading } from "./headings";
import { readTable, tooManyRows, type TableRow } from "./pasted-table";

export interface Transfer {
    line: number;
    amount: number;
    bankRow: BankRow;
}

type Statement = Omit<StatementPreview, "rows"> & { transfers: Transfer[] };
type Meanings = (Heading | undefined)[];

const TIME = /T?(오전|오후)? ?\b(\d\d?):(\d\d)(:\d\d)? ?(AM|PM)?/i;
const NOTHING_CAME_IN = /^$|^[₩ ]*[-−–—(△▲]|-$/;
// Day first or month first: no use for telling rows apart, but no name either.
const OTHER_DATE = /^\d\d?[-./]\d\d?([-./]\d{2,4})?$/;

function readMoment(cell: string): Pick<BankRow, "day" | "time"> | undefined {
    const [clock = "", half, hour, minute, second = "", meridiem = half] = TIME.exec(cell.replace(/(\d)T(\d)/, "$1 $2")) ?? [];
    const rest = cell
        .replace(/(\d)T(\d)/, "$1 $2")
        .replace(clock, "")
        .replace(/\(.{1,3}\)/, "")
        .trim();
    const day = parseDay(rest);
    if (rest ? !day && !OTHER_DATE.test(rest) : !clock) return undefined;
    const hours = meridiem ? (Number(hour) % 12) + (/오후|pm/i.test(meridiem) ? 12 : 0) : Number(hour);
    return { ...(day && { day }), ...(clock && { time: `${String(hours).padStart(2, "0")}:${minute}${second}` }) };
}

const readAmount = (cell = ""): number | undefined => parseWholeNumber(cell.replace(/^\+/, ""));

function atRow({ line, cells }: TableRow, code: string, en: string, ko: string): Refusal {
    const start = cells.join(" ").trim().slice(0, 40);
    return refuse(422, code, `Row ${line} (${start}): ${en}`, `${line}행(${start}): ${ko}`, "text");
}

function readTransfer(row: TableRow, amountColumn: number, meanings: Meanings): Transfer | undefined {
    const { line, cells } = row;
    const typed = cells[amountColumn] ?? "";
    const isMarkedWithdrawal = meanings[amountColumn] !== "deposit" && cells.some(cell => meaningOf(cell) === "withdrawal");
    const isAside = cells.filter(Boolean).length < 2 || cells.some(isTotalLabel) || meaningOf(typed);
    if (NOTHING_CAME_IN.test(typed) || isMarkedWithdrawal || isAside) return undefined;
    const amount = readAmount(typed);
    if (amount === undefined || amount > MAX_DEPOSIT)
        throw atRow(row, "bad_amount", "the amount is not a whole number of won", "금액을 원 단위 정수로 읽을 수 없습니다");

    const bankRow: BankRow = { words: [] };
    for (const [column, cell] of cells.entries()) {
        if (meanings[column] === "balance") bankRow.balance = readAmount(cell);
        if (column === amountColumn || meanings[column] || meaningOf(cell) === "deposit") continue;
        const moment = readMoment(cell);
        if (moment) Object.assign(bankRow, { ...moment, ...bankRow });
        else if (/\p{L}/u.test(cell) && readAmount(cell) === undefined) bankRow.words.push(cell);
    }
    return amount > 0 ? { line, amount, bankRow } : undefined;
}

/** An unquoted 1,200,000 between commas would otherwise be read as ₩1. */
function enforceUnsplit(rows: TableRow[], header: TableRow | undefined): void {
    const hasSplitNumber = ({ cells }: TableRow): boolean => /(^|\t)[₩+]?\d{1,3}\t\d{3}(\t|원|$)/.test(cells.join("\t"));
    const split = rows.find(row => (!header || row.cells.length > header.cells.length) && hasSplitNumber(row));
    if (split) {
        throw atRow(
            split,
            "split_amount",
            "commas separate both columns and digits. Copy the cells from a spreadsheet, or quote the amounts",
            "쉼표가 열 구분과 금액에 함께 쓰였습니다. 스프레드시트에서 복사하거나 금액을 따옴표로 묶어 주세요",
        );
    }
}

function columnsOfMoney(rows: TableRow[], meanings: Meanings): number[] {
    const named = (wanted: Heading): number[] => meanings.flatMap((meaning, column) => (meaning === wanted ? [column] : []));
    const numeric = rows.flatMap(({ cells }) =>
        cells.flatMap((cell, column) => (readAmount(cell) && !parseDay(cell) && !meanings[column] ? [column] : [])),
    );
    return (
        [named("deposit"), named("amount")].find(columns => columns.length > 0) ?? [...new Set(numeric)].sort((a, b) => a - b)
    );
}

/** The row of headings is the last one without figures above the first transfer. */
function findHeader(table: TableRow[]): TableRow | undefined {
    const isWordy = ({ cells }: TableRow): boolean =>
        cells.filter(Boolean).length > 1 && !cells.some(cell => readAmount(cell) !== undefined || readMoment(cell));
    const namesMoney = ({ cells }: TableRow): boolean =>
        cells.some(cell => ["deposit", "amount"].includes(meaningOf(cell) ?? ""));
    const firstFigures = table.findIndex(row => row.cells.filter(Boolean).length > 1 && !isWordy(row));
    return table.find(row => namesMoney(row) && isWordy(row)) ?? table.slice(0, Math.max(firstFigures, 0)).findLast(isWordy);
}

/** Reads the incoming transfers from pasted rows, or asks which column holds their amounts. */
export function readStatement(text: string, chosenColumn?: number): Statement {
    const table = readTable(text);
    const header = findHeader(table);
    const rows = table.slice(header?.line ?? 0);
    const meanings = header?.cells.map(meaningOf) ?? [];
    enforceUnsplit(rows, header);

    const columns = chosenColumn === undefined ? columnsOfMoney(rows, meanings) : [chosenColumn];
    if (columns.length === 0)
        throw refuse(
            422,
            "no_amounts",
            "No column of amounts was found. Paste the rows with their headings",
            "금액 열을 찾지 못했습니다. 제목 행과 함께 붙여 넣어 주세요",
            "text",
        );
    if (columns.length > 1) {
        const samplesOf = (column: number): string[] => rows.flatMap(({ cells }) => cells[column] || []).slice(0, 3);
        return {
            amountChoices: columns.map(column => ({
                column,
                heading: header?.cells[column] ?? "",
                samples: samplesOf(column),
            })),
            transfers: [],
            skipped: 0,
        };
    }
    const transfers = rows.flatMap(row => readTransfer(row, columns[0]!, meanings) ?? []);
    if (transfers.length > MAX_STATEMENT_ROWS) throw tooManyRows();
    return { amountChoices: [], transfers, skipped: rows.length - transfers.length };
}
