import { DetailScreen } from "@/components/DetailScreen";
import { OrderView } from "@/components/Orders/OrderView";
import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import type { ReactNode } from "react";

export default function OrderScreen(): ReactNode {
    return (
        <DetailScreen route="GET /orders/:id" title={useWords(marketWords).order}>
            {order => <OrderView order={order} />}
        </DetailScreen>
    );
}
