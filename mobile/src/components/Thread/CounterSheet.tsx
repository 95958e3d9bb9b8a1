import { useList, useRead } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { useMe } from "@/services/session";
import { talkWords } from "@/words/talk";
import { termsOf } from "@unlisted/common";
import type { ReactNode } from "react";
import { Dialog } from "../Dialog";
import { ProposalSheet } from "../Proposal/ProposalSheet";

/** The proposal sheet within a thread, starting from the terms on the table. */
export function CounterSheet({ id }: { id: string }): ReactNode {
    const words = useWords(talkWords);
    const me = useMe();
    const thread = useRead("GET /negotiations/:id", { id }).data;
    const proposals = useList("GET /negotiations/:id/proposals", { id }).data ?? [];
    if (!thread?.order) return <Dialog title={words.ended} />;
    const pending = thread.pendingProposal;
    const latest = pending ? [pending, ...proposals] : proposals;
    return (
        <ProposalSheet
            to={{ threadId: id }}
            companyId={thread.companyId}
            order={thread.order}
            mySide={thread.mySide}
            isCounter={pending !== null && pending.senderId !== me.id}
            start={pending ? termsOf(pending) : undefined}
            theirPrice={latest.find(proposal => proposal.senderId !== me.id)?.proposalPrice}
            myPrice={latest.find(proposal => proposal.senderId === me.id)?.proposalPrice}
        />
    );
}
