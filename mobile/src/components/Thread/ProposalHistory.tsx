import { useList } from "@/data/reads";
import { useWords } from "@/services/preferences";
import { useMe } from "@/services/session";
import { talkWords } from "@/words/talk";
import { timeWords } from "@/words/time";
import { formatTerms, termsOf, type Negotiation } from "@unlisted/common";
import type { ReactNode } from "react";
import { Chip } from "../Chip";
import { Dialog } from "../Dialog";
import { Group } from "../Group";
import { ListRow } from "../ListRow";

export function ProposalHistory({ thread }: { thread: Negotiation }): ReactNode {
    const words = useWords(talkWords);
    const time = useWords(timeWords);
    const me = useMe();
    const proposals = useList("GET /negotiations/:id/proposals", { id: thread.id });
    return (
        <Dialog title={words.allProposals}>
            <Group title={thread.companyName} from={proposals} empty="—">
                {proposal => (
                    <ListRow
                        title={formatTerms(termsOf(proposal))}
                        detail={`${proposal.senderId === me.id ? words.you : thread.counterpartyInitials} · ${time.moment(proposal.sentAt)}`}
                    >
                        <Chip label={words.statuses[proposal.proposalStatus!]} />
                    </ListRow>
                )}
            </Group>
        </Dialog>
    );
}
