import { useRead } from "@/data/reads";
import { useWrite } from "@/data/writes";
import { dismiss, present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { toast } from "@/services/toasts";
import { talkWords } from "@/words/talk";
import type { Counterparty, Negotiation } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { Dialog } from "../Dialog";
import { WriteDialog } from "../Form/WriteDialog";
import { ProposalHistory } from "./ProposalHistory";
import { ReportDialog } from "./ReportDialog";

export function ThreadMenu({ thread }: { thread: Negotiation }): ReactNode {
    const { id } = thread;
    const words = useWords(talkWords);
    const isBlocked = useRead("GET /negotiations/:id/counterparty", { id }).data?.isBlocked;
    const { write } = useWrite();
    const onDone = (now: Counterparty): void => {
        dismiss();
        toast(now.isBlocked ? words.blocked : words.unblocked);
    };
    const ending = (
        <WriteDialog
            route="POST /negotiations/:id/end"
            input={() => ({ id })}
            title={words.end}
            explanation={words.endExplanation}
            action={words.end}
        />
    );
    return (
        <Dialog title={words.more}>
            <Button
                icon="building"
                label={thread.companyName}
                onPress={() => router.navigate(`/companies/${thread.companyId}`)}
            />
            <Button icon="list" label={words.allProposals} onPress={() => present(<ProposalHistory thread={thread} />)} />
            <Button
                writes
                icon="ban"
                label={isBlocked ? words.unblock : words.block}
                onPress={() => write(`${isBlocked ? "DELETE" : "PUT"} /negotiations/:id/block`, { id }, { onDone })}
            />
            <Button writes icon="flag" label={words.report} onPress={() => present(<ReportDialog id={id} />)} />
            {thread.state === "open" && (
                <Button writes danger icon="door-open" label={words.end} onPress={() => present(ending)} />
            )}
        </Dialog>
    );
}
