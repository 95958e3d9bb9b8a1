import { useList } from "@/data/reads";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { generalWords } from "@/words/general";
import { operatorWords } from "@/words/operator";
import { fields, formatWon, type Contract, type Deposit } from "@unlisted/common";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { DepositRow } from "../Contract/DepositRow";
import { WriteDialog } from "../Form/WriteDialog";
import { Group } from "../Group";
import { Trailing } from "../Trailing";

export function DepositLedger({ contract }: { contract: Contract }): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(operatorWords);
    const title = useWords(contractWords).deposits;
    const deposits = useList("GET /admin/contracts/:id/deposits", { id: contract.id });
    const stands = ({ id, reversesId }: Deposit): boolean =>
        !reversesId && !deposits.data?.some(other => other.reversesId === id);
    const reverse = ({ id, amount, depositorName }: Deposit): void =>
        present(
            <WriteDialog
                route="POST /admin/deposits/:id/reverse"
                title={words.reverse}
                facts={{
                    [words.reference]: contract.paymentRef,
                    [words.depositor]: depositorName,
                    [words.amount]: formatWon(amount),
                }}
                explanation={words.reverseExplanation}
                fields={{ reason: { label: general.reason, read: fields.reason } }}
                input={({ reason }) => ({ id, reason })}
                action={words.reverse}
            />,
        );
    return (
        <Group title={title} from={deposits}>
            {deposit => (
                <DepositRow deposit={deposit}>
                    <Trailing>
                        {!deposit.fromBuyer && <Chip tone="turn" label={words.otherDepositor} />}
                        {stands(deposit) && (contract.state !== "settled" || contract.refundDue > 0) && (
                            <Button writes label={words.reverse} onPress={() => reverse(deposit)} />
                        )}
                    </Trailing>
                </DepositRow>
            )}
        </Group>
    );
}
