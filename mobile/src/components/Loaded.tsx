import type { Reading } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import type { ReactNode } from "react";
import { Button } from "./Button";
import { Empty } from "./Empty";

/** Shows data once there is any, and until then why there is none. */
export function Loaded<Data>({ from, children }: { from: Reading<Data>; children: (data: Data) => ReactNode }): ReactNode {
    const words = useWords(generalWords);
    if (from.data !== undefined) return children(from.data);
    return (
        <Empty text={from.error?.message ?? words.loading}>
            {from.error && <Button label={words.tryAgain} onPress={from.refetch} />}
        </Empty>
    );
}
