import { onEvent } from "@/services/socket";
import type { Negotiation } from "@unlisted/common";
import { useEffect, useState } from "react";

/** The seqs that were unread on opening. The saved copy may not know their end, so it is the first message to arrive live. */
export function useUnreadAtOpening({ id, myReadSeq }: Negotiation): [number, number] {
    const [range, setRange] = useState<[number, number]>([myReadSeq, Infinity]);
    useEffect(
        () =>
            onEvent(
                "message.new",
                ({ negotiationId, seq }) =>
                    negotiationId === id && setRange(known => (known[1] < seq ? known : [known[0], seq - 1])),
            ),
        [id],
    );
    return range;
}
