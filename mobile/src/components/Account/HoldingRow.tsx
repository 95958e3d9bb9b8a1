import { useWords } from "@/services/preferences";
import { accountWords } from "@/words/account";
import { generalWords } from "@/words/general";
import type { Holding } from "@unlisted/common";
import type { ReactNode } from "react";
import { ListRow } from "../ListRow";
import { Type } from "../Type";

export function HoldingRow({
    holding: { companyName, quantity, reserved },
    href,
}: {
    holding: Holding;
    href?: string;
}): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(accountWords);
    return (
        <ListRow href={href} title={companyName} detail={words.holding(quantity - reserved, reserved)}>
            <Type size="strong">{general.shares(quantity)}</Type>
        </ListRow>
    );
}
