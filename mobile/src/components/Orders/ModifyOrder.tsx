import { useRead } from "@/data/reads";
import type { Order } from "@unlisted/common";
import { useState, type ReactNode } from "react";
import { BackHeading } from "../BackHeading";
import { Loaded } from "../Loaded";
import { OrderForm } from "./OrderForm";

/** The form keeps the version that it was filled from, so it cannot silently undo a change made elsewhere. */
export function ModifyOrder({ order }: { order: Order }): ReactNode {
    const [shown, setShown] = useState(order);
    const company = useRead("GET /companies/:id", { id: order.companyId });
    return (
        <>
            {!company.data && <BackHeading title={order.companyName} />}
            <Loaded from={company}>
                {loaded => <OrderForm key={shown.version} company={loaded} current={shown} onReload={() => setShown(order)} />}
            </Loaded>
        </>
    );
}
