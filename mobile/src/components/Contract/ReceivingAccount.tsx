import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { contractWords } from "@/words/contract";
import { generalWords } from "@/words/general";
import { fields, type Contract } from "@unlisted/common";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { WriteDialog } from "../Form/WriteDialog";
import { ListRow } from "../ListRow";

export function ReceivingAccount({
    contract: { id, state, securitiesAccount: account, sharesReport },
}: {
    contract: Contract;
}): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(contractWords);
    const isInUse = state === "paid" && Boolean(account ?? sharesReport);
    const editing = (
        <WriteDialog
            route="PUT /contracts/:id/securities-account"
            title={words.setAccount}
            fields={{
                broker: { label: words.broker, read: fields.name, initial: account?.broker },
                number: { label: words.accountNumber, read: fields.accountNumber, initial: account?.number, kind: "digits" },
            }}
            input={values => ({ id, ...values })}
            action={general.save}
        />
    );
    return (
        <Card>
            <ListRow
                title={words.securitiesAccount}
                detail={account ? `${account.broker} ${account.number}` : words.noSecuritiesAccount.buyer}
            />
            {!isInUse && <Button writes label={words.setAccount} onPress={() => present(editing)} />}
        </Card>
    );
}
