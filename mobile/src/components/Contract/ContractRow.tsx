import { useWords } from "@/services/preferences";
import { useMe } from "@/services/session";
import { timeWords } from "@/words/time";
import { partiesToAct, seoulDay, type Contract } from "@unlisted/common";
import type { ReactNode } from "react";
import { ListRow } from "../ListRow";
import { SideAndTerms } from "../SideAndTerms";
import { Trailing } from "../Trailing";
import { Type } from "../Type";
import { ContractChip } from "./ContractChip";
import { partyOf } from "./stage";

export function ContractRow({ contract, card }: { contract: Contract; card?: boolean }): ReactNode {
    const time = useWords(timeWords);
    const party = partyOf(contract, useMe().id);
    return (
        <ListRow
            card={card}
            href={`/contracts/${contract.id}`}
            title={contract.companyName}
            detail={<SideAndTerms side={party === "buyer" ? "buy" : "sell"} terms={contract} />}
        >
            <Trailing>
                <Type size="tiny">{time.date(seoulDay(contract.settledAt ?? contract.createdAt))}</Type>
                <ContractChip state={contract.state} isMyTurn={partiesToAct(contract).includes(party)} />
            </Trailing>
        </ListRow>
    );
}
