import { useWrite } from "@/data/writes";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { operatorWords } from "@/words/operator";
import type { RouteAnswer } from "@unlisted/common";
import type { ReactElement, ReactNode } from "react";
import { Button } from "../Button";

const ROUTE = "POST /admin/investors/:id/reveal-account";

/** The number lives only in the dialog that `children` makes, and never reaches the cache. */
export function RevealButton({
    userId,
    children,
}: {
    userId: string;
    children: (account: RouteAnswer<typeof ROUTE>) => ReactElement;
}): ReactNode {
    const words = useWords(operatorWords);
    const { write, isBusy } = useWrite();
    return (
        <Button
            writes
            icon="eye"
            label={words.reveal}
            disabled={isBusy}
            onPress={() => write(ROUTE, { id: userId }, { onDone: account => present(children(account)) })}
        />
    );
}
