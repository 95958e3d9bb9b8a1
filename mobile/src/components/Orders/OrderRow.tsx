import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import { formatCount, type Order } from "@unlisted/common";
import type { ReactNode } from "react";
import { ListRow } from "../ListRow";
import { SideAndTerms } from "../SideAndTerms";
import { OrderChip } from "./OrderChip";

export function OrderRow({ order, card }: { order: Order; card?: boolean }): ReactNode {
    const words = useWords(marketWords);
    const isPartFilled = order.remaining > 0 && order.remaining < order.quantity;
    return (
        <ListRow
            card={card}
            href={`/orders/${order.id}`}
            title={order.companyName}
            detail={
                <>
                    <SideAndTerms side={order.side} terms={order} />
                    {isPartFilled && ` · ${words.remaining} ${formatCount(order.remaining)}`}
                </>
            }
        >
            <OrderChip status={order.status} />
        </ListRow>
    );
}
