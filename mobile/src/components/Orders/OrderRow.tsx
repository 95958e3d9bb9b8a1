import type { Order } from "@unlisted/common";
import type { ReactNode } from "react";
import { ListRow } from "../ListRow";
import { SideAndTerms } from "../SideAndTerms";
import { OrderChip } from "./OrderChip";

export function OrderRow({ order, card }: { order: Order; card?: boolean }): ReactNode {
    return (
        <ListRow
            card={card}
            href={`/orders/${order.id}`}
            title={order.companyName}
            detail={<SideAndTerms side={order.side} terms={order} />}
        >
            <OrderChip status={order.status} />
        </ListRow>
    );
}
