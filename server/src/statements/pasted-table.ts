import { formatCount, MAX_STATEMENT_ROWS, refuse, type Refusal } from "@unlisted/common";
import { CsvError, parse, type Options } from "csv-parse/sync";

// Room for titles, headings and totals.
const MAX_LINES = MAX_STATEMENT_ROWS + 100;
const MAX_COLUMNS = 100;
const SAMPLE_LINES = 40;
const AS_PASTED: Options = {
    bom: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    record_delimiter: ["\r\n", "\n", "\r"],
};

export interface TableRow {
    /** Counted from 1 among the rows that are not empty. */
    line: number;
    cells: string[];
}

export function tooManyRows(): Refusal {
    const most = formatCount(MAX_STATEMENT_ROWS);
    return refuse(
        422,
        "too_many_rows",
        `Paste at most ${most} rows at a time`,
        `한 번에 ${most}행까지 붙여 넣을 수 있습니다`,
        "text",
    );
}

/** Sums of money contain commas, so a tab or a semicolon wins if it is on at least half as many lines. */
function delimiterOf(text: string): string {
    const lines = text.split(/[\r\n]+/, SAMPLE_LINES);
    const linesWith = (sign: string): number => lines.filter(line => line.includes(sign)).length;
    return ["\t", ";"].find(sign => linesWith(sign) * 2 >= Math.max(linesWith(","), 1)) ?? ",";
}

export function readTable(text: string): TableRow[] {
    try {
        const records = parse(text, { ...AS_PASTED, delimiter: delimiterOf(text), to: MAX_LINES + 1 });
        if (records.length > MAX_LINES) throw tooManyRows();
        if (records.some(cells => cells.length > MAX_COLUMNS)) {
            throw refuse(
                422,
                "too_many_columns",
                `Paste at most ${MAX_COLUMNS} columns`,
                `열은 ${MAX_COLUMNS}개까지 붙여 넣을 수 있습니다`,
                "text",
            );
        }
        return records.map((cells, index) => ({
            line: index + 1,
            cells: cells.map(cell =>
                cell
                    .normalize("NFKC")
                    .replace(/[\s\0\p{Surrogate}]+/gu, " ")
                    .trim(),
            ),
        }));
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw refuse(
            422,
            "open_quote",
            "A quotation mark is never closed. Copy the rows again",
            "따옴표가 닫히지 않았습니다. 다시 복사해 주세요",
            "text",
        );
    }
}
