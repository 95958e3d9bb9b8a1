import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { formatTerms, type Side, type Terms } from "@unlisted/common";
import type { ReactNode } from "react";
import { Type } from "./Type";

/** "Sell 60 × ₩45,000", for use within text. */
export function SideAndTerms({ side, terms }: { side: Side; terms: Terms }): ReactNode {
    return (
        <>
            <Type size="caption" tone={side}>
                {useWords(generalWords).sides[side]}
            </Type>{" "}
            {formatTerms(terms)}
        </>
    );
}
