import { DetailScreen } from "@/components/DetailScreen";
import { ModifyOrder } from "@/components/Orders/ModifyOrder";
import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import type { ReactNode } from "react";

export default function ModifyOrderScreen(): ReactNode {
    return (
        <DetailScreen route="GET /orders/:id" title={useWords(marketWords).modifyOrder}>
            {order => <ModifyOrder order={order} />}
        </DetailScreen>
    );
}
