import { useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { talkWords } from "@/words/talk";
import { formatCount, formatWon, termsOf, type Message, type Negotiation } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { WriteDialog } from "../Form/WriteDialog";
import { Sum } from "../Sum";

/** Bound to the proposal that was tapped: if another replaces it meanwhile, this accepts neither. */
export function AcceptDialog({ thread, proposal }: { thread: Negotiation; proposal: Message }): ReactNode {
    const general = useWords(generalWords);
    const words = useWords(talkWords);
    const live = useRead("GET /negotiations/:id", { id: thread.id }).data ?? thread;
    const isOnOffer = (live.state === "agreed" ? live.lastProposalId : live.pendingProposal?.id) === proposal.id;
    const { price, quantity } = termsOf(proposal);
    const [buyer, seller] =
        thread.mySide === "buy" ? [words.you, thread.counterpartyInitials] : [thread.counterpartyInitials, words.you];
    return (
        <WriteDialog
            route="POST /proposals/:id/accept"
            input={() => ({ id: proposal.id })}
            title={words.acceptTitle}
            facts={{
                [general.company]: thread.companyName,
                [general.parties.buyer]: buyer,
                [general.parties.seller]: seller,
                [general.quantity]: formatCount(quantity),
                [general.price]: formatWon(price),
            }}
            explanation={words.acceptExplanation}
            blocked={isOnOffer ? undefined : words.termsGone}
            action={words.acceptAction}
            onDone={contract => router.navigate(`/contracts/${contract.id}`)}
        >
            <Sum label={words.youMove[thread.mySide]} won={price * quantity} />
        </WriteDialog>
    );
}
