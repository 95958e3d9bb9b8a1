import { formatChange } from "@unlisted/common";
import type { ReactNode } from "react";
import { Type } from "./Type";

/** Red for up and blue for down, as in Korean markets. */
export function Change({ price, from }: { price: number | null; from: number | null }): ReactNode {
    const tone = !price || !from || price === from ? "muted" : price > from ? "buy" : "sell";
    return (
        <Type size="caption" tone={tone}>
            {formatChange(price, from)}
        </Type>
    );
}
