import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { fields, formatCount } from "@unlisted/common";
import type { FieldSpec } from "./use-typed-form";

export function usePriceField(tickSize: number, price: number | null): FieldSpec<number> {
    const words = useWords(generalWords);
    return {
        label: words.price,
        hint: words.stepsOf(tickSize),
        read: fields.price,
        kind: "number",
        initial: price ? formatCount(price) : "",
    };
}
