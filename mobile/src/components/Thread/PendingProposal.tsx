import { useWrite } from "@/data/writes";
import { present } from "@/services/overlay";
import { useWords } from "@/services/preferences";
import { generalWords } from "@/words/general";
import { talkWords } from "@/words/talk";
import { formatTerms, formatWon, oppositeSide, termsOf, withSign, type Message, type Terms } from "@unlisted/common";
import { use, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { Buttons } from "../Buttons";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { Fact } from "../Fact";
import { Row } from "../Row";
import { Sum } from "../Sum";
import { Type } from "../Type";
import { AcceptDialog } from "./AcceptDialog";
import { CounterSheet } from "./CounterSheet";
import { ThreadContext, useTradingObstacle } from "./thread-context";

const styles = StyleSheet.create({
    mine: { marginTop: 8, borderTopRightRadius: 0 },
    theirs: { marginTop: 8, borderTopLeftRadius: 0 },
});

function differences(now: Terms, before: Terms, formatShares: (count: number) => string): string {
    const [price, quantity] = [now.price - before.price, now.quantity - before.quantity];
    return [price && withSign(price, formatWon), quantity && withSign(quantity, formatShares)].filter(Boolean).join(" · ");
}

export function PendingProposal({
    message,
    isMine,
    previous,
}: {
    message: Message;
    isMine: boolean;
    previous?: Message;
}): ReactNode {
    const thread = use(ThreadContext);
    const general = useWords(generalWords);
    const words = useWords(talkWords);
    const isStopped = useTradingObstacle(thread) !== undefined;
    const { write, isBusy } = useWrite();
    const { id } = message;
    const terms = termsOf(message);
    return (
        <Card testID="pending-proposal" urgent={!isMine} style={isMine ? styles.mine : styles.theirs}>
            <Row spread>
                <Type size="caption">
                    {isMine
                        ? words.youOffer[thread.mySide]
                        : words.theyOffer[oppositeSide(thread.mySide)](thread.counterpartyInitials)}
                </Type>
                {isMine ? <Chip label={words.statuses.pending} /> : <Chip tone="turn" label={words.yourTurn} />}
            </Row>
            <Type size="figure">{formatTerms(terms)}</Type>
            <Sum size="strong" label={general.total} won={terms.price * terms.quantity} />
            {previous && (
                <Fact
                    size="caption"
                    label={words.againstPrevious}
                    value={differences(terms, termsOf(previous), general.shares) || words.sameTerms}
                />
            )}
            {isMine ? (
                <Button
                    writes
                    label={words.retract}
                    disabled={isBusy}
                    onPress={() => write("POST /proposals/:id/retract", { id })}
                />
            ) : (
                <Buttons>
                    <Button
                        grow
                        writes
                        label={words.decline}
                        disabled={isBusy}
                        onPress={() => write("POST /proposals/:id/decline", { id })}
                    />
                    <Button
                        grow
                        writes
                        label={words.counter}
                        disabled={isStopped}
                        onPress={() => present(<CounterSheet id={thread.id} />)}
                    />
                    <Button
                        grow
                        writes
                        primary
                        label={words.accept}
                        disabled={isStopped}
                        onPress={() => present(<AcceptDialog thread={thread} proposal={message} />)}
                    />
                </Buttons>
            )}
        </Card>
    );
}
