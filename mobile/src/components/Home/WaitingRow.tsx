import { useWords } from "@/services/preferences";
import { useMe } from "@/services/session";
import { contractWords } from "@/words/contract";
import { otherParty, outstanding, type Contract } from "@unlisted/common";
import type { ReactNode } from "react";
import { Countdown } from "../Contract/Countdown";
import { partyOf, stageOf, type Stage } from "../Contract/stage";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";

export function WaitingRow({ contract }: { contract: Contract }): ReactNode {
    const { todo, theyAsked } = useWords(contractWords);
    const party = partyOf(contract, useMe().id);
    const titles: Partial<Record<Stage, string>> = {
        confirm: todo.confirm,
        pay: todo.pay(outstanding(contract)),
        deliver: todo.deliver(contract.quantity),
    };
    const title = contract.cancelRequestedBy === otherParty(party) ? theyAsked : titles[stageOf({ contract, party })];
    return (
        <ListRow
            card
            urgent
            href={`/contracts/${contract.id}`}
            before={<Icon name="bell" tone="turn" />}
            title={title}
            detail={contract.companyName}
        >
            <Countdown urgent deadline={contract.deadline} />
        </ListRow>
    );
}
