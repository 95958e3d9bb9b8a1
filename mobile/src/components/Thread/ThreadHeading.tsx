import { useLiveCompanies } from "@/data/live-companies";
import { useRead } from "@/data/reads";
import { useIsTyping } from "@/data/typing";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { talkWords } from "@/words/talk";
import type { Negotiation } from "@unlisted/common";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "../Avatar";
import { BackHeading } from "../BackHeading";
import { ContractChip } from "../Contract/ContractChip";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Row } from "../Row";
import { Rule } from "../Rule";
import { Tappable } from "../Tappable";
import { Type } from "../Type";
import { ThreadMenu } from "./ThreadMenu";

export function ThreadHeading({ thread }: { thread: Negotiation }): ReactNode {
    const { id, companyId, order, contractId, contractState, mySide } = thread;
    const general = useWords(generalWords);
    const words = useWords(talkWords);
    const lastPrice = useRead("GET /companies/:id", { id: companyId }).data?.lastPrice;
    const other = useRead("GET /negotiations/:id/counterparty", { id }).data;
    const about = useIsTyping(id) ? words.typing : other && words.record(other.settled, other.defaulted);
    useLiveCompanies([{ id: companyId }]);
    return (
        <BackHeading
            title={thread.companyName}
            subtitle={
                <>
                    <Type size="caption" tone={mySide}>
                        {general.mySide[mySide]}
                    </Type>
                    {about && ` · ${about}`}
                </>
            }
            before={<Avatar initials={thread.counterpartyInitials} />}
            corner={
                <IconButton
                    icon="ellipsis-vertical"
                    label={words.more}
                    onPress={() => present(<ThreadMenu thread={thread} />)}
                />
            }
        >
            {(order ?? contractState) && <Rule />}
            {order && (
                <Row spread wrap>
                    <Type size="caption">{words.order(order)}</Type>
                    {lastPrice && <Type size="caption">{words.last(lastPrice)}</Type>}
                </Row>
            )}
            {contractState && (
                <Tappable onPress={() => router.navigate(`/contracts/${contractId}`, { dangerouslySingular: true })}>
                    <Row>
                        <Type size="strong" fill>
                            {words.openContract}
                        </Type>
                        <ContractChip state={contractState} isMyTurn={thread.isMyTurn} />
                        <Icon name="chevron-right" size={12} />
                    </Row>
                </Tappable>
            )}
        </BackHeading>
    );
}
