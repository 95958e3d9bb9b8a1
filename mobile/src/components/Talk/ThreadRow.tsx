import { useServerNow } from "@/services/connection";
import { useLanguage, useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { wordMessage } from "@/words/steps";
import { talkWords } from "@/words/talk";
import { timeWords } from "@/words/time";
import { seoulDay, seoulTime, type Negotiation } from "@unlisted/common";
import type { ReactNode } from "react";
import { Avatar } from "../Avatar";
import { Badge } from "../Badge";
import { Chip } from "../Chip";
import { ListRow } from "../ListRow";
import { Row } from "../Row";
import { Trailing } from "../Trailing";
import { Type } from "../Type";

export function ThreadRow({ thread, card }: { thread: Negotiation; card?: boolean }): ReactNode {
    const language = useLanguage();
    const words = useWords(talkWords);
    const [day, today] = [seoulDay(thread.lastMessageAt), seoulDay(useServerNow())];
    const title = (
        <>
            {thread.companyName}{" "}
            <Type size="caption" tone={thread.mySide}>
                {generalWords[language].sides[thread.mySide]}
            </Type>
        </>
    );
    return (
        <ListRow
            card={card}
            urgent={thread.isMyTurn}
            href={`/talk/${thread.id}`}
            before={<Avatar initials={thread.counterpartyInitials} />}
            title={title}
            detail={wordMessage(thread.lastMessage, language)}
        >
            <Trailing>
                <Row>
                    <Type size="tiny">
                        {day === today ? seoulTime(thread.lastMessageAt) : timeWords[language].shortDate(day)}
                    </Type>
                    <Badge count={Object.values(thread.unread)[0]} />
                </Row>
                {thread.isMyTurn ? (
                    <Chip tone="turn" label={words.yourTurn} />
                ) : (
                    <Chip tone={thread.state === "agreed" ? "done" : undefined} label={words.states[thread.state]} />
                )}
            </Trailing>
        </ListRow>
    );
}
