import { DetailScreen } from "@/components/DetailScreen";
import { OrderForm } from "@/components/Orders/OrderForm";
import { useWords } from "@/services/preferences";
import { marketWords } from "@/words/market";
import type { ReactNode } from "react";

export default function PlaceOrderScreen(): ReactNode {
    return (
        <DetailScreen route="GET /companies/:id" title={useWords(marketWords).placeOrder}>
            {company => <OrderForm company={company} />}
        </DetailScreen>
    );
}
