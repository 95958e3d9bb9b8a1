import {
    foldText,
    isOverdue,
    namesBuyer,
    outstanding,
    type Instant,
    type StatementRow,
    type StatementVerdict,
} from "@unlisted/common";
import type { ContractRow } from "../contracts/contract-rows";
import { possibleRefs } from "../contracts/payment-ref";
import type { Sql } from "../database/database";
import type { BankRow, DepositRow } from "../settlement/deposits";
import type { Transfer } from "./read-statement";

type Recorded = Pick<DepositRow, "contractId" | "amount" | "bankRow">;

/** Two exports of one transfer may differ in their columns, so only what both show must agree. */
function isSameTransfer(a: BankRow, b: BankRow): boolean {
    const bothShow = (key: keyof BankRow): boolean => a[key] !== undefined && b[key] !== undefined;
    if ((bothShow("day") && a.day !== b.day) || (bothShow("balance") && a.balance !== b.balance)) return false;
    if (bothShow("time") && !a.time!.startsWith(b.time!) && !b.time!.startsWith(a.time!)) return false;
    const isWithin = (part: BankRow, whole: BankRow): boolean =>
        (part.words.length > 0 || whole.words.length === 0) &&
        part.words.every(word => foldText(whole.words.join("")).includes(foldText(word)));
    return isWithin(a, b) || isWithin(b, a);
}

/** Each recorded deposit accounts for one row at most, so two equal transfers are both seen. */
function claimer(recorded: Recorded[]): (amount: number, fits: (deposit: Recorded) => boolean) => Recorded | undefined {
    const byAmount = new Map<number, Recorded[]>(recorded.map(deposit => [deposit.amount, []]));
    for (const deposit of recorded) byAmount.get(deposit.amount)!.push(deposit);
    return (amount, fits) => {
        const index = byAmount.get(amount)?.findIndex(fits) ?? -1;
        return index < 0 ? undefined : byAmount.get(amount)!.splice(index, 1)[0];
    };
}

export async function matchStatement(sql: Sql, transfers: Transfer[], now: Instant): Promise<StatementRow[]> {
    const refs = transfers.map(({ bankRow }) => bankRow.words.flatMap(possibleRefs));
    const contracts = await sql.rows<ContractRow>("SELECT * FROM contracts WHERE payment_ref = ANY($1)", [refs.flat()]);
    const byRef = new Map(contracts.map(contract => [contract.paymentRef, contract]));
    const stillOwed = new Map(contracts.map(contract => [contract, isOverdue(contract, now) ? 0 : outstanding(contract)]));
    const claim = claimer(
        await sql.rows<Recorded>(
            `SELECT contract_id, amount, bank_row FROM deposits d
             WHERE ((bank_row IS NOT NULL AND amount = ANY($1)) OR contract_id = ANY($2)) AND NOT EXISTS (SELECT FROM deposits WHERE reverses_id = d.id)
             ORDER BY id`,
            [transfers.map(transfer => transfer.amount), contracts.map(contract => contract.id)],
        ),
    );

    function judge({ amount, bankRow }: Transfer, contract: ContractRow | undefined): StatementVerdict {
        if (!contract) return "unmatched";
        if (!namesBuyer(bankRow.words, contract)) return "other_depositor";
        const owed = stillOwed.get(contract)!;
        stillOwed.set(contract, Math.max(owed - amount, 0));
        return amount === owed ? "exact" : amount < owed ? "short" : "excess";
    }

    return transfers.map((transfer, index) => {
        const { line, amount, bankRow } = transfer;
        const named = [...new Set(refs[index]!.flatMap(ref => byRef.get(ref) ?? []))];
        const contract = named.length === 1 ? named[0] : undefined;
        const pasted = claim(amount, deposit => deposit.bankRow !== null && isSameTransfer(deposit.bankRow, bankRow));
        const byHand = pasted ? undefined : claim(amount, deposit => !deposit.bankRow && deposit.contractId === contract?.id);
        return {
            line,
            amount,
            when: [bankRow.day, bankRow.time].join(" ").trim(),
            description: bankRow.words.join(" · "),
            contract: contract
                ? {
                      id: contract.id,
                      paymentRef: contract.paymentRef,
                      buyerName: contract.buyerName,
                      received: contract.received,
                      outstanding: stillOwed.get(contract)!,
                  }
                : null,
            verdict: (pasted ?? byHand) ? "already_recorded" : judge(transfer, contract),
            recordedByHand: byHand !== undefined,
        };
    });
}
