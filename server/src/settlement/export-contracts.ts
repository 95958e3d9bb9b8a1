import { seoulTimestamp, type Instant } from "@unlisted/common";
import { stringify, type Options } from "csv-stringify/sync";
import { Readable } from "node:stream";
import type { ContractRow } from "../contracts/contract-rows";
import type { Sql } from "../database/database";

const BATCH_SIZE = 500;
const LOWEST_ID = "00000000-0000-0000-0000-000000000000";
const FOR_EXCEL: Options = { escape_formulas: true, quoted_string: true, record_delimiter: "windows" };

const VALUES = {
    paymentRef: "Reference",
    state: "State",
    companyName: "Company",
    shareClass: "Share class",
    buyerName: "Buyer",
    sellerName: "Seller",
    quantity: "Quantity",
    price: "Price",
    amount: "Amount",
    received: "Received",
    held: "Held",
    payoutDue: "Payout due",
    payoutSent: "Payout sent",
    refundDue: "Refund due",
    refundSent: "Refund sent",
    failReason: "Failure",
    id: "Contract id",
} satisfies Partial<Record<keyof ContractRow, string>>;
const TIMES = { createdAt: "Agreed (KST)", deadline: "Deadline (KST)", paidAt: "Paid (KST)", settledAt: "Settled (KST)" };

function toCells(row: ContractRow): unknown[] {
    const pick = (headings: object): unknown[] => Object.keys(headings).map(field => row[field as keyof ContractRow]);
    return [...pick(VALUES), ...pick(TIMES).map(time => time && seoulTimestamp(time as Instant))];
}

// Read in batches, so a slow download holds no connection and little memory.
async function* csvParts(sql: Sql): AsyncGenerator<string> {
    // Without the byte order mark Excel misreads Hangul.
    yield stringify([Object.values({ ...VALUES, ...TIMES })], { ...FOR_EXCEL, bom: true });
    for (let after: string | undefined = LOWEST_ID; after;) {
        const rows: ContractRow[] = await sql.rows(`SELECT * FROM contracts WHERE id > $1 ORDER BY id LIMIT ${BATCH_SIZE}`, [
            after,
        ]);
        yield stringify(rows.map(toCells), FOR_EXCEL);
        after = rows[BATCH_SIZE - 1]?.id;
    }
}

export function exportContracts(sql: Sql): Readable {
    return Readable.from(csvParts(sql));
}
