import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import type { OrderStatus } from "@unlisted/common";
import type { ReactNode } from "react";
import { Chip } from "../Chip";

export function OrderChip({ status }: { status: OrderStatus }): ReactNode {
    return (
        <Chip
            label={useWords(marketWords).statuses[status]}
            tone={status === "filled" ? "done" : status === "suspended" ? "turn" : undefined}
        />
    );
}
