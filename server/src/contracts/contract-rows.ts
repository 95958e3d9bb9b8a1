import { estimateTax, seoulDay, type Contract, type Instant, type Party, type SecuritiesAccount } from "@unlisted/common";
import { Contract as ContractSchema } from "@unlisted/common/api";
import { fieldCopier } from "../database/row-shapes";
import { changeable, platformShard, type Table, type Tally } from "../database/tables";
import type { Services } from "../services";

type PerViewer = "settlementAccount" | "securitiesAccount" | "tax";

export interface ContractRow
    extends Omit<Contract, PerViewer | `${Party}Confirmed`>, Record<`${Party}ConfirmedHash`, string | null> {
    securitiesAccountSealed: string | null;
    remindAt: Instant | null;
    sweepAt: Instant | null;
    urgency: number;
    searchText: string;
}

function talliesOf(contract: ContractRow): Tally[] {
    const under = (owner: string, values: Record<string, number>): Tally[] =>
        Object.entries(values).map(([name, value]) => ({ owner, name, value }));
    const month = contract.settledAt && seoulDay(contract.settledAt).slice(0, 7);
    const settledBy = (userId: string, verb: string): Tally[] =>
        month ? under(userId, { settled: 1, [`${month}:trades`]: 1, [`${month}:${verb}`]: contract.amount }) : [];
    return [
        ...under(platformShard(contract.id), {
            received: contract.received,
            held: contract.held,
            due: contract.refundDue + contract.payoutDue,
            sent: contract.refundSent + contract.payoutSent,
            payment: Number(contract.state === "awaiting_settlement"),
            delivery: Number(contract.state === "paid"),
        }),
        ...settledBy(contract.buyerId, "bought"),
        ...settledBy(contract.sellerId, "sold"),
        ...contract.defaulters.flatMap(party => under(contract[`${party}Id`], { defaulted: 1 })),
    ];
}

export const contracts: Table<ContractRow> = {
    ...changeable<ContractRow>("contracts", [
        "state",
        "deadline",
        "buyerConfirmedAt",
        "sellerConfirmedAt",
        "buyerConfirmedHash",
        "sellerConfirmedHash",
        "securitiesAccountSealed",
        "paymentReport",
        "sharesReport",
        "received",
        "held",
        "refundDue",
        "refundSent",
        "payoutDue",
        "payoutSent",
        "cancelRequestedBy",
        "failReason",
        "defaulters",
        "paidAt",
        "settledAt",
        "failedAt",
        "updatedAt",
        "remindAt",
        "sweepAt",
        "urgency",
        "revision",
    ]),
    tallies: talliesOf,
};

const publishedFields = fieldCopier(Object.keys(ContractSchema.shape));

/** A viewer who is neither party is an operator. */
export function contractView({ settings, secrets }: Services, row: ContractRow, viewerId: string): Contract {
    const sealed = row.securitiesAccountSealed;
    const isSeller = viewerId === row.sellerId;
    const percent = settings.TRANSACTION_TAX_PERCENT;
    return Object.assign(publishedFields(row) as Contract, {
        buyerConfirmed: row.buyerConfirmedAt !== null,
        sellerConfirmed: row.sellerConfirmedAt !== null,
        settlementAccount:
            viewerId === row.buyerId && row.state === "awaiting_settlement" ? settings.SETTLEMENT_ACCOUNT : undefined,
        securitiesAccount:
            sealed && (!isSeller || row.state === "paid")
                ? (JSON.parse(secrets.unseal(sealed)) as SecuritiesAccount)
                : undefined,
        tax: isSeller ? { percent, estimate: estimateTax(row.amount, percent) } : undefined,
    });
}
